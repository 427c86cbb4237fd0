import type { DisputeDetail } from '@food-delivery/domain';
import { useLocalSearchParams } from 'expo-router';
import { Card } from '@/components/ui/Card';
import { InlineError } from '@/components/ui/InlineError';
import { Screen } from '@/components/ui/Screen';
import { SideBySide } from '@/components/ui/SideBySide';
import { LoadState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useOffline } from '@/hooks/useOffline';
import { useText } from '@/hooks/useText';
import { useDisputeQuery } from '@/store/queries/disputes';
import { DisputedOrder } from './DisputedOrder';
import { DisputeMessages } from './DisputeMessages';
import { DisputeNotes } from './DisputeNotes';
import { DisputeResolution } from './DisputeResolution';
import { DisputeSummary } from './DisputeSummary';
import { EvidencePhotos } from './EvidencePhotos';

export function DisputeDetailScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { chat, disputes } = useText();
  const offline = useOffline();
  const { currentData: dispute, error, refetch } = useDisputeQuery(id);
  return (
    <Screen
      title={disputes.detailTitle}
      subtitle={
        dispute && `${chat.order(dispute.order_number)} · ${dispute.store_name}`
      }
      back="/admin/disputes"
    >
      {dispute ? (
        <>
          {!offline && <InlineError error={error} onRetry={refetch} />}
          <CaseFile key={id} dispute={dispute} />
        </>
      ) : (
        <LoadState error={error} onRetry={refetch} />
      )}
    </Screen>
  );
}

type CaseFileProps = { dispute: DisputeDetail };

/** The facts, then what to do about them: side by side where there is room. */
function CaseFile({ dispute }: CaseFileProps) {
  const { disputes } = useText();
  return (
    <SideBySide
      first={
        <>
          <Card title={disputes.problem} testID="dispute-report">
            <DisputeSummary dispute={dispute} />
          </Card>
          <Card title={disputes.evidence}>
            <EvidencePhotos urls={dispute.evidence_urls} />
            {dispute.evidence_urls.length === 0 && (
              <Text variant="small">{disputes.noEvidence}</Text>
            )}
          </Card>
          <DisputeMessages threadId={dispute.thread_id} />
          <DisputedOrder orderId={dispute.order_id} />
        </>
      }
      second={
        <>
          <DisputeNotes dispute={dispute} />
          <DisputeResolution dispute={dispute} />
        </>
      }
    />
  );
}
