import { AppState } from 'react-native';
import { tokens } from '@/services/http';
import { live } from '@/services/live';
import { watchNetwork } from '@/services/network';
import { tokenStorage } from '@/services/tokenStorage';
import { persistor, restored, store } from '.';
import { appStarted, refetchRequested } from './frames';
import { followStoredSignIn, forceSignOut } from './session';
import { selectProfile, sessionResumed } from './sessionSlice';

function followTokens(forced: boolean): void {
  // An unreadable keychain or an unreachable server leaves the session as it is.
  store.dispatch(followStoredSignIn(forced)).catch(() => undefined);
}

/** Connects the store to the device. Returns a function that undoes it. */
export function startApp(): () => void {
  tokens.onEnded = () => store.dispatch(forceSignOut());
  tokenStorage.watch?.(() => followTokens(false));

  const stopWatchingNetwork = watchNetwork({
    onChange: () => live.networkChanged(),
    onReachable: () => live.wake(),
  });
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'background') void persistor.flush();
    if (state !== 'active') return;
    live.wake();
    store.dispatch(refetchRequested());
  });

  void restored.then(() => {
    store.dispatch(appStarted());
    if (selectProfile(store.getState())) store.dispatch(sessionResumed());
    followTokens(true);
  });

  return () => {
    stopWatchingNetwork();
    appState.remove();
    live.stop();
  };
}
