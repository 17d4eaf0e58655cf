import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { expect, it } from 'vitest';

import withSceneLifecycle from '../../plugins/with-scene-lifecycle';

const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const PHONE_SCENES = {
  UIWindowSceneSessionRoleApplication: [expect.objectContaining({ UISceneDelegateClassName: 'PhoneSceneDelegate' })],
};

async function introspectConfig(carPlaySetting: string) {
  const settings = { CARPLAY_ENABLED: carPlaySetting, PUBLIC_URL: 'https://waypact.example' };
  const { stdout } = await promisify(execFile)('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings },
  });
  return JSON.parse(stdout)._internal.modResults;
}

it('declares the phone scene, and only the permissions that the app uses', async () => {
  const { ios, android } = await introspectConfig('');
  expect(ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toEqual(PHONE_SCENES);
  expect(ios.infoPlist).toMatchObject({ UIBackgroundModes: ['location'], UIAppFonts: ['Feather.ttf'] });
  expect(ios.infoPlist).toHaveProperty('NSMicrophoneUsageDescription');
  expect(Object.keys(ios.entitlements).sort()).toEqual([
    'com.apple.developer.associated-domains',
    'com.apple.developer.usernotifications.time-sensitive',
  ]);
  const permissionNames = android.manifest.manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));
  expect(permissionNames.sort()).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

it('adds the entitlement and the head-unit scene when CARPLAY_ENABLED=true', async () => {
  const { ios } = await introspectConfig('true');
  expect(ios.entitlements['com.apple.developer.carplay-maps']).toBe(true);
  expect(ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
    ...PHONE_SCENES,
    CPTemplateApplicationSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'HeadUnitSceneDelegate' }],
  });
});

// Introspection does not run the AppDelegate mod.
it('extends the AppDelegate once when prebuild runs twice', async () => {
  const { mods } = withSceneLifecycle({ name: 'Waypact', _internal: { projectRoot: PROJECT_DIRECTORY } });
  const modConfig = { modRequest: {}, modResults: { language: 'swift', contents: 'class AppDelegate {}' }, mods };
  const { modResults } = await mods.ios.appDelegate(await mods.ios.appDelegate(modConfig));
  expect(
    modResults.contents.match(/class AppDelegate|class PhoneSceneDelegate|func getRootViewForAutoplay/g),
  ).toHaveLength(3);
});
