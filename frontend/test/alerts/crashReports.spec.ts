import * as firebase from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';
import { reportCrash } from '@/services/crashReports';
import { signOut } from '@/store/session';
import { happen, launchApp, store, VENDOR_ID } from '../support';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: {} },
}));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'client'),
  setUserId: jest.fn(),
  recordError: jest.fn(),
}));

function buildWithFirebase(built: boolean) {
  jest.clearAllMocks();
  Constants.expoConfig!.extra = {
    crashReports: { ios: built, android: built },
  };
}

test('without Firebase’s file, Crashlytics is never touched', async () => {
  buildWithFirebase(false);
  await launchApp();
  reportCrash(new Error('A screen crashed.'));
  expect(firebase.getCrashlytics).not.toHaveBeenCalled();
});

test('it is given errors and the user’s id, until sign-out', async () => {
  buildWithFirebase(true);
  await launchApp();
  const error = new Error('A screen crashed.');
  reportCrash(error);
  await happen(() => store.dispatch(signOut()));
  expect(jest.mocked(firebase.recordError).mock.calls).toEqual([
    ['client', error],
  ]);
  expect(jest.mocked(firebase.setUserId).mock.calls).toEqual([
    ['client', VENDOR_ID],
    ['client', ''],
  ]);
});

test('a failure to report is silent', async () => {
  buildWithFirebase(true);
  jest
    .mocked(firebase.setUserId)
    .mockRejectedValueOnce(new Error('Unreachable'));
  await launchApp();
  expect(firebase.setUserId).toHaveBeenCalled();
  expect(store.getState().session.profile?.id).toBe(VENDOR_ID);
});
