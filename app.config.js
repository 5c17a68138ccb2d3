const { withEntitlementsPlist } = require('expo/config-plugins');

const { ios: permissionTexts } = require('./assets/locales/en.json');

const APPLICATION_ID = 'kr.doran.app';
const BACKGROUND_COLOR = '#fff5f7';
const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

/**
 * expo-notifications adds the push entitlement, which a free Apple ID cannot sign and local
 * reminders do not need.
 */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

/** Returns the Expo config for a project root that reaches assets/ through `assetDirectory`. */
function createConfig(assetDirectory) {
  return {
    name: 'Doran',
    slug: 'doran',
    scheme: 'doran',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    icon: `${assetDirectory}/icon.png`,
    locales: {
      en: `${assetDirectory}/locales/en.json`,
      ko: `${assetDirectory}/locales/ko.json`,
    },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/monochrome-icon.png`,
        backgroundColor: BACKGROUND_COLOR,
      },
      blockedPermissions: [
        'android.permission.ACCESS_FINE_LOCATION',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      // Mods run in reverse order, so this one follows that of expo-notifications.
      withoutPushEntitlement,
      [
        'expo-audio',
        {
          microphonePermission: permissionTexts.NSMicrophoneUsageDescription,
          enableBackgroundPlayback: false,
        },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: permissionTexts.NSCameraUsageDescription,
          microphonePermission: permissionTexts.NSMicrophoneUsageDescription,
          photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
        },
      ],
      ['expo-localization', { supportedLocales: ['ko', 'en'] }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: permissionTexts.NSLocationWhenInUseUsageDescription,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        'expo-media-library',
        {
          photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
          savePhotosPermission: permissionTexts.NSPhotoLibraryAddUsageDescription,
          granularPermissions: [],
        },
      ],
      ['expo-notifications', { icon: `${assetDirectory}/notification-icon.png`, color: '#ae1541' }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: `${assetDirectory}/splash-icon.png`,
          imageWidth: 160,
          backgroundColor: BACKGROUND_COLOR,
        },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
      '@react-native-community/datetimepicker',
      'expo-web-browser',
    ],
    extra: {
      apiUrl: process.env.EXPO_PUBLIC_API_URL,
      hasGoogleMapsApiKey: Boolean(googleMapsApiKey),
    },
  };
}

module.exports = () => createConfig('./assets');
module.exports.createConfig = createConfig;
