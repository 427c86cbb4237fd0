import { StyleSheet, View } from 'react-native';
import { colors, layout, radius } from '@/styles/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type IconButtonProps = {
  icon: IconName;
  /** Read out in place of the icon. */
  label: string;
  onPress: () => unknown;
  variant?: 'quiet' | 'primary';
  color?: string;
  disabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'quiet',
  color,
  disabled,
}: IconButtonProps) {
  const filled = variant === 'primary';
  return (
    <Touchable
      aria-label={label}
      onPress={() => void onPress()}
      disabled={disabled}
      style={styles.target}
    >
      <View style={[styles.face, filled && styles.filled]}>
        <Icon name={icon} size={22} color={filled ? colors.white : color} />
      </View>
    </Touchable>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  target: {
    ...centred,
    width: layout.touch,
    height: layout.touch,
    borderRadius: radius.control,
  },
  face: { ...centred, width: 42, height: 42, borderRadius: radius.entry },
  filled: { backgroundColor: colors.primary },
});
