const { existsSync } = require('node:fs');
const { join } = require('node:path');

const ifGiven = (name) => (existsSync(join(__dirname, '..', name)) ? `./${name}` : undefined);

/** The operator's Firebase files. Without one, the build holds no Firebase code at all. */
const firebaseFiles = {
  android: ifGiven('google-services.json'),
  ios: ifGiven('GoogleService-Info.plist'),
};

module.exports = { firebaseFiles };
