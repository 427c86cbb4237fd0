import type { Role } from './accounts';
import { textParser } from './input';
import { LIMITS } from './limits';
import type { Instant, PageQuery, Uuid } from './wire';

export const THREAD_KINDS = ['order', 'support'] as const;
export type ThreadKind = (typeof THREAD_KINDS)[number];

/** An order's thread has a store and a customer. A support thread has one or the other. */
export interface ChatThread {
  id: Uuid;
  kind: ThreadKind;
  order_id: Uuid | null;
  order_number: number | null;
  store_id: Uuid | null;
  store_name: string | null;
  customer_id: Uuid | null;
  /** The first name, except in a customer's support thread, which no vendor sees. */
  customer_name: string | null;
  last_message_at: Instant;
  last_message: Pick<Message, 'sender_id' | 'body' | 'photo_url'> | null;
  vendor_unread: number;
  admin_unread: number;
}

/** `POST /threads` */
export type NewThread =
  { kind: 'order'; order_id: Uuid } | { kind: 'support'; store_id: Uuid };

/** `GET /threads`, most recently written in first. */
export interface ThreadQuery extends PageQuery {
  kind?: ThreadKind;
  order_id?: Uuid;
}

/** `GET /threads/unread` */
export interface UnreadTotal {
  unread: number;
}

export interface OutgoingMessage {
  thread_id: Uuid;
  client_id: Uuid;
  /** May be empty beside a photo. */
  body: string;
  photo_url?: string | null;
}

export const parseMessageBody = textParser(LIMITS.messageBody, {
  optional: true,
});

/** `GET /threads/:id/messages` is a page of these, newest first. */
export interface Message extends Required<OutgoingMessage> {
  id: Uuid;
  thread_kind: ThreadKind;
  sender_id: Uuid;
  sender_role: Role;
  /** A customer's or an admin's first name, or the name of a vendor's store. */
  sender_name: string;
  /** Later than that of every earlier message in its thread. */
  created_at: Instant;
}

/** Whether a message raises the unread count of someone in that role who can see its thread. */
export function isUnreadFor(role: Role, message: Message): boolean {
  if (message.sender_role === role) return false;
  return role !== 'admin' || message.thread_kind === 'support';
}

export interface ChatServerEvents {
  'message.created': Message;
  'thread.unread': { thread_id: Uuid; unread: number };
  ack: { client_id: Uuid };
  'message.refused': { client_id: Uuid; message: string };
}

export interface ChatClientEvents {
  'message.send': OutgoingMessage;
  ack: { client_id: Uuid };
}
