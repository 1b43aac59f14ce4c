const { firebaseFiles } = require('./plugins/firebaseFiles');

// Firebase's native code cannot start without its file, so a platform that has none leaves it out.
const firebase = {
  platforms: {
    ...(!firebaseFiles.android && { android: null }),
    ...(!firebaseFiles.ios && { ios: null }),
  },
};

module.exports = {
  dependencies: {
    '@react-native-firebase/app': firebase,
    '@react-native-firebase/crashlytics': firebase,
  },
};
