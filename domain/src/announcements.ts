import type { Instant, Uuid } from './wire';

export interface Announcement {
  id: Uuid;
  author_id: Uuid;
  title: string;
  body: string;
  audience: 'vendors' | 'customers' | 'all';
  send_at: Instant;
  status: 'scheduled' | 'sent' | 'failed';
}

export interface AnnouncementServerEvents {
  'announcement.sent': Announcement;
}
