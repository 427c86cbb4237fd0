import { orderFlags, orderTimer, type Order } from '@food-delivery/domain';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useAppState';
import { useFromServerNow } from '@/hooks/useServerNow';
import { useIslandTime } from '@/hooks/useIslandTime';
import { useText } from '@/hooks/useText';
import { selectDeadlines } from '@/store/connectionSlice';
import { doneAt, isActive } from '@/store/ordersSlice';
import { space, tones } from '@/styles/tokens';
import { STATUS_LOOKS } from './OrderStatusBadge';

type OrderBandProps = { order: Order };

/** The number and the timer, large enough to read at arm's length. Turning late changes its colour, never its height. */
export function OrderBand({ order }: OrderBandProps) {
  const { orders: text } = useText();
  const time = useIslandTime();
  const deadlines = useAppSelector(selectDeadlines);
  const now = useFromServerNow((tick) => (isActive(order) ? tick : 0));

  const timer = orderTimer(order, now);
  const late = orderFlags(order, now, deadlines).some(
    (flag) => flag === 'unanswered' || flag === 'overdue',
  );
  const look = STATUS_LOOKS[order.status];
  const { text: ink, fill } = tones[late ? 'late' : look.tone];

  const reading = (seconds: number): string => {
    const minutes = Math.floor(seconds / 60);
    return minutes < 100
      ? `${minutes}:${String(seconds % 60).padStart(2, '0')}`
      : text.timer.hours(Math.floor(minutes / 60), minutes % 60);
  };

  return (
    <Row
      spread
      testID={late ? 'late-band' : undefined}
      style={[styles.band, { backgroundColor: fill }]}
    >
      <Text variant="figure" color={ink}>
        #{order.number}
      </Text>
      <View style={styles.timer}>
        <Row gap="xs">
          <Icon
            name={late ? 'triangle-alert' : look.icon}
            size={14}
            color={ink}
          />
          <Text variant="label" color={ink}>
            {timer ? text.timer[timer.kind] : text.status[order.status]}
          </Text>
        </Row>
        <Text
          variant={timer ? 'title' : 'section'}
          color={ink}
          style={styles.digits}
        >
          {timer ? reading(timer.seconds) : time.time(doneAt(order))}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  band: { flexGrow: 1, paddingHorizontal: 14, paddingVertical: space.sm },
  timer: { alignItems: 'flex-end', flexShrink: 1 },
  digits: { fontVariant: ['tabular-nums'], lineHeight: 28 },
});
