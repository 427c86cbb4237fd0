import type { StoreStatus } from '@food-delivery/domain';
import { Badge } from '@/components/ui/Badge';
import type { IconName } from '@/components/ui/Icon';
import { useText } from '@/hooks/useText';
import type { Tone } from '@/styles/tokens';

const LOOKS: Record<StoreStatus, { tone: Tone; icon: IconName }> = {
  pending: { tone: 'waiting', icon: 'hourglass' },
  approved: { tone: 'good', icon: 'circle-check' },
  rejected: { tone: 'error', icon: 'circle-x' },
  suspended: { tone: 'neutral', icon: 'ban' },
};

type StoreStatusBadgeProps = { status: StoreStatus };

export function StoreStatusBadge({ status }: StoreStatusBadgeProps) {
  return (
    <Badge {...LOOKS[status]} label={useText().common.storeStatus[status]} />
  );
}
