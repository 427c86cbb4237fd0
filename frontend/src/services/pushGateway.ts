import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';
import { systemNotifications } from './alerts/systemNotifications';
import type { Notice, SystemNotifications } from './alerts/types';

type Unsubscribe = () => void;

export interface PushGateway {
  /** Asks for permission. Resolves with this device's token, or null if it is refused. */
  register(): Promise<string | null>;
  /** Hears every notice that is delivered, on screen or in the background. */
  onReceive(listener: (notice: Notice) => void): Unsubscribe;
  /** Hears the path of a tapped notification, the one that launched the app included. */
  onOpen(listener: (path: string) => void): Unsubscribe;
}

const TOKEN_KEY = 'push-token';

/** Fired from the socket's events. It raises local notifications and uses no push service. */
export class LocalPushGateway implements PushGateway {
  private readonly receivers = new Set<(notice: Notice) => void>();
  private readonly openers = new Set<(path: string) => void>();
  private readonly lastStep = new Map<string, Promise<boolean>>();
  private unopenedPath: string | null = null;

  constructor(private readonly system: SystemNotifications) {}

  start(): void {
    this.system.onTap((path) => {
      this.unopenedPath = this.openers.size === 0 ? path : null;
      for (const open of this.openers) open(path);
    });
  }

  async register(): Promise<string | null> {
    if ((await this.system.askPermission()) !== 'granted') return null;
    const token =
      (await AsyncStorage.getItem(TOKEN_KEY)) ?? `local:${randomUUID()}`;
    await AsyncStorage.setItem(TOKEN_KEY, token);
    return token;
  }

  onReceive(listener: (notice: Notice) => void): Unsubscribe {
    this.receivers.add(listener);
    return () => this.receivers.delete(listener);
  }

  onOpen(listener: (path: string) => void): Unsubscribe {
    this.openers.add(listener);
    const path = this.unopenedPath;
    this.unopenedPath = null;
    if (path) listener(path);
    return () => this.openers.delete(listener);
  }

  /** Tells the screens. By default it also raises a system notification when the app is out of sight. */
  deliver(
    notice: Notice,
    { notify = AppState.currentState === 'background' } = {},
  ): void {
    for (const receive of this.receivers) receive(notice);
    if (notify) void this.raise(notice);
  }

  /** Raises a system notification wherever the app is. Resolves with whether it went out. */
  raise(notice: Notice): Promise<boolean> {
    return this.inTurn(notice.id, async () => {
      // iOS takes a notification without permission, and silently drops it.
      if ((await this.system.permission()) !== 'granted') return false;
      await this.system.show(notice);
      return true;
    });
  }

  withdraw(id: string): void {
    void this.inTurn(id, () => this.system.withdraw(id).then(() => true));
  }

  /** Covers the notifications of earlier launches too. */
  async withdrawWhere(isStale: (id: string) => boolean): Promise<void> {
    const shown = await this.system.shownIds().catch(() => []);
    for (const id of new Set([...shown, ...this.lastStep.keys()])) {
      if (isStale(id)) this.withdraw(id);
    }
  }

  /** Keeps a withdrawal from overtaking the notification that it withdraws. */
  private inTurn(id: string, step: () => Promise<boolean>): Promise<boolean> {
    const previous = this.lastStep.get(id) ?? Promise.resolve();
    const turn: Promise<boolean> = previous
      .then(step)
      .catch(() => false)
      .finally(() => {
        if (this.lastStep.get(id) === turn) this.lastStep.delete(id);
      });
    this.lastStep.set(id, turn);
    return turn;
  }
}

export const pushGateway = new LocalPushGateway(systemNotifications);
