import { StyleSheet } from 'react-native';
import { colors, space } from '@/styles/tokens';
import { Row } from './Stack';
import { Text } from './Text';

type FactProps = { label: string; value: string; strong?: boolean };

/** A name on the left and its value on the right, or below it when both don’t fit. */
export function Fact({ label, value, strong }: FactProps) {
  const variant = strong ? 'section' : 'body';
  return (
    <Row spread wrap style={styles.row}>
      <Text variant={variant} color={strong ? undefined : colors.muted}>
        {label}
      </Text>
      <Text variant={variant} selectable style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: space.md, rowGap: 0 },
  value: { maxWidth: '100%' },
});
