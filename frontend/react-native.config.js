const firebaseFiles = require('./plugins/firebaseFiles');

const firebase = {
  platforms: {
    ...(firebaseFiles.android ? {} : { android: null }),
    ...(firebaseFiles.ios ? {} : { ios: null }),
  },
};

module.exports = {
  dependencies: {
    '@react-native-firebase/app': firebase,
    '@react-native-firebase/crashlytics': firebase,
    // On iOS it would take the notification delegate away from expo-notifications.
    'react-native-notify-kit': { platforms: { ios: null } },
  },
};
