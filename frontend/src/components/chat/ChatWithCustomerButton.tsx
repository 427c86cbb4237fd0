import type { Order } from '@food-delivery/domain';
import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/InlineError';
import { Column } from '@/components/ui/Stack';
import { threadPath } from '@/constants/chatPaths';
import { useOffline } from '@/hooks/useOffline';
import { useOpenThread } from '@/hooks/useOpenThread';
import { useText } from '@/hooks/useText';
import { itemsOf } from '@/store/queries/base';
import { useThreadsInfiniteQuery } from '@/store/queries/chat';

type ChatWithCustomerButtonProps = { order: Order };

/** Offline it still opens a chat that exists. Starting one needs the server. */
export function ChatWithCustomerButton({ order }: ChatWithCustomerButtonProps) {
  const { chat } = useText();
  const offline = useOffline();
  const opening = useOpenThread();
  const thread = itemsOf(
    useThreadsInfiniteQuery({ order_id: order.id }).currentData,
  )?.[0];
  const unread = thread?.vendor_unread ?? 0;

  return (
    <Column gap="sm">
      <Button
        variant="secondary"
        icon="message-circle"
        label={
          unread > 0
            ? `${chat.chatWithCustomer} · ${chat.fresh(unread)}`
            : chat.chatWithCustomer
        }
        busy={opening.busy}
        disabled={offline && !thread}
        onPress={() =>
          thread
            ? router.push(threadPath('vendor', thread.id))
            : opening.run({ kind: 'order', order_id: order.id })
        }
      />
      <InlineError error={opening.error} onRetry={opening.retry} />
    </Column>
  );
}
