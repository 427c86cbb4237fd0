import type { Order, Uuid } from '@food-delivery/domain';
import { useEffect, useRef } from 'react';
import { refetchOpenQueries } from '@/store/listeners/queries';
import { selectOrder } from '@/store/ordersSlice';
import { useOrderQuery, useOrderTimelineQuery } from '@/store/queries/orders';
import { useAppDispatch, useAppSelector } from './useAppState';

/** An order that is on the board. */
export function useBoardOrder(id: Uuid): Order | undefined {
  return useAppSelector((state) => selectOrder(state, id));
}

/** Any order: live from the board if it is there, or else from the server. */
export function useOrder(id: Uuid) {
  const onBoard = useBoardOrder(id);
  const query = useOrderQuery(id, { skip: Boolean(onBoard) });
  return {
    order: onBoard ?? query.currentData,
    error: query.error,
    retry: query.refetch,
  };
}

export function useTimeline({ id, version }: Order) {
  const dispatch = useAppDispatch();
  const query = useOrderTimelineQuery(id);
  const loadedFor = useRef(version);
  useEffect(() => {
    if (loadedFor.current === version) return;
    loadedFor.current = version;
    dispatch(
      refetchOpenQueries((name, arg) => name === 'orderTimeline' && arg === id),
    );
  }, [dispatch, id, version]);
  return {
    entries: query.currentData,
    error: query.error,
    retry: query.refetch,
  };
}
