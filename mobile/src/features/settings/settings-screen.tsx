import type { UnitSystem } from '@waypact/core';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { type Choice, SegmentedControl } from '@/components/choices';
import { ListGroup, ListRow } from '@/components/list';
import { Page } from '@/components/page';
import { Column, Row } from '@/components/stack';
import { type Preferences, usePreference } from '@/platform/preferences';
import { SPACE } from '@/theme/tokens';

import { NotificationSettings } from './notification-settings';
import { ProfileCard } from './profile-card';
import { SignOutDialog, type SignOutScope } from './sign-out-dialog';

const UNIT_CHOICES: Choice<UnitSystem>[] = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
];
const THEME_CHOICES: Choice<Preferences['theme']>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

function PreferenceRow<Name extends 'units' | 'theme'>({
  name,
  label,
  choices,
}: {
  name: Name;
  label: string;
  choices: Choice<Preferences[Name]>[];
}): ReactNode {
  const [value, setValue] = usePreference(name);
  return (
    <Row gap={8} canWrap style={styles.preference}>
      <AppText style={styles.preferenceLabel}>{label}</AppText>
      <Column style={styles.preferenceControl}>
        <SegmentedControl label={label} choices={choices} value={value} onChange={setValue} />
      </Column>
    </Row>
  );
}

export function SettingsScreen(): ReactNode {
  const [signOutScope, setSignOutScope] = useState<SignOutScope>();
  return (
    <Page title="Settings">
      <ProfileCard />
      <ListGroup title="Maps and display">
        <PreferenceRow name="units" label="Units" choices={UNIT_CHOICES} />
        <PreferenceRow name="theme" label="Theme" choices={THEME_CHOICES} />
        <ListRow icon="download-cloud" label="Offline maps" onPress={() => router.push('/offline-maps')} />
      </ListGroup>
      <NotificationSettings />
      <ListGroup title="Account">
        <ListRow icon="key" label="Passkeys" onPress={() => router.push('/settings/passkeys')} />
        <ListRow icon="slash" label="Blocked users" onPress={() => router.push('/settings/blocked')} />
        <ListRow icon="eye-off" label="Reported and hidden" onPress={() => router.push('/settings/reports')} />
        <ListRow icon="shield" label="Privacy & Data" onPress={() => router.push('/settings/privacy')} />
      </ListGroup>
      <ListGroup>
        <ListRow icon="info" label="About and safety" onPress={() => router.push('/settings/about')} />
      </ListGroup>
      <ListGroup>
        <ListRow icon="log-out" label="Sign out" trailing={null} onPress={() => setSignOutScope('device')} />
        <ListRow icon="power" label="Sign out of all devices" trailing={null} onPress={() => setSignOutScope('all')} />
      </ListGroup>
      {signOutScope && <SignOutDialog scope={signOutScope} onClose={() => setSignOutScope(undefined)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  preference: { paddingVertical: SPACE[12] },
  // The control wraps below its label on phones, and keeps its basis beside it on wide screens.
  preferenceLabel: { flexGrow: 100, flexBasis: 120 },
  preferenceControl: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
});
