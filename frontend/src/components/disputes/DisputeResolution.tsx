import { formatMoney, type Dispute } from '@food-delivery/domain';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { InlineError } from '@/components/ui/InlineError';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch } from '@/hooks/useAppState';
import { useIslandTime } from '@/hooks/useIslandTime';
import { useOffline } from '@/hooks/useOffline';
import { useText } from '@/hooks/useText';
import { saveDisputeChange } from '@/store/queries/disputes';
import { ResolveForm } from './ResolveForm';

type DisputeResolutionProps = { dispute: Dispute };

export function DisputeResolution({ dispute }: DisputeResolutionProps) {
  const { disputes } = useText();
  const time = useIslandTime();
  const dispatch = useAppDispatch();
  const offline = useOffline();
  const closing = useAction(() =>
    dispatch(saveDisputeChange(dispute.id, { status: 'closed' })),
  );
  const { outcome, refund_amount, resolved_at } = dispute;

  return (
    <Card title={disputes.resolution}>
      {outcome && resolved_at ? (
        <>
          <Fact label={disputes.outcome} value={disputes.outcomes[outcome]} />
          {refund_amount && (
            <Fact
              label={disputes.refundAmount}
              value={formatMoney(refund_amount)}
            />
          )}
          <Fact
            label={disputes.resolvedOn}
            value={time.dateTime(resolved_at)}
          />
        </>
      ) : (
        <ResolveForm dispute={dispute} />
      )}
      {dispute.status === 'resolved' && (
        <>
          <InlineError error={closing.error} onRetry={closing.retry} />
          <Button
            icon="lock"
            label={disputes.close}
            busy={closing.busy}
            disabled={offline}
            onPress={closing.run}
          />
        </>
      )}
    </Card>
  );
}
