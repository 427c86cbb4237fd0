import type { ChatThread, Message } from '@food-delivery/domain';
import type { MessageDetail, ThreadDetail } from '../generated/prisma/client';

export function toThread({ owner_id, ...row }: ThreadDetail): ChatThread {
  return {
    ...row,
    last_message_at: row.last_message_at.toISOString(),
    last_message: row.last_message as ChatThread['last_message'],
  };
}

export function toMessage({ owner_id, ...row }: MessageDetail): Message {
  return { ...row, created_at: row.created_at.toISOString() };
}
