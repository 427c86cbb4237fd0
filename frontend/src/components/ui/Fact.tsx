import { StyleSheet } from 'react-native';
import { colors } from '@/styles/tokens';
import { Row } from './Stack';
import { Text } from './Text';

type FactProps = { label: string; value: string; strong?: boolean };

/** A name on the left and its value on the right. */
export function Fact({ label, value, strong }: FactProps) {
  const variant = strong ? 'section' : 'body';
  return (
    <Row spread gap="md" style={styles.row}>
      <Text
        variant={variant}
        color={strong ? undefined : colors.muted}
        style={styles.label}
      >
        {label}
      </Text>
      <Text variant={variant} align="right" selectable style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  label: { flexShrink: 0, maxWidth: '60%' },
  // Lets a browser break a long e-mail address, as a phone does.
  value: { minWidth: 0 },
});
