import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import type { Notice } from '@/services/alerts/types';
import { pushGateway } from '@/services/pushGateway';

/** Call it where the signed-in screens are mounted. A tap waits until then, so it passes through sign-in and the admin gate. */
export function useNotificationRouting(): void {
  useEffect(() => pushGateway.onOpen((path) => router.navigate(path)), []);
}

/** Hears notices about other screens than the one that is open. */
export function useNoticesElsewhere(listener: (notice: Notice) => void): void {
  const here = usePathname();
  useEffect(
    () =>
      pushGateway.onReceive((notice) => {
        if (notice.path !== here) listener(notice);
      }),
    [here, listener],
  );
}
