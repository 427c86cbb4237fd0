import type {
  SpecialHours,
  Store,
  StoreCalendar,
  WeeklyHours,
} from '@food-delivery/domain';
import { useEffect } from 'react';
import { addDays } from '@/locales/islandTime';
import {
  removeSpecialHours,
  replaceWeek,
  setSpecialHours,
  type DateRun,
} from '@/services/hoursService';
import { hoursApi } from '@/store/queries/hours';
import { useAppDispatch } from './useAppState';
import { useIslandToday } from './useIslandTime';

export type Loading<Data> = {
  data: Data | undefined;
  error: unknown;
  retry: () => unknown;
};

type Query<Data> = {
  currentData?: Data;
  error?: unknown;
  refetch: () => unknown;
};

/** A change of hours raises the store's version, on whichever device it was made. */
function useFollowing<Data>(
  store: Store,
  { currentData, error, refetch }: Query<Data>,
): Loading<Data> {
  const today = useIslandToday();
  useEffect(() => void refetch(), [refetch, store.version, today]);
  return { data: currentData, error, retry: refetch };
}

export type Week = Loading<WeeklyHours> & {
  save: (week: WeeklyHours) => Promise<void>;
};

export function useWeek(store: Store): Week {
  const dispatch = useAppDispatch();
  return {
    ...useFollowing(store, hoursApi.useWeekQuery(store.id)),
    async save(week) {
      const value = await replaceWeek(store.id, week);
      dispatch(
        hoursApi.util.upsertQueryEntries([
          { endpointName: 'week', arg: store.id, value },
        ]),
      );
    },
  };
}

export type Calendar = Loading<StoreCalendar> & {
  /** `was` is the run being changed: its dates outside the new run go back to the weekly hours. */
  save: (hours: SpecialHours, was?: DateRun) => Promise<void>;
  remove: (run: DateRun) => Promise<void>;
};

function datesLeftOver(was: DateRun, now: DateRun): DateRun[] {
  const [dayBefore, dayAfter] = [addDays(now.date, -1), addDays(now.until, 1)];
  return [
    { date: was.date, until: was.until < dayBefore ? was.until : dayBefore },
    { date: was.date > dayAfter ? was.date : dayAfter, until: was.until },
  ].filter(({ date, until }) => date <= until);
}

export function useCalendar(store: Store): Calendar {
  const dispatch = useAppDispatch();
  const calendar = useFollowing(store, hoursApi.useCalendarQuery(store.id));
  const reload = async (): Promise<void> => {
    // A read that is under way may have started before the write, and would be reused.
    await dispatch(hoursApi.util.getRunningQueryThunk('calendar', store.id));
    await calendar.retry();
  };
  return {
    ...calendar,
    async save(hours, was) {
      await setSpecialHours(store.id, hours);
      for (const run of was ? datesLeftOver(was, hours) : [])
        await removeSpecialHours(store.id, run);
      await reload();
    },
    async remove(run) {
      await removeSpecialHours(store.id, run);
      await reload();
    },
  };
}
