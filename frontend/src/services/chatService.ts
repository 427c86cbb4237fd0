import type {
  ChatThread,
  Message,
  NewThread,
  Page,
  PageQuery,
  ThreadQuery,
  UnreadTotal,
  Uuid,
} from '@food-delivery/domain';
import { http } from './http';

export async function fetchThreads(
  params: ThreadQuery,
): Promise<Page<ChatThread>> {
  return (await http.get<Page<ChatThread>>('/threads', { params })).data;
}

export async function fetchThread(id: Uuid): Promise<ChatThread> {
  return (await http.get<ChatThread>(threadPath(id))).data;
}

export async function fetchMessages(
  threadId: Uuid,
  params: PageQuery,
): Promise<Page<Message>> {
  return (
    await http.get<Page<Message>>(`${threadPath(threadId)}/messages`, {
      params,
    })
  ).data;
}

export async function fetchUnreadTotal(): Promise<UnreadTotal> {
  return (await http.get<UnreadTotal>('/threads/unread')).data;
}

export async function openThread(request: NewThread): Promise<ChatThread> {
  return (await http.post<ChatThread>('/threads', request)).data;
}

export async function markThreadRead(id: Uuid): Promise<void> {
  await http.post(`${threadPath(id)}/read`);
}

/** The id may come from a link. */
function threadPath(id: Uuid): string {
  return `/threads/${encodeURIComponent(id)}`;
}
