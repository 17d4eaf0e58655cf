import { formatPublicId } from '@waypact/core';
import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useProfile } from '@/api/profile';
import { AppText } from '@/components/app-text';
import { Icon, type IconName } from '@/components/icon';
import { Logo } from '@/components/logo';
import { Column, Row } from '@/components/stack';
import { TouchTarget } from '@/components/touch-target';
import { UserAvatar } from '@/components/user-avatar';
import { useInbox } from '@/features/invitations/use-inbox';
import { useBreakpoint } from '@/theme/breakpoints';
import { createThemedStyles } from '@/theme/styles';
import { RADIUS, SIZE, SPACE } from '@/theme/tokens';

interface Destination {
  path: '/' | '/plans' | '/trips' | '/invites' | '/settings';
  label: string;
  icon: IconName;
  /** Matches the paths on which the destination is the current one. */
  pathPattern: RegExp;
  count?: number;
}

function useDestinations(): Destination[] {
  const count = useInbox().invitations.length;
  return [
    { path: '/', label: 'Map', icon: 'map', pathPattern: /^\/($|directions|navigation|record)/ },
    { path: '/plans', label: 'Plans', icon: 'flag', pathPattern: /^\/plans/ },
    { path: '/trips', label: 'Trips', icon: 'activity', pathPattern: /^\/trips/ },
    { path: '/invites', label: 'Invites', icon: 'mail', pathPattern: /^\/(invites|scan)/, count },
    { path: '/settings', label: 'Settings', icon: 'settings', pathPattern: /^\/(settings|offline-maps)/ },
  ];
}

function NavigationItem({
  destination,
  layout,
}: {
  destination: Destination;
  layout: 'tab' | 'rail' | 'sidebar';
}): ReactNode {
  const styles = useStyles();
  const { path, label, icon, pathPattern, count = 0 } = destination;
  const isCurrent = pathPattern.test(usePathname());
  const isSidebar = layout === 'sidebar';
  const color = isCurrent ? 'primary' : 'textSecondary';

  function openDestination(): void {
    if (router.canDismiss()) router.dismissAll();
    router.navigate(path);
  }

  const badge = count > 0 && (
    <View style={[styles.badge, !isSidebar && styles.cornerBadge]}>
      <AppText variant="caption" color="onPrimary" allowFontScaling={false}>
        {count}
      </AppText>
    </View>
  );
  return (
    <TouchTarget
      aria-label={count > 0 ? `${label}, ${count} pending` : label}
      aria-current={isCurrent ? 'page' : undefined}
      accessibilityState={{ selected: isCurrent }}
      onPress={openDestination}
      style={[styles[layout], isSidebar && isCurrent && styles.current]}
    >
      <View style={!isSidebar && [styles.indicator, isCurrent && styles.current]}>
        <Icon name={icon} color={color} />
        {!isSidebar && badge}
      </View>
      <AppText
        variant={isSidebar ? 'label' : 'caption'}
        color={color}
        maxFontSizeMultiplier={1.3}
        style={isSidebar && styles.sidebarLabel}
      >
        {label}
      </AppText>
      {isSidebar && badge}
    </TouchTarget>
  );
}

export function BottomNavigation(): ReactNode {
  const styles = useStyles();
  return (
    <SafeAreaView role="navigation" edges={['bottom', 'left', 'right']} style={styles.bottomBar}>
      {useDestinations().map((destination) => (
        <NavigationItem key={destination.path} destination={destination} layout="tab" />
      ))}
    </SafeAreaView>
  );
}

export function SideNavigation(): ReactNode {
  const styles = useStyles();
  const isDesktop = useBreakpoint('desktop');
  const profile = useProfile();
  return (
    <SafeAreaView role="navigation" edges={['top', 'bottom', 'left']} style={styles.sidePanel}>
      <ScrollView contentContainerStyle={[styles.railContent, isDesktop && styles.sidebarContent]}>
        <Row gap={12} style={styles.identity}>
          <Logo size={36} />
          {isDesktop && <AppText variant="section">Waypact</AppText>}
        </Row>
        <Column gap={4} style={styles.destinations}>
          {useDestinations().map((destination) => (
            <NavigationItem key={destination.path} destination={destination} layout={isDesktop ? 'sidebar' : 'rail'} />
          ))}
        </Column>
        {isDesktop && (
          <Row gap={12} style={styles.identity}>
            <UserAvatar user={{ ...profile, userId: profile.id }} size={36} />
            <Column isFlexible>
              <AppText variant="label" numberOfLines={1}>
                {profile.displayName}
              </AppText>
              <AppText variant="caption">ID {formatPublicId(profile.publicId)}</AppText>
            </Column>
          </Row>
        )}
      </ScrollView>
    </SafeAreaView>
  );
}

const BADGE_SIZE = 18;

const useStyles = createThemedStyles((colors) => ({
  bottomBar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  sidePanel: { borderRightWidth: 1, borderRightColor: colors.divider, backgroundColor: colors.surface },
  railContent: {
    flexGrow: 1,
    width: SIZE.rail,
    gap: SPACE[24],
    paddingVertical: SPACE.gutter,
    paddingHorizontal: SPACE[8],
  },
  sidebarContent: { width: SIZE.sidebar, paddingHorizontal: SPACE[12] },
  identity: { paddingHorizontal: SPACE[12] },
  destinations: { flexGrow: 1 },
  tab: { flex: 1, alignItems: 'center', paddingVertical: SPACE[8] },
  rail: { alignItems: 'center', paddingVertical: SPACE[8] },
  sidebar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE[12],
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACE[12],
    borderRadius: RADIUS.control,
  },
  sidebarLabel: { flex: 1 },
  indicator: { paddingHorizontal: SPACE[16], paddingVertical: SPACE[4], borderRadius: RADIUS.card },
  current: { backgroundColor: colors.primaryContainer },
  badge: {
    minWidth: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE[4],
    borderRadius: RADIUS.round,
    backgroundColor: colors.primary,
  },
  cornerBadge: { position: 'absolute', top: -SPACE[4], right: SPACE[4] },
}));
