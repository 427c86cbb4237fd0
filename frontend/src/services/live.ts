import { deviceClock } from './clock';
import { tokens } from './http';
import { LiveConnection } from './liveConnection';
import { serverUrl } from './serverAddress';

/** The app's one socket. The store starts and stops it with the sign-in. */
export const live = new LiveConnection({
  serverUrl,
  tokens,
  openSocket: (url) => new WebSocket(url),
  clock: deviceClock,
});
