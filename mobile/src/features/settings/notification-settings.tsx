import type { ReactNode } from 'react';
import { Platform, Pressable, Switch } from 'react-native';

import { useNotificationPermission } from '@/api/device-status';
import { Button } from '@/components/button';
import { ListGroup, ListRow } from '@/components/list';
import { Pill } from '@/components/notice';
import type { NotificationPermissionState } from '@/platform/notifications/types';
import { type Preferences, usePreference } from '@/platform/preferences';
import { openSystemSettings } from '@/platform/system-settings';
import { useColors } from '@/theme/styles';

const TRACK_ALPHA_HEX = '59';
const PERMISSION_DESCRIPTIONS: Record<NotificationPermissionState, string | undefined> = {
  granted: undefined,
  undetermined: 'Not allowed yet. Alerts show only inside the app.',
  denied: `Blocked in your ${Platform.OS === 'web' ? "browser's site" : "phone's"} settings. Alerts show only inside the app.`,
  unsupported: 'Not available in this browser. Alerts show only inside the app.',
};

function PermissionRow(): ReactNode {
  const { permission, requestPermission } = useNotificationPermission();
  const controls: Partial<Record<NotificationPermissionState, ReactNode>> = {
    granted: <Pill label="Allowed" tone="primary" icon="check" />,
    undetermined: <Button label="Allow" variant="outlined" size="compact" onPress={requestPermission} />,
    denied: Platform.OS !== 'web' && <Button label="Open settings" variant="text" onPress={openSystemSettings} />,
  };
  return (
    <ListRow
      label="System permission"
      description={permission && PERMISSION_DESCRIPTIONS[permission]}
      trailing={permission && controls[permission]}
    />
  );
}

interface SwitchRowProps {
  name: keyof Preferences & `notifyOn${string}`;
  label: string;
  description: string;
}

function SwitchRow({ name, label, description }: SwitchRowProps): ReactNode {
  const colors = useColors();
  const [isEnabled, setIsEnabled] = usePreference(name);
  // iOS colours the track. Material colours the thumb, over a translucent track.
  const materialColors = {
    thumbColor: isEnabled ? colors.primary : colors.outline,
    trackColor: { false: colors.divider, true: colors.primary + TRACK_ALPHA_HEX },
  };
  const colorProps = Platform.select<object>({
    ios: { trackColor: { true: colors.primary } },
    android: materialColors,
    web: { ...materialColors, activeThumbColor: colors.primary },
  });
  // The whole row is the touch target. Keyboards and screen readers reach the switch alone.
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => setIsEnabled(!isEnabled)}>
      <ListRow
        label={label}
        description={description}
        trailing={<Switch aria-label={label} value={isEnabled} onValueChange={setIsEnabled} {...colorProps} />}
      />
    </Pressable>
  );
}

export function NotificationSettings(): ReactNode {
  return (
    <ListGroup title="Notifications">
      <PermissionRow />
      <SwitchRow name="notifyOnAlerts" label="SOS and Safe alerts" description="The in-app banner always shows" />
      <SwitchRow name="notifyOnPlanChanges" label="Plan changes" description="When someone saves a plan" />
      <SwitchRow name="notifyOnInvitations" label="Invitations" description="When a friend invites you" />
    </ListGroup>
  );
}
