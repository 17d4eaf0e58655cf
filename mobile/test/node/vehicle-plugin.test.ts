import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { afterEach, expect, it, vi } from 'vitest';

import withVehicleDisplay from '../../plugins/with-vehicle-display';

const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const ENTITLEMENT_NAME = 'com.apple.developer.carplay-maps';

afterEach(() => vi.unstubAllEnvs());

async function introspectConfig(carPlaySetting: string) {
  const { stdout } = await promisify(execFile)('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CARPLAY_ENABLED: carPlaySetting },
  });
  return JSON.parse(stdout);
}

it("leaves CarPlay off by default, and removes the library's telemetry permissions", async () => {
  const { ios, _internal: internal } = await introspectConfig('');
  expect(Object.keys(ios.entitlements)).not.toContain(ENTITLEMENT_NAME);
  expect(ios.infoPlist.UIApplicationSceneManifest).toBeUndefined();
  expect(ios.infoPlist.UIAppFonts).toContain('Feather.ttf');
  expect(internal.modResults.android.manifest.manifest['uses-permission']).toContainEqual({
    $: { 'android:name': 'com.google.android.gms.permission.CAR_FUEL', 'tools:node': 'remove' },
  });
});

it('adds the entitlement and the scenes when CARPLAY_ENABLED=true', async () => {
  const { ios } = await introspectConfig('true');
  expect(ios.entitlements[ENTITLEMENT_NAME]).toBe(true);
  expect(ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
    UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'PhoneSceneDelegate' }],
    CPTemplateApplicationSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'HeadUnitSceneDelegate' }],
  });
});

// Introspection does not run the AppDelegate mod.
it('extends the AppDelegate once when prebuild runs twice', async () => {
  vi.stubEnv('CARPLAY_ENABLED', 'true');
  const { mods } = withVehicleDisplay({ name: 'Waypact', _internal: { projectRoot: PROJECT_DIRECTORY } });
  const modConfig = { modRequest: {}, modResults: { language: 'swift', contents: 'class AppDelegate {}' }, mods };
  const { modResults } = await mods.ios.appDelegate(await mods.ios.appDelegate(modConfig));
  expect(
    modResults.contents.match(/class AppDelegate|class PhoneSceneDelegate|func getRootViewForAutoplay/g),
  ).toHaveLength(3);
});
