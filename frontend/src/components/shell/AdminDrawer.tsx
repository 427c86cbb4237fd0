import type { Profile } from '@food-delivery/domain';
import { StyleSheet, View } from 'react-native';
import { GateScreen } from '@/components/gate/GateScreen';
import { useProfile } from '@/hooks/useAccount';
import { useAppSelector } from '@/hooks/useAppState';
import { useAwayLock } from '@/hooks/useAwayLock';
import { useNotificationRouting } from '@/hooks/useNotificationRouting';
import { useText } from '@/hooks/useText';
import { AppDrawer } from './AppDrawer';
import { ADMIN_DESTINATIONS } from './destinations';
import { HomeRedirect } from './HomeRedirect';

export function AdminDrawer() {
  const profile = useProfile();
  if (profile?.role !== 'admin') return <HomeRedirect />;
  return <SignedInAdmin key={profile.id} profile={profile} />;
}

type SignedInAdminProps = { profile: Profile };

/**
 * The navigator stays mounted behind the gate, with no screens in it, so that a link
 * still leads to its page afterwards. It is also hidden in the background, so that
 * nothing shows in the instant between returning and locking.
 */
function SignedInAdmin({ profile }: SignedInAdminProps) {
  const { common } = useText();
  const unlocked = useAppSelector((state) => state.gate.unlocked);
  const away = useAwayLock();

  return (
    <>
      <View
        style={[
          styles.pages,
          away && styles.veiled,
          !unlocked && styles.locked,
        ]}
      >
        <AppDrawer
          caption={profile.full_name || profile.email}
          subtitle={common.navigation.admin}
          destinations={ADMIN_DESTINATIONS}
        />
      </View>
      {unlocked ? <NotificationTaps /> : <GateScreen profile={profile} />}
    </>
  );
}

function NotificationTaps() {
  useNotificationRouting();
  return null;
}

const styles = StyleSheet.create({
  pages: { flex: 1 },
  veiled: { opacity: 0 },
  locked: { display: 'none' },
});
