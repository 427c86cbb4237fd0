import type { Uuid } from '@food-delivery/domain';
import { router } from 'expo-router';
import { MessageBubble } from '@/components/chat/MessageBubble';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Stack';
import { LoadState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { threadPath } from '@/constants/chatPaths';
import { useConversation } from '@/hooks/useConversation';
import { useText } from '@/hooks/useText';

type DisputeMessagesProps = { threadId: Uuid | null };

export function DisputeMessages({ threadId }: DisputeMessagesProps) {
  const { disputes } = useText();
  return (
    <Card title={disputes.messages}>
      {threadId ? (
        <Transcript threadId={threadId} />
      ) : (
        <Text variant="small">{disputes.noMessages}</Text>
      )}
    </Card>
  );
}

type TranscriptProps = { threadId: Uuid };

function Transcript({ threadId }: TranscriptProps) {
  const { chat, disputes } = useText();
  const { lines, query } = useConversation(threadId);
  if (!query.currentData)
    return <LoadState error={query.error} onRetry={query.refetch} />;
  return (
    <Column gap="sm">
      {query.hasNextPage && (
        <Button
          variant="quiet"
          label={chat.earlier}
          busy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
      {lines.length === 0 && <Text variant="small">{disputes.noMessages}</Text>}
      {[...lines].reverse().map((line) => (
        <MessageBubble key={line.key} line={line} />
      ))}
      <Button
        variant="secondary"
        icon="message-circle"
        label={disputes.openChat}
        onPress={() => router.push(threadPath('admin', threadId))}
      />
    </Column>
  );
}
