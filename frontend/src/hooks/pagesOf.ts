import type { Page } from '@food-delivery/domain';
import { itemsOf } from '@/store/queries/base';

type PagedQuery<Item> = {
  currentData?: { pages: Page<Item>[] };
  error?: unknown;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
  refetch: () => unknown;
};

/** An infinite query as `PagedList` props. Rows of an earlier filter never stand in for this one's. */
export function pagesOf<Item>(query: PagedQuery<Item>) {
  return {
    items: itemsOf(query.currentData),
    error: query.error,
    onRetry: query.refetch,
    onMore: query.hasNextPage ? query.fetchNextPage : undefined,
    loadingMore: query.isFetchingNextPage,
  };
}
