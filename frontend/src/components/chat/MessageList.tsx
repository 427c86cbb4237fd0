import { useEffect, useRef } from 'react';
import { FlatList, ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/InlineError';
import { EmptyState, LoadingState, LoadState } from '@/components/ui/States';
import type { useConversation } from '@/hooks/useConversation';
import { useOffline } from '@/hooks/useOffline';
import { useText } from '@/hooks/useText';
import type { ChatLine } from '@/store/conversation';
import { space } from '@/styles/tokens';
import { MessageBubble } from './MessageBubble';

type MessageListProps = ReturnType<typeof useConversation>;

export function MessageList({ lines, query }: MessageListProps) {
  const { chat } = useText();
  const offline = useOffline();
  const list = useRef<FlatList<ChatLine>>(null);
  const justWritten = lines[0]?.state === 'unsent' ? lines[0].key : null;

  useEffect(() => {
    if (justWritten) list.current?.scrollToOffset({ offset: 0 });
  }, [justWritten]);

  if (lines.length === 0) {
    return (
      <ScrollView>
        {query.currentData ? (
          <EmptyState
            icon="message-circle"
            title={chat.noMessages}
            message={chat.noMessagesHint}
          />
        ) : (
          <LoadState error={query.error} onRetry={query.refetch} />
        )}
      </ScrollView>
    );
  }

  return (
    <>
      {!offline && <InlineError error={query.error} onRetry={query.refetch} />}
      <FlatList
        inverted
        ref={list}
        data={lines}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => <MessageBubble line={item} />}
        initialNumToRender={15}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListFooterComponent={
          query.hasNextPage ? (
            <Button
              variant="quiet"
              label={chat.earlier}
              busy={query.isFetchingNextPage}
              disabled={offline}
              onPress={query.fetchNextPage}
            />
          ) : query.isLoading ? (
            <LoadingState />
          ) : null
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.sm, paddingVertical: space.md },
});
