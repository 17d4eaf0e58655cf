import { formatCount, joinMetadata, type Plan } from '@waypact/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBatteryStatus, useNotificationPermission } from '@/api/device-status';
import { useOfflineCoverage } from '@/api/offline-areas';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { ListGroup, ListRow } from '@/components/list';
import { Column, Row } from '@/components/stack';
import { showToast } from '@/components/toast';
import { usePreference } from '@/platform/preferences';
import { openSystemSettings } from '@/platform/system-settings';

interface ChecklistRowProps {
  label: string;
  description: string;
  /** Undefined if the device cannot tell. */
  isReady: boolean | undefined;
  action?: { label: string; onPress(): unknown };
}

const MIN_BATTERY_LEVEL = 0.5;
const STATES = {
  ready: { label: 'Ready', icon: 'check-circle', color: 'primary' },
  unready: { label: 'Needs attention', icon: 'alert-circle', color: 'warning' },
  unknown: { label: 'Unknown', icon: 'help-circle', color: 'textSecondary' },
} as const;

function ChecklistRow({ label, description, isReady, action }: ChecklistRowProps): ReactNode {
  const state = isReady === undefined ? STATES.unknown : STATES[isReady ? 'ready' : 'unready'];
  return (
    <Row canWrap style={styles.row}>
      <View style={styles.details}>
        <ListRow
          label={label}
          description={description}
          leading={
            <View accessible role="img" aria-label={state.label}>
              <Icon name={state.icon} size={22} color={state.color} />
            </View>
          }
        />
      </View>
      {isReady === false && action && <Button {...action} variant="text" />}
    </Row>
  );
}

function BatteryRow(): ReactNode {
  const battery = useBatteryStatus();
  if (!battery) return <ChecklistRow label="Battery" description="Check that it is charged" isReady={undefined} />;
  const isReady = battery.isCharging || battery.level >= MIN_BATTERY_LEVEL;
  const description = joinMetadata(
    `${Math.round(battery.level * 100)}%`,
    battery.isCharging && 'Charging',
    !isReady && 'Charge before you leave',
  );
  return <ChecklistRow label="Battery" description={description} isReady={isReady} />;
}

function OfflineAreaRow({ plan: { id, checkpoints } }: { plan: Plan }): ReactNode {
  const { coveredCount, isCovered } = useOfflineCoverage(checkpoints);
  const coverage = isCovered
    ? 'every checkpoint'
    : `${coveredCount} of ${formatCount(checkpoints.length, 'checkpoint')}`;
  return (
    <ChecklistRow
      label="Offline area"
      description={coveredCount > 0 ? `Downloaded for ${coverage}` : 'Not downloaded'}
      isReady={isCovered}
      action={{ label: 'Download', onPress: () => router.push(`/offline-maps/new?planId=${id}`) }}
    />
  );
}

function NotificationRow(): ReactNode {
  const { permission, requestPermission } = useNotificationPermission();
  const [isPreferred, setIsPreferred] = usePreference('notifyOnAlerts');
  if (permission === 'unsupported') {
    return <ChecklistRow label="Notifications" description="Not available in this browser" isReady={false} />;
  }

  async function enableNotifications(): Promise<void> {
    setIsPreferred(true);
    if (permission !== 'denied') await requestPermission();
    else if (!(await openSystemSettings())) showToast("Allow notifications in your browser's settings for this site.");
  }

  const isEnabled = permission && permission === 'granted' && isPreferred;
  return (
    <ChecklistRow
      label="Notifications"
      description={isEnabled ? 'Enabled for SOS alerts' : 'Needed to notice an SOS'}
      isReady={isEnabled}
      action={{ label: 'Turn on', onPress: enableNotifications }}
    />
  );
}

export function PrepChecklist({ plan }: { plan: Plan }): ReactNode {
  return (
    <Column gap={8}>
      <ListGroup title="Before you leave">
        <BatteryRow />
        <OfflineAreaRow plan={plan} />
        <NotificationRow />
      </ListGroup>
      <AppText variant="caption">
        Alerts depend on each device&apos;s connection and notification settings. If the system has stopped Waypact, an
        alert arrives only when the app next runs.
      </AppText>
    </Column>
  );
}

/** With less beside the button, as at large text sizes, the button wraps below. */
const MIN_DETAILS_WIDTH = 176;

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end' },
  details: { flexGrow: 1, flexBasis: MIN_DETAILS_WIDTH },
});
