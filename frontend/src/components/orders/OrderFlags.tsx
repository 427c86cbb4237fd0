import { orderFlags, type Order, type OrderFlag } from '@food-delivery/domain';
import { Badge } from '@/components/ui/Badge';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { useAppSelector } from '@/hooks/useAppState';
import { useServerNow } from '@/hooks/useServerNow';
import { useText } from '@/hooks/useText';
import { selectDeadlines } from '@/store/connectionSlice';
import { OrderStatusBadge } from './OrderStatusBadge';

const ICONS: Record<OrderFlag, IconName> = {
  unanswered: 'flag',
  unheard: 'bell-off',
  overdue: 'timer',
  uncollected: 'bike',
};

type OrderFlagsProps = { order: Order };

/** An order's status, and why it needs an admin's eye. */
export function OrderFlags({ order }: OrderFlagsProps) {
  const { live } = useText().orders;
  const flags = orderFlags(
    order,
    useServerNow(),
    useAppSelector(selectDeadlines),
  );
  return (
    <Row wrap gap="xs">
      <OrderStatusBadge status={order.status} />
      {flags.map((flag) => (
        <Badge
          key={flag}
          tone="error"
          icon={ICONS[flag]}
          label={live.flags[flag]}
        />
      ))}
    </Row>
  );
}
