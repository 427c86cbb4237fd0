import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';
import type { KeptPhotos } from './types';

const keyOf = (id: string): string => `unsent-photo:${id}`;

/** The picker has already copied the photo into the app's cache, so only its address is saved. */
export const keptPhotos: KeptPhotos = {
  keep: (id, { uri }) => AsyncStorage.setItem(keyOf(id), uri),
  async read(id) {
    const uri = await AsyncStorage.getItem(keyOf(id));
    if (!uri) return null;
    // The system may empty the cache, and uploading a missing file looks like a network failure.
    return Image.loadAsync(uri, { maxWidth: 64 }).then(
      () => ({ uri }),
      () => null,
    );
  },
  discard: (id) => AsyncStorage.removeItem(keyOf(id)),
};
