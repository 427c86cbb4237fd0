import type { Instant, Uuid } from './wire';

export interface OutgoingMessage {
  thread_id: Uuid;
  client_id: Uuid;
  body: string;
  photo_url?: string | null;
}

export interface Message extends Required<OutgoingMessage> {
  id: Uuid;
  sender_id: Uuid;
  created_at: Instant;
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
