import { keepScreenAwake } from './screenWake';
import type { Standby } from './types';

export const standby: Standby = {
  // The browser drops the lock whenever the tab is hidden, so it is taken again on each return.
  apply: ({ appState, expectsOrders, soundUnlocked }) =>
    keepScreenAwake(appState === 'active' && expectsOrders && soundUnlocked),
};
