import type { DisputeStatus } from '@food-delivery/domain';
import { Badge } from '@/components/ui/Badge';
import type { IconName } from '@/components/ui/Icon';
import { useText } from '@/hooks/useText';
import type { Tone } from '@/styles/tokens';

const LOOKS: Record<DisputeStatus, { tone: Tone; icon: IconName }> = {
  open: { tone: 'waiting', icon: 'flag' },
  investigating: { tone: 'progress', icon: 'search' },
  resolved: { tone: 'good', icon: 'circle-check' },
  closed: { tone: 'neutral', icon: 'lock' },
};

type DisputeBadgeProps = { status: DisputeStatus };

export function DisputeBadge({ status }: DisputeBadgeProps) {
  const { disputes } = useText();
  return <Badge {...LOOKS[status]} label={disputes.statuses[status]} />;
}
