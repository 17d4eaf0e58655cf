import { downsampleTrack } from '@waypact/core';
import { type ReactNode, useMemo } from 'react';
import { useStore } from 'zustand';

import { useAccountModule } from '@/auth/hooks';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { LocateButton, useFollowCamera } from '@/components/map/follow-camera';
import { MapCard, MapHeader, MapScreenLayout } from '@/components/map/map-screen-layout';
import { createOwnPositionMarker } from '@/components/map/markers';
import { createTrackLines } from '@/features/trips/track-map';
import { useServices } from '@/platform/services';
import { useOwnLocation } from '@/sync/location/use-own-location';
import { recorderModule } from '@/sync/trips/recorder-module';

import { RecordingCard } from './recording-card';
import { RecordingNotices } from './recording-notices';
import { useRecording } from './use-recording';

export function RecordingScreen(): ReactNode {
  const recorder = useAccountModule(recorderModule);
  const recording = useRecording();
  const { permission, fix } = useOwnLocation();
  const { camera, isFollowing, startFollowing, stopFollowing } = useFollowCamera(fix);
  // The screen stays mounted while the phone is locked, where redrawing the track would only use the battery.
  const isForeground = useStore(useServices().lifecycle, (state) => state.isForeground);
  const segments = isForeground ? recording?.segments : undefined;
  const lines = useMemo(() => createTrackLines(downsampleTrack(segments ?? [])), [segments]);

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
          <MapCard>
            <RecordingNotices />
            {permission === 'undetermined' && <AppText>Waypact needs your location to draw your track.</AppText>}
            {permission !== 'denied' && (
              <Button label="Start recording" icon="disc" onPress={() => recorder.requestRecording()} />
            )}
          </MapCard>
        )
      }
    />
  );
}
