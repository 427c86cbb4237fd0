import {
  formatMoney,
  type Instant,
  type MenuItem,
} from '@food-delivery/domain';
import { Badge } from '@/components/ui/Badge';
import { Photo } from '@/components/ui/Photo';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useIslandTime } from '@/hooks/useIslandTime';
import { useFromServerNow } from '@/hooks/useServerNow';
import { useText } from '@/hooks/useText';

const THUMBNAIL = 48;

type ItemSummaryProps = { item: MenuItem };

export function ItemSummary({ item }: ItemSummaryProps) {
  return (
    <Row grow gap="md">
      {item.photo_url && (
        <Photo url={item.photo_url} label="" isPublic size={THUMBNAIL} />
      )}
      <Column grow gap="xs">
        <Text variant="strong">{item.name}</Text>
        <Text variant="small">{formatMoney(item.price)}</Text>
      </Column>
    </Row>
  );
}

/** Why customers can't order the item; nothing when they can. */
export function ItemFlags({ item }: ItemSummaryProps) {
  const text = useText().menu;
  if (item.available && !item.hidden_by_admin) return null;
  return (
    <Row wrap>
      {item.hidden_by_admin && (
        <Badge tone="neutral" icon="eye-off" label={text.hidden} />
      )}
      {!item.available && <SoldOutBadge until={item.sold_out_until} />}
    </Row>
  );
}

type SoldOutBadgeProps = { until: Instant | null };

function SoldOutBadge({ until }: SoldOutBadgeProps) {
  const text = useText().menu.soldOut;
  const time = useIslandTime();
  const when = useFromServerNow((now) => until && time.when(until, now));
  return (
    <Badge
      tone="waiting"
      icon={until ? 'clock' : 'ban'}
      label={when ? text.badgeUntil(when) : text.badge}
    />
  );
}
