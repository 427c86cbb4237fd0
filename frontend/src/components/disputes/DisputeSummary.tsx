import { formatMoney, type Dispute } from '@food-delivery/domain';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useIslandTime } from '@/hooks/useIslandTime';
import { useText } from '@/hooks/useText';
import { DisputeBadge } from './DisputeBadge';

type DisputeSummaryProps = {
  dispute: Dispute;
  /** Cuts a long reason short, for a list. */
  brief?: boolean;
};

/** What was reported, by whom, and how it ended. */
export function DisputeSummary({ dispute, brief }: DisputeSummaryProps) {
  const { disputes } = useText();
  const time = useIslandTime();
  const { outcome, refund_amount } = dispute;
  return (
    <Column gap="sm">
      <Text numberOfLines={brief ? 2 : undefined} selectable={!brief}>
        {dispute.reason}
      </Text>
      <Text variant="small">
        {disputes.openedBy[dispute.opened_by_role]} ·{' '}
        {time.dateTime(dispute.created_at)}
      </Text>
      <Row wrap>
        <DisputeBadge status={dispute.status} />
        {outcome && (
          <Text variant="strong">
            {disputes.outcomes[outcome]}
            {refund_amount && ` · ${formatMoney(refund_amount)}`}
          </Text>
        )}
      </Row>
    </Column>
  );
}
