const { AndroidConfig, withEntitlementsPlist, withInfoPlist, withPlugins } = require('expo/config-plugins');

const UNUSED_ANDROID_PERMISSIONS = [
  // The project template
  'android.permission.SYSTEM_ALERT_WINDOW',
  // expo-media-library, which the app only writes to
  'android.permission.READ_MEDIA_AUDIO',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.READ_MEDIA_VIDEO',
  'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
  // expo-network, for the IP address
  'android.permission.ACCESS_WIFI_STATE',
  // expo-secure-store, for `requireAuthentication`
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // react-native-auto-play, for voice input and telemetry
  'android.permission.RECORD_AUDIO',
  'com.google.android.gms.permission.CAR_FUEL',
  'com.google.android.gms.permission.CAR_MILEAGE',
  'com.google.android.gms.permission.CAR_SPEED',
  // expo-notifications, for push, the install referrer and launcher badges
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** Never shown. Libraries link these APIs, and App Store Connect rejects such a binary without them (ITMS-90683). */
const LINKED_API_DESCRIPTIONS = {
  NSMicrophoneUsageDescription: 'Waypact does not record audio.',
  NSMotionUsageDescription: 'Waypact does not read your motion and fitness activity.',
  NSSpeechRecognitionUsageDescription: 'Waypact does not use speech recognition.',
};

/** Every notification is local. */
function removePushEntitlement(config) {
  delete config.modResults['aps-environment'];
  return config;
}

function updateInfoPlist(config) {
  // expo-task-manager adds `fetch`, which a location task does not need.
  const backgroundModes = config.modResults.UIBackgroundModes.filter((mode) => mode !== 'fetch');
  Object.assign(config.modResults, LINKED_API_DESCRIPTIONS, { UIBackgroundModes: backgroundModes });
  return config;
}

/** Removes the permissions, entitlements and background modes that libraries declare and the app does not use. */
module.exports = function withMinimalPermissions(config) {
  return withPlugins(config, [
    [AndroidConfig.Permissions.withBlockedPermissions, UNUSED_ANDROID_PERMISSIONS],
    [withEntitlementsPlist, removePushEntitlement],
    [withInfoPlist, updateInfoPlist],
  ]);
};
