const { firebaseFiles } = require('./firebase-files');

// Installed native modules are linked whether or not their plugins run, and Firebase's need their service files.
const unlinked = { platforms: { android: null, ios: null } };

module.exports = {
  dependencies: firebaseFiles
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
