import {
  STORE_STATUSES,
  type Store,
  type StoreStatus,
} from '@food-delivery/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { StoreIdentity } from '@/components/accounts/StoreIdentity';
import {
  IslandPauses,
  PauseIslandButton,
} from '@/components/stores/AdminPause';
import { Card } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Icon } from '@/components/ui/Icon';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useText } from '@/hooks/useText';
import { useVendorList } from '@/hooks/useVendors';
import { useWide } from '@/hooks/useWide';
import { colors } from '@/styles/tokens';
import { StatusActions } from './StatusActions';

export function VendorsScreen() {
  const { common, vendors } = useText();
  const [status, setStatus] = useState<StoreStatus>();
  const [words, setWords] = useState('');
  const wide = useWide();
  const list = useVendorList({ status, q: words || undefined });

  return (
    <Screen title={common.navigation.vendors} scroll={false}>
      <PagedList
        {...list}
        keyOf={({ id }) => id}
        renderItem={(store) => <VendorCard store={store} />}
        header={
          <>
            <IslandPauses />
            <Column style={wide && styles.tools}>
              <PauseIslandButton />
              <Column grow={wide}>
                <SearchField label={vendors.search} onSearch={setWords} />
              </Column>
            </Column>
            <ChoiceChips<StoreStatus | undefined>
              label={vendors.status}
              options={[
                { value: undefined, label: common.all },
                ...STORE_STATUSES.map((value) => ({
                  value,
                  label: common.storeStatus[value],
                })),
              ]}
              value={status}
              onChange={setStatus}
            />
          </>
        }
        empty={
          status || words
            ? {
                icon: 'search',
                title: vendors.noMatch,
                message: vendors.noMatchMessage,
              }
            : {
                icon: 'store',
                title: vendors.empty,
                message: vendors.emptyMessage,
              }
        }
      />
    </Screen>
  );
}

type VendorCardProps = { store: Store };

function VendorCard({ store }: VendorCardProps) {
  const { common, vendors } = useText();
  const wide = useWide();
  const pending = store.status === 'pending';
  return (
    <Card style={wide && styles.line}>
      <Touchable
        aria-label={vendors.open(store.name, common.storeStatus[store.status])}
        onPress={() => router.push(`/admin/vendors/${store.id}`)}
        style={wide && styles.summary}
      >
        <Row>
          <Column grow>
            <StoreIdentity store={store}>
              <Text variant="small" numberOfLines={1}>
                {[store.owner_name, store.owner_email]
                  .filter(Boolean)
                  .join(' · ')}
              </Text>
            </StoreIdentity>
          </Column>
          {!(wide && pending) && (
            <Icon name="chevron-right" color={colors.muted} />
          )}
        </Row>
      </Touchable>
      {pending && (
        <Column style={wide && styles.actions}>
          <StatusActions store={store} />
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row-reverse' },
  line: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1 },
  actions: { width: 300 },
});
