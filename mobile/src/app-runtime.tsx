import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ACCOUNT_MODULES } from '@/account-modules';
import { SessionContext } from '@/auth/hooks';
import { SessionController } from '@/auth/session-controller';
import { PreferencesContext, PreferencesController } from '@/platform/preferences';
import { type DeviceServices, ServicesContext } from '@/platform/services';
import { ColorSchemeProvider } from '@/theme/styles';

/** Everything that runs without a mounted UI, as it must when the system starts the app for a background task. */
export interface AppRuntime {
  services: DeviceServices;
  preferences: PreferencesController;
  session: SessionController;
}

export function createAppRuntime(services: DeviceServices): AppRuntime {
  const preferences = new PreferencesController(services.storage);
  return { services, preferences, session: new SessionController(services, preferences, ACCOUNT_MODULES) };
}

export function AppProviders({ runtime, children }: { runtime: AppRuntime; children: ReactNode }): ReactNode {
  return (
    <ServicesContext value={runtime.services}>
      <PreferencesContext value={runtime.preferences}>
        <SessionContext value={runtime.session}>
          <ColorSchemeProvider>
            <GestureHandlerRootView>{children}</GestureHandlerRootView>
          </ColorSchemeProvider>
        </SessionContext>
      </PreferencesContext>
    </ServicesContext>
  );
}
