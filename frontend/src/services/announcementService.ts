import type {
  Announcement,
  NewAnnouncement,
  Page,
  PageQuery,
  Uuid,
} from '@food-delivery/domain';
import { http } from './http';

export async function fetchAnnouncements(
  params: PageQuery,
): Promise<Page<Announcement>> {
  return (await http.get<Page<Announcement>>('/announcements', { params }))
    .data;
}

export async function createAnnouncement(
  request: NewAnnouncement,
): Promise<Announcement> {
  return (await http.post<Announcement>('/announcements', request)).data;
}

export async function withdrawAnnouncement(id: Uuid): Promise<void> {
  await http.delete(`/announcements/${id}`);
}
