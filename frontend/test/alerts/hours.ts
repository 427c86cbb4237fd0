import { aStore, minutesAgo } from '../support';

const inMinutes = (minutes: number) => minutesAgo(-minutes);

export const openStore = ({ closesIn, reopensIn }, changes = {}) =>
  aStore({
    ...changes,
    availability: {
      ...aStore().availability,
      next_close: inMinutes(closesIn),
      next_open: inMinutes(reopensIn),
    },
  });

export const closedStore = ({ opensIn }, changes = {}) =>
  aStore({
    ...changes,
    availability: {
      accepting: false,
      reason: 'closed',
      open: false,
      accepting_at: inMinutes(opensIn),
      next_open: inMinutes(opensIn),
      next_close: inMinutes(opensIn + 480),
    },
  });
