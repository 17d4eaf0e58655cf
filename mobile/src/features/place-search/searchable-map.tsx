import { containsPoint, type Coordinates, type Place } from '@waypact/core';
import { type ReactNode, useRef, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

import { useRegion } from '@/api/region';
import { IconButton } from '@/components/button';
import { FloatingCard } from '@/components/card';
import { LocationDeniedNotice } from '@/components/location-denied-notice';
import { STREET_ZOOM } from '@/components/map/camera';
import { LocateButton, useFollowCamera } from '@/components/map/follow-camera';
import { MapScreenLayout } from '@/components/map/map-screen-layout';
import { createOwnPositionMarker, createPinMarker } from '@/components/map/markers';
import type { MapCamera, MapCanvasHandle, MapMarker } from '@/components/map/types';
import { Notice } from '@/components/notice';
import { useBackButton } from '@/platform/back-button';
import { useOwnLocation } from '@/sync/location/use-own-location';

import type { Pin } from './pin-details';
import { SearchField } from './search-field';
import { SearchResults } from './search-results';
import { useSearch } from './use-search';

const FOLLOW_ZOOM = 15;
const OUTLINE_ZOOM = 5;
const ZOOM_BY_CATEGORY = new Map([
  ['city', 13],
  ['town', 14],
  ['village', 15],
]);

interface SearchableMapProps {
  pin: Pin | undefined;
  onPinChange(pin: Pin): void;
  markers?: readonly MapMarker[];
  /** Adds a button with this label that fits `markers` into the view. */
  fitMarkersLabel?: string;
  /** Defaults to following the user. */
  initialCamera?: MapCamera;
  /** A plain press drops the pin too. */
  dropsPinOnPress?: boolean;
  /** False releases the location subscription and the back button. */
  isActive?: boolean;
  searchLeading?: ReactNode;
  controls?: ReactNode;
  bottom?: ReactNode;
}

/** A map on which the user chooses a place: by search, by holding, or with the pin button. */
export function SearchableMap({
  pin,
  onPinChange,
  markers = [],
  fitMarkersLabel,
  initialCamera,
  dropsPinOnPress,
  isActive = true,
  searchLeading,
  controls,
  bottom,
}: SearchableMapProps): ReactNode {
  const mapRef = useRef<MapCanvasHandle>(null);
  const region = useRegion().data;
  const { fix, permission, requestPermission } = useOwnLocation(isActive);
  const [isLocateRequested, setIsLocateRequested] = useState(false);
  const [fixedCamera, setFixedCamera] = useState(initialCamera);
  const [text, setText] = useState('');
  const [mapCenter, setMapCenter] = useState<Coordinates>();

  /** Outside the region, the web has only the world outline. */
  function hasDetailedMap(point: Coordinates): boolean {
    return Platform.OS !== 'web' || (region !== undefined && containsPoint(region.bounds, point));
  }

  const isFixOnMap = fix !== undefined && hasDetailedMap(fix);
  const follow = useFollowCamera(
    isLocateRequested || isFixOnMap ? fix : undefined,
    isFixOnMap ? FOLLOW_ZOOM : OUTLINE_ZOOM,
  );
  const searchOrigin = mapCenter ?? fix ?? region?.center;
  const search = useSearch(text, searchOrigin);

  function moveCamera(camera: MapCamera | undefined): void {
    follow.stopFollowing();
    setIsLocateRequested(false);
    setFixedCamera(camera);
  }

  function closeSearch(): void {
    setText('');
    Keyboard.dismiss();
  }
  useBackButton(isActive && text !== '', closeSearch);

  /** Centres the pin, which the bottom card could otherwise cover. */
  function showPin(nextPin: Pin, zoom?: number): void {
    closeSearch();
    onPinChange(nextPin);
    moveCamera({ key: `pin/${Date.now()}`, center: nextPin, zoom });
  }

  function selectPlace(place: Place): void {
    const nextPin = place.category === 'coordinates' ? { lat: place.lat, lon: place.lon } : place;
    showPin(nextPin, hasDetailedMap(place) ? (ZOOM_BY_CATEGORY.get(place.category) ?? STREET_ZOOM) : OUTLINE_ZOOM);
  }

  function handleMapPress(coordinates: Coordinates): void {
    closeSearch();
    if (!dropsPinOnPress) return;
    onPinChange(coordinates);
    moveCamera(undefined);
  }

  async function readMapCenter(): Promise<Coordinates | undefined> {
    return (await mapRef.current?.getViewport())?.center;
  }

  async function dropPinAtCenter(): Promise<void> {
    const center = (await readMapCenter()) ?? fix;
    if (center) showPin({ lat: center.lat, lon: center.lon });
  }

  function fitMarkers(): void {
    const fitPoints = [...markers.map(({ coordinates }) => coordinates), ...(fix ? [fix] : [])];
    moveCamera({ key: `markers/${Date.now()}`, fitPoints });
  }

  function locateUser(): void {
    setIsLocateRequested(true);
    setFixedCamera(undefined);
    follow.startFollowing();
    void requestPermission();
  }

  return (
    <MapScreenLayout
      ref={mapRef}
      camera={fixedCamera ?? follow.camera}
      markers={[
        ...markers,
        ...(fix ? [createOwnPositionMarker(fix)] : []),
        ...(pin ? [createPinMarker(pin, 'name' in pin ? `Pin: ${pin.name}` : 'Pin')] : []),
      ]}
      onPress={handleMapPress}
      onHold={showPin}
      onGestureStart={() => moveCamera(undefined)}
      top={
        <>
          <SearchField
            text={text}
            isLoading={search.status === 'loading'}
            leading={searchLeading}
            onChangeText={(nextText) => {
              if (text === '') void readMapCenter().then(setMapCenter);
              setText(nextText);
            }}
            onSubmit={() => search.status === 'loaded' && search.places[0] && selectPlace(search.places[0])}
          />
          {isLocateRequested &&
            (permission === 'denied' ? (
              <FloatingCard>
                <LocationDeniedNotice purpose="show where you are" />
              </FloatingCard>
            ) : (
              !fix && <Notice tone="primary" icon="crosshair" message="Waiting for your position…" />
            ))}
        </>
      }
      dropdown={text !== '' && <SearchResults search={search} origin={fix ?? searchOrigin} onSelect={selectPlace} />}
      controls={
        <>
          {fitMarkersLabel && markers.length > 0 && !pin ? (
            <IconButton icon="users" label={fitMarkersLabel} variant="floating" onPress={fitMarkers} />
          ) : null}
          <IconButton icon="map-pin" label="Drop a pin" variant="floating" onPress={() => void dropPinAtCenter()} />
          <LocateButton isActive={!fixedCamera && follow.camera !== undefined} onPress={locateUser} />
          {controls}
        </>
      }
      bottom={bottom}
    />
  );
}
