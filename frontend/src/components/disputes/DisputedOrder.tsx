import type { Uuid } from '@food-delivery/domain';
import { OrderOverview } from '@/components/orders/OrderOverview';
import { Card } from '@/components/ui/Card';
import { LoadState } from '@/components/ui/States';
import { useOrder } from '@/hooks/useOrder';

type DisputedOrderProps = { orderId: Uuid };

export function DisputedOrder({ orderId }: DisputedOrderProps) {
  const { order, error, retry } = useOrder(orderId);
  if (order) return <OrderOverview order={order} flagged={false} />;
  return (
    <Card>
      <LoadState error={error} onRetry={retry} />
    </Card>
  );
}
