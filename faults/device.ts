import { randomUUID } from 'node:crypto';
import type { Order, Profile, Uuid } from '@food-delivery/domain';
import { configureStore, isAnyOf, type Middleware } from '@reduxjs/toolkit';
import type { AxiosInstance } from 'axios';
import { WebSocket } from 'ws';
import type { Account } from '../bench/support/platform';
import type { Speaker } from '../frontend/src/services/alerts/speaker';
import type { Notice } from '../frontend/src/services/alerts/types';
import { Outbox } from '../frontend/src/services/chat/Outbox';
import { createClient } from '../frontend/src/services/client';
import { deviceClock as clock } from '../frontend/src/services/clock';
import { LiveConnection } from '../frontend/src/services/liveConnection';
import { OrderAlarm } from '../frontend/src/store/alerts/orderAlarm';
import {
  chatQueueSlice,
  messageQueued,
} from '../frontend/src/store/chatQueueSlice';
import { connectionSlice } from '../frontend/src/store/connectionSlice';
import { frame } from '../frontend/src/store/frames';
import { ordersSlice } from '../frontend/src/store/ordersSlice';
import {
  sessionSlice,
  signedIn,
  signedOut,
} from '../frontend/src/store/sessionSlice';
import { storesSlice } from '../frontend/src/store/storesSlice';
import { syncMiddleware } from '../frontend/src/store/sync/syncMiddleware';
import type { RootState } from '../frontend/src/store/types';
import { onPhone } from './stand-ins/phone';

const ON_SCREEN_WITH_SOUND = { appState: 'active', soundUnlocked: true };
const serverHeard = isAnyOf(frame('ready'), frame('heartbeat'));

/** A kitchen's tablet: the app's own client, socket, sync, alarm and chat queue, with no screen. */
export class Device {
  readonly http: AxiosInstance;
  readonly live: LiveConnection;
  /** The title of each alert that it raised, by the notice's id. */
  readonly alerts = new Map<string, string[]>();
  readonly announcementsHeard: Uuid[] = [];
  private readonly store;
  private readonly outbox: Outbox;
  private readonly speaker = {
    onRinging: (): void => undefined,
    ring: (): void => this.speaker.onRinging(),
    stopRinging: (): void => undefined,
  };
  private readonly alarm = new OrderAlarm(this.speaker as unknown as Speaker);

  constructor(serverUrl: string, { id, token }: Account) {
    const { http, tokens } = createClient(serverUrl, {
      read: async () => ({ token, refreshToken: '', accountId: id }),
      write: async () => undefined,
    });
    http.defaults.proxy = false;
    this.http = http;
    this.live = new LiveConnection({
      serverUrl,
      tokens,
      clock,
      openSocket: (url) => new WebSocket(url),
    });
    this.live.canAlert = () => true;
    this.outbox = new Outbox({
      clock,
      send: (message) => this.live.send('message.send', message),
      uploadPhoto: () => Promise.reject(new Error('The run sends no photos.')),
    });
    this.store = configureStore({
      reducer: {
        session: sessionSlice.reducer,
        connection: connectionSlice.reducer,
        stores: storesSlice.reducer,
        orders: ordersSlice.reducer,
        chatQueue: chatQueueSlice.reducer,
        alerts: () => ON_SCREEN_WITH_SOUND,
        preferences: () => ({ language: 'en' }),
      },
      middleware: () => [
        this.react,
        syncMiddleware({ http, live: this.live, clock }),
      ],
    });
  }

  get state(): RootState {
    return this.store.getState() as unknown as RootState;
  }

  get board(): Record<Uuid, Order> {
    return this.state.orders.byId;
  }

  /** Connected, with no error on show. */
  get isLive(): boolean {
    const { connection, orders } = this.state;
    return (
      connection.status === 'live' && !connection.syncFailure && orders.loaded
    );
  }

  async signIn(): Promise<void> {
    const { data: profile } = await this.http.get<Profile>('/profile');
    this.store.dispatch(signedIn({ profile, returning: false }));
  }

  signOut(): void {
    this.store.dispatch(signedOut({ forced: false }));
  }

  /** Resolves once the order is on this board. */
  sees(id: Uuid): Promise<void> {
    return new Promise((resolve) => {
      if (id in this.board) return resolve();
      const stop = this.store.subscribe(() => {
        if (!(id in this.board)) return;
        stop();
        resolve();
      });
    });
  }

  write(thread_id: Uuid, body: string): void {
    this.store.dispatch(
      messageQueued({
        thread_id,
        body,
        client_id: randomUUID(),
        queued_at: new Date().toISOString(),
      }),
    );
  }

  notify({ id, title }: Notice): void {
    this.alerts.set(id, [...(this.alerts.get(id) ?? []), title]);
  }

  /** Does what the app's listeners do after each action. */
  private readonly react: Middleware = () => (next) => (action) => {
    const result = next(action);
    const { state } = this;
    if (frame('announcement.sent').match(action))
      this.announcementsHeard.push(action.payload.id);
    onPhone(this, () => {
      if (serverHeard(action)) this.alarm.retry();
      this.alarm.follow(state);
    });
    this.outbox.follow(
      state.connection.status === 'live' ? state.chatQueue.unsent : [],
    );
    return result;
  };
}
