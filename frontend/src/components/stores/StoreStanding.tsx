import type { Store } from '@food-delivery/domain';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useIslandTime } from '@/hooks/useIslandTime';
import { useFromServerNow } from '@/hooks/useServerNow';
import { useStoreSentence, useStoreState } from '@/hooks/useStoreSentence';
import { useText } from '@/hooks/useText';
import type { StoreState } from '@/locales/storeSentence';
import { tones, type Tone } from '@/styles/tokens';

export const STATE_LOOKS: Record<StoreState, { tone: Tone; icon: IconName }> = {
  open: { tone: 'good', icon: 'circle-check' },
  closed: { tone: 'neutral', icon: 'moon' },
  noHours: { tone: 'waiting', icon: 'clock' },
  paused: { tone: 'waiting', icon: 'pause' },
  untilReopened: { tone: 'waiting', icon: 'pause' },
  automatic: { tone: 'error', icon: 'pause' },
  byAdmin: { tone: 'error', icon: 'lock' },
  unconfirmed: { tone: 'neutral', icon: 'hourglass' },
  pending: { tone: 'waiting', icon: 'hourglass' },
  rejected: { tone: 'error', icon: 'circle-x' },
  suspended: { tone: 'error', icon: 'ban' },
};

/** `29:59`, or `3:05:00` from an hour up. */
function countdown(ms: number): string {
  const seconds = Math.max(0, Math.floor(ms / 1000));
  const pad = (part: number): string => String(part).padStart(2, '0');
  const [hours, minutes] = [
    Math.floor(seconds / 3600),
    Math.floor(seconds / 60) % 60,
  ];
  return `${hours > 0 ? `${hours}:${pad(minutes)}` : minutes}:${pad(seconds % 60)}`;
}

/** The line under the sentence: the reason, the countdown or the busy spell. */
function useDetail(store: Store, state: StoreState): string | null {
  const { bar } = useText().hours;
  const time = useIslandTime();
  const { pause_until, busy_until, auto_pause_reason, availability } = store;

  return useFromServerNow((now) => {
    if (state === 'byAdmin') return store.admin_pause_reason;
    if (state === 'automatic')
      return auto_pause_reason && bar[auto_pause_reason];
    if (state === 'unconfirmed' || state === 'suspended' || state === 'noHours')
      return bar[state];
    if (state === 'paused' && pause_until) {
      return pause_until === availability.accepting_at
        ? bar.left(countdown(Date.parse(pause_until) - now))
        : bar.endsWhileClosed(time.when(pause_until, now));
    }
    if (state === 'open' && busy_until && Date.parse(busy_until) > now) {
      return bar.busyUntil(store.busy_minutes, time.time(busy_until));
    }
    return null;
  });
}

type StoreStandingProps = { store: Store; showName: boolean };

export function StoreStanding({ store, showName }: StoreStandingProps) {
  const state = useStoreState(store);
  const sentence = useStoreSentence(store);
  const detail = useDetail(store, state);
  const { tone, icon } = STATE_LOOKS[state];
  const ink = tones[tone].text;

  return (
    <Row style={styles.standing}>
      <Icon name={icon} color={ink} />
      <View style={styles.lines}>
        {showName && (
          <Text variant="small" color={ink} numberOfLines={1}>
            {store.name}
          </Text>
        )}
        {/* The countdown stays outside the live region, or it would be read out every second. */}
        <Text variant="strong" color={ink} aria-live="polite">
          {sentence}
        </Text>
        {detail ? (
          <Text variant="small" color={ink} style={styles.detail}>
            {detail}
          </Text>
        ) : null}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  standing: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  lines: { flex: 1 },
  detail: { fontVariant: ['tabular-nums'] },
});
