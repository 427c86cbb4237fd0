import {
  LIMITS,
  reportRangeProblem,
  type DateRange,
} from '@food-delivery/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  RANGE_PRESETS,
  resolveRange,
  type RangeChoice,
  type RangePreset,
} from '@/hooks/useDateRange';
import { useIslandToday } from '@/hooks/useIslandTime';
import { useText } from '@/hooks/useText';
import { ChoiceChips } from './ChoiceChips';
import { DateInput } from './DateInput';
import { InlineError } from './InlineError';
import { Column, Row } from './Stack';

type DateRangeInputProps = {
  value: RangeChoice;
  onChange: (choice: RangeChoice) => void;
};

export function DateRangeInput({ value, onChange }: DateRangeInputProps) {
  const { dates } = useText().common;
  const today = useIslandToday();
  const [tooLong, setTooLong] = useState(false);
  const custom = typeof value !== 'string';
  const range = resolveRange(value, today);

  const choose = (choice: RangeChoice): void => {
    const refused = reportRangeProblem(resolveRange(choice, today)) !== null;
    setTooLong(refused);
    if (!refused) onChange(choice);
  };

  // An end that would pass the other takes it along.
  const move = (end: keyof DateRange) => (date: string) => {
    const moved = { ...range, [end]: date };
    choose(moved.to < moved.from ? { from: date, to: date } : moved);
  };

  return (
    <Column>
      <ChoiceChips<RangePreset | 'custom'>
        label={dates.range}
        options={[...RANGE_PRESETS, 'custom' as const].map((preset) => ({
          value: preset,
          label: dates[preset],
        }))}
        value={custom ? 'custom' : value}
        onChange={(preset) => choose(preset === 'custom' ? range : preset)}
      />
      {custom && (
        <Row wrap gap="md" style={styles.ends}>
          {(['from', 'to'] as const).map((end) => (
            <View key={end} style={styles.end}>
              <DateInput
                label={dates[end]}
                value={range[end]}
                max={today}
                onChange={move(end)}
              />
            </View>
          ))}
        </Row>
      )}
      <InlineError error={tooLong && dates.tooLong(LIMITS.reportYears)} />
    </Column>
  );
}

const styles = StyleSheet.create({
  ends: { alignItems: 'flex-start' },
  end: { flexGrow: 1, flexShrink: 1, flexBasis: 336 },
});
