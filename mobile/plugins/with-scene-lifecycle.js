const fs = require('node:fs');

const { withAppDelegate, withEntitlementsPlist, withInfoPlist, withPlugins } = require('expo/config-plugins');

const PHONE_SCENE = {
  UISceneClassName: 'UIWindowScene',
  UISceneConfigurationName: 'Phone',
  UISceneDelegateClassName: 'PhoneSceneDelegate',
};
const CARPLAY_SCENE = {
  UISceneClassName: 'CPTemplateApplicationScene',
  UISceneConfigurationName: 'CarPlayHeadUnit',
  UISceneDelegateClassName: 'HeadUnitSceneDelegate',
};

/** Off by default, because signing such a build needs an entitlement that Apple grants on request. */
const IS_CARPLAY_ENABLED = process.env.CARPLAY_ENABLED === 'true';

function addCarPlayEntitlement(config) {
  if (IS_CARPLAY_ENABLED) config.modResults['com.apple.developer.carplay-maps'] = true;
  return config;
}

function addSceneManifest(config) {
  config.modResults.UIApplicationSceneManifest = {
    UIApplicationSupportsMultipleScenes: IS_CARPLAY_ENABLED,
    UISceneConfigurations: {
      UIWindowSceneSessionRoleApplication: [PHONE_SCENE],
      ...(IS_CARPLAY_ENABLED && { CPTemplateApplicationSceneSessionRoleApplication: [CARPLAY_SCENE] }),
    },
  };
  return config;
}

function addSceneDelegate(config) {
  const { modResults: appDelegate } = config;
  if (appDelegate.language !== 'swift') {
    throw new Error(`the scene life cycle requires a Swift AppDelegate; language=${appDelegate.language}`);
  }
  if (!appDelegate.contents.includes('class PhoneSceneDelegate')) {
    appDelegate.contents += `\n${fs.readFileSync(require.resolve('./Scenes.swift'), 'utf8')}`;
  }
  return config;
}

/**
 * Adopts the scene life cycle, without which a build from Xcode 27 crashes at launch. Expo's `enableSceneSupport`
 * starts React Native with the phone's scene, which a launch for the location task or for CarPlay does not have.
 */
module.exports = function withSceneLifecycle(config) {
  return withPlugins(config, [
    [withEntitlementsPlist, addCarPlayEntitlement],
    [withInfoPlist, addSceneManifest],
    [withAppDelegate, addSceneDelegate],
  ]);
};
