import type {
  IslandPause,
  StoreCalendar,
  Uuid,
  WeeklyHours,
} from '@food-delivery/domain';
import { fetchIslandPauses } from '@/services/availabilityService';
import { fetchCalendar, fetchWeek } from '@/services/hoursService';
import { answer, api } from './base';

export const hoursApi = api.injectEndpoints({
  endpoints: (build) => ({
    week: build.query<WeeklyHours, Uuid>({
      queryFn: (id) => answer(fetchWeek(id)),
    }),
    calendar: build.query<StoreCalendar, Uuid>({
      queryFn: (id) => answer(fetchCalendar(id)),
    }),
    islandPauses: build.query<IslandPause[], void>({
      queryFn: () => answer(fetchIslandPauses()),
    }),
  }),
});
