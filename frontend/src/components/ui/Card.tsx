import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radius, space } from '@/styles/tokens';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

type CardProps = Pick<
  ViewProps,
  'children' | 'style' | 'aria-label' | 'testID'
> & {
  title?: string;
  /** Sits at the end of the title's row. */
  action?: ReactNode;
  onPress?: () => void;
};

export function Card({
  title,
  action,
  onPress,
  style,
  children,
  ...rest
}: CardProps) {
  const Surface = onPress ? Touchable : View;
  return (
    <Surface
      {...rest}
      {...(onPress && { onPress })}
      style={[styles.card, style]}
    >
      {title !== undefined && (
        <Row spread wrap>
          <Text variant="section" role="heading" aria-level={2}>
            {title}
          </Text>
          {action}
        </Row>
      )}
      {children}
    </Surface>
  );
}

/** A group inside a card. */
export function Block({ style, ...rest }: ViewProps) {
  return <View {...rest} style={[styles.block, style]} />;
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  block: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.block,
    borderWidth: 1,
    borderColor: colors.blockBorder,
    backgroundColor: colors.block,
  },
});
