import type { Order, TimelineEntry, Uuid } from '@food-delivery/domain';
import { fetchOrder, fetchTimeline } from '@/services/ordersService';
import { answer, api } from './base';

export const { useOrderQuery, useOrderTimelineQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    order: build.query<Order, Uuid>({
      queryFn: (id) => answer(fetchOrder(id)),
    }),
    orderTimeline: build.query<TimelineEntry[], Uuid>({
      queryFn: (id) => answer(fetchTimeline(id)),
    }),
  }),
});
