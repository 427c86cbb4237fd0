import type { Store } from '@food-delivery/domain';
import { useState } from 'react';
import { useIslandTime } from '@/hooks/useIslandTime';
import { useWeek, type Loading } from '@/hooks/useStoreHours';
import {
  isSound,
  toTypedWeek,
  toWeeklyHours,
  type TypedRange,
  type TypedWeek,
} from './typedRanges';

export type WeekDraft = Loading<TypedWeek> & {
  dirty: boolean;
  /** The weekday whose editor is unfolded. */
  editing: number | null;
  edit: (weekday: number | null) => void;
  change: (weekdays: readonly number[], ranges: TypedRange[]) => void;
  /** True once saving was refused for a day that is still wrong. */
  refused: boolean;
  /** Whether the week can be saved. If not, it unfolds the first day that is wrong. */
  check: () => boolean;
  save: () => Promise<void>;
  discard: () => void;
};

const same = (one: unknown, other: unknown): boolean =>
  JSON.stringify(one) === JSON.stringify(other);

/** The saved week with the days edited here laid over it, so that other days still follow other devices. */
export function useWeekDraft(store: Store): WeekDraft {
  const time = useIslandTime();
  const { data, error, retry, save } = useWeek(store);
  const [edits, setEdits] = useState<Partial<Record<number, TypedRange[]>>>({});
  const [editing, edit] = useState<number | null>(null);
  const [checked, setChecked] = useState(false);

  const saved = data && toTypedWeek(data, time);
  const week = saved?.map((day, weekday) => edits[weekday] ?? day);
  const wrongDay = week?.findIndex((day) => !isSound(day)) ?? -1;

  return {
    data: week,
    error,
    retry,
    dirty: !same(week, saved),
    editing,
    edit,
    change: (weekdays, ranges) =>
      setEdits((before) => ({
        ...before,
        ...Object.fromEntries(
          weekdays.map((weekday) => [
            weekday,
            same(ranges, saved?.[weekday]) ? undefined : ranges,
          ]),
        ),
      })),
    refused: checked && wrongDay >= 0,
    check() {
      setChecked(wrongDay >= 0);
      if (wrongDay >= 0) edit(wrongDay);
      return wrongDay < 0;
    },
    async save() {
      if (!week) return;
      edit(null);
      await save(toWeeklyHours(week));
      // Whatever was changed while the request was on its way stays unsaved.
      setEdits((latest) => (latest === edits ? {} : latest));
    },
    discard() {
      setEdits({});
      edit(null);
    },
  };
}
