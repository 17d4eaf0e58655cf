import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { useAccountModule } from '@/auth/hooks';
import { openSystemSettings } from '@/platform/system-settings';
import { isLocationPermitted, locationModule } from '@/sync/location/location-module';

import { Button } from './button';
import { ConfirmDialog } from './dialog';
import { Notice } from './notice';
import { Column } from './stack';

/** Renders only while the permission is denied. `purpose` completes "Waypact needs your location to …". */
export function LocationDeniedNotice({ purpose }: { purpose: string }): ReactNode {
  const location = useAccountModule(locationModule);
  const isDenied = useStore(location.store, ({ permission }) => permission === 'denied');
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  if (!isDenied) return null;

  async function openSettings(): Promise<void> {
    if (isLocationPermitted(await location.refreshPermission())) return;
    setIsHelpOpen(!(await openSystemSettings()));
  }

  return (
    <Column gap={8}>
      <Notice
        tone="warning"
        icon="map-pin"
        title="Location access is off"
        message={`Waypact needs your location to ${purpose}.`}
      />
      <Button label="Open settings" icon="settings" variant="outlined" size="compact" onPress={openSettings} />
      {isHelpOpen && (
        <ConfirmDialog
          title="Allow location in your browser"
          message="Select the icon beside the web address, open the settings for this site and set Location to Allow."
          confirmLabel="Try again"
          onConfirm={() => location.requestPermission('foreground')}
          onClose={() => setIsHelpOpen(false)}
        />
      )}
    </Column>
  );
}
