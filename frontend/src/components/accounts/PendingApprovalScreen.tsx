import { formatPhone } from '@food-delivery/domain';
import { router } from 'expo-router';
import { ContactSupportButton } from '@/components/chat/ContactSupportButton';
import { hasOpened } from '@/components/shell/destinations';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Block, Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { useCurrentStore, useOwnStores } from '@/hooks/useAccount';
import { useAppDispatch } from '@/hooks/useAppState';
import { useText } from '@/hooks/useText';
import { storeChosen } from '@/store/preferencesSlice';
import { StoreIdentity } from './StoreIdentity';

/** The stack's guard replaces this with the board as soon as the store is approved. */
export function PendingApprovalScreen() {
  const { accounts } = useText();
  const words = accounts.pending;
  const dispatch = useAppDispatch();
  const store = useCurrentStore();
  const trading = useOwnStores().filter(hasOpened);
  if (!store) return null;
  const rejected = store.status === 'rejected';

  return (
    <Screen title={words.title} subtitle={store.name} width="form">
      {rejected ? (
        <EmptyState
          icon="circle-x"
          title={words.rejectedTitle}
          message={words.rejectedMessage}
        />
      ) : (
        <EmptyState
          icon="hourglass"
          title={words.waitingTitle}
          message={words.waitingMessage}
        />
      )}
      <Card>
        <StoreIdentity store={store} />
        <Block>
          <Fact label={accounts.onboarding.address} value={store.address} />
          <Fact label={accounts.phone} value={formatPhone(store.phone)} />
        </Block>
        {rejected && (
          <>
            <Banner
              tone="error"
              title={words.reason}
              message={store.rejection_reason ?? ''}
            />
            <Button
              icon="pencil"
              label={words.edit}
              onPress={() => router.push(`/vendor/onboarding?edit=${store.id}`)}
            />
          </>
        )}
      </Card>
      <ContactSupportButton storeId={store.id} />
      {trading.map(({ id, name }) => (
        <Button
          key={id}
          variant="secondary"
          icon="store"
          label={words.goTo(name)}
          onPress={() => dispatch(storeChosen(id))}
        />
      ))}
    </Screen>
  );
}
