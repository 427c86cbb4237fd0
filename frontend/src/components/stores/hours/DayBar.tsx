import {
  DAY_MINUTES,
  rangeMinutes,
  type ClockRange,
} from '@food-delivery/domain';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { colors, radius } from '@/styles/tokens';

const QUARTERS = [360, 720, 1080];

const share = (minutes: number): DimensionValue =>
  `${(minutes / DAY_MINUTES) * 100}%`;

type DayBarProps = {
  ranges: ClockRange[];
  /** Its night is drawn, paler, at the start of this day. */
  dayBefore: ClockRange[];
};

/** A day from midnight to midnight, filled where the store is open. */
export function DayBar({ ranges, dayBefore }: DayBarProps) {
  const night = Math.max(
    0,
    ...dayBefore.map((range) => rangeMinutes(range)[1] - DAY_MINUTES),
  );
  return (
    <View aria-hidden style={styles.track}>
      {QUARTERS.map((minute) => (
        <View
          key={minute}
          style={[styles.span, styles.tick, { left: share(minute) }]}
        />
      ))}
      <View style={[styles.span, styles.night, { width: share(night) }]} />
      {ranges.map(rangeMinutes).map(([from, to], index) => (
        <View
          key={index}
          style={[
            styles.span,
            styles.open,
            { left: share(from), width: share(to - from) },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 10,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.chip,
  },
  span: { position: 'absolute', top: 0, bottom: 0, borderRadius: radius.pill },
  tick: { width: 1, backgroundColor: colors.chipBorder },
  night: { left: 0, backgroundColor: colors.outline },
  open: { backgroundColor: colors.primary },
});
