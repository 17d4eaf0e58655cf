import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useAccountModule } from '@/auth/hooks';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { LocationDeniedNotice } from '@/components/location-denied-notice';
import { Notice } from '@/components/notice';
import { useKeepScreenAwake } from '@/platform/keep-awake';
import { useServices } from '@/platform/services';
import { openSystemSettings } from '@/platform/system-settings';
import { locationModule } from '@/sync/location/location-module';
import type { Recording } from '@/sync/trips/recorder-module';

const MESSAGE_BY_PAUSE_CAUSE = {
  interrupted: 'Waypact closed while recording. Your trip so far is safe: resume it, or stop to save it.',
  'other-tab': 'This trip is being recorded in another tab. Resume to continue here instead.',
};

/** Without background access the recording needs the app on screen, so this also keeps the screen on. */
function ForegroundOnlyNotice(): ReactNode {
  const { supportsBackground } = useServices().location;
  const location = useAccountModule(locationModule);
  useKeepScreenAwake();
  if (!supportsBackground) return <AppText variant="secondary">Keep this tab open while you record.</AppText>;

  async function requestBackgroundAccess(): Promise<void> {
    // The system asks only once. After that, the choice is in its settings.
    if ((await location.requestPermission('background')) !== 'always') await openSystemSettings();
  }
  return (
    <Notice
      tone="warning"
      message="Recording may stop when you leave Waypact or lock your phone. Allow location “Always” to keep it going."
      action={<Button label="Allow" variant="text" onPress={requestBackgroundAccess} />}
    />
  );
}

export function RecordingNotices({ recording }: { recording?: Recording }): ReactNode {
  const { permission, isUnavailable } = useStore(useAccountModule(locationModule).store);
  return (
    <>
      <LocationDeniedNotice purpose="draw your track and measure your trip" />
      {isUnavailable && (
        <Notice tone="warning" message="Location is switched off on this device. Turn it on to record." />
      )}
      {recording?.hasStorageError && (
        <Notice
          tone="error"
          message="Your latest points couldn't be stored. Keep Waypact open and free up some space."
        />
      )}
      {recording?.pauseCause && <Notice tone="primary" message={MESSAGE_BY_PAUSE_CAUSE[recording.pauseCause]} />}
      {recording?.state === 'recording' && permission === 'while-using' && <ForegroundOnlyNotice />}
    </>
  );
}
