import type { Announcement, Page } from '@food-delivery/domain';
import { fetchAnnouncements } from '@/services/announcementService';
import { refetchOpenQueries } from '../listeners/queries';
import type { AppThunk } from '../types';
import { answer, api, cursorPaging, type Cursor } from './base';

export const { useAnnouncementsInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    announcements: build.infiniteQuery<Page<Announcement>, void, Cursor>({
      infiniteQueryOptions: cursorPaging,
      queryFn: ({ pageParam }) =>
        answer(fetchAnnouncements({ cursor: pageParam ?? undefined })),
    }),
  }),
});

export function refetchAnnouncements(): AppThunk {
  return refetchOpenQueries((name) => name === 'announcements');
}
