import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { Column } from '@/components/stack';
import { ToastAnchor } from '@/components/toast';
import { GroupTripBar } from '@/features/group-trip/group-trip-bar';
import { PlanReviewBar } from '@/features/plan-sync/plan-review-bar';
import { RecordingBar } from '@/features/recording/recording-bar';
import { useBreakpoint } from '@/theme/breakpoints';

import { BottomNavigation } from './navigation';

/** An inactive tab stays mounted. On web it must also leave the layout, or the keyboard could focus its controls. */
function TabScene({ children }: { children: ReactNode }): ReactNode {
  const isHidden = !useIsFocused() && Platform.OS === 'web';
  return (
    <Column isFlexible style={isHidden && styles.hidden}>
      {children}
    </Column>
  );
}

export function TabsLayout(): ReactNode {
  const isWide = useBreakpoint('tablet');
  return (
    <Column isFlexible>
      <SafeAreaProvider>
        <Tabs
          backBehavior="history"
          tabBar={() => null}
          screenOptions={{ headerShown: false }}
          screenLayout={({ children }) => <TabScene>{children}</TabScene>}
        />
      </SafeAreaProvider>
      <ToastAnchor>
        <PlanReviewBar />
        <GroupTripBar />
        <RecordingBar />
        {isWide ? <SafeAreaView edges={['bottom']} /> : <BottomNavigation />}
      </ToastAnchor>
    </Column>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
