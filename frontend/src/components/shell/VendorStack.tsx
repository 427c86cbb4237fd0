import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';
import { LoadState } from '@/components/ui/States';
import { useCurrentStore, useStoresLoad } from '@/hooks/useAccount';
import { useText } from '@/hooks/useText';
import { leadsTo, vendorDestinations } from './destinations';
import { ScreenStack } from './ScreenStack';

/** An order may belong to another of the owner's stores, and a store can always be added. */
const OPEN_TO_ANY_STORE = ['orders/[id]', 'onboarding'];

export function VendorStack() {
  return (
    <ScreenStack
      guard={(screen, routeName) => (
        <StoreGuard routeName={routeName}>{screen}</StoreGuard>
      )}
    />
  );
}

type StoreGuardProps = { routeName: string; children: ReactElement };

/** Keeps a vendor to the screens that the store's status allows, and follows that status live. */
function StoreGuard({ routeName, children }: StoreGuardProps) {
  const { common } = useText();
  const store = useCurrentStore();
  const { loaded, error, retry } = useStoresLoad();

  if (!store && !loaded && routeName !== 'profile') {
    return (
      <Screen title={common.appName}>
        <LoadState error={error} onRetry={retry} />
      </Screen>
    );
  }
  const destinations = vendorDestinations(store);
  const allowed =
    OPEN_TO_ANY_STORE.includes(routeName) ||
    destinations.some((destination) =>
      leadsTo(destination, `/vendor/${routeName}`),
    );
  return allowed ? children : <Redirect href={destinations[0].path} />;
}
