import { Platform } from 'react-native';

/** Where the platforms differ in what they let an app do. */
export const alertAbilities = {
  /** A browser plays sound, and asks for permission, only after a click. */
  needsClick: Platform.OS === 'web',
  soundsInBackground: Platform.OS === 'web',
  hearsInBackground: Platform.OS !== 'ios',
};
