import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryStatus } from '@reduxjs/toolkit/query';
import type { Reducer } from '@reduxjs/toolkit';
import {
  createTransform,
  persistReducer,
  type PersistConfig,
  type Transform,
} from 'redux-persist';

/** Android can't read back a value over 2 MB, and a browser gives 5 MB in all. Each cache gets this many characters. */
const CACHE_BUDGET = 700_000;
/** Writing a cache waits this long, so that it never competes with painting the change. */
export const CACHE_WRITE_DELAY_MS = 150;

type Options<State> = Pick<PersistConfig<State>, 'throttle' | 'transforms'> & {
  whitelist?: (keyof State & string)[];
};

/** Each slice has a key of its own, so that a new chat message doesn't rewrite the orders. */
export function persisted<State>(
  key: string,
  reducer: Reducer<State>,
  options: Options<State> = {},
): Reducer<State> {
  // No timeout: it would replace a slow read with an empty state, and then save that.
  const config = { key, storage: AsyncStorage, timeout: 0, ...options };
  return persistReducer(config, reducer) as unknown as Reducer<State>;
}

const sizes = new WeakMap<object, number>();

function sizeOf(record: object): number {
  const size = sizes.get(record) ?? JSON.stringify(record).length;
  sizes.set(record, size);
  return size;
}

/** Saves as many of a table's records as fit the budget, the highest ranked first. */
export function withinBudget<Item extends object>(
  table: string,
  rank: (record: Item) => number,
  prepare: (record: Item) => Item | null = (record) => record,
): Transform<Record<string, Item>, Record<string, Item>> {
  return createTransform(
    (records: Record<string, Item>) => {
      const kept: Record<string, Item> = {};
      let room = CACHE_BUDGET;
      const ranked = Object.entries(records).sort(
        ([, a], [, b]) => rank(b) - rank(a),
      );
      for (const [key, record] of ranked) {
        const saved = sizeOf(record) <= room && prepare(record);
        if (!saved) continue;
        kept[key] = saved;
        room -= sizeOf(record);
      }
      return kept;
    },
    null,
    { whitelist: [table] },
  );
}

interface CachedQuery {
  status: QueryStatus;
  data?: unknown;
  error?: unknown;
  fulfilledTimeStamp?: number;
}

/** A list whose refetch is under way, or has failed, is saved as it was last loaded. */
export const latestQueries = withinBudget<CachedQuery>(
  'queries',
  (query) => query.fulfilledTimeStamp ?? 0,
  ({ error, ...query }) =>
    query.data === undefined
      ? null
      : { ...query, status: QueryStatus.fulfilled },
);
