import type { NotificationPermissionsStatus } from 'expo-notifications';
import type { NotificationPermission } from './types';

export function toPermission({
  granted,
  status,
}: NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return String(status) === 'undetermined' ? 'undecided' : 'refused';
}
