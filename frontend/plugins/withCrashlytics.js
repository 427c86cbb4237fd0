const { withPlugins } = require('expo/config-plugins');
const firebaseFiles = require('./firebaseFiles');

const PLATFORMS = ['android', 'ios'];

/** Firebase's plugins stop a build whose project file is missing, so each platform keeps their mods only if it has one. */
module.exports = function withCrashlytics(config) {
  const missing = PLATFORMS.filter((platform) => !firebaseFiles[platform]);
  if (missing.length === PLATFORMS.length) return config;

  const untouched = Object.fromEntries(
    missing.map((platform) => [platform, { ...config.mods?.[platform] }]),
  );
  const withFirebase = withPlugins(config, [
    '@react-native-firebase/app',
    '@react-native-firebase/crashlytics',
  ]);
  return { ...withFirebase, mods: { ...withFirebase.mods, ...untouched } };
};
