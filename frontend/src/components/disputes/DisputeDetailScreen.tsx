import type { DisputeDetail } from '@food-delivery/domain';
import { useLocalSearchParams } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { InlineError } from '@/components/ui/InlineError';
import { Screen } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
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
    <Row wrap gap="md" style={styles.columns}>
      <Column style={styles.column}>
        <Card title={disputes.problem} testID="dispute-report">
          <DisputeSummary dispute={dispute} />
        </Card>
        <DisputedOrder orderId={dispute.order_id} />
        <Card title={disputes.evidence}>
          <EvidencePhotos urls={dispute.evidence_urls} />
          {dispute.evidence_urls.length === 0 && (
            <Text variant="small">{disputes.noEvidence}</Text>
          )}
        </Card>
        <DisputeMessages threadId={dispute.thread_id} />
      </Column>
      <Column style={styles.column}>
        <DisputeNotes dispute={dispute} />
        <DisputeResolution dispute={dispute} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  columns: { alignItems: 'flex-start' },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 360 },
});
