import { formatMoney, type Uuid } from '@food-delivery/domain';
import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useBoardOrder } from '@/hooks/useOrder';
import { useText } from '@/hooks/useText';
import { useWide } from '@/hooks/useWide';
import { OrderBand } from './OrderBand';
import { cardStyles } from './OrderCard';
import { OrderFlags } from './OrderFlags';

type LiveOrderCardProps = { id: Uuid };

export const LiveOrderCard = memo(function LiveOrderCard({
  id,
}: LiveOrderCardProps) {
  const { common } = useText();
  const wide = useWide();
  const order = useBoardOrder(id);
  if (!order) return null;
  const details = [
    common.islands[order.island],
    order.customer_first_name,
    formatMoney(order.total),
  ];

  return (
    <Card
      testID={`order-card-${order.number}`}
      style={[cardStyles.card, wide && styles.row]}
      onPress={() => router.push(`/admin/orders/${id}`)}
    >
      <View style={wide && styles.band}>
        <OrderBand order={order} />
      </View>
      <Column gap="sm" style={[cardStyles.body, wide && styles.wideBody]}>
        <View style={wide && styles.names}>
          <Text variant="section" numberOfLines={1}>
            {order.store_name}
          </Text>
          <Text variant="small">{details.join(' · ')}</Text>
        </View>
        <View style={styles.flags}>
          <OrderFlags order={order} />
        </View>
      </Column>
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  band: { width: 250 },
  wideBody: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  names: { flex: 1, minWidth: 200 },
  flags: { flexShrink: 1 },
});
