import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { PULSE_MS, ringStyles } from './pulseRing';

/** A CSS animation: on the web, Animated would render every waiting card's ring on every frame. */
export function Pulse() {
  return (
    <View
      testID="pulse"
      style={[ringStyles.ring, !useReducedMotion() && styles.beat]}
    />
  );
}

const styles = StyleSheet.create({
  beat: {
    animationKeyframes: { '50%': { opacity: 0.1 } },
    animationDuration: `${PULSE_MS}ms`,
    animationIterationCount: 'infinite',
  } as ViewStyle,
});
