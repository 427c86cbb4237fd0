import { Block } from '@/components/ui/Card';
import { InlineError } from '@/components/ui/InlineError';
import { Text } from '@/components/ui/Text';
import { useIslandTime } from '@/hooks/useIslandTime';
import { useOffline } from '@/hooks/useOffline';
import { usePresencePolling } from '@/hooks/usePresencePolling';
import { useText } from '@/hooks/useText';
import { useDevicesQuery } from '@/store/queries/alerts';
import { CheckRow } from './CheckRow';

const TONES = {
  listening: 'good',
  muted: 'waiting',
  offline: 'neutral',
} as const;

function DeviceRows() {
  const { alerts, common } = useText();
  const { check } = alerts;
  const time = useIslandTime();
  const offline = useOffline();
  const { data, error, refetch } = useDevicesQuery(
    undefined,
    usePresencePolling(),
  );

  // A saved "Listening" would be a guess.
  if (offline)
    return <Text variant="small">{common.connection.offlineMessage}</Text>;
  if (error) return <InlineError error={error} onRetry={refetch} />;
  if (!data) return <Text variant="small">{common.loading}</Text>;

  const others = data.filter(({ current }) => !current);
  if (others.length === 0)
    return <Text variant="small">{check.noOtherDevices}</Text>;
  return others.map(({ id, name, state, created_at }) => (
    <CheckRow
      key={id}
      label={name ?? check.unknownDevice}
      tone={TONES[state]}
      state={check.deviceStates[state]}
      message={check.signedIn(time.dateTime(created_at))}
    />
  ));
}

export function OtherDevices() {
  return (
    <Block>
      <Text variant="label">{useText().alerts.check.otherDevices}</Text>
      <DeviceRows />
    </Block>
  );
}
