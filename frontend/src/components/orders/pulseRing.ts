import { StyleSheet } from 'react-native';
import { colors, radius } from '@/styles/tokens';

export const PULSE_MS = 1400;

export const ringStyles = StyleSheet.create({
  ring: {
    ...StyleSheet.absoluteFillObject,
    borderRadius: radius.card - 1,
    borderWidth: 3,
    borderColor: colors.primary,
    pointerEvents: 'none',
  },
});
