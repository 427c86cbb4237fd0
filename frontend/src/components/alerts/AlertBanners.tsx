import { router } from 'expo-router';
import { Banner } from '@/components/ui/Banner';
import { useAppSelector } from '@/hooks/useAppState';
import { useText } from '@/hooks/useText';
import { selectProfile } from '@/store/sessionSlice';
import { PermissionBanner } from './PermissionBanner';

/** Tells the board why this device would stay quiet in the background. */
export function AlertBanners() {
  const { turnedOff } = useText().alerts;
  const wanted = useAppSelector(
    (state) => selectProfile(state)?.notif_orders ?? true,
  );
  // "Start taking orders" is on screen, and will ask.
  const aboutToAsk = useAppSelector(
    ({ alerts }) => alerts.permission === 'undecided' && !alerts.soundUnlocked,
  );

  if (wanted) return aboutToAsk ? null : <PermissionBanner />;
  return (
    <Banner
      tone="neutral"
      icon="bell-off"
      title={turnedOff.title}
      message={turnedOff.message}
      action={{
        label: turnedOff.change,
        onPress: () => router.navigate('/vendor/profile'),
      }}
    />
  );
}
