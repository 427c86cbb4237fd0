import type { Order, TimelineEntry } from '@food-delivery/domain';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { InlineError } from '@/components/ui/InlineError';
import { Column, Row } from '@/components/ui/Stack';
import { LoadState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useIslandTime } from '@/hooks/useIslandTime';
import { useTimeline } from '@/hooks/useOrder';
import { useText } from '@/hooks/useText';
import { colors, radius, space, tones, type Tone } from '@/styles/tokens';
import { STATUS_LOOKS } from './OrderStatusBadge';

const LOOKS: Record<TimelineEntry['kind'], { tone: Tone; icon: IconName }> = {
  ...STATUS_LOOKS,
  placed: { tone: 'waiting', icon: 'receipt' },
  alerted: { tone: 'neutral', icon: 'volume-2' },
  reminded: { tone: 'waiting', icon: 'bell-ring' },
  prep_added: { tone: 'progress', icon: 'timer' },
};

type OrderTimelineProps = { order: Order };

export function OrderTimeline({ order }: OrderTimelineProps) {
  const { timeline } = useText().orders;
  const { entries, error, retry } = useTimeline(order);
  return (
    <Card title={timeline.title}>
      {entries ? (
        <>
          <View role="list">
            {entries.map((entry, index) => (
              <Step
                key={index}
                entry={entry}
                order={order}
                last={index === entries.length - 1}
              />
            ))}
          </View>
          <InlineError error={error} onRetry={retry} />
        </>
      ) : (
        <LoadState error={error} onRetry={retry} />
      )}
    </Card>
  );
}

type StepProps = { entry: TimelineEntry; order: Order; last: boolean };

function Step({ entry, order, last }: StepProps) {
  const { orders: text } = useText();
  const time = useIslandTime();
  const { tone, icon } = LOOKS[entry.kind];
  const details = [
    entry.kind !== 'alerted' && text.by[entry.by],
    entry.minutes && text.minutes(entry.minutes),
    entry.kind === 'cancelled' && entry.by === 'system'
      ? text.notice.expired
      : entry.reason,
  ].filter(Boolean);

  return (
    <Row role="listitem" gap="md" style={styles.step}>
      <View style={styles.rail}>
        <View style={[styles.dot, { backgroundColor: tones[tone].fill }]}>
          <Icon name={icon} size={16} color={tones[tone].text} />
        </View>
        {!last && <View style={styles.thread} />}
      </View>
      <Column grow style={[styles.words, !last && styles.spaced]}>
        <Row spread>
          <Text variant="strong">{text.timeline.kinds[entry.kind]}</Text>
          <Text variant="small" align="right">
            {time.when(entry.at, Date.parse(order.placed_at))}
          </Text>
        </Row>
        {details.length > 0 && (
          <Text variant="small">{details.join(' · ')}</Text>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: 'stretch' },
  rail: { alignItems: 'center' },
  dot: { padding: 7, borderRadius: radius.pill },
  thread: { flex: 1, width: 2, backgroundColor: colors.cardBorder },
  words: { gap: 0, paddingTop: space.xs },
  spaced: { paddingBottom: space.lg },
});
