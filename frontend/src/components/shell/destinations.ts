import type { Store } from '@food-delivery/domain';
import type { IconName } from '@/components/ui/Icon';
import type { Dictionary } from '@/locales';

export type Destination = {
  path: string;
  label: Exclude<keyof Dictionary['common']['navigation'], 'unread'>;
  icon: IconName;
  showsUnread?: boolean;
};

/** The first is home. */
export type Destinations = readonly [Destination, ...Destination[]];

export const ADMIN_DESTINATIONS: Destinations = [
  { path: '/admin/orders', label: 'liveOrders', icon: 'activity' },
  { path: '/admin/vendors', label: 'vendors', icon: 'store' },
  { path: '/admin/reports', label: 'reports', icon: 'chart-column' },
  { path: '/admin/disputes', label: 'disputes', icon: 'scale' },
  {
    path: '/admin/support',
    label: 'support',
    icon: 'life-buoy',
    showsUnread: true,
  },
  { path: '/admin/announcements', label: 'announcements', icon: 'megaphone' },
  { path: '/admin/profile', label: 'profile', icon: 'user' },
];

const PROFILE: Destination = {
  path: '/vendor/profile',
  label: 'profile',
  icon: 'user',
};

const WITH_ANY_STORE: Destination[] = [
  {
    path: '/vendor/chats',
    label: 'chats',
    icon: 'message-circle',
    showsUnread: true,
  },
  { path: '/vendor/announcements', label: 'announcements', icon: 'megaphone' },
  PROFILE,
];

/** A suspended store keeps its screens: it still finishes orders and reads its figures. */
export function hasOpened(store: Store): boolean {
  return store.status === 'approved' || store.status === 'suspended';
}

export function vendorDestinations(
  store: Store | null | undefined,
): Destinations {
  if (!store)
    return [
      { path: '/vendor/onboarding', label: 'application', icon: 'store' },
      PROFILE,
    ];
  if (!hasOpened(store))
    return [
      { path: '/vendor/pending', label: 'application', icon: 'store' },
      ...WITH_ANY_STORE,
    ];
  return [
    { path: '/vendor/orders', label: 'orders', icon: 'receipt' },
    { path: '/vendor/menu', label: 'menu', icon: 'utensils' },
    { path: '/vendor/settings', label: 'settings', icon: 'clock' },
    { path: '/vendor/earnings', label: 'earnings', icon: 'chart-column' },
    { path: '/vendor/history', label: 'history', icon: 'clipboard-list' },
    ...WITH_ANY_STORE,
  ];
}

export function leadsTo({ path }: Destination, pathname: string): boolean {
  return pathname === path || pathname.startsWith(`${path}/`);
}
