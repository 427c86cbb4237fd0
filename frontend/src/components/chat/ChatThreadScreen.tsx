import { router, useLocalSearchParams } from 'expo-router';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { threadListPath } from '@/constants/chatPaths';
import { useProfile } from '@/hooks/useAccount';
import { useConversation } from '@/hooks/useConversation';
import { useMarkRead } from '@/hooks/useMarkRead';
import { useText } from '@/hooks/useText';
import { useThread } from '@/hooks/useThread';
import { MessageComposer } from './MessageComposer';
import { MessageList } from './MessageList';
import { threadNames } from './threadNames';

export function ChatThreadScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { chat } = useText();
  const role = useProfile()?.role;
  const { thread, missing } = useThread(id);
  const conversation = useConversation(id);
  useMarkRead(thread, role, conversation.query.isSuccess);

  const names = thread && threadNames(thread, role, chat);
  const orderId = thread?.order_id;

  return (
    <Screen
      title={names?.title ?? chat.threadTitle}
      subtitle={names?.detail ?? ''}
      back={threadListPath(role)}
      scroll={false}
      width="form"
      action={
        orderId ? (
          <IconButton
            icon="receipt"
            label={chat.viewOrder}
            onPress={() => router.push(`/${role}/orders/${orderId}`)}
          />
        ) : undefined
      }
      footer={!missing && <MessageComposer key={id} threadId={id} />}
    >
      <MessageList {...conversation} />
    </Screen>
  );
}
