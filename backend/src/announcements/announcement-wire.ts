import type { Announcement } from '@food-delivery/domain';
import type { Announcement as AnnouncementRow } from '../generated/prisma/client';

export function toAnnouncement(row: AnnouncementRow): Announcement {
  return { ...row, send_at: row.send_at.toISOString() };
}
