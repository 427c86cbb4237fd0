import { dictionaries } from '@/locales';
import { keptPhotos } from '@/services/chat/keptPhotos';
import { Outbox, type QueuedMessage } from '@/services/chat/Outbox';
import { deviceClock } from '@/services/clock';
import { toFailure } from '@/services/failure';
import { live } from '@/services/live';
import { uploadPhoto } from '@/services/uploadService';
import { photoRefused, photoUploaded, selectUnsent } from '../chatQueueSlice';
import { selectLinkStatus } from '../connectionSlice';
import type { AppThunk, Listen, RootState } from '../types';

/** These say nothing about the photo, so it is worth sending again. */
const PASSING_REFUSALS = [401, 408, 429];
const NOTHING: QueuedMessage[] = [];

function selectSendable(state: RootState): QueuedMessage[] {
  return selectLinkStatus(state) === 'live' ? selectUnsent(state) : NOTHING;
}

function uploadKeptPhoto({
  client_id,
}: QueuedMessage): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const photo = await keptPhotos.read(client_id);
    if (!photo) {
      const { chat } = dictionaries[getState().preferences.language];
      dispatch(photoRefused({ client_id, message: chat.photoLost }));
      return;
    }
    try {
      const { url } = await uploadPhoto(photo, 'chat');
      dispatch(photoUploaded({ client_id, url }));
    } catch (thrown) {
      const { kind, status, message, fields } = toFailure(thrown);
      // A proxy refuses a large file in words of its own.
      const final =
        status === 413 ||
        (kind === 'refused' && !PASSING_REFUSALS.includes(status ?? 0));
      if (!final) throw thrown;
      dispatch(photoRefused({ client_id, message: fields?.file ?? message }));
    }
  };
}

export function listenForChatQueue(listen: Listen): void {
  let outbox: Outbox | undefined;

  listen({
    predicate: (_action, now, before) =>
      selectSendable(now) !== selectSendable(before),
    effect: (_action, store) => {
      outbox ??= new Outbox({
        clock: deviceClock,
        send: (message) => live.send('message.send', message),
        uploadPhoto: (message) => store.dispatch(uploadKeptPhoto(message)),
      });
      outbox.follow(selectSendable(store.getState()));
    },
  });

  listen({
    predicate: (_action, now, before) =>
      selectUnsent(now) !== selectUnsent(before),
    effect: async (_action, store) => {
      const waiting = new Set(
        selectUnsent(store.getState()).map(({ client_id }) => client_id),
      );
      const gone = selectUnsent(store.getOriginalState()).filter(
        ({ client_id, has_photo }) => has_photo && !waiting.has(client_id),
      );
      await Promise.allSettled(
        gone.map(({ client_id }) => keptPhotos.discard(client_id)),
      );
    },
  });
}
