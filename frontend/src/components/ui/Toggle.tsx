import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, layout, radius, space, tones } from '@/styles/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export type ToggleProps = {
  label: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
  /** Shown before the switch, as part of its target. */
  children?: ReactNode;
};

/** Drawn here because the platforms' switches are under 48 px and can't share a target with their label. */
export function Toggle({
  label,
  value,
  onChange,
  disabled,
  children,
}: ToggleProps) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => void onChange(!value)}
      style={styles.target}
    >
      {children}
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb}>
          {value && <Icon name="check" size={15} color={tones.good.text} />}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: layout.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  track: {
    width: 52,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.switchOff,
  },
  on: { alignItems: 'flex-end', backgroundColor: tones.good.text },
  thumb: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.white,
  },
});
