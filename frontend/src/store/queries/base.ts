import type { Page } from '@food-delivery/domain';
import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import { toFailure, type Failure } from '@/services/failure';

const DAY_SECONDS = 24 * 60 * 60;

/** Server data other than the board's orders and the vendor's stores. Each area injects its own endpoints. */
export const api = createApi({
  baseQuery: fakeBaseQuery<Failure>(),
  // What was seen stays for offline use, and is checked whenever it is shown again.
  keepUnusedDataFor: DAY_SECONDS,
  refetchOnMountOrArgChange: true,
  // By default, one slow call would hold back every other list's update.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});

/** Turns a service call into the result of a `queryFn`. */
export async function answer<Data>(
  call: Promise<Data>,
): Promise<{ data: Data } | { error: Failure }> {
  try {
    return { data: await call };
  } catch (thrown) {
    return { error: toFailure(thrown) };
  }
}

export type Cursor = string | null;

/** The `infiniteQueryOptions` of a list that returns `{items, next_cursor}`. */
export const cursorPaging = {
  initialPageParam: null as Cursor,
  getNextPageParam: (last: Page<unknown>): Cursor => last.next_cursor,
};

export function itemsOf<Item>(
  data: { pages: Page<Item>[] } | undefined,
): Item[] | undefined {
  return data?.pages.flatMap(({ items }) => items);
}
