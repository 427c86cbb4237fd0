import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colors, layout, radius, space } from '@/styles/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: colors.primary, border: colors.primary, ink: colors.white },
  secondary: {
    fill: colors.white,
    border: colors.outline,
    ink: colors.heading,
  },
  danger: { fill: colors.white, border: colors.error, ink: colors.error },
  quiet: { fill: 'transparent', border: 'transparent', ink: colors.primary },
};

type ButtonProps = {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  large?: boolean;
  /** Takes its share of a row. */
  grow?: boolean;
  style?: StyleProp<ViewStyle>;
  'aria-label'?: string;
  testID?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy,
  disabled,
  large,
  grow,
  style,
  ...rest
}: ButtonProps) {
  const { fill, border, ink } = VARIANTS[variant];
  return (
    <Touchable
      {...rest}
      onPress={() => void onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        { backgroundColor: fill, borderColor: border },
        large && styles.large,
        grow && styles.grow,
        busy && styles.busy,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      <Text variant={large ? 'section' : 'strong'} color={ink} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: layout.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  large: { minHeight: 58 },
  grow: { flexGrow: 1, flexShrink: 1 },
  busy: { opacity: 1 },
});
