import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, layout, radius, space } from '@/styles/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type ChipOption<Value> = {
  value: Value;
  label: string;
  count?: number;
  icon?: IconName;
};

const SELECTION_ATTRIBUTE = {
  button: 'aria-pressed',
  tab: 'aria-selected',
  radio: 'aria-checked',
  checkbox: 'aria-checked',
} as const;

type ChipProps = Omit<ChipOption<unknown>, 'value'> & {
  onPress: () => void;
  selected?: boolean;
  disabled?: boolean;
  /** On the drawer, where the light chip is the one that stands out. */
  onDark?: boolean;
  role?: keyof typeof SELECTION_ATTRIBUTE;
  style?: StyleProp<ViewStyle>;
};

export function Chip({
  label,
  count,
  icon,
  onPress,
  selected,
  disabled,
  onDark = false,
  role = 'button',
  style,
}: ChipProps) {
  const filled = onDark ? !selected : selected;
  const ink = filled ? colors.white : colors.heading;
  return (
    <Touchable
      role={role}
      aria-label={count === undefined ? label : `${label} ${count}`}
      {...{ [SELECTION_ATTRIBUTE[role]]: selected }}
      onPress={onPress}
      disabled={disabled}
      style={[styles.chip, filled && styles.filled, style]}
    >
      {icon && <Icon name={icon} size={18} color={ink} />}
      <Text variant="strong" color={ink} style={styles.text}>
        {label}
      </Text>
      {count !== undefined && (
        <View style={styles.count}>
          <Text
            variant="strong"
            color={colors.heading}
            align="center"
            style={styles.text}
          >
            {count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: layout.touch,
    minWidth: layout.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 16,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.chipBorder,
    backgroundColor: colors.chip,
  },
  filled: { borderColor: colors.primary, backgroundColor: colors.primary },
  text: { fontSize: 14 },
  count: {
    minWidth: 21,
    paddingHorizontal: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.white,
  },
});
