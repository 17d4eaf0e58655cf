import type { TravelMode } from '@waypact/core';
import { type ReactNode, useEffect } from 'react';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { LocationDeniedNotice } from '@/components/location-denied-notice';
import { LocateButton, useFollowCamera } from '@/components/map/follow-camera';
import { MapCard, MapScreenLayout } from '@/components/map/map-screen-layout';
import { createOwnPositionMarker, createPinMarker } from '@/components/map/markers';
import { navigateBack } from '@/components/page';
import { ManeuverCard } from '@/features/guidance/maneuver-card';
import { useGuidance } from '@/features/guidance/use-guidance';
import { playLightHaptic } from '@/platform/haptics';
import { useKeepScreenAwake } from '@/platform/keep-awake';
import { usePreference } from '@/platform/preferences';

import { type Destination, DestinationFromParams } from './destination';
import { RouteFigures } from './route-figures';
import { useRequiredLocation } from './use-required-location';

const ZOOM_BY_MODE: Record<TravelMode, number> = { drive: 16, walk: 17 };

export function NavigationScreen(): ReactNode {
  return <DestinationFromParams>{(destination) => <NavigationView destination={destination} />}</DestinationFromParams>;
}

function NavigationView({ destination }: { destination: Destination }): ReactNode {
  const [mode] = usePreference('travelMode');
  const { fix } = useRequiredLocation();
  const guidance = useGuidance({ destination, mode });
  const follow = useFollowCamera(fix, ZOOM_BY_MODE[mode]);
  const { status, route, progress } = guidance;
  const hasArrived = status === 'arrived';

  useKeepScreenAwake();
  useEffect(() => {
    if (hasArrived) playLightHaptic();
  }, [hasArrived]);

  const endButton = (
    <Button
      label={hasArrived ? 'Done' : 'End'}
      variant={hasArrived ? 'filled' : 'outlined'}
      size={hasArrived ? 'regular' : 'compact'}
      onPress={() => navigateBack('/')}
    />
  );
  return (
    <MapScreenLayout
      camera={follow.camera}
      onGestureStart={follow.stopFollowing}
      lines={route && [{ id: 'route', kind: hasArrived ? 'muted' : 'route', points: route.points }]}
      markers={[
        createPinMarker(destination, `Destination: ${destination.name}`),
        ...(fix ? [createOwnPositionMarker(fix)] : []),
      ]}
      top={<ManeuverCard guidance={guidance} destinationName={destination.name} />}
      controls={<LocateButton isActive={follow.isFollowing} onPress={follow.startFollowing} />}
      bottom={
        <MapCard>
          <LocationDeniedNotice purpose="guide you" />
          {route && !hasArrived ? <RouteFigures route={route} progress={progress} action={endButton} /> : endButton}
          {!hasArrived && (
            <AppText variant="caption">Maps and GPS may be inaccurate. Obey signs and local conditions.</AppText>
          )}
        </MapCard>
      }
    />
  );
}
