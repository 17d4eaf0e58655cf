const fs = require('node:fs');

const {
  AndroidConfig,
  withAppDelegate,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
} = require('expo/config-plugins');

const ICON_FONT_PATH = require.resolve('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Feather.ttf');
/** The library declares these for its telemetry, which the app does not use. */
const TELEMETRY_PERMISSIONS = ['CAR_FUEL', 'CAR_MILEAGE', 'CAR_SPEED'].map(
  (name) => `com.google.android.gms.permission.${name}`,
);

const SCENE_MANIFEST = {
  UIApplicationSupportsMultipleScenes: true,
  UISceneConfigurations: {
    UIWindowSceneSessionRoleApplication: [
      {
        UISceneClassName: 'UIWindowScene',
        UISceneConfigurationName: 'Phone',
        UISceneDelegateClassName: 'PhoneSceneDelegate',
      },
    ],
    CPTemplateApplicationSceneSessionRoleApplication: [
      {
        UISceneClassName: 'CPTemplateApplicationScene',
        UISceneConfigurationName: 'CarPlayHeadUnit',
        UISceneDelegateClassName: 'HeadUnitSceneDelegate',
      },
    ],
  },
};

function addEntitlement(config) {
  config.modResults['com.apple.developer.carplay-maps'] = true;
  return config;
}

function addSceneManifest(config) {
  config.modResults.UIApplicationSceneManifest = SCENE_MANIFEST;
  return config;
}

function addSceneSupport(config) {
  const { modResults: appDelegate } = config;
  if (appDelegate.language !== 'swift')
    throw new Error(`CARPLAY_ENABLED requires a Swift AppDelegate; language=${appDelegate.language}`);
  if (!appDelegate.contents.includes('class PhoneSceneDelegate')) {
    appDelegate.contents += `\n${fs.readFileSync(require.resolve('./CarPlayScenes.swift'), 'utf8')}`;
  }
  return config;
}

/** Configures Android Auto, and CarPlay if `CARPLAY_ENABLED=true`: signing that build needs Apple's entitlement. */
module.exports = function withVehicleDisplay(config) {
  const androidFont = { fontFamily: 'HeadUnitIcons', fontDefinitions: [{ path: ICON_FONT_PATH, weight: 400 }] };
  const carPlayPlugins = [
    [withEntitlementsPlist, addEntitlement],
    [withInfoPlist, addSceneManifest],
    [withAppDelegate, addSceneSupport],
  ];
  return withPlugins(config, [
    // A head unit draws maneuver icons from a font in the native project.
    ['expo-font', { ios: { fonts: [ICON_FONT_PATH] }, android: { fonts: [androidFont] } }],
    [AndroidConfig.Permissions.withBlockedPermissions, TELEMETRY_PERMISSIONS],
    ...(process.env.CARPLAY_ENABLED === 'true' ? carPlayPlugins : []),
  ]);
};
