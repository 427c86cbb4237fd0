import {
  parseClockTime,
  RANGES_PER_DAY,
  wordRefusal,
  type ClockRange,
  type Refusal,
} from '@food-delivery/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useIslandTime } from '@/hooks/useIslandTime';
import { useText } from '@/hooks/useText';
import { colors } from '@/styles/tokens';
import {
  ALL_DAY,
  endsNextDay,
  isAllDay,
  readableRanges,
  readRanges,
  toTyped,
  type ReadRange,
  type TypedRange,
} from './typedRanges';

const USUAL_DAY: ClockRange = { opens: '11:00', closes: '22:00' };
const USUAL_EVENING: ClockRange = { opens: '18:00', closes: '22:00' };

type Kind = 'closed' | 'someHours' | 'allDay';
const KINDS: Kind[] = ['someHours', 'allDay', 'closed'];

type RangesEditorProps = {
  /** Tells this day's fields from another's, for screen readers. */
  dayName: string;
  value: TypedRange[];
  onChange: (ranges: TypedRange[]) => void;
  /** Shows a field's error even while it is being typed in. */
  checked: boolean;
};

/** One day's opening: closed, all day, or one or two ranges. */
export function RangesEditor({
  dayName,
  value,
  onChange,
  checked,
}: RangesEditorProps) {
  const words = useText().hours.ranges;
  const time = useIslandTime();
  const [wholeDay, setWholeDay] = useState(() =>
    isAllDay(readableRanges(value)),
  );
  const [setAside, putAside] = useState([toTyped(USUAL_DAY, time)]);
  const kind: Kind =
    value.length === 0
      ? 'closed'
      : wholeDay && isAllDay(readableRanges(value))
        ? 'allDay'
        : 'someHours';

  const choose = (chosen: Kind): void => {
    if (chosen === kind) return;
    if (kind === 'someHours') putAside(value);
    setWholeDay(chosen === 'allDay');
    onChange(
      { closed: [], allDay: [toTyped(ALL_DAY, time)], someHours: setAside }[
        chosen
      ],
    );
  };

  const addRange = (): void => {
    const fits = readRanges([...value, USUAL_EVENING]).every(
      ({ problem }) => !problem,
    );
    onChange([
      ...value,
      fits ? toTyped(USUAL_EVENING, time) : { opens: '', closes: '' },
    ]);
  };

  return (
    <Column>
      <ChoiceChips
        label={`${dayName}: ${words.kind}`}
        options={KINDS.map((own) => ({ value: own, label: words[own] }))}
        value={kind}
        onChange={choose}
      />
      {kind === 'someHours' &&
        readRanges(value).map((read, index) => (
          <RangeFields
            key={index}
            nameOf={(field) => words.field(dayName, field, index > 0)}
            typed={value[index]!}
            read={read}
            checked={checked}
            onChange={(typed) =>
              onChange(value.map((own, at) => (at === index ? typed : own)))
            }
            removal={
              value.length > 1
                ? {
                    label: words.remove(index + 1),
                    onPress: () =>
                      onChange(value.filter((_, at) => at !== index)),
                  }
                : undefined
            }
          />
        ))}
      {kind === 'someHours' && value.length < RANGES_PER_DAY && (
        <Button
          variant="quiet"
          icon="plus"
          label={words.add}
          onPress={addRange}
          style={styles.add}
        />
      )}
    </Column>
  );
}

type RangeFieldsProps = {
  nameOf: (field: string) => string;
  typed: TypedRange;
  read: ReadRange;
  checked: boolean;
  onChange: (typed: TypedRange) => void;
  removal?: { label: string; onPress: () => void };
};

function RangeFields({
  nameOf,
  typed,
  read,
  checked,
  onChange,
  removal,
}: RangeFieldsProps) {
  const { common, hours } = useText();
  const words = hours.ranges;
  const time = useIslandTime();
  const [typingIn, setTypingIn] = useState<keyof TypedRange | null>(null);
  const { range, refusals, problem } = read;
  const notes = [
    range && range.opens === range.closes && words.allDay,
    range && endsNextDay(range) && words.nextDay(time.clock(range.closes)),
  ].filter(Boolean);

  // Half-typed and not yet typed times are not mistakes until the week is saved.
  const errorOf = (
    end: keyof TypedRange,
    refusal?: Refusal,
  ): string | undefined =>
    refusal && (checked || (typingIn !== end && typed[end] !== ''))
      ? wordRefusal(refusal, common.input)
      : undefined;

  const field = (end: keyof TypedRange, example: string) => (
    <Column grow>
      <Input
        label={words[end]}
        aria-label={nameOf(words[end])}
        placeholder={example}
        value={typed[end]}
        error={errorOf(end, refusals[end])}
        selectTextOnFocus
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={(text) => onChange({ ...typed, [end]: text })}
        onFocus={() => setTypingIn(end)}
        onBlur={() => {
          setTypingIn(null);
          const parsed = parseClockTime(typed[end]);
          if (parsed.ok)
            onChange({ ...typed, [end]: time.clock(parsed.value) });
        }}
      />
    </Column>
  );

  return (
    <Column gap="xs">
      <Row style={styles.fields}>
        {field('opens', '9am')}
        {field('closes', '9:30pm')}
        {removal && (
          <Column style={styles.removal}>
            <IconButton icon="trash" {...removal} />
          </Column>
        )}
      </Row>
      {notes.length > 0 && <Text variant="small">{notes.join(', ')}</Text>}
      {problem && (
        <Text role="alert" variant="small" color={colors.error}>
          {words.problems[problem]}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
  // Level with the fields, under their labels.
  removal: { marginTop: 23, marginHorizontal: -6 },
  add: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
