import { Stack, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useProfile } from '@/api/profile';
import { AccountProviders } from '@/auth/account-providers';
import { PriorityBannerContext } from '@/components/overlay';
import { Column } from '@/components/stack';
import { ToastHost } from '@/components/toast';
import { SosBanner } from '@/features/alerts/sos-banner';
import { useAlertFeedback } from '@/features/alerts/use-alert-feedback';
import { InviteLinkRedirect } from '@/features/invitations/invite-link-redirect';
import { DisplayNameScreen } from '@/features/sign-in/display-name-screen';
import { useBreakpoint } from '@/theme/breakpoints';

import { DeadLetterBanner } from './dead-letter-banner';
import { SideNavigation } from './navigation';

const OVERLAY_BANNER = <SosBanner canNavigate={false} />;

/** The layout of the signed-in routes. */
export function AccountLayout(): ReactNode {
  return (
    <AccountProviders>
      <PriorityBannerContext value={OVERLAY_BANNER}>
        <AccountFrame />
      </PriorityBannerContext>
    </AccountProviders>
  );
}

function AccountFrame(): ReactNode {
  const { hasDisplayName } = useProfile();
  const isWide = useBreakpoint('tablet');
  const isVehicleDisplay = usePathname().endsWith('/vehicle');
  useAlertFeedback();
  if (!hasDisplayName) return <DisplayNameScreen />;
  return (
    <View style={styles.frame}>
      {isWide && !isVehicleDisplay && <SideNavigation />}
      <Column role="main" isFlexible>
        <SosBanner canNavigate />
        {/* Each nested provider gives its content the insets that the banner above it leaves. */}
        <SafeAreaProvider>
          <DeadLetterBanner />
          <SafeAreaProvider>
            {/* From iOS 26, a drag on the map or the replay's scrubber would otherwise go back. */}
            <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }} />
            <ToastHost />
            <InviteLinkRedirect />
          </SafeAreaProvider>
        </SafeAreaProvider>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, flexDirection: 'row' } });
