import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useProfile } from '@/api/profile';
import { AccountContext, useSessionController } from '@/auth/hooks';
import { Column } from '@/components/stack';
import { ToastHost } from '@/components/toast';
import { InviteLinkRedirect } from '@/features/invitations/invite-link-redirect';
import { DisplayNameScreen } from '@/features/sign-in/display-name-screen';
import { useBreakpoint } from '@/theme/breakpoints';

import { DeadLetterBanner } from './dead-letter-banner';
import { SideNavigation } from './navigation';

/** The layout of the signed-in routes. */
export function AccountLayout(): ReactNode {
  const account = useStore(useSessionController().store, (state) => state.account);
  if (!account) return null;
  return (
    <AccountContext key={account.userId} value={account}>
      <QueryClientProvider client={account.queryClient}>
        <AccountFrame />
      </QueryClientProvider>
    </AccountContext>
  );
}

function AccountFrame(): ReactNode {
  const { hasDisplayName } = useProfile();
  const isWide = useBreakpoint('tablet');
  if (!hasDisplayName) return <DisplayNameScreen />;
  return (
    <View style={styles.frame}>
      {isWide && <SideNavigation />}
      <Column role="main" isFlexible>
        <DeadLetterBanner />
        {/* A nested provider gives the screens the insets that the banners leave. */}
        <SafeAreaProvider>
          <Stack screenOptions={{ headerShown: false }} />
          <ToastHost />
          <InviteLinkRedirect />
        </SafeAreaProvider>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, flexDirection: 'row' } });
