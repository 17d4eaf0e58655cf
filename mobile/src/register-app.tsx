// Fast Refresh on web requires this import to be the first.
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { AppProviders, createAppRuntime } from '@/app-runtime';
import type { DeviceServices } from '@/platform/services';
import { registerHeadUnit } from '@/register-head-unit';

/** Starts the app on `services`. `overlay` renders above every screen, inside the providers. */
export function registerApp(services: DeviceServices, overlay?: ReactNode): void {
  void preventAutoHideAsync();
  const runtime = createAppRuntime(services);
  const routeContext = require.context('./app');

  function App(): ReactNode {
    return (
      <AppProviders runtime={runtime}>
        <ExpoRoot context={routeContext} />
        {overlay}
      </AppProviders>
    );
  }
  registerRootComponent(App);
  registerHeadUnit(runtime);
}
