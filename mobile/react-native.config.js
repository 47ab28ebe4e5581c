const { readBuildSettings } = require('./scripts/buildSettings');

const UNLINKED_ON_IOS = { platforms: { ios: null } };

// The build phase that Crashlytics adds to Xcode fails without GoogleService-Info.plist.
const firebaseOverride = readBuildSettings().hasFirebaseFile.ios ? {} : UNLINKED_ON_IOS;

module.exports = {
  dependencies: {
    '@react-native-firebase/app': firebaseOverride,
    '@react-native-firebase/crashlytics': firebaseOverride,
    // iOS scans QR codes itself. This package would add ML Kit, which breaks simulator builds.
    'react-native-vision-camera-barcode-scanner': UNLINKED_ON_IOS,
  },
};
