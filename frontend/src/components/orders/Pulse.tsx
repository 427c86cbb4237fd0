import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { PULSE_MS, ringStyles } from './pulseRing';

/** The ring around a waiting order. With reduced motion it stays lit. */
export function Pulse() {
  const still = useReducedMotion();
  const [phase] = useState(() => new Animated.Value(0));
  useEffect(() => {
    if (still) return;
    const beat = Animated.loop(
      Animated.timing(phase, {
        toValue: 1,
        duration: PULSE_MS,
        useNativeDriver: true,
        isInteraction: false,
      }),
    );
    beat.start();
    return () => beat.reset();
  }, [phase, still]);
  const opacity = phase.interpolate({
    inputRange: [0, 0.5, 1],
    outputRange: [1, 0.1, 1],
  });
  return (
    <Animated.View testID="pulse" style={[ringStyles.ring, { opacity }]} />
  );
}
