import { AlertLayer } from '@/components/alerts/AlertLayer';
import { StoreSwitcher } from '@/components/stores/StoreSwitcher';
import { useCurrentStore, useProfile } from '@/hooks/useAccount';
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
  useNotificationRouting();
  return (
    <>
      <AppDrawer
        caption={name}
        subtitle={sentence}
        destinations={vendorDestinations(store)}
        renderLead={(onDone) => store && <StoreSwitcher onDone={onDone} />}
      />
      <AlertLayer />
    </>
  );
}
