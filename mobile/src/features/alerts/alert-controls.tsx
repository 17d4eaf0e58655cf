import { type AlertKind, formatAge } from '@waypact/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Notice, Pill } from '@/components/notice';
import { Column, Row } from '@/components/stack';
import { TouchTarget } from '@/components/touch-target';
import { useAsyncAction } from '@/components/use-async-action';
import { useIosAnnouncement } from '@/components/use-ios-announcement';
import { useServerTime } from '@/features/member-markers/use-member-locations';
import { playLightHaptic } from '@/platform/haptics';
import type { OwnAlertStatus } from '@/sync/group-trips/alert-state';
import {
  DELIVERY_NOTICE,
  EMERGENCY_SERVICES_NOTICE,
  getDeliveryLabel,
  getStatusTitle,
} from '@/sync/group-trips/alert-wording';
import { createThemedStyles } from '@/theme/styles';
import { RADIUS, SPACE } from '@/theme/tokens';

import { SosButton } from './sos-button';

interface AlertControlsProps {
  status: OwnAlertStatus | undefined;
  /** `tiles` and `stacked-tiles` fill the parent's free height. */
  layout?: 'buttons' | 'tiles' | 'stacked-tiles';
  onSend(kind: AlertKind): Promise<void>;
}

/** The banner shows the status of an SOS. */
function SafeStatus({ status }: { status: OwnAlertStatus }): ReactNode {
  const ageMs = useServerTime() - Date.parse(status.createdAt);
  return (
    <Row gap={8}>
      <Pill
        label={getDeliveryLabel(status)}
        tone={status.isQueued ? 'warning' : 'primary'}
        icon={status.isQueued ? 'clock' : 'check'}
      />
      <Column isFlexible>
        <AppText variant="caption" maxFontSizeMultiplier={1.3}>
          Safe, {formatAge(ageMs)}. {DELIVERY_NOTICE}
        </AppText>
      </Column>
    </Row>
  );
}

export function AlertControls({ status, layout = 'buttons', onSend }: AlertControlsProps): ReactNode {
  const styles = useStyles();
  const { runAction: sendAlert, error } = useAsyncAction(onSend);
  useIosAnnouncement(status && getStatusTitle(status));

  function sendSafe(): void {
    playLightHaptic();
    void sendAlert('safe');
  }

  return (
    <Column gap={8} style={layout !== 'buttons' && styles.expanded}>
      {error ? <Notice tone="error" message="Not sent: this device couldn't store the alert. Try again." /> : null}
      <View aria-live="polite">
        {status?.kind === 'safe' ? (
          <SafeStatus status={status} />
        ) : (
          <AppText variant="caption" isCentered maxFontSizeMultiplier={1.3}>
            {EMERGENCY_SERVICES_NOTICE}
          </AppText>
        )}
      </View>
      <View style={[styles.buttons, layout === 'stacked-tiles' && styles.stacked]}>
        <SosButton style={styles.tile} onSend={() => sendAlert('sos')} />
        <View style={styles.safeFrame}>
          <TouchTarget
            accessibilityHint="Tells your group that you are safe"
            onPress={sendSafe}
            style={[styles.tile, styles.safe]}
          >
            <Icon name="check-circle" size={22} color="onPrimary" />
            <AppText variant="header" color="onPrimary" maxFontSizeMultiplier={1.2}>
              Safe
            </AppText>
          </TouchTarget>
        </View>
      </View>
    </Column>
  );
}

const MIN_TILE_HEIGHT = 64;
const MAX_EXPANDED_HEIGHT = 400;

const useStyles = createThemedStyles((colors) => ({
  expanded: { flexGrow: 1, maxHeight: MAX_EXPANDED_HEIGHT },
  stacked: { flexDirection: 'column', minHeight: 3 * MIN_TILE_HEIGHT },
  buttons: { flexGrow: 1, flexDirection: 'row', gap: SPACE[8] },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE[8],
    minHeight: MIN_TILE_HEIGHT,
    borderRadius: RADIUS.card,
  },
  safeFrame: { flex: 2, minHeight: MIN_TILE_HEIGHT },
  safe: { backgroundColor: colors.primary },
}));
