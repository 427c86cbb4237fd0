import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from 'expo-local-authentication';
import { AppState } from 'react-native';
import type { DeviceCheck } from '@/types/deviceCheck';

const NO_LOCK: LocalAuthenticationError[] = [
  'not_enrolled',
  'not_available',
  'passcode_not_set',
];
const ENDED_BY_LEAVING: LocalAuthenticationError[] = [
  'system_cancel',
  'app_cancel',
];

export const deviceCheck: DeviceCheck = {
  startsUnasked: true,

  isAvailable: async () =>
    (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

  async ask({ prompt }) {
    const result = await authenticateAsync({
      promptMessage: prompt,
      disableDeviceFallback: false,
    });
    if (result.success) return { outcome: 'passed' };
    if (NO_LOCK.includes(result.error)) return { outcome: 'unavailable' };
    // Android reports leaving the app as `user_cancel`.
    const left =
      ENDED_BY_LEAVING.includes(result.error) ||
      AppState.currentState === 'background';
    return { outcome: left ? 'interrupted' : 'failed' };
  },
};
