import { formatMoney, type Order, type Uuid } from '@food-delivery/domain';
import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useBoardOrder } from '@/hooks/useOrder';
import { useText } from '@/hooks/useText';
import { isActive } from '@/store/ordersSlice';
import { colors, space } from '@/styles/tokens';
import { hasActions, OrderActions } from './OrderActions';
import { OrderBand } from './OrderBand';
import { CustomerNote, OrderLines } from './OrderLines';
import { Pulse } from './Pulse';
import type { OpenSheet } from './sheets/OrderSheets';

const LINES_ON_A_CARD = 4;

type OrderCardProps = { id: Uuid; namesStore: boolean; openSheet: OpenSheet };

/** Reads its own order from the store, so that a change to another leaves it alone. */
export const OrderCard = memo(function OrderCard({
  id,
  namesStore,
  openSheet,
}: OrderCardProps) {
  const order = useBoardOrder(id);
  if (!order) return null;
  const reason = order.reject_reason ?? order.cancel_reason;

  return (
    <Card testID={`order-card-${order.number}`} style={cardStyles.card}>
      <Touchable onPress={() => router.push(`/vendor/orders/${id}`)}>
        <OrderBand order={order} />
        <Column gap="sm" style={cardStyles.body}>
          {namesStore && (
            <Row gap="xs">
              <Icon name="store" size={14} color={colors.muted} />
              <Text variant="label">{order.store_name}</Text>
            </Row>
          )}
          <OrderSummary order={order} />
          {isActive(order) && (
            <OrderLines order={order} most={LINES_ON_A_CARD} />
          )}
          {isActive(order) && <CustomerNote order={order} />}
          {reason ? <Text variant="small">{reason}</Text> : null}
        </Column>
      </Touchable>
      {hasActions(order) && (
        <View style={cardStyles.actions}>
          <OrderActions order={order} openSheet={openSheet} />
        </View>
      )}
      {order.status === 'placed' && <Pulse />}
    </Card>
  );
});

type OrderSummaryProps = { order: Order };

export function OrderSummary({ order }: OrderSummaryProps) {
  const { orders: text } = useText();
  const count = order.lines.reduce((sum, { qty }) => sum + qty, 0);
  return (
    <Row spread>
      <Text variant="section" numberOfLines={1}>
        {order.customer_first_name}
      </Text>
      <Text variant="small" align="right" style={cardStyles.sum}>
        {text.items(count)} ·{' '}
        <Text variant="strong">{formatMoney(order.total)}</Text>
      </Text>
    </Row>
  );
}

export const cardStyles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  sum: { flexShrink: 0 },
  body: { paddingHorizontal: 14, paddingVertical: space.md },
  actions: { paddingHorizontal: space.md, paddingBottom: space.md },
});
