const {existsSync} = require('node:fs');
const path = require('node:path');

const hasIosFirebaseConfig = existsSync(
  path.join(__dirname, 'ios/GoogleService-Info.plist'),
);

module.exports = {
  dependencies: {
    // On iOS it supports only MFi accessories, and crashes at launch without their protocol list.
    'react-native-bluetooth-classic': {platforms: {ios: null}},
    // The Crashlytics build phase fails without GoogleService-Info.plist.
    ...(!hasIosFirebaseConfig && {
      '@react-native-firebase/crashlytics': {
        platforms: {ios: {scriptPhases: []}},
      },
    }),
  },
};
