import type { ChatThread, Role } from '@food-delivery/domain';
import type { chat } from '@/locales/en/chat';

type ThreadNames = { title: string; detail: string };

/** Who a thread is with, and what it is about, from the reader's side. */
export function threadNames(
  thread: ChatThread,
  role: Role | undefined,
  words: typeof chat,
): ThreadNames {
  const customer = thread.customer_name || words.customer;
  const store = thread.store_name ?? '';
  if (thread.order_number !== null)
    return {
      title: customer,
      detail: `${words.order(thread.order_number)} · ${store}`,
    };
  if (thread.customer_id) return { title: customer, detail: words.customer };
  return role === 'admin'
    ? { title: store, detail: words.vendor }
    : { title: words.support, detail: store };
}
