import { AlertLayer } from '@/components/alerts/AlertLayer';
import { StoreSwitcher } from '@/components/stores/StoreSwitcher';
import { useCurrentStore, useOwnStores, useProfile } from '@/hooks/useAccount';
import { useNotificationRouting } from '@/hooks/useNotificationRouting';
import { useStoreSentence } from '@/hooks/useStoreSentence';
import { AppDrawer } from './AppDrawer';
import { vendorDestinations } from './destinations';
import { HomeRedirect } from './HomeRedirect';

export function VendorDrawer() {
  const profile = useProfile();
  if (profile?.role !== 'vendor') return <HomeRedirect />;
  return (
    <SignedInVendor
      key={profile.id}
      name={profile.full_name || profile.email}
    />
  );
}

type SignedInVendorProps = { name: string };

function SignedInVendor({ name }: SignedInVendorProps) {
  const store = useCurrentStore();
  const sentence = useStoreSentence();
  // The menu and the earnings are one store's, and a closed drawer doesn't say whose.
  const named = useOwnStores().length > 1 && store;
  useNotificationRouting();
  return (
    <>
      <AppDrawer
        caption={name}
        subtitle={named ? `${named.name} · ${sentence}` : sentence}
        destinations={vendorDestinations(store)}
        renderLead={(onDone) => store && <StoreSwitcher onDone={onDone} />}
      />
      <AlertLayer />
    </>
  );
}
