import { formatMoney, type Order } from '@food-delivery/domain';
import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { OrderStatusBadge } from '@/components/orders/OrderStatusBadge';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useAppState';
import { useIslandTime } from '@/hooks/useIslandTime';
import { selectOrder } from '@/store/ordersSlice';
import { space } from '@/styles/tokens';

type HistoryRowProps = { listed: Order };

export const HistoryRow = memo(function HistoryRow({
  listed,
}: HistoryRowProps) {
  const time = useIslandTime();
  // The order may have moved on since its page was loaded.
  const live = useAppSelector((state) => selectOrder(state, listed.id));
  const order = live && live.version > listed.version ? live : listed;

  return (
    <Card
      style={styles.card}
      onPress={() => router.push(`/vendor/orders/${order.id}`)}
    >
      <Row spread>
        <Text variant="section">
          #{order.number} · {order.customer_first_name}
        </Text>
        <Text variant="strong" style={styles.total}>
          {formatMoney(order.total)}
        </Text>
      </Row>
      {order.lines.length > 0 && (
        <Text numberOfLines={2}>
          {order.lines
            .map((line) => `${line.qty} × ${line.name_snapshot}`)
            .join(', ')}
        </Text>
      )}
      <Row spread wrap>
        <Text variant="small">{time.dateTime(order.placed_at)}</Text>
        <OrderStatusBadge status={order.status} />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingVertical: space.md },
  total: { flexShrink: 0 },
});
