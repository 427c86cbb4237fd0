import type { AppStateStatus } from 'react-native';

export type SoundName = 'new_order' | 'cancelled' | 'warning';

/** Something to tell the user about. */
export interface Notice {
  /** A second notice with the same id replaces the first. */
  id: string;
  title: string;
  body: string;
  /** The screen that a tap opens. */
  path: string;
  /** Makes it urgent. Without one it has the system's sound and respects Do Not Disturb. */
  sound?: SoundName;
  /** Keeps sounding (Android) or stays on screen (web) until it is withdrawn. */
  insistent?: boolean;
}

export type NotificationPermission =
  'granted' | 'undecided' | 'refused' | 'unsupported';

/** What Android's settings call each kind of notification. */
export type ChannelNames = Record<SoundName | 'messages' | 'standby', string>;

/** One platform's notification centre. */
export interface SystemNotifications {
  prepare(channelNames: ChannelNames): Promise<void>;
  permission(): Promise<NotificationPermission>;
  askPermission(): Promise<NotificationPermission>;
  show(notice: Notice): Promise<void>;
  withdraw(id: string): Promise<void>;
  shownIds(): Promise<string[]>;
  /** Hears taps, the one that launched the app included. */
  onTap(listener: (path: string) => void): void;
  /** Null where an app can't open them. */
  openSettings: (() => Promise<void>) | null;
}

/** A stretch in which orders can arrive, in milliseconds on the server's clock. */
export interface OrderWindow {
  /** Null when it has begun. */
  from: number | null;
  until: number | null;
}

/** What a platform needs to know to stay reachable. */
export interface Duty {
  appState: AppStateStatus;
  /** How many orders wait for an answer. */
  waiting: number;
  /** The vendor has an approved store with hours, or an order waiting. */
  expectsOrders: boolean;
  /** One of the stores is inside its hours, or an order waits. */
  openNow: boolean;
  soundUnlocked: boolean;
  /** When to warn if this device can't be reached. */
  windows: OrderWindow[];
  /** The line in Android's ongoing notification. */
  status: string;
  warning: Pick<Notice, 'title' | 'body' | 'path'>;
}

/** One platform's way of staying reachable, and of saying so when it is not. */
export interface Standby {
  apply(duty: Duty, now: number): Promise<void>;
  /** The server was just heard from. */
  heard?(duty: Duty, now: number): Promise<void>;
  /** Present where the system may stop an app to save power. */
  battery?: {
    isExempt(): Promise<boolean>;
    openSettings(): Promise<void>;
  };
}
