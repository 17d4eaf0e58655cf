import type { ExpoConfig } from 'expo/config';
import { withDangerousMod } from 'expo/config-plugins';

const { GOOGLE_MAPS_ANDROID_KEY, PUBLIC_URL } = process.env;
const APPLICATION_ID = process.env.APPLICATION_ID || 'app.waypact';
const SERVER_URL = PUBLIC_URL ? new URL(PUBLIC_URL) : undefined;
/** Invite links and passkeys require a domain that serves the association files over HTTPS. */
const ASSOCIATED_HOSTS = SERVER_URL?.protocol === 'https:' ? [SERVER_URL.hostname] : [];

// The path also holds for the dev project, which reuses this file.
const ASSET_DIRECTORY = '../mobile/assets';
const BRAND_COLOR = '#17685F';
const CAMERA_USAGE = 'Waypact uses the camera to scan invitation codes and to take checkpoint photos.';
const PHOTO_LIBRARY_USAGE = 'Waypact adds the photos you choose to checkpoints and to your profile.';

const config: ExpoConfig = {
  name: 'Waypact',
  slug: 'waypact',
  description: 'Plan a route with friends, follow it together and record the journey.',
  version: '1.0.0',
  scheme: 'waypact',
  userInterfaceStyle: 'automatic',
  icon: `${ASSET_DIRECTORY}/icon.png`,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    // Lets an SOS notification through a Focus mode.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    associatedDomains: ASSOCIATED_HOSTS.flatMap((host) => [`applinks:${host}`, `webcredentials:${host}`]),
  },
  android: {
    package: APPLICATION_ID,
    // A restored backup would hold the account's data without the keystore key of its session.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: `${ASSET_DIRECTORY}/icon-foreground.png`,
      monochromeImage: `${ASSET_DIRECTORY}/icon-foreground.png`,
      backgroundColor: BRAND_COLOR,
    },
    intentFilters: ASSOCIATED_HOSTS.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host, path: '/join' }],
    })),
  },
  web: { output: 'single', favicon: `${ASSET_DIRECTORY}/logo.png`, themeColor: BRAND_COLOR },
  plugins: [
    // Mods run in reverse order, so the first plugin sees what all the others added.
    '../mobile/plugins/with-minimal-permissions',
    '../mobile/plugins/with-scene-lifecycle',
    '../mobile/plugins/with-head-unit-icons',
    'expo-router',
    'expo-sqlite',
    'expo-video',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-camera', { cameraPermission: CAMERA_USAGE, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      { photosPermission: PHOTO_LIBRARY_USAGE, cameraPermission: CAMERA_USAGE, microphonePermission: false },
    ],
    [
      'expo-media-library',
      {
        photosPermission: PHOTO_LIBRARY_USAGE,
        savePhotosPermission: 'Waypact saves your achievement images and videos to your library.',
        granularPermissions: [],
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Waypact shows where you are, gives directions and records your trips.',
        locationAlwaysAndWhenInUsePermission:
          'Waypact keeps recording your trip, and sharing your position with your group, while the screen is off.',
        locationAlwaysPermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    ['expo-notifications', { icon: `${ASSET_DIRECTORY}/icon-foreground.png`, color: BRAND_COLOR }],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY }],
    [
      'expo-splash-screen',
      {
        image: `${ASSET_DIRECTORY}/logo.png`,
        imageWidth: 96,
        backgroundColor: '#F6F8F8',
        dark: { image: `${ASSET_DIRECTORY}/logo.png`, backgroundColor: '#111516' },
      },
    ],
  ],
  extra: { serverOrigin: SERVER_URL?.origin },
  experiments: { typedRoutes: true, reactCompiler: true },
};

/** Fails `expo prebuild` for `platform` unless each of `settingNames` is set. Bundling needs none of them. */
function withRequiredSettings(baseConfig: ExpoConfig, platform: 'ios' | 'android', settingNames: string[]): ExpoConfig {
  return withDangerousMod(baseConfig, [
    platform,
    (modConfig) => {
      const missingNames = settingNames.filter((name) => !process.env[name]);
      if (missingNames.length > 0) throw new Error(`platform=${platform} requires ${missingNames.join(' and ')}`);
      return modConfig;
    },
  ]);
}

// Android's map view crashes the app when it has no key.
export default withRequiredSettings(withRequiredSettings(config, 'ios', ['PUBLIC_URL']), 'android', [
  'PUBLIC_URL',
  'GOOGLE_MAPS_ANDROID_KEY',
]);
