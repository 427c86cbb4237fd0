import { pushGateway } from '@/services/pushGateway';
import { frame } from '../frames';
import { refetchAnnouncements } from '../queries/announcements';
import type { Listen } from '../types';

export function listenForAnnouncements(listen: Listen): void {
  listen({
    actionCreator: frame('announcement.sent'),
    effect: ({ payload: { id, title, body } }, store) => {
      pushGateway.deliver({
        id: `announcement:${id}`,
        title,
        body,
        path: '/vendor/announcements',
      });
      store.dispatch(refetchAnnouncements());
    },
  });
  listen({
    actionCreator: frame('announcement.updated'),
    effect: (_action, store) => store.dispatch(refetchAnnouncements()),
  });
}
