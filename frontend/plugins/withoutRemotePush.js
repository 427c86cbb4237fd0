const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
} = require('expo/config-plugins');

const FIREBASE_SWITCHES = [
  'firebase_messaging_auto_init_enabled',
  'firebase_analytics_collection_enabled',
];

/**
 * expo-notifications prepares every app for Apple's and Google's push services. This app only
 * raises local notifications. Mods run last to first, so list this plugin before that one.
 */
module.exports = function withoutRemotePush(config) {
  const withoutEntitlement = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withAndroidManifest(withoutEntitlement, (mod) => {
    const { Manifest } = AndroidConfig;
    const application = Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const name of FIREBASE_SWITCHES) {
      Manifest.addMetaDataItemToMainApplication(application, name, 'false');
    }
    return mod;
  });
};
