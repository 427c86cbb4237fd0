import { standby } from '@/services/alerts/standby';
import { systemNotifications } from '@/services/alerts/systemNotifications';
import { registerDevice } from '@/store/alerts/actions';
import { useAppDispatch, useAppSelector } from './useAppState';
import { useText } from './useText';

export interface Remedy {
  message?: string;
  action?: { label: string; onPress: () => unknown };
}

/** How to get notifications allowed on this device. Null when they are, or while that is unknown. */
export function usePermissionRemedy(): (Remedy & { title: string }) | null {
  const words = useText().alerts.permission;
  const dispatch = useAppDispatch();
  const permission = useAppSelector((state) => state.alerts.permission);
  const { openSettings } = systemNotifications;

  if (permission === null || permission === 'granted') return null;
  const title = words[permission];
  if (permission === 'unsupported')
    return { title, message: words.browserNeeds };
  if (permission === 'undecided') {
    return {
      title,
      message: words.consequence,
      action: { label: words.allow, onPress: () => dispatch(registerDevice()) },
    };
  }
  return openSettings
    ? {
        title,
        message: words.consequence,
        action: { label: words.openSettings, onPress: openSettings },
      }
    : { title, message: words.browserSteps };
}

export function useBatteryRemedy(): Remedy {
  const { check, permission } = useText().alerts;
  return {
    message: check.batterySteps,
    action: {
      label: permission.openSettings,
      onPress: () => standby.battery?.openSettings(),
    },
  };
}
