import type { ChatThread, Message } from '@food-delivery/domain';
import { anId, minutesAgo, STORE_ID } from '../support';

export const THREAD_ID = anId();
const CUSTOMER_ID = anId();

export const aThread = (changes: Partial<ChatThread> = {}): ChatThread => ({
  id: THREAD_ID,
  kind: 'order',
  order_id: anId(),
  order_number: 1042,
  store_id: STORE_ID,
  store_name: 'Conch Shack',
  customer_id: CUSTOMER_ID,
  customer_name: 'Maya',
  last_message_at: minutesAgo(1),
  last_message: null,
  vendor_unread: 0,
  admin_unread: 0,
  ...changes,
});

export const aMessage = (changes: Partial<Message> = {}): Message => ({
  id: anId(),
  thread_id: THREAD_ID,
  thread_kind: 'order',
  client_id: anId(),
  sender_id: CUSTOMER_ID,
  sender_role: 'customer',
  sender_name: 'Maya',
  body: 'No onions, please',
  photo_url: null,
  created_at: minutesAgo(1),
  ...changes,
});
