import {
  LIMITS,
  SPECIAL_HOURS_YEARS,
  textParser,
  type SpecialHours,
} from '@food-delivery/domain';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DateInput } from '@/components/ui/DateInput';
import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { InlineError } from '@/components/ui/InlineError';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useIslandTime, useIslandToday } from '@/hooks/useIslandTime';
import { useOffline } from '@/hooks/useOffline';
import type { Calendar } from '@/hooks/useStoreHours';
import { clean, useSubmit } from '@/hooks/useSubmit';
import { useText } from '@/hooks/useText';
import { addMonths } from '@/locales/islandTime';
import { RangesEditor } from './RangesEditor';
import { isSound, readableRanges, toTyped } from './typedRanges';

const parseLabel = textParser(LIMITS.specialHoursLabel, { optional: true });

type SpecialHoursSheetProps = {
  calendar: Calendar;
  /** The run being changed. */
  run?: SpecialHours;
  onClose: () => void;
};

export function SpecialHoursSheet({
  calendar,
  run,
  onClose,
}: SpecialHoursSheetProps) {
  const { common, hours } = useText();
  const words = hours.special;
  const time = useIslandTime();
  const today = useIslandToday();
  const offline = useOffline();
  const form = useForm({
    defaultValues: {
      label: run?.label ?? '',
      date: run?.date ?? '',
      until: run?.until ?? '',
      ranges: run?.ranges.map((range) => toTyped(range, time)) ?? [],
    },
  });
  const {
    control,
    formState: { isDirty, isSubmitted },
  } = form;
  const [leaving, setLeaving] = useState(false);
  const [date, until] = form.watch(['date', 'until']);
  const latest = addMonths(today, SPECIAL_HOURS_YEARS * 12);
  const replaces = calendar.data?.special.some(
    (other) =>
      other.date !== run?.date && other.date <= until && date <= other.until,
  );

  const save = useSubmit(form, async (typed) => {
    await calendar.save(
      {
        ...typed,
        label: clean(parseLabel, typed.label),
        ranges: readableRanges(typed.ranges),
      },
      run,
    );
    onClose();
  });

  const dateField = (name: 'date' | 'until', label: string, min: string) => (
    <Controller
      control={control}
      name={name}
      rules={{ required: common.input.required(0) }}
      render={({ field, fieldState }) => (
        <DateInput
          label={label}
          min={min}
          max={latest}
          value={field.value}
          error={fieldState.error?.message}
          onChange={(chosen) => {
            field.onChange(chosen);
            // A single day stays a single day, and the last day never comes before the first.
            if (name === 'date' && (until === date || until < chosen)) {
              form.setValue('until', chosen, { shouldValidate: true });
            }
          }}
        />
      )}
    />
  );

  if (leaving)
    return (
      <DiscardDialog onDiscard={onClose} onKeep={() => setLeaving(false)} />
    );
  return (
    <Sheet
      open
      title={run ? words.editTitle : words.addTitle}
      onClose={isDirty ? () => setLeaving(true) : onClose}
    >
      <TextField
        control={control}
        name="label"
        optional
        label={words.label}
        placeholder={words.labelExample}
        parser={parseLabel}
      />
      {dateField('date', words.first, today)}
      {dateField('until', words.last, date || today)}
      <Controller
        control={control}
        name="ranges"
        rules={{ validate: isSound }}
        render={({ field }) => (
          <RangesEditor
            dayName={words.title}
            value={field.value}
            onChange={field.onChange}
            checked={isSubmitted}
          />
        )}
      />
      {replaces && !save.busy && (
        <Banner tone="waiting" icon="info" message={words.replaces} />
      )}
      <InlineError error={save.error} onRetry={save.submit} />
      <Button
        label={words.save}
        busy={save.busy}
        disabled={offline}
        onPress={save.submit}
      />
    </Sheet>
  );
}
