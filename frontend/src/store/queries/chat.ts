import type {
  ChatThread,
  Message,
  Page,
  ThreadQuery,
  UnreadTotal,
  Uuid,
} from '@food-delivery/domain';
import {
  fetchMessages,
  fetchThread,
  fetchThreads,
  fetchUnreadTotal,
} from '@/services/chatService';
import type { RootState } from '../types';
import { answer, api, cursorPaging, itemsOf, type Cursor } from './base';

const chatQueries = api.injectEndpoints({
  endpoints: (build) => ({
    threads: build.infiniteQuery<Page<ChatThread>, ThreadQuery, Cursor>({
      infiniteQueryOptions: cursorPaging,
      queryFn: ({ queryArg, pageParam }) =>
        answer(fetchThreads({ ...queryArg, cursor: pageParam ?? undefined })),
    }),
    thread: build.query<ChatThread, Uuid>({
      queryFn: (id) => answer(fetchThread(id)),
    }),
    messages: build.infiniteQuery<Page<Message>, Uuid, Cursor>({
      infiniteQueryOptions: cursorPaging,
      queryFn: ({ queryArg, pageParam }) =>
        answer(fetchMessages(queryArg, { cursor: pageParam ?? undefined })),
    }),
    unreadTotal: build.query<UnreadTotal, void>({
      queryFn: () => answer(fetchUnreadTotal()),
    }),
  }),
});

export const {
  useThreadsInfiniteQuery,
  useThreadQuery,
  useMessagesInfiniteQuery,
  useUnreadTotalQuery,
} = chatQueries;

export function selectListedThread(
  state: RootState,
  id: Uuid,
): ChatThread | undefined {
  return chatQueries.util
    .selectCachedArgsForQuery(state, 'threads')
    .flatMap(
      (filters) =>
        itemsOf(chatQueries.endpoints.threads.select(filters)(state).data) ??
        [],
    )
    .find((thread) => thread.id === id);
}
