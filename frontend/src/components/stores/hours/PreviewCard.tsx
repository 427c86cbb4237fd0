import { PREVIEW_DAYS, type CalendarDay } from '@food-delivery/domain';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useIslandTime, useIslandToday } from '@/hooks/useIslandTime';
import { useText } from '@/hooks/useText';
import { islandMoment } from '@/locales/islandTime';
import { colors, radius, space, tones } from '@/styles/tokens';
import { capitalised } from './capitalised';
import { useRangeWords } from './useRangeWords';

type PreviewCardProps = { days: CalendarDay[]; weekUnsaved: boolean };

export function PreviewCard({ days, weekUnsaved }: PreviewCardProps) {
  const { preview, special } = useText().hours;
  const time = useIslandTime();
  const today = useIslandToday();
  const wordRanges = useRangeWords();
  const nameOf = (date: string): string =>
    date === today
      ? preview.today
      : `${capitalised(time.weekday(islandMoment(date).day()).slice(0, 3))}, ${time.shortDate(date)}`;

  return (
    <Card title={preview.title(PREVIEW_DAYS)}>
      {weekUnsaved && <Banner tone="neutral" message={preview.unsaved} />}
      <View role="list" aria-label={preview.title(PREVIEW_DAYS)}>
        {days
          .filter(({ date }) => date >= today)
          .map((day) => (
            <View
              key={day.date}
              role="listitem"
              style={[styles.day, day.special && styles.special]}
            >
              <Row style={styles.line}>
                <Text
                  variant={day.date === today ? 'strong' : 'small'}
                  color={colors.body}
                  style={styles.date}
                >
                  {nameOf(day.date)}
                </Text>
                <Text
                  variant="small"
                  align="right"
                  color={day.ranges.length > 0 ? colors.body : undefined}
                  style={styles.ranges}
                >
                  {wordRanges(day.ranges)}
                </Text>
              </Row>
              {day.special && (
                <Text variant="label" color={tones.waiting.text}>
                  {day.label ?? special.title}
                </Text>
              )}
            </View>
          ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  day: {
    marginHorizontal: -space.sm,
    marginVertical: 1,
    paddingHorizontal: space.sm,
    paddingVertical: 5,
  },
  special: { borderRadius: radius.entry, backgroundColor: tones.waiting.fill },
  line: { alignItems: 'flex-start' },
  date: { flexShrink: 0, fontSize: 14, lineHeight: 19 },
  ranges: { flex: 1 },
});
