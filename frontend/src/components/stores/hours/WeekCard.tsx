import { StyleSheet, View } from 'react-native';
import { Block, Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { LoadState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIslandTime } from '@/hooks/useIslandTime';
import { useText } from '@/hooks/useText';
import { colors, layout, space } from '@/styles/tokens';
import { capitalised } from './capitalised';
import { CopyToDays } from './CopyToDays';
import { DayBar } from './DayBar';
import { RangesEditor } from './RangesEditor';
import { isSound, readableRanges, type TypedWeek } from './typedRanges';
import { useRangeWords } from './useRangeWords';
import type { WeekDraft } from './useWeekDraft';

/** Monday first, so that the weekend stays together. */
const SHOWN_DAYS = [1, 2, 3, 4, 5, 6, 0];

type WeekCardProps = { draft: WeekDraft };

export function WeekCard({ draft }: WeekCardProps) {
  const words = useText().hours.week;
  const week = draft.data;
  return (
    <Card title={words.title}>
      {week ? (
        <>
          <Text variant="small">{words.intro}</Text>
          <View>
            {SHOWN_DAYS.map((weekday) => (
              <Day key={weekday} weekday={weekday} week={week} draft={draft} />
            ))}
            <Axis />
          </View>
        </>
      ) : (
        <LoadState error={draft.error} onRetry={draft.retry} />
      )}
    </Card>
  );
}

/** The inner labels are centred on the bars' ticks, and the outer two start and end with the bars. */
function Axis() {
  const { axis } = useText().hours.week;
  return (
    <View aria-hidden style={styles.axis}>
      {axis.map((hour, index) => {
        const align =
          index === 0 ? 'left' : index === axis.length - 1 ? 'right' : 'center';
        return (
          <Text
            key={index}
            variant="label"
            align={align}
            style={[styles.hour, { flex: align === 'center' ? 2 : 1 }]}
          >
            {hour}
          </Text>
        );
      })}
    </View>
  );
}

type DayProps = { weekday: number; week: TypedWeek; draft: WeekDraft };

function Day({ weekday, week, draft }: DayProps) {
  const words = useText().hours.week;
  const name = capitalised(useIslandTime().weekday(weekday));
  const wordRanges = useRangeWords();
  const typed = week[weekday] ?? [];
  const ranges = readableRanges(typed);
  const unfolded = draft.editing === weekday;
  const sound = isSound(typed);
  const wrong = !sound && (draft.refused || !unfolded);
  const summary = wrong ? words.check : wordRanges(ranges);

  return (
    <>
      <Touchable
        aria-label={`${name}, ${summary}`}
        aria-expanded={unfolded}
        onPress={() => draft.edit(unfolded ? null : weekday)}
        style={styles.day}
      >
        <Row style={styles.words}>
          <Text variant="strong" style={styles.name}>
            {name}
          </Text>
          <Text
            variant="small"
            align="right"
            color={
              wrong ? colors.error : ranges.length > 0 ? colors.body : undefined
            }
            style={styles.summary}
          >
            {/* A summary that changed height would move the field being typed in. */}
            {unfolded && !wrong ? '' : summary}
          </Text>
          <Icon
            name={unfolded ? 'chevron-up' : 'chevron-down'}
            size={18}
            color={colors.muted}
          />
        </Row>
        <DayBar
          ranges={ranges}
          dayBefore={readableRanges(week.at(weekday - 1) ?? [])}
        />
      </Touchable>
      {unfolded && (
        <Block style={styles.editor}>
          <RangesEditor
            dayName={name}
            value={typed}
            checked={draft.refused}
            onChange={(changed) => draft.change([weekday], changed)}
          />
          <CopyToDays
            others={SHOWN_DAYS.filter((other) => other !== weekday)}
            disabled={!sound}
            onCopy={(weekdays) => {
              draft.change(weekdays, typed);
              draft.edit(null);
            }}
          />
        </Block>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  day: { minHeight: layout.touch, gap: 6, paddingVertical: space.sm },
  words: { alignItems: 'flex-start' },
  name: { flexShrink: 0 },
  summary: { flex: 1 },
  axis: { flexDirection: 'row' },
  hour: { fontSize: 11, letterSpacing: 0 },
  editor: {
    marginHorizontal: -space.sm,
    marginVertical: space.xs,
    gap: space.md,
  },
});
