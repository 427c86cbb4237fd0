import { isUnresolved, type Order } from '@food-delivery/domain';
import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { Block, Card } from '@/components/ui/Card';
import { InlineError } from '@/components/ui/InlineError';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/hooks/useAccount';
import { useOffline } from '@/hooks/useOffline';
import { useText } from '@/hooks/useText';
import { itemsOf } from '@/store/queries/base';
import { useDisputesInfiniteQuery } from '@/store/queries/disputes';
import { DisputeSummary } from './DisputeSummary';
import { EvidencePhotos } from './EvidencePhotos';
import { ReportProblem } from './ReportProblem';

type OrderDisputesProps = { order: Order };

/** Report problem, and what came of the order's earlier reports. */
export function OrderDisputes({ order }: OrderDisputesProps) {
  const { disputes } = useText();
  const admin = useProfile()?.role === 'admin';
  const offline = useOffline();
  const query = useDisputesInfiniteQuery({ order_id: order.id });
  const reported = itemsOf(query.currentData) ?? [];

  return (
    <>
      <ReportProblem
        key={order.id}
        orderId={order.id}
        allowed={!reported.some(isUnresolved)}
      />
      {!offline && <InlineError error={query.error} onRetry={query.refetch} />}
      {reported.length > 0 && (
        <Card title={disputes.problems}>
          {reported.map((dispute) => (
            <Block key={dispute.id}>
              <DisputeSummary dispute={dispute} />
              <EvidencePhotos urls={dispute.photo_urls} />
              {admin ? (
                <Button
                  variant="secondary"
                  label={disputes.review}
                  onPress={() => router.push(`/admin/disputes/${dispute.id}`)}
                />
              ) : (
                isUnresolved(dispute) && (
                  <Text variant="small">{disputes.underReview}</Text>
                )
              )}
            </Block>
          ))}
        </Card>
      )}
    </>
  );
}
