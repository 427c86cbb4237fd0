import type { IslandDate } from '@food-delivery/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIslandTime } from '@/hooks/useIslandTime';
import { useText } from '@/hooks/useText';
import { addDays, addMonths, islandMoment } from '@/locales/islandTime';
import { colors, layout, radius } from '@/styles/tokens';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
/** Always six, so that the month buttons stay under the thumb. */
const WEEKS = [0, 1, 2, 3, 4, 5];

export type DateBounds = { min?: IslandDate; max?: IslandDate };

type CalendarProps = DateBounds & {
  value: string;
  today: IslandDate;
  onChange: (date: IslandDate) => void;
};

const monthOf = (date: IslandDate): IslandDate => `${date.slice(0, 7)}-01`;

/** Island days. The platforms' pickers work in the device's time zone, which may be a day off. */
export function Calendar({
  value,
  today,
  min = '0000-01-01',
  max = '9999-12-31',
  onChange,
}: CalendarProps) {
  const { dates } = useText().common;
  const time = useIslandTime();
  const clamp = (date: IslandDate): IslandDate =>
    date < min ? min : date > max ? max : date;
  const [month, setMonth] = useState(monthOf(clamp(value || today)));
  const firstShown = addDays(month, -islandMoment(month).day());

  const stepper = (icon: IconName, label: string, months: number) => {
    const target = monthOf(clamp(addMonths(month, months)));
    return (
      <IconButton
        icon={icon}
        label={label}
        disabled={target === month}
        onPress={() => setMonth(target)}
      />
    );
  };

  const day = (date: IslandDate) => {
    if (monthOf(date) !== month) return <View key={date} style={styles.day} />;
    const chosen = date === value;
    return (
      <Touchable
        key={date}
        aria-label={time.date(date)}
        aria-pressed={chosen}
        disabled={clamp(date) !== date}
        onPress={() => onChange(date)}
        style={[
          styles.day,
          date === today && styles.today,
          chosen && styles.chosen,
        ]}
      >
        <Text variant="strong" color={chosen ? colors.white : undefined}>
          {Number(date.slice(8))}
        </Text>
      </Touchable>
    );
  };

  return (
    <View>
      <View style={styles.row}>
        {stepper('chevrons-left', dates.previousYear, -12)}
        {stepper('chevron-left', dates.previousMonth, -1)}
        <Text
          variant="strong"
          align="center"
          aria-live="polite"
          style={styles.cell}
        >
          {time.month(month)}
        </Text>
        {stepper('chevron-right', dates.nextMonth, 1)}
        {stepper('chevrons-right', dates.nextYear, 12)}
      </View>
      <View aria-hidden style={styles.row}>
        {WEEKDAYS.map((weekday) => (
          <Text
            key={weekday}
            variant="label"
            align="center"
            style={styles.cell}
          >
            {time.weekday(weekday).slice(0, 3)}
          </Text>
        ))}
      </View>
      {WEEKS.map((week) => (
        <View key={week} style={styles.row}>
          {WEEKDAYS.map((weekday) =>
            day(addDays(firstShown, week * 7 + weekday)),
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1 },
  day: {
    flex: 1,
    minHeight: layout.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  today: { backgroundColor: colors.drawerActive },
  chosen: { backgroundColor: colors.primary },
});
