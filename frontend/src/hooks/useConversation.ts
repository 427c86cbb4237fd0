import type { Uuid } from '@food-delivery/domain';
import { useMemo } from 'react';
import { chatLines } from '@/store/conversation';
import { itemsOf } from '@/store/queries/base';
import { useMessagesInfiniteQuery } from '@/store/queries/chat';
import { useProfile } from './useAccount';
import { useAppSelector } from './useAppState';

/** A thread's messages, newest first, with those still on this device. */
export function useConversation(threadId: Uuid) {
  const readerId = useProfile()?.id ?? '';
  const queue = useAppSelector((state) => state.chatQueue);
  const query = useMessagesInfiniteQuery(threadId);
  const { currentData, hasNextPage: hasEarlier } = query;
  const lines = useMemo(
    () =>
      chatLines({
        threadId,
        readerId,
        fetched: itemsOf(currentData) ?? [],
        hasEarlier,
        queue,
      }),
    [threadId, readerId, currentData, hasEarlier, queue],
  );
  return { lines, query };
}
