import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import { colors, fonts } from '@/styles/tokens';

type TextProps = NativeTextProps & {
  variant?: keyof typeof variants;
  color?: string;
  align?: 'left' | 'center' | 'right';
};

export function Text({
  variant = 'body',
  color,
  align,
  style,
  ...rest
}: TextProps) {
  return (
    <NativeText
      {...rest}
      style={[
        styles.text,
        variants[variant],
        color !== undefined && { color },
        align && { textAlign: align },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });

const regular = { fontFamily: fonts.regular, color: colors.body };
const bold = { fontFamily: fonts.bold, color: colors.heading };

const variants = StyleSheet.create({
  figure: {
    ...bold,
    fontSize: 28,
    lineHeight: 36,
    fontVariant: ['tabular-nums'],
  },
  title: { ...bold, fontSize: 24, lineHeight: 31 },
  section: { ...bold, fontSize: 18, lineHeight: 24 },
  strong: { ...bold, color: colors.body, fontSize: 15, lineHeight: 21 },
  body: { ...regular, fontSize: 15, lineHeight: 21 },
  small: { ...regular, color: colors.muted, fontSize: 14, lineHeight: 19 },
  label: {
    ...bold,
    color: colors.muted,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
});
