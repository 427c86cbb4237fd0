import { useProfile } from '@/hooks/useAccount';
import { useNotificationRouting } from '@/hooks/useNotificationRouting';
import { useText } from '@/hooks/useText';
import { AppDrawer } from './AppDrawer';
import { ADMIN_DESTINATIONS } from './destinations';
import { HomeRedirect } from './HomeRedirect';

export function AdminDrawer() {
  const { common } = useText();
  const profile = useProfile();
  useNotificationRouting();
  if (profile?.role !== 'admin') return <HomeRedirect />;
  return (
    <AppDrawer
      caption={profile.full_name || profile.email}
      subtitle={common.navigation.admin}
      destinations={ADMIN_DESTINATIONS}
    />
  );
}
