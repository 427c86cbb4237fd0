import type { IslandDate } from '@food-delivery/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useIslandTime, useIslandToday } from '@/hooks/useIslandTime';
import { useText } from '@/hooks/useText';
import { colors, space } from '@/styles/tokens';
import { Calendar, type DateBounds } from './Calendar';
import { FieldFrame, fieldStyles } from './FieldFrame';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type DateInputProps = DateBounds & {
  label: string;
  /** An island date, or empty. */
  value: string;
  onChange: (date: IslandDate) => void;
  error?: string;
};

/** The calendar unfolds in place, so that it also works inside a sheet. */
export function DateInput({
  label,
  value,
  onChange,
  error,
  ...bounds
}: DateInputProps) {
  const { common } = useText();
  const time = useIslandTime();
  const today = useIslandToday();
  const [open, setOpen] = useState(false);
  const shown = value ? time.date(value) : common.dates.choose;

  return (
    <FieldFrame label={label} error={error}>
      <Touchable
        aria-label={`${label}: ${shown}`}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={[
          fieldStyles.box,
          styles.box,
          open && fieldStyles.focused,
          Boolean(error) && fieldStyles.invalid,
        ]}
      >
        <Icon name="calendar" color={colors.muted} />
        <Text color={value ? undefined : colors.muted}>{shown}</Text>
      </Touchable>
      {open && (
        <Calendar
          {...bounds}
          value={value}
          today={today}
          onChange={(date) => {
            setOpen(false);
            onChange(date);
          }}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { gap: space.sm, paddingHorizontal: space.md },
});
