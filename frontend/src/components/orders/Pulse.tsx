import { StyleSheet } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { colors, radius } from '@/styles/tokens';

/** Runs off the JavaScript thread, so a board full of new orders stays quick. */
const BEAT: CSSAnimationProperties = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.1 } },
  animationDuration: 700,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
};

/** The ring around a waiting order. With reduced motion it stays lit. */
export function Pulse() {
  return (
    <Animated.View
      testID="pulse"
      style={[styles.ring, useReducedMotion() ? {} : BEAT]}
    />
  );
}

const styles = StyleSheet.create({
  ring: {
    ...StyleSheet.absoluteFillObject,
    borderRadius: radius.card - 1,
    borderWidth: 3,
    borderColor: colors.primary,
    pointerEvents: 'none',
  },
});
