import type * as Firebase from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

type Report = (
  firebase: typeof Firebase,
  client: Firebase.Crashlytics,
) => unknown;

/** Reporting must never be the cause of a failure, so whatever goes wrong here is dropped. */
async function withCrashlytics(report: Report): Promise<void> {
  const built = Constants.expoConfig?.extra?.crashReports as
    Partial<Record<typeof Platform.OS, boolean>> | undefined;
  // Without Firebase's project file the native module is not in the build, and importing it would throw.
  if (!built?.[Platform.OS]) return;
  try {
    const firebase =
      // eslint-disable-next-line @typescript-eslint/no-require-imports
      require('@react-native-firebase/crashlytics') as typeof Firebase;
    await report(firebase, firebase.getCrashlytics());
  } catch {
    return;
  }
}

/** Creating the client is what installs its handlers for uncaught errors and rejections. */
export function startCrashReports(): void {
  void withCrashlytics(() => undefined);
}

/** The id is all that Crashlytics learns of a user. */
export function setCrashUser(userId: string | null): void {
  void withCrashlytics(({ setUserId }, client) =>
    setUserId(client, userId ?? ''),
  );
}

/** For an error that a screen's boundary caught, which the global handler therefore never sees. */
export function reportCrash(error: Error): void {
  void withCrashlytics(({ recordError }, client) => recordError(client, error));
}
