import { formatPhone, type Store } from '@food-delivery/domain';
import { useLocalSearchParams } from 'expo-router';
import { StoreIdentity } from '@/components/accounts/StoreIdentity';
import { AdminMenu } from '@/components/menu/AdminMenu';
import { StorePerformance } from '@/components/reports/StorePerformance';
import { AdminPause } from '@/components/stores/AdminPause';
import { Banner } from '@/components/ui/Banner';
import { Block, Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { Photo } from '@/components/ui/Photo';
import { Screen } from '@/components/ui/Screen';
import { SideBySide } from '@/components/ui/SideBySide';
import { Row } from '@/components/ui/Stack';
import { LoadState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useIslandTime } from '@/hooks/useIslandTime';
import { useText } from '@/hooks/useText';
import { useVendor } from '@/hooks/useVendors';
import { CommissionCard } from './CommissionCard';
import { StatusActions } from './StatusActions';
import { TemporaryPasswordCard } from './TemporaryPasswordCard';

export function VendorReviewScreen() {
  const { vendors } = useText();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { store, error, retry } = useVendor(id);

  return (
    <Screen title={vendors.review} subtitle={store?.name} back="/admin/vendors">
      {store ? (
        <SideBySide
          first={
            <>
              <StoreProfile store={store} />
              <Documents urls={store.document_urls} />
              <StorePerformance storeId={id} />
            </>
          }
          second={
            <>
              {store.status === 'approved' && <AdminPause store={store} />}
              <CommissionCard store={store} />
              <TemporaryPasswordCard store={store} />
              <AdminMenu storeId={id} />
            </>
          }
        />
      ) : (
        <LoadState error={error} onRetry={retry} />
      )}
    </Screen>
  );
}

type StoreProfileProps = { store: Store };

function StoreProfile({ store }: StoreProfileProps) {
  const { accounts, vendors } = useText();
  const time = useIslandTime();
  return (
    <Card>
      <StoreIdentity store={store} />
      {store.status === 'rejected' && (
        <Banner
          tone="neutral"
          title={accounts.pending.reason}
          message={store.rejection_reason ?? ''}
        />
      )}
      <Block>
        <Fact label={vendors.owner} value={store.owner_name || '—'} />
        <Fact label={accounts.email} value={store.owner_email} />
        <Fact label={accounts.phone} value={formatPhone(store.phone)} />
        <Fact label={accounts.onboarding.address} value={store.address} />
        <Fact label={vendors.applied} value={time.date(store.created_at)} />
        <Fact
          label={vendors.rating}
          value={
            store.rating ? vendors.ratingOutOf(store.rating) : vendors.noRatings
          }
        />
      </Block>
      <StatusActions key={store.status} store={store} />
    </Card>
  );
}

type DocumentsProps = { urls: string[] };

function Documents({ urls }: DocumentsProps) {
  const { accounts, vendors } = useText();
  return (
    <Card title={accounts.onboarding.documents}>
      <Row wrap>
        {urls.length === 0 && (
          <Text variant="small">{vendors.noDocuments}</Text>
        )}
        {urls.map((url, index) => (
          <Photo
            key={url}
            zoom
            url={url}
            label={vendors.document(index + 1)}
            size={100}
          />
        ))}
      </Row>
    </Card>
  );
}
