import { textParser } from './input';
import { LIMITS } from './limits';
import type { Instant, Uuid } from './wire';

export const AUDIENCES = ['vendors', 'customers', 'all'] as const;
export type Audience = (typeof AUDIENCES)[number];

export const parseAnnouncementTitle = textParser(LIMITS.announcementTitle);
export const parseAnnouncementBody = textParser(LIMITS.announcementBody);

/** `GET /announcements` is a page of these, latest `send_at` first. */
export interface Announcement {
  id: Uuid;
  author_id: Uuid;
  title: string;
  body: string;
  audience: Audience;
  send_at: Instant;
  status: 'scheduled' | 'sent' | 'failed';
}

/** `POST /announcements`. Without `send_at` it is sent now. */
export interface NewAnnouncement {
  title: string;
  body: string;
  audience: Audience;
  send_at?: Instant;
}

export interface AnnouncementServerEvents {
  /** To vendors, when they are in its audience. */
  'announcement.sent': Announcement;
  /** To admins, when one is created, sent, failed or withdrawn. */
  'announcement.updated': { id: Uuid };
}
