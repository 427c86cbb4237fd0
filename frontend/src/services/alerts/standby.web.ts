import { keepScreenAwake } from './screenWake';
import type { Standby } from './types';

const COUNT = /^\(\d+\) /;

export const standby: Standby = {
  apply({ appState, waiting, expectsOrders, soundUnlocked }) {
    const title = document.title.replace(COUNT, '');
    document.title = waiting > 0 ? `(${waiting}) ${title}` : title;
    // The browser drops the lock whenever the tab is hidden, so it is taken again on each return.
    return keepScreenAwake(
      appState === 'active' && expectsOrders && soundUnlocked,
    );
  },
};
