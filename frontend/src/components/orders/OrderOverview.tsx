import { formatMoney, type Order } from '@food-delivery/domain';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Block, Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { Column } from '@/components/ui/Stack';
import { useIslandTime } from '@/hooks/useIslandTime';
import { useText } from '@/hooks/useText';
import { space } from '@/styles/tokens';
import { OrderBand } from './OrderBand';
import { cardStyles } from './OrderCard';
import { OrderFlags } from './OrderFlags';
import { CustomerNote, OrderLines } from './OrderLines';
import { STATUS_LOOKS } from './OrderStatusBadge';

type OrderOverviewProps = { order: Order; flagged: boolean };

export function OrderOverview({ order, flagged }: OrderOverviewProps) {
  const { orders: text, common } = useText();
  const time = useIslandTime();
  const endedBy = order.status === 'rejected' ? 'vendor' : order.cancelled_by;
  const reason =
    endedBy === 'system'
      ? text.notice.expired
      : (order.reject_reason ?? order.cancel_reason);

  return (
    <>
      <Card style={cardStyles.card}>
        <OrderBand order={order} />
        <Column gap="sm" style={styles.facts}>
          {flagged && <OrderFlags order={order} />}
          {endedBy && (
            <Banner
              {...STATUS_LOOKS[order.status]}
              title={`${text.status[order.status]} ${text.by[endedBy]}`}
              message={reason ?? undefined}
            />
          )}
          <Fact
            label={text.detail.customer}
            value={order.customer_first_name}
          />
          <Fact
            label={text.detail.store}
            value={`${order.store_name}, ${common.islands[order.island]}`}
          />
          <Fact
            label={text.detail.placed}
            value={time.dateTime(order.placed_at)}
          />
          {order.due_at && (
            <Fact
              label={text.detail.promised}
              value={time.time(order.due_at)}
            />
          )}
        </Column>
      </Card>
      <Card title={text.detail.items}>
        <CustomerNote order={order} />
        <OrderLines order={order} />
        <Block>
          <Fact
            label={text.detail.subtotal}
            value={formatMoney(order.subtotal)}
          />
          <Fact
            label={text.detail.fee}
            value={formatMoney(order.delivery_fee)}
          />
          <Fact
            strong
            label={text.detail.total}
            value={formatMoney(order.total)}
          />
        </Block>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ facts: { padding: space.lg } });
