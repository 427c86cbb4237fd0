import type {
  Island,
  IslandPause,
  StoreCalendar,
  Uuid,
  WeeklyHours,
} from '@food-delivery/domain';
import {
  fetchIslandPauses,
  pauseIsland,
  resumeIsland,
} from '@/services/availabilityService';
import { fetchCalendar, fetchWeek } from '@/services/hoursService';
import { answer, api } from './base';

export const hoursApi = api
  .enhanceEndpoints({ addTagTypes: ['IslandPauses'] })
  .injectEndpoints({
    endpoints: (build) => ({
      week: build.query<WeeklyHours, Uuid>({
        queryFn: (id) => answer(fetchWeek(id)),
      }),
      calendar: build.query<StoreCalendar, Uuid>({
        queryFn: (id) => answer(fetchCalendar(id)),
      }),
      islandPauses: build.query<IslandPause[], void>({
        queryFn: () => answer(fetchIslandPauses()),
        providesTags: ['IslandPauses'],
      }),
      pauseIsland: build.mutation<null, { island: Island; reason: string }>({
        queryFn: ({ island, reason }) => answer(pauseIsland(island, reason)),
        invalidatesTags: ['IslandPauses'],
      }),
      resumeIsland: build.mutation<null, Island>({
        queryFn: (island) => answer(resumeIsland(island)),
        invalidatesTags: ['IslandPauses'],
      }),
    }),
  });
