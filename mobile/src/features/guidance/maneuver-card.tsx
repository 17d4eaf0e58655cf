import { formatDistance, type Maneuver, type UnitSystem } from '@waypact/core';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { describeError } from '@/api/error-messages';
import { ROUTE_ERROR_MESSAGES } from '@/api/routes';
import { useIsOffline } from '@/auth/hooks';
import { AppText } from '@/components/app-text';
import { Icon, type IconName } from '@/components/icon';
import { Column, Row } from '@/components/stack';
import { useIosAnnouncement } from '@/components/use-ios-announcement';
import { usePreference } from '@/platform/preferences';
import type { GuidanceState } from '@/sync/routes/route-follower';
import { createThemedStyles, useColors } from '@/theme/styles';
import { RADIUS, SIZE, SPACE } from '@/theme/tokens';

/** A shorter distance between a route's end and its destination is not worth a mention. */
export const MIN_REPORTED_GAP_M = 50;

export const ICON_BY_MANEUVER: Record<Maneuver, IconName> = {
  depart: 'navigation',
  straight: 'arrow-up',
  'slight-left': 'arrow-up-left',
  left: 'corner-up-left',
  'sharp-left': 'arrow-down-left',
  'slight-right': 'arrow-up-right',
  right: 'corner-up-right',
  'sharp-right': 'arrow-down-right',
  'u-turn': 'corner-left-down',
  roundabout: 'refresh-ccw',
  ferry: 'anchor',
  arrive: 'flag',
};

interface GuidanceText {
  /** A spinner shows without one. */
  icon?: IconName;
  /** Changes with each fix, so it is not announced. */
  figure?: string;
  instruction: string;
}

export function describeGuidance(
  { status, progress, error, isRerouting, distanceToDestinationM = 0 }: GuidanceState,
  destinationName: string,
  units: UnitSystem,
): GuidanceText {
  if (status === 'arrived') {
    return distanceToDestinationM > MIN_REPORTED_GAP_M
      ? {
          icon: 'flag',
          figure: formatDistance(distanceToDestinationM, units),
          instruction: `The route ends here, near ${destinationName}`,
        }
      : { icon: 'flag', instruction: `You have arrived at ${destinationName}` };
  }
  if (status === 'locating') return { icon: 'crosshair', instruction: 'Waiting for your position…' };
  if (status === 'failed') return { icon: 'alert-circle', instruction: describeError(error, ROUTE_ERROR_MESSAGES) };
  if (!progress) return { instruction: `Finding a route to ${destinationName}…` };
  if (isRerouting) return { instruction: 'Finding a new route…' };
  if (progress.isOffRoute) {
    return {
      icon: 'compass',
      figure: formatDistance(progress.distanceFromRouteM, units),
      instruction: 'Head to the route on the map',
    };
  }
  return {
    icon: ICON_BY_MANEUVER[progress.nextStep.maneuver],
    figure: formatDistance(progress.distanceToNextStepM, units),
    instruction: progress.nextStep.instruction,
  };
}

/** The next maneuver with its distance, or the reason that there is none. */
export function ManeuverCard({
  guidance,
  destinationName,
}: {
  guidance: GuidanceState;
  destinationName: string;
}): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const isOffline = useIsOffline();
  const [units] = usePreference('units');
  const { icon, figure, instruction } = describeGuidance(guidance, destinationName, units);
  const isIdle = guidance.status === 'idle';

  useIosAnnouncement(isIdle ? undefined : instruction);

  if (isIdle) return null;
  return (
    <View style={styles.card}>
      <Row gap={12} style={styles.maneuver}>
        <View style={styles.icon}>
          {icon ? (
            <Icon name={icon} size={figure ? 38 : 28} color="onPrimary" />
          ) : (
            <ActivityIndicator aria-hidden color={colors.onPrimary} />
          )}
        </View>
        <Column isFlexible>
          {figure && (
            <AppText variant="title" color="onPrimary" maxFontSizeMultiplier={1.2} style={styles.figure}>
              {figure}
            </AppText>
          )}
          <AppText aria-live="polite" variant="bodyStrong" color="onPrimary" maxFontSizeMultiplier={1.4}>
            {instruction}
          </AppText>
        </Column>
      </Row>
      {isOffline && guidance.status !== 'arrived' && (
        <Row role="status" gap={8} style={styles.offlineNote}>
          <Icon name="wifi-off" size={14} color="warning" />
          <AppText variant="caption" color="warning" maxFontSizeMultiplier={1.4} style={styles.offlineText}>
            Offline: turn-by-turn guidance may be unavailable
          </AppText>
        </Row>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderRadius: RADIUS.hero, backgroundColor: colors.primary, boxShadow: colors.floatingShadow },
  maneuver: { minHeight: SIZE.control + SPACE[12], paddingHorizontal: SPACE[16], paddingVertical: SPACE[12] },
  icon: { width: SIZE.touchTarget, alignItems: 'center' },
  figure: { fontVariant: ['tabular-nums'] },
  offlineNote: {
    paddingHorizontal: SPACE[16],
    paddingVertical: SPACE[8],
    borderBottomLeftRadius: RADIUS.hero,
    borderBottomRightRadius: RADIUS.hero,
    backgroundColor: colors.warningContainer,
  },
  offlineText: { flexShrink: 1 },
}));
