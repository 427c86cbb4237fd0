import { Screen } from '@/components/ui/Screen';
import { useProfile } from '@/hooks/useAccount';
import { useText } from '@/hooks/useText';
import { AccountCard } from './AccountCard';
import { AuditLog } from './AuditLog';
import { ContactCard } from './ContactCard';
import { NotificationsCard } from './NotificationsCard';

export function ProfileScreen() {
  const { common } = useText();
  const profile = useProfile();
  if (!profile) return null;
  const admin = profile.role === 'admin';

  const cards = (
    <>
      <ContactCard profile={profile} />
      <NotificationsCard profile={profile} />
      <AccountCard admin={admin} />
    </>
  );
  return (
    <Screen title={common.navigation.profile} width="form" scroll={!admin}>
      {admin ? <AuditLog above={cards} /> : cards}
    </Screen>
  );
}
