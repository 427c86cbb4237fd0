const { existsSync } = require('node:fs');
const { join } = require('node:path');

const ifPresent = (name) =>
  existsSync(join(__dirname, '..', name)) ? `./${name}` : undefined;

const android = ifPresent('google-services.json');
const ios = ifPresent('GoogleService-Info.plist');

/** Firebase's project files. Without one, Crashlytics is left out of that platform's build. */
module.exports = { android, ios };
