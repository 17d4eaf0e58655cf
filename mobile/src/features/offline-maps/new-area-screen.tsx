import {
  type Bounds,
  computeBounds,
  containsPoint,
  type Coordinates,
  getBoundsCenter,
  wrapLongitude,
} from '@waypact/core';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useRef, useState } from 'react';

import { useOfflineAreas } from '@/api/offline-areas';
import { usePlan } from '@/api/plans';
import { useRegion } from '@/api/region';
import { useAccountModule } from '@/auth/hooks';
import { AppText } from '@/components/app-text';
import { ButtonRow } from '@/components/button';
import { MapCard, MapHeader, MapScreenLayout } from '@/components/map/map-screen-layout';
import { createCheckpointMarker } from '@/components/map/markers';
import type { MapCamera, MapCanvasHandle, MapLine } from '@/components/map/types';
import { ErrorNotice, Spinner } from '@/components/states';
import { locationModule } from '@/sync/location/location-module';

import { DOWNLOAD_ERROR_MESSAGES } from './area-text';
import { RectangleOverlay, type ScreenRectangle } from './rectangle-overlay';
import { SelectionCard } from './selection-card';

/** About 2 km of latitude around a plan's checkpoints, for the roads and trails between them. */
const PLAN_MARGIN_DEGREES = 0.02;
const OVERVIEW_ZOOM = 12;

function computePlanBounds(checkpoints: Coordinates[]): Bounds | undefined {
  return computeBounds(
    checkpoints.flatMap(({ lat, lon }) =>
      [-PLAN_MARGIN_DEGREES, PLAN_MARGIN_DEGREES].map((margin) => ({
        lat: Math.max(-90, Math.min(90, lat + margin)),
        lon: wrapLongitude(lon + margin),
      })),
    ),
  );
}

/** Lines take the shorter way around the globe, so the northern and southern edges each have a midpoint. */
function getOutline(bounds: Bounds): Coordinates[] {
  const longitudes = [bounds.west, getBoundsCenter(bounds).lon, bounds.east];
  const northEdge = longitudes.map((lon) => ({ lat: bounds.north, lon }));
  const southEdge = longitudes.map((lon) => ({ lat: bounds.south, lon })).reverse();
  return [...northEdge, ...southEdge, northEdge[0]!];
}

/** With `planId` in the address, the selection starts around that plan's checkpoints. */
export function NewAreaScreen(): ReactNode {
  const { planId = '' } = useLocalSearchParams<{ planId?: string }>();
  const plan = usePlan(planId);
  const areas = useOfflineAreas();
  const { data: region, error, refetch } = useRegion();
  const mapRef = useRef<MapCanvasHandle>(null);
  const [selection, setSelection] = useState(() => plan && computePlanBounds(plan.checkpoints));
  const locationStore = useAccountModule(locationModule).store;
  const [lastKnownFix] = useState(() => locationStore.getState().fix);
  const [isDrawing, setIsDrawing] = useState(false);
  const [hasSelected, setHasSelected] = useState(selection !== undefined);

  function selectBounds(bounds: Bounds): void {
    setSelection(bounds);
    setHasSelected(true);
    setIsDrawing(false);
  }

  async function selectRectangle({ left, top, width, height }: ScreenRectangle): Promise<void> {
    const map = mapRef.current;
    if (!map) return;
    const northWest = await map.getCoordinatesAt({ x: left, y: top });
    const southEast = await map.getCoordinatesAt({ x: left + width, y: top + height });
    selectBounds({ north: northWest.lat, west: northWest.lon, south: southEast.lat, east: southEast.lon });
  }

  async function selectVisibleArea(): Promise<void> {
    if (mapRef.current) selectBounds((await mapRef.current.getViewport()).bounds);
  }

  function getCamera(): MapCamera | undefined {
    if (selection) return { key: JSON.stringify(selection), fitPoints: getOutline(selection) };
    if (!region || hasSelected) return undefined;
    const center = lastKnownFix && containsPoint(region.bounds, lastKnownFix) ? lastKnownFix : region.center;
    return { key: 'overview', center, zoom: OVERVIEW_ZOOM };
  }

  let card: ReactNode;
  if (!region) {
    card = (
      <MapCard>
        {error ? <ErrorNotice error={error} messages={DOWNLOAD_ERROR_MESSAGES} onRetry={refetch} /> : <Spinner />}
      </MapCard>
    );
  } else if (selection) {
    card = (
      <SelectionCard
        selection={selection}
        region={region}
        initialName={plan?.title ?? ''}
        onClear={() => setSelection(undefined)}
      />
    );
  } else {
    card = (
      <MapCard
        footer={
          <ButtonRow
            actions={[
              { label: 'Use this view', variant: 'outlined', onPress: selectVisibleArea },
              isDrawing
                ? { label: 'Move map', variant: 'outlined', onPress: () => setIsDrawing(false) }
                : { label: 'Draw area', icon: 'crop', onPress: () => setIsDrawing(true) },
            ]}
          />
        }
      >
        <AppText aria-live="polite">
          {isDrawing
            ? 'Drag across the map, from one corner of your area to the opposite one.'
            : 'Move the map to where you are going, then draw a rectangle around it.'}
        </AppText>
      </MapCard>
    );
  }

  const lines = areas.map((area): MapLine => ({ id: area.id, kind: 'muted', points: getOutline(area) }));
  return (
    <MapScreenLayout
      ref={mapRef}
      camera={getCamera()}
      lines={selection ? [...lines, { id: 'selection', kind: 'area', points: getOutline(selection) }] : lines}
      markers={plan?.checkpoints.map((checkpoint, index) => createCheckpointMarker(checkpoint, index))}
      top={<MapHeader title="New offline area" subtitle={plan?.title} backHref="/offline-maps" />}
      bottom={card}
    >
      {isDrawing && <RectangleOverlay onDraw={(rectangle) => void selectRectangle(rectangle)} />}
    </MapScreenLayout>
  );
}
