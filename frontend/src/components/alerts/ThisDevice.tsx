import { router } from 'expo-router';
import { Block } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import {
  useBatteryRemedy,
  usePermissionRemedy,
} from '@/hooks/useAlertRemedies';
import { useAppSelector } from '@/hooks/useAppState';
import { useText } from '@/hooks/useText';
import { alertAbilities } from '@/services/alerts/abilities';
import { selectLinkStatus } from '@/store/connectionSlice';
import { selectProfile } from '@/store/sessionSlice';
import { CheckRow } from './CheckRow';

const LINK_TONES = {
  live: 'good',
  connecting: 'waiting',
  offline: 'error',
} as const;

function NotificationsRow() {
  const { check, turnedOff } = useText().alerts;
  const permission = useAppSelector((state) => state.alerts.permission);
  const wanted = useAppSelector((state) => selectProfile(state)?.notif_orders);
  const remedy = usePermissionRemedy();

  if (permission === null) return null;
  if (permission !== 'granted') {
    return (
      <CheckRow
        label={check.notifications}
        tone="error"
        state={check.permissions[permission]}
        {...remedy}
      />
    );
  }
  if (wanted)
    return (
      <CheckRow label={check.notifications} tone="good" state={check.ready} />
    );
  return (
    <CheckRow
      label={check.notifications}
      tone="waiting"
      state={check.off}
      action={{
        label: turnedOff.change,
        onPress: () => router.navigate('/vendor/profile'),
      }}
    />
  );
}

export function ThisDevice() {
  const { alerts, common } = useText();
  const { check } = alerts;
  const link = useAppSelector(selectLinkStatus);
  const soundUnlocked = useAppSelector((state) => state.alerts.soundUnlocked);
  const batteryExempt = useAppSelector((state) => state.alerts.batteryExempt);
  const batteryRemedy = useBatteryRemedy();

  return (
    <Block>
      <Text variant="label">{check.thisDevice}</Text>
      <CheckRow
        label={check.connection}
        tone={LINK_TONES[link]}
        state={common.connection[link]}
      />
      {soundUnlocked ? (
        <CheckRow label={check.sound} tone="good" state={check.ready} />
      ) : (
        <CheckRow
          label={check.sound}
          tone="error"
          state={check.off}
          message={check.soundSteps}
        />
      )}
      <NotificationsRow />
      {batteryExempt === true && (
        <CheckRow label={check.battery} tone="good" state={check.exempt} />
      )}
      {batteryExempt === false && (
        <CheckRow
          label={check.battery}
          tone="waiting"
          state={check.restricted}
          {...batteryRemedy}
        />
      )}
      {!alertAbilities.hearsInBackground && (
        <Text variant="small">{check.keepOpen}</Text>
      )}
    </Block>
  );
}
