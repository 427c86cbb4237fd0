import type { Instant, Message, Uuid } from '@food-delivery/domain';
import { randomUUID } from 'expo-crypto';
import { keptPhotos } from '@/services/chat/keptPhotos';
import type { QueuedMessage } from '@/services/chat/Outbox';
import type { PickedPhoto } from '@/services/photoPicker';
import { serverNow } from '@/services/serverClock';
import { messageQueued, type ChatQueueState } from './chatQueueSlice';
import type { AppThunk } from './types';

export function sendMessage(
  thread_id: Uuid,
  body: string,
  photo: PickedPhoto | null,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const client_id = randomUUID();
    if (photo) await keptPhotos.keep(client_id, photo);
    const queued_at = new Date(serverNow()).toISOString();
    dispatch(
      messageQueued({
        thread_id,
        client_id,
        body,
        queued_at,
        has_photo: photo !== null,
      }),
    );
  };
}

/** One bubble in a thread. */
export type ChatLine = { key: string; at: Instant } & (
  | { state: 'stored'; message: Message }
  | { state: 'acknowledged' | 'unsent'; message: QueuedMessage }
);

interface Sources {
  threadId: Uuid;
  readerId: Uuid;
  /** The pages loaded so far, newest first. */
  fetched: readonly Message[];
  hasEarlier: boolean;
  queue: ChatQueueState;
}

/** A thread, newest first, with each message once whichever sources hold it. */
export function chatLines({
  threadId,
  readerId,
  fetched,
  hasEarlier,
  queue,
}: Sources): ChatLine[] {
  const here = <Item extends { thread_id: Uuid }>(items: Item[]): Item[] =>
    items.filter(({ thread_id }) => thread_id === threadId);
  const written = (state: 'acknowledged' | 'unsent') =>
    here(queue[state]).map((message): ChatLine => ({
      key: `${readerId}:${message.client_id}`,
      at: message.queued_at,
      state,
      message,
    }));
  const stored = [...fetched, ...here(queue.heard)].map(
    (message): ChatLine => ({
      key: `${message.sender_id}:${message.client_id}`,
      at: message.created_at,
      state: 'stored',
      message,
    }),
  );

  const sent = new Map(
    [...written('acknowledged'), ...stored].map((line) => [line.key, line]),
  );
  // Anything older than the loaded pages would hide the gap before them.
  const since = (hasEarlier && fetched.at(-1)?.created_at) || '';
  return [
    ...[...sent.values()]
      .filter(({ at }) => at >= since)
      .sort((a, b) => Date.parse(a.at) - Date.parse(b.at)),
    ...written('unsent').filter(({ key }) => !sent.has(key)),
  ].reverse();
}
