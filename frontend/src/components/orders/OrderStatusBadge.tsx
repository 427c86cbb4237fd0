import type { OrderStatus } from '@food-delivery/domain';
import { Badge } from '@/components/ui/Badge';
import type { IconName } from '@/components/ui/Icon';
import { useText } from '@/hooks/useText';
import type { Tone } from '@/styles/tokens';

export const STATUS_LOOKS: Record<OrderStatus, { tone: Tone; icon: IconName }> =
  {
    placed: { tone: 'waiting', icon: 'bell-ring' },
    accepted: { tone: 'progress', icon: 'chef-hat' },
    ready: { tone: 'good', icon: 'shopping-bag' },
    picked_up: { tone: 'progress', icon: 'bike' },
    delivered: { tone: 'good', icon: 'circle-check' },
    rejected: { tone: 'neutral', icon: 'ban' },
    cancelled: { tone: 'error', icon: 'circle-x' },
  };

type OrderStatusBadgeProps = { status: OrderStatus };

export function OrderStatusBadge({ status }: OrderStatusBadgeProps) {
  return (
    <Badge {...STATUS_LOOKS[status]} label={useText().orders.status[status]} />
  );
}
