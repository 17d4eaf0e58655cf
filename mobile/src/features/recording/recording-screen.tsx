import { downsampleTrack } from '@waypact/core';
import { type ReactNode, useEffect, useMemo, useRef } from 'react';
import { useStore } from 'zustand';

import { useAccountModule } from '@/auth/hooks';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { LocateButton, useFollowCamera } from '@/components/map/follow-camera';
import { MapCard, MapHeader, MapScreenLayout } from '@/components/map/map-screen-layout';
import { createOwnPositionMarker } from '@/components/map/markers';
import { createTrackLines } from '@/features/trips/track-map';
import { useServices } from '@/platform/services';
import { isLocationPermitted, locationModule } from '@/sync/location/location-module';
import { useOwnLocation } from '@/sync/location/use-own-location';
import { recorderModule } from '@/sync/trips/recorder-module';

import { RecordingCard } from './recording-card';
import { RecordingNotices } from './recording-notices';
import { useRecording } from './use-recording';

/** Opening the screen starts a recording, once the permission allows it, unless one exists. */
function useRecordingStart(isPermitted: boolean): void {
  const recorder = useAccountModule(recorderModule);
  const location = useAccountModule(locationModule);
  const hasStartedRef = useRef(false);

  useEffect(() => {
    hasStartedRef.current = hasStartedRef.current || recorder.store.getState().recording !== undefined;
    if (hasStartedRef.current) return;
    if (isPermitted) {
      hasStartedRef.current = true;
      void recorder.resumeRecording();
    } else void location.requestPermission('foreground');
  }, [isPermitted, location, recorder]);
}

export function RecordingScreen(): ReactNode {
  const recording = useRecording();
  const { permission, fix, requestPermission } = useOwnLocation();
  const { camera, isFollowing, startFollowing, stopFollowing } = useFollowCamera(fix);
  // The screen stays mounted while the phone is locked, where redrawing the track would only use the battery.
  const isForeground = useStore(useServices().lifecycle, (state) => state.isForeground);
  const segments = isForeground ? recording?.segments : undefined;
  const lines = useMemo(() => createTrackLines(downsampleTrack(segments ?? [])), [segments]);
  useRecordingStart(isLocationPermitted(permission));

  return (
    <MapScreenLayout
      camera={camera}
      lines={lines}
      markers={fix && [createOwnPositionMarker(fix)]}
      onGestureStart={stopFollowing}
      top={<MapHeader title="Recording" backHref="/" />}
      controls={fix && <LocateButton isActive={isFollowing} onPress={startFollowing} />}
      bottom={
        recording ? (
          <RecordingCard recording={recording} fix={fix} />
        ) : (
          !isLocationPermitted(permission) && (
            <MapCard>
              <RecordingNotices />
              {permission === 'undetermined' && (
                <>
                  <AppText>Recording starts as soon as you allow Waypact to use your location.</AppText>
                  <Button label="Allow location" icon="map-pin" onPress={requestPermission} />
                </>
              )}
            </MapCard>
          )
        )
      }
    />
  );
}
