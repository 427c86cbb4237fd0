import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SavedSignIn, TokenStorage } from './tokenKeeper';

const KEY = 'sign-in';

/** A browser's tabs share one sign-in, through localStorage. */
export const tokenStorage: TokenStorage = {
  async read() {
    const saved = await AsyncStorage.getItem(KEY);
    return saved ? (JSON.parse(saved) as SavedSignIn) : null;
  },
  write: (signIn) =>
    signIn
      ? AsyncStorage.setItem(KEY, JSON.stringify(signIn))
      : AsyncStorage.removeItem(KEY),
  watch(listener) {
    window.addEventListener('storage', ({ key }) => {
      // A null key means that the whole storage was cleared.
      if (key === KEY || key === null) listener();
    });
  },
};
