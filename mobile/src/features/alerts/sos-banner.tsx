import { formatAge, formatCoordinates, joinMetadata } from '@waypact/core';
import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform, ScrollView, useWindowDimensions } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useAccountModule } from '@/auth/hooks';
import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/button';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/stack';
import { TouchTarget } from '@/components/touch-target';
import { useDistanceLabel } from '@/features/member-markers/use-distance-label';
import { useMemberLocations, useServerTime } from '@/features/member-markers/use-member-locations';
import { alertModule } from '@/sync/group-trips/alert-module';
import type { IncomingAlert, OwnAlertStatus } from '@/sync/group-trips/alert-state';
import {
  DELIVERY_NOTICE,
  describeSosProgress,
  EMERGENCY_SERVICES_NOTICE,
  getDeliveryLabel,
  getSosTitle,
} from '@/sync/group-trips/alert-wording';
import { createThemedStyles } from '@/theme/styles';
import { RADIUS, SIZE, SPACE } from '@/theme/tokens';

/** More alerts than this share of the window scroll, so that the screen below stays usable. */
const MAX_HEIGHT_FRACTION = 0.42;
/** A fix that precedes its SOS by more than this shows its own age. */
const MAX_UNLABELLED_FIX_LAG_MS = 60_000;

function BannerText({
  variant = 'secondary',
  numberOfLines,
  children,
}: {
  variant?: 'section' | 'label' | 'secondary' | 'caption';
  numberOfLines?: number;
  children: ReactNode;
}): ReactNode {
  return (
    <AppText
      variant={variant}
      numberOfLines={numberOfLines}
      color="onEmergency"
      maxFontSizeMultiplier={1.4}
      style={useStyles().text}
    >
      {children}
    </AppText>
  );
}

function BannerButton({
  label,
  isPrimary,
  onPress,
}: {
  label: string;
  isPrimary?: boolean;
  onPress(): unknown;
}): ReactNode {
  const styles = useStyles();
  return (
    <TouchTarget onPress={() => onPress()} style={[styles.button, isPrimary && styles.inverted]}>
      <AppText variant="label" color={isPrimary ? 'emergency' : 'onEmergency'} maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </TouchTarget>
  );
}

function IncomingSos({ alert, onOpen }: { alert: IncomingAlert; onOpen?(): void }): ReactNode {
  const styles = useStyles();
  const alerts = useAccountModule(alertModule);
  const { coordinates, fixAgeMs = 0 } =
    useMemberLocations(alert.planId).find(({ member }) => member.userId === alert.senderId) ?? {};
  const distanceLabel = useDistanceLabel(coordinates);
  const ageMs = useServerTime() - Date.parse(alert.createdAt);
  const ageLabel = formatAge(ageMs);
  const showOnMap = coordinates && onOpen;

  if (alert.isAcknowledged) {
    return (
      <Row role="status" gap={12} style={[styles.item, styles.strip]}>
        <Icon name="alert-triangle" size={18} color="onEmergency" />
        <Column isFlexible>
          <BannerText variant="label">{joinMetadata(getSosTitle(alert), distanceLabel ?? ageLabel)}</BannerText>
        </Column>
        {showOnMap && <IconButton icon="map-pin" label="Show on map" color="onEmergency" onPress={showOnMap} />}
      </Row>
    );
  }
  return (
    <Row role="alert" gap={12} canWrap style={[styles.item, styles.expanded]}>
      <Row gap={12} style={styles.details}>
        <Icon name="alert-triangle" size={26} color="onEmergency" />
        <Column isFlexible>
          <BannerText variant="section">{getSosTitle(alert)}</BannerText>
          <Row canWrap style={styles.lines}>
            <BannerText variant="label">
              {coordinates ? joinMetadata(formatCoordinates(coordinates), distanceLabel) : 'Position unknown'}
            </BannerText>
            {fixAgeMs - ageMs > MAX_UNLABELLED_FIX_LAG_MS && (
              <BannerText variant="label">Position from {formatAge(fixAgeMs)}</BannerText>
            )}
            <BannerText numberOfLines={1}>{joinMetadata(`Sent ${ageLabel}`, alert.planTitle)}</BannerText>
            <BannerText>{EMERGENCY_SERVICES_NOTICE}</BannerText>
          </Row>
        </Column>
      </Row>
      <Row gap={8} canWrap style={styles.actions}>
        {showOnMap && <BannerButton label="Show on map" onPress={showOnMap} />}
        <BannerButton label="Acknowledge" isPrimary onPress={() => alerts.acknowledgeAlert(alert)} />
      </Row>
    </Row>
  );
}

function OwnSos({ status, onOpen }: { status: OwnAlertStatus; onOpen?(): void }): ReactNode {
  const styles = useStyles();
  return (
    <Row role="status" aria-live="polite" gap={12} style={[styles.item, styles.expanded]}>
      <Column gap={4} isFlexible>
        <Row gap={8} canWrap>
          <BannerText variant="section">Your SOS</BannerText>
          <Row gap={4} style={[styles.badge, styles.inverted]}>
            <Icon name={status.isQueued ? 'clock' : 'check'} size={14} color="emergency" />
            <AppText variant="label" color="emergency">
              {getDeliveryLabel(status)}
            </AppText>
          </Row>
        </Row>
        <Row canWrap style={styles.lines}>
          <BannerText variant="label">{describeSosProgress(status)}</BannerText>
          <BannerText variant="caption">{EMERGENCY_SERVICES_NOTICE}</BannerText>
          <BannerText variant="caption">{DELIVERY_NOTICE}</BannerText>
        </Row>
      </Column>
      {onOpen && (
        <IconButton icon="chevron-right" label={`Open ${status.planTitle}`} color="onEmergency" onPress={onOpen} />
      )}
    </Row>
  );
}

/** Every open SOS. A dialog would stay above the opened screen, so its copy of the banner has `canNavigate` off. */
export function SosBanner({ canNavigate }: { canNavigate: boolean }): ReactNode {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const pathname = usePathname();
  const { incomingAlerts, ownStatuses } = useStore(useAccountModule(alertModule).store);
  const ownSosStatuses = ownStatuses.filter(({ kind }) => kind === 'sos');
  if (incomingAlerts.length + ownSosStatuses.length === 0) return null;

  function renderIncomingAlerts(isAcknowledged: boolean): ReactNode {
    return incomingAlerts
      .filter((alert) => alert.isAcknowledged === isAcknowledged)
      .reverse()
      .map((alert) => (
        <IncomingSos
          key={alert.id}
          alert={alert}
          onOpen={
            canNavigate
              ? () => router.navigate(`/plans/${alert.planId}/trip?focusedUserId=${alert.senderId}`)
              : undefined
          }
        />
      ));
  }

  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.banner}>
      <ScrollView
        alwaysBounceVertical={false}
        // Without focus, a keyboard cannot scroll content that holds no control.
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        style={[styles.scrollArea, { maxHeight: height * MAX_HEIGHT_FRACTION }]}
      >
        {renderIncomingAlerts(false)}
        {ownSosStatuses.map((status) => {
          const hasSafeButton = ['trip', 'vehicle'].some((screen) => pathname === `/plans/${status.planId}/${screen}`);
          const onOpen =
            canNavigate && !hasSafeButton ? () => router.navigate(`/plans/${status.planId}/trip`) : undefined;
          return <OwnSos key={status.planId} status={status} onOpen={onOpen} />;
        })}
        {renderIncomingAlerts(true)}
      </ScrollView>
    </SafeAreaView>
  );
}

const MIN_DETAILS_WIDTH = 300;

const useStyles = createThemedStyles((colors) => ({
  banner: { backgroundColor: colors.emergency },
  scrollArea: { flexGrow: 0 },
  item: { paddingHorizontal: SPACE[16], borderBottomWidth: 1, borderBottomColor: colors.scrim },
  expanded: { paddingVertical: SPACE[12] },
  lines: { columnGap: SPACE[16] },
  text: { maxWidth: '100%' },
  strip: { minHeight: SIZE.touchTarget, paddingRight: SPACE[4] },
  // Beside the actions, the details take nearly all free space; once wrapped, the actions fill their own row.
  details: { flexGrow: 100, flexBasis: MIN_DETAILS_WIDTH, flexShrink: 1, alignItems: 'flex-start' },
  actions: { flexGrow: 1, flexShrink: 1 },
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACE[16],
    borderWidth: 1.5,
    borderColor: colors.onEmergency,
    borderRadius: RADIUS.control,
  },
  inverted: { backgroundColor: colors.onEmergency },
  badge: { paddingHorizontal: SPACE[8], paddingVertical: 2, borderRadius: RADIUS.round },
}));
