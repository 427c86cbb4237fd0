import type {
  Announcement,
  NewAnnouncement,
  Page,
  PageQuery,
  Uuid,
} from '@food-delivery/domain';
import { http } from './http';
import { postOnce } from './idempotency';

export async function fetchAnnouncements(
  params: PageQuery,
): Promise<Page<Announcement>> {
  return (await http.get<Page<Announcement>>('/announcements', { params }))
    .data;
}

export async function createAnnouncement(
  request: NewAnnouncement,
): Promise<Announcement> {
  return postOnce<Announcement>('/announcements', request);
}

export async function withdrawAnnouncement(id: Uuid): Promise<void> {
  await http.delete(`/announcements/${id}`);
}
