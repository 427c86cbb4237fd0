import { isUnreadFor, type Message, type Uuid } from '@food-delivery/domain';
import { threadPath } from '@/constants/chatPaths';
import { dictionaries } from '@/locales';
import { senderName } from '@/locales/senderName';
import { live } from '@/services/live';
import { pushGateway } from '@/services/pushGateway';
import { frame } from '../frames';
import { selectProfile } from '../sessionSlice';
import type { Listen, RootState } from '../types';
import { listenForChatQueue } from './chatQueue';
import { refetchOpenQueries } from './queries';

const noticeId = (threadId: Uuid): string => `chat:${threadId}`;

function notify(message: Message, state: RootState): void {
  const profile = selectProfile(state);
  if (!profile?.notif_chat || !isUnreadFor(profile.role, message)) return;
  const { chat } = dictionaries[state.preferences.language];
  pushGateway.deliver({
    id: noticeId(message.thread_id),
    title: senderName(message, chat),
    body: message.body || chat.photo,
    path: threadPath(profile.role, message.thread_id),
  });
}

export function listenForChat(listen: Listen): void {
  listenForChatQueue(listen);
  listen({
    actionCreator: frame('message.created'),
    effect: ({ payload: message }, store) => {
      notify(message, store.getState());
      live.send('ack', { client_id: message.client_id });
      store.dispatch(
        refetchOpenQueries(
          (name, args) =>
            name === 'threads' ||
            (name === 'messages' && args === message.thread_id),
        ),
      );
    },
  });
  listen({
    actionCreator: frame('thread.unread'),
    effect: ({ payload: { thread_id, unread } }, store) => {
      if (unread === 0) pushGateway.withdraw(noticeId(thread_id));
      store.dispatch(
        refetchOpenQueries(
          (name, args) =>
            name === 'threads' ||
            name === 'unreadTotal' ||
            (name === 'thread' && args === thread_id),
        ),
      );
    },
  });
}
