import { formatMoney, type Money } from '@food-delivery/domain';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors } from '@/styles/tokens';

type RankedRowProps = {
  rank: number;
  name: string;
  detail: string;
  amount: Money;
};

export function RankedRow({ rank, name, detail, amount }: RankedRowProps) {
  return (
    <Row style={styles.row}>
      <Text variant="strong" color={colors.muted} style={styles.rank}>
        {rank}
      </Text>
      <Column grow style={styles.words}>
        <Text variant="strong">{name}</Text>
        <Text variant="small">{detail}</Text>
      </Column>
      <Text variant="strong" style={styles.amount}>
        {formatMoney(amount)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  rank: { minWidth: 22, flexShrink: 0 },
  words: { gap: 0 },
  amount: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
