import 'maplibre-gl/dist/maplibre-gl.css';

import { type Coordinates, MAX_TILE_ZOOM, wrapLongitude } from '@waypact/core';
import { type LngLat, Map as MaplibreMap } from 'maplibre-gl';
import { type ReactNode, useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';

import { useAccount } from '@/auth/hooks';
import { useSchemeName } from '@/theme/styles';

import { CAMERA_ANIMATION_MS } from '../camera';
import type { CameraPosition, MapInsets, MapSurfaceProps } from '../types';
import { useTileLayers } from '../use-tile-layers';
import { addPressListeners } from './gestures';
import { applyColorScheme, applyLines, applyTileLayers, createBaseStyle } from './layers';
import { MarkerLayer, projectCoordinates } from './marker-layer';
import { registerTileProtocols } from './tile-protocols';

/** maplibre-gl's world is 512 points wide at zoom 0. */
const ZOOM_OFFSET = 1;
const MAX_ANIMATED_DISTANCE_POINTS = 2000;
const MAX_ANIMATED_ZOOM_DELTA = 3;

function convertToCoordinates({ lat, lng }: LngLat): Coordinates {
  return { lat, lon: wrapLongitude(lng) };
}

function moveCamera(map: MaplibreMap, position: CameraPosition, insets: Required<MapInsets>): void {
  const zoom = position.zoom === undefined ? map.getZoom() : position.zoom - ZOOM_OFFSET;
  // A long animation would request the tiles of every place and zoom on its way.
  const isNear =
    projectCoordinates(map, position.center).mag() < MAX_ANIMATED_DISTANCE_POINTS &&
    Math.abs(zoom - map.getZoom()) <= MAX_ANIMATED_ZOOM_DELTA;
  map.easeTo({
    center: position.center,
    zoom,
    offset: [(insets.left - insets.right) / 2, (insets.top - insets.bottom) / 2],
    duration: position.isAnimated && isNear ? CAMERA_ANIMATION_MS : 0,
  });
}

/** Returns undefined where WebGL is unavailable. */
function createMap(
  container: HTMLElement,
  { initialPosition, isInteractive }: MapSurfaceProps,
): MaplibreMap | undefined {
  try {
    const map = new MaplibreMap({
      container,
      style: createBaseStyle(),
      center: initialPosition.center,
      zoom: initialPosition.zoom - ZOOM_OFFSET,
      maxZoom: MAX_TILE_ZOOM - ZOOM_OFFSET,
      interactive: isInteractive,
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
      maxPitch: 0,
      fadeDuration: 0,
      validateStyle: false,
    });
    // Labels are part of the raster tiles, and would turn with them.
    map.touchZoomRotate?.disableRotation();
    map.keyboard?.disableRotation();
    return map;
  } catch {
    return undefined;
  }
}

export function MaplibreSurface(props: MapSurfaceProps & { onUnsupported(): void }): ReactNode {
  const { ref, markers, lines, insets } = props;
  const account = useAccount();
  const schemeName = useSchemeName();
  const { serverPathTemplate, offlineRevision, offlineBrightness, isOnline } = useTileLayers();
  const containerRef = useRef<HTMLDivElement>(null);
  /** Set once the style has loaded. Restoring a lost WebGL context loads the style again, and sets a new object. */
  const [loaded, setLoaded] = useState<{ map: MaplibreMap }>();
  const getProps = useEffectEvent(() => props);

  useEffect(() => {
    registerTileProtocols(account);
    const map = createMap(containerRef.current!, getProps());
    if (!map) {
      getProps().onUnsupported();
      return;
    }
    map.on('style.load', () => {
      setLoaded({ map });
      getProps().onReady();
    });
    map.on('movestart', ({ originalEvent }) => originalEvent && getProps().onGestureStart());
    // A wheel's first `movestart` has no `originalEvent`.
    map.on('wheel', () => getProps().onGestureStart());
    map.on('moveend', () => getProps().onMoveEnd());
    addPressListeners(map, {
      onPress: (position) => getProps().onPress?.(convertToCoordinates(position)),
      onHold: (position) => getProps().onHold?.(convertToCoordinates(position)),
    });
    return () => map.remove();
  }, [account]);

  // `map.style` is null while the WebGL context is lost.
  useEffect(() => {
    if (loaded?.map.style) applyColorScheme(loaded.map, schemeName);
  }, [loaded, schemeName]);
  useEffect(() => {
    if (loaded?.map.style)
      applyTileLayers(loaded.map, { serverPathTemplate, offlineRevision, offlineBrightness, isOnline });
  }, [loaded, serverPathTemplate, offlineRevision, offlineBrightness, isOnline]);
  useEffect(() => {
    if (loaded?.map.style) applyLines(loaded.map, lines);
  }, [loaded, lines]);

  useImperativeHandle(loaded && ref, () => ({
    getCoordinatesAt: async ({ x, y }) => convertToCoordinates(loaded!.map.unproject([x, y])),
    moveCamera: (position) => moveCamera(loaded!.map, position, insets),
  }));

  return (
    <>
      <div ref={containerRef} style={{ position: 'absolute', inset: 0 }} />
      {loaded && <MarkerLayer map={loaded.map} markers={markers} />}
    </>
  );
}
