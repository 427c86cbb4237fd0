// Generates the Android and iOS projects in a scratch folder and reads them. It compiles nothing, and needs neither SDK.
// Usage: node frontend/scripts/check-prebuild.mjs
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { after, before, describe, test } from 'node:test';
import { fileURLToPath } from 'node:url';

const require = createRequire(import.meta.url);
const { AndroidConfig } = require('expo/config-plugins');
const plist = require('@expo/plist').default;

const FRONTEND = fileURLToPath(new URL('..', import.meta.url));
// Inside the repository, so that the copy finds the installed packages.
const SCRATCH = join(FRONTEND, '..', '.cache');
const SOURCES = [
  'app.config.ts',
  'package.json',
  'react-native.config.js',
  'assets',
  'plugins',
];
const SOUNDS = ['new_order.wav', 'cancelled.wav', 'warning.wav'];
const FIREBASE = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
];
const IOS_APP = 'ios/IslandDelivery';

/** Registers hooks that prebuild a copy of the app, with `files` added to it. */
function prebuilt(files = {}) {
  let folder;
  const run = (program, ...args) =>
    execFileSync(process.execPath, [require.resolve(program), ...args], {
      cwd: folder,
      encoding: 'utf8',
      env: {
        ...process.env,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
    });

  before(() => {
    mkdirSync(SCRATCH, { recursive: true });
    folder = mkdtempSync(join(SCRATCH, 'prebuild-'));
    for (const name of SOURCES)
      cpSync(join(FRONTEND, name), join(folder, name), { recursive: true });
    for (const [name, text] of Object.entries(files))
      writeFileSync(join(folder, name), text);
    run('expo/bin/cli', 'prebuild', '--no-install');
  });
  after(() => rmSync(folder, { recursive: true, force: true }));

  const text = (path) => readFileSync(join(folder, path), 'utf8');
  return {
    text,
    has: (path) => existsSync(join(folder, path)),
    plist: (name) => plist.parse(text(`${IOS_APP}/${name}`)),
    manifest: async () =>
      (
        await AndroidConfig.Manifest.readAndroidManifestAsync(
          join(folder, 'android/app/src/main/AndroidManifest.xml'),
        )
      ).manifest,
    linked: (platform) =>
      Object.keys(
        JSON.parse(
          run(
            'expo/bin/autolinking',
            'react-native-config',
            '--json',
            '--platform',
            platform,
          ),
        ).dependencies,
      ),
  };
}

const named = (elements, name) =>
  elements.find(({ $ }) => $['android:name'] === name)?.$;

describe('without Firebase’s files', () => {
  const app = prebuilt();

  test('Android has the foreground service, of a type with no daily limit', async () => {
    const manifest = await app.manifest();
    const [service, ...others] = manifest.application[0].service;
    assert.deepEqual(others, []);
    assert.equal(
      service.$['android:name'],
      'app.notifee.core.ForegroundService',
    );
    assert.equal(service.$['android:foregroundServiceType'], 'specialUse');
    assert.ok(
      named(service.property, 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE'),
    );
    assert.ok(
      named(
        manifest['uses-permission'],
        'android.permission.FOREGROUND_SERVICE_SPECIAL_USE',
      ),
    );
  });

  test('both platforms bundle the sounds, and Android the notification icon', () => {
    const project = app.text(`${IOS_APP}.xcodeproj/project.pbxproj`);
    for (const sound of SOUNDS) {
      assert.ok(app.has(`android/app/src/main/res/raw/${sound}`), sound);
      assert.ok(project.includes(`${sound} in Resources`), sound);
    }
    assert.ok(
      app.has('android/app/src/main/res/drawable-xhdpi/notification_icon.png'),
    );
  });

  test('neither asks for the microphone or plays audio in the background', async () => {
    const permissions = (await app.manifest())['uses-permission'];
    assert.equal(
      named(permissions, 'android.permission.RECORD_AUDIO')['tools:node'],
      'remove',
    );
    assert.equal(
      named(
        permissions,
        'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      ),
      undefined,
    );
    const info = app.plist('Info.plist');
    assert.equal(info.NSMicrophoneUsageDescription, undefined);
    assert.equal(info.UIBackgroundModes, undefined);
  });

  test('iOS may send time-sensitive notifications, and has no push entitlement', () => {
    assert.deepEqual(Object.keys(app.plist('IslandDelivery.entitlements')), [
      'com.apple.developer.usernotifications.time-sensitive',
    ]);
  });

  test('Firebase Messaging is off', async () => {
    const settings = (await app.manifest()).application[0]['meta-data'];
    assert.equal(
      named(settings, 'firebase_messaging_auto_init_enabled')['android:value'],
      'false',
    );
  });

  test('iOS explains Face ID, the camera and the photos in the app’s own words', () => {
    const info = app.plist('Info.plist');
    assert.match(info.NSFaceIDUsageDescription, /administrator/);
    assert.match(info.NSCameraUsageDescription, /dishes/);
    assert.match(info.NSPhotoLibraryUsageDescription, /dishes/);
  });

  test('the privacy manifest declares contact information linked to the user, and no tracking', () => {
    const privacy = app.plist('PrivacyInfo.xcprivacy');
    const linked = privacy.NSPrivacyCollectedDataTypes.filter(
      (kind) => kind.NSPrivacyCollectedDataTypeLinked,
    ).map((kind) => kind.NSPrivacyCollectedDataType);
    for (const kind of [
      'Name',
      'EmailAddress',
      'PhoneNumber',
      'PhysicalAddress',
    ]) {
      assert.ok(linked.includes(`NSPrivacyCollectedDataType${kind}`), kind);
    }
    assert.equal(privacy.NSPrivacyTracking, false);
  });

  test('Firebase is not linked, and notify-kit only on Android', () => {
    const optional = (platform) =>
      app
        .linked(platform)
        .filter((name) =>
          [...FIREBASE, 'react-native-notify-kit'].includes(name),
        );
    assert.deepEqual(optional('android'), ['react-native-notify-kit']);
    assert.deepEqual(optional('ios'), []);
    assert.doesNotMatch(
      app.text('android/app/build.gradle'),
      /crashlytics|google-services/,
    );
  });
});

describe('with Firebase’s file for Android alone', () => {
  const app = prebuilt({ 'google-services.json': '{}' });

  test('Crashlytics is in that build and not the other', () => {
    assert.match(
      app.text('android/app/build.gradle'),
      /com\.google\.firebase\.crashlytics/,
    );
    assert.deepEqual(
      app
        .linked('android')
        .filter((name) => FIREBASE.includes(name))
        .sort(),
      FIREBASE,
    );
    assert.doesNotMatch(app.text(`${IOS_APP}/AppDelegate.swift`), /Firebase/);
  });
});

describe('with Firebase’s file for iOS alone', () => {
  const app = prebuilt({ 'GoogleService-Info.plist': plist.build({}) });

  test('Crashlytics is in that build and not the other, still with no push entitlement', () => {
    assert.match(
      app.text(`${IOS_APP}/AppDelegate.swift`),
      /FirebaseApp\.configure\(\)/,
    );
    assert.equal(
      JSON.parse(app.text('ios/Podfile.properties.json'))['ios.useFrameworks'],
      'dynamic',
    );
    assert.equal(
      app.plist('IslandDelivery.entitlements')['aps-environment'],
      undefined,
    );
    assert.doesNotMatch(
      app.text('android/app/build.gradle'),
      /crashlytics|google-services/,
    );
  });
});
