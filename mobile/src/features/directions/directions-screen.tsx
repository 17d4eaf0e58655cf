import { computeDistanceM, computeRouteProgress, formatDistance } from '@waypact/core';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { hasErrorCode } from '@/api/client';
import { describeError } from '@/api/error-messages';
import { ROUTE_ERROR_MESSAGES, useRoute } from '@/api/routes';
import { useIsOffline } from '@/auth/hooks';
import { Button } from '@/components/button';
import { ListRow } from '@/components/list';
import { LocationDeniedNotice } from '@/components/location-denied-notice';
import { MapCard, MapHeader, MapScreenLayout } from '@/components/map/map-screen-layout';
import { createEndpointMarker, createOwnPositionMarker, createPinMarker } from '@/components/map/markers';
import { Notice } from '@/components/notice';
import { ErrorNotice, Spinner } from '@/components/states';
import { TravelModeControl } from '@/components/travel-mode-control';
import { MIN_REPORTED_GAP_M } from '@/features/guidance/maneuver-card';
import { LocationPicker, type PickedLocation } from '@/features/location-picker/location-picker';
import type { LocationFix } from '@/platform/location/types';
import { usePreference } from '@/platform/preferences';

import { type Destination, DestinationFromParams, getDestinationHref } from './destination';
import { RouteFigures } from './route-figures';
import { useRequiredLocation } from './use-required-location';

/** Within this distance of the requested origin, the progress along the same route gives the figures. */
const MAX_ORIGIN_DRIFT_M = 250;

/** Follows `fix` in steps, so that GPS noise does not request a route with each fix. */
function useRouteOrigin(fix: LocationFix | undefined): LocationFix | undefined {
  const [origin, setOrigin] = useState(fix);
  if (fix && (!origin || computeDistanceM(origin, fix) > MAX_ORIGIN_DRIFT_M)) setOrigin(fix);
  return origin;
}

export function DirectionsScreen(): ReactNode {
  return <DestinationFromParams>{(destination) => <RoutePreview destination={destination} />}</DestinationFromParams>;
}

function RoutePreview({ destination }: { destination: Destination }): ReactNode {
  const [mode] = usePreference('travelMode');
  const [units] = usePreference('units');
  const isOffline = useIsOffline();
  const { fix, permission } = useRequiredLocation();
  const [chosenStart, setChosenStart] = useState<PickedLocation>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const ownOrigin = useRouteOrigin(fix);
  const from = chosenStart ?? ownOrigin;
  const {
    data: route,
    error,
    refetch,
  } = useRoute(from && { mode, from, to: destination, isFromOwnPosition: !chosenStart });

  const progress = route && fix && !chosenStart ? computeRouteProgress(route, fix) : undefined;
  const endGapM = route ? computeDistanceM(route.points.at(-1)!, destination) : 0;

  function renderRouteStatus(): ReactNode {
    if (route) {
      const isUnderWay = progress !== undefined && progress.distanceAlongM > MIN_REPORTED_GAP_M;
      return <RouteFigures route={route} progress={isUnderWay ? progress : undefined} />;
    }
    if (!from && permission === 'denied') return <LocationDeniedNotice purpose="give directions from where you are" />;
    if (!from) return <ListRow leading={<Spinner />} label="Waiting for your position…" />;
    if (hasErrorCode(error, 'outside_coverage', 'route_not_found'))
      return <Notice tone="warning" title="No route" message={describeError(error, ROUTE_ERROR_MESSAGES)} />;
    if (isOffline) return <Notice icon="wifi-off" message={ROUTE_ERROR_MESSAGES.unreachable} />;
    if (error) return <ErrorNotice error={error} messages={ROUTE_ERROR_MESSAGES} onRetry={refetch} />;
    return <ListRow leading={<Spinner />} label="Finding a route…" />;
  }

  return (
    <MapScreenLayout
      camera={{
        key: `${from?.lat},${from?.lon}/${route?.polyline}`,
        fitPoints: [destination, ...(from ? [from] : []), ...(route?.points ?? [])],
      }}
      lines={route && [{ id: 'route', kind: 'route', points: route.points }]}
      markers={[
        createPinMarker(destination, `Destination: ${destination.name}`),
        ...(chosenStart ? [{ ...createEndpointMarker('start', chosenStart), label: `From ${chosenStart.name}` }] : []),
        ...(fix ? [createOwnPositionMarker(fix)] : []),
      ]}
      top={
        <MapHeader
          title={`To ${destination.name}`}
          subtitle={`From ${chosenStart?.name ?? 'your position'}`}
          backHref="/"
          actions={
            <Button
              label={chosenStart ? 'Reset' : 'Change'}
              aria-label={chosenStart ? 'Reset to your position' : 'Change where the route begins'}
              variant="text"
              onPress={() => (chosenStart ? setChosenStart(undefined) : setIsPickerOpen(true))}
            />
          }
        />
      }
      bottom={
        <MapCard
          footer={
            <Button
              label={chosenStart ? 'Start from my position' : 'Start'}
              icon="navigation"
              disabled={!route}
              onPress={() => router.replace(getDestinationHref('/navigation', destination))}
            />
          }
        >
          <TravelModeControl />
          {renderRouteStatus()}
          {endGapM > MIN_REPORTED_GAP_M && (
            <Notice tone="warning" message={`The route ends ${formatDistance(endGapM, units)} from the destination.`} />
          )}
          {route && isOffline && <Notice icon="wifi-off" message="You're offline. Showing a saved route." />}
        </MapCard>
      }
    >
      {isPickerOpen && (
        <LocationPicker
          onSelect={(location) => {
            setChosenStart(location);
            setIsPickerOpen(false);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </MapScreenLayout>
  );
}
