/** The server's origin. Expo writes the setting into the bundle when it is built. */
export const serverUrl: string = (
  process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:3000'
).replace(/\/+$/, '');
