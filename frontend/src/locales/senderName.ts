import type { Message } from '@food-delivery/domain';
import type { chat } from './en/chat';

export function senderName(
  { sender_role, sender_name }: Message,
  words: typeof chat,
): string {
  if (sender_role === 'admin') return words.supportAgent(sender_name);
  return sender_name || words[sender_role];
}
