import type {
  SpecialHours,
  Store,
  StoreCalendar,
  Uuid,
  WeeklyHours,
} from '@food-delivery/domain';
import { useEffect, useRef } from 'react';
import { addDays } from '@/locales/islandTime';
import {
  removeSpecialHours,
  replaceWeek,
  setSpecialHours,
  type DateRun,
} from '@/services/hoursService';
import { hoursApi } from '@/store/queries/hours';
import type { AppThunk } from '@/store/types';
import { useAppDispatch } from './useAppState';
import { useIslandToday } from './useIslandTime';

export type Loading<Data> = {
  data: Data | undefined;
  error: unknown;
  retry: () => unknown;
};

function reread(
  endpoint: 'week' | 'calendar',
  id: Uuid,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    // A read under way may be older than the change, and would be reused.
    await dispatch(hoursApi.util.getRunningQueryThunk(endpoint, id));
    const options = { forceRefetch: true, subscribe: false };
    await (endpoint === 'week'
      ? dispatch(hoursApi.endpoints.week.initiate(id, options))
      : dispatch(hoursApi.endpoints.calendar.initiate(id, options)));
  };
}

/** A change of hours raises the store's version, on whichever device it was made. */
function useFollowing(
  endpoint: 'week' | 'calendar',
  { id, version }: Store,
): void {
  const dispatch = useAppDispatch();
  const edition = `${version} ${useIslandToday()}`;
  const read = useRef(edition);
  useEffect(() => {
    if (read.current !== edition) void dispatch(reread(endpoint, id));
    read.current = edition;
  }, [dispatch, edition, endpoint, id]);
}

export type Week = Loading<WeeklyHours> & {
  save: (week: WeeklyHours) => Promise<void>;
};

export function useWeek(store: Store): Week {
  const dispatch = useAppDispatch();
  const { currentData, error, refetch } = hoursApi.useWeekQuery(store.id);
  useFollowing('week', store);
  return {
    data: currentData,
    error,
    retry: refetch,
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
  const { currentData, error, refetch } = hoursApi.useCalendarQuery(store.id);
  useFollowing('calendar', store);
  return {
    data: currentData,
    error,
    retry: refetch,
    async save(hours, was) {
      await setSpecialHours(store.id, hours);
      for (const run of was ? datesLeftOver(was, hours) : [])
        await removeSpecialHours(store.id, run);
      await dispatch(reread('calendar', store.id));
    },
    async remove(run) {
      await removeSpecialHours(store.id, run);
      await dispatch(reread('calendar', store.id));
    },
  };
}
