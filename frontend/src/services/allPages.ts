import { LIMITS, type Page } from '@food-delivery/domain';
import type { AxiosInstance } from 'axios';

/** Follows a list's cursor to its end. */
export async function fetchAllPages<Item>(
  http: AxiosInstance,
  path: string,
  filters: object = {},
  signal?: AbortSignal,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const { data } = await http.get<Page<Item>>(path, {
      params: { ...filters, limit: LIMITS.pageRows, cursor },
      signal,
    });
    items.push(...data.items);
    cursor = data.next_cursor ?? undefined;
  } while (cursor);
  return items;
}
