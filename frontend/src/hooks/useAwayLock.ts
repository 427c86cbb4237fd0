import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { GATE_AWAY_MS } from '@/constants/gate';
import { gateClosed } from '@/store/gateSlice';
import { useAppDispatch } from './useAppState';

/** Closes the gate after a long time in the background. Returns whether the app is there now. */
export function useAwayLock(): boolean {
  const dispatch = useAppDispatch();
  const [away, setAway] = useState(false);

  useEffect(() => {
    let leftAt: number | null = null;
    // `inactive` is not leaving: Face ID and the notification shade both cause it.
    const watch = AppState.addEventListener('change', (state) => {
      if (state === 'background') {
        leftAt ??= Date.now();
        setAway(true);
      } else if (state === 'active' && leftAt !== null) {
        const elapsed = Date.now() - leftAt;
        leftAt = null;
        // A clock that was set back says nothing about how long it has been.
        if (elapsed >= GATE_AWAY_MS || elapsed < 0) dispatch(gateClosed());
        setAway(false);
      }
    });
    return () => watch.remove();
  }, [dispatch]);

  return away;
}
