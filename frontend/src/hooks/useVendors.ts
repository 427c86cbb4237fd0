import type { Store, StoreQuery, Uuid } from '@food-delivery/domain';
import { useEffect, useMemo, useRef } from 'react';
import {
  useVendorListInfiniteQuery,
  useVendorQuery,
} from '@/store/queries/accounts';
import { pagesOf } from './pagesOf';
import { useAppSelector } from './useAppState';

/** Many stores open in the same second; one refetch serves them all. */
const SETTLE_MS = 500;

function newest(fetched: Store, heard: Store | undefined): Store {
  return heard && heard.version >= fetched.version ? heard : fetched;
}

/** The admin's list as `PagedList` props. Rows follow the socket, and a change of status refetches which rows belong. */
export function useVendorList(filters: StoreQuery) {
  const query = useVendorListInfiniteQuery(filters);
  const heard = useAppSelector((state) => state.stores.byId);
  const statuses = useMemo(
    () =>
      Object.values(heard)
        .map(({ status }) => status)
        .join(),
    [heard],
  );
  const fetchedFor = useRef(statuses);
  const { refetch, isFetching } = query;

  useEffect(() => {
    if (isFetching || fetchedFor.current === statuses) return;
    const timer = setTimeout(() => {
      fetchedFor.current = statuses;
      void refetch();
    }, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [statuses, isFetching, refetch]);

  const list = pagesOf(query);
  return {
    ...list,
    items: list.items
      ?.map((store) => newest(store, heard[store.id]))
      .filter(({ status }) => status === (filters.status ?? status)),
  };
}

export function useVendor(id: Uuid) {
  const { currentData, error, refetch } = useVendorQuery(id);
  const heard = useAppSelector((state) => state.stores.byId[id]);
  return {
    store: currentData ? newest(currentData, heard) : heard,
    error,
    retry: refetch,
  };
}
