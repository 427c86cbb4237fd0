import * as SecureStore from 'expo-secure-store';
import type { SavedSignIn, TokenStorage } from './tokenKeeper';

const KEY = 'sign-in';
/** A locked phone must still be able to renew its token. */
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const tokenStorage: TokenStorage = {
  async read() {
    const saved = await SecureStore.getItemAsync(KEY, OPTIONS);
    return saved ? (JSON.parse(saved) as SavedSignIn) : null;
  },
  write: (signIn) =>
    signIn
      ? SecureStore.setItemAsync(KEY, JSON.stringify(signIn), OPTIONS)
      : SecureStore.deleteItemAsync(KEY, OPTIONS),
};
