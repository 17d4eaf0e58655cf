import { type Coordinates, MAX_OFFLINE_ZOOM, MAX_TILE_ZOOM, TILE_SIZE_PX } from '@waypact/core';
import { Fragment, memo, type ReactNode, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, {
  type LatLng,
  type MapMarker as NativeMarker,
  type MapPressEvent,
  Marker,
  Polygon,
  Polyline,
  type Region,
  UrlTile,
} from 'react-native-maps';

import { useAccountModule } from '@/auth/hooks';
import { useServices } from '@/platform/services';
import { offlineAreaModule } from '@/sync/offline-maps/offline-area-module';
import { useSchemeName } from '@/theme/styles';

import { CAMERA_ANIMATION_MS, getFreeSize, projectLatitude, TILE_SIZE_POINTS, unprojectLatitude } from './camera';
import { LINE_CASING_WIDTH, LINE_STYLES, useMapColors } from './map-style';
import type { MapLine, MapMarker, MapSize, MapSurfaceProps } from './types';
import { useTileLayers } from './use-tile-layers';

/** Above the two tile layers. */
const FIRST_LINE_Z_INDEX = 10;

function convertToLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}

function convertToCoordinates({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lon: longitude };
}

/** Apple's camera has an altitude and no zoom, so a region is the one way to set the scale on both platforms. */
function computeRegion(center: Coordinates, zoom: number, { width, height }: MapSize): Region {
  const degreesPerPoint = 360 / TILE_SIZE_POINTS / 2 ** zoom;
  const north = unprojectLatitude(projectLatitude(center.lat) + (degreesPerPoint * height) / 2);
  const south = unprojectLatitude(projectLatitude(center.lat) - (degreesPerPoint * height) / 2);
  return {
    latitude: (north + south) / 2,
    longitude: center.lon,
    latitudeDelta: north - south,
    longitudeDelta: Math.min(359, degreesPerPoint * width),
  };
}

/** The phones' map. Our tiles are transparent outside the region, where the provider's own map shows through. */
export function MapSurface({
  ref,
  initialPosition,
  markers,
  lines,
  size,
  insets,
  isInteractive,
  onReady,
  onPress,
  onHold,
  onGestureStart,
  onMoveEnd,
}: MapSurfaceProps): ReactNode {
  const mapRef = useRef<MapView>(null);
  const schemeName = useSchemeName();
  // Android creates its map again when a covered screen returns, and restores each line with its first points.
  const [loadCount, setLoadCount] = useState(0);
  // Both providers fit a region into the part of the view that `mapPadding` leaves.
  const freeSize = getFreeSize(size, insets);
  const [initialRegion] = useState(() => computeRegion(initialPosition.center, initialPosition.zoom, size));

  useImperativeHandle(ref, () => ({
    getCoordinatesAt: async (point) => convertToCoordinates(await mapRef.current!.coordinateForPoint(point)),
    moveCamera({ center, zoom, isAnimated }) {
      const duration = isAnimated ? CAMERA_ANIMATION_MS : 0;
      if (zoom !== undefined) mapRef.current?.animateToRegion(computeRegion(center, zoom, freeSize), duration);
      else if (isAnimated) mapRef.current?.animateCamera({ center: convertToLatLng(center) }, { duration });
      else mapRef.current?.setCamera({ center: convertToLatLng(center) });
    },
  }));

  function handlePress({ nativeEvent }: MapPressEvent): void {
    if (nativeEvent.action !== 'marker-press') onPress?.(convertToCoordinates(nativeEvent.coordinate));
  }

  return (
    <MapView
      ref={mapRef}
      style={[StyleSheet.absoluteFill, !isInteractive && styles.inert]}
      initialRegion={initialRegion}
      // `initialRegion` is for the whole view.
      mapPadding={loadCount > 0 ? insets : undefined}
      userInterfaceStyle={schemeName}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      // Labels are part of the raster tiles, and would turn with them.
      rotateEnabled={false}
      pitchEnabled={false}
      showsBuildings={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      poiClickEnabled={false}
      onMapReady={() => {
        setLoadCount((count) => count + 1);
        onReady();
      }}
      onPress={handlePress}
      onLongPress={({ nativeEvent }) => onHold?.(convertToCoordinates(nativeEvent.coordinate))}
      // Apple's map never sets `isGesture`.
      onRegionChangeStart={(_region, { isGesture }) => isGesture && onGestureStart()}
      onPanDrag={Platform.OS === 'ios' ? onGestureStart : undefined}
      onTouchStart={({ nativeEvent }) => nativeEvent.touches.length > 1 && onGestureStart()}
      onDoublePress={onGestureStart}
      onRegionChangeComplete={onMoveEnd}
    >
      <MapOverlays lines={lines} loadCount={loadCount} />
      {markers.map((marker) => (
        <MarkerOverlay key={marker.id} {...marker} />
      ))}
    </MapView>
  );
}

/** iOS stacks overlays in mounting order, so each layer's key includes what mounts the layers below it. */
function MapOverlays({ lines, loadCount }: Pick<MapSurfaceProps, 'lines'> & { loadCount: number }): ReactNode {
  const { serverOrigin } = useServices();
  const { tileStore } = useAccountModule(offlineAreaModule);
  const { serverPathTemplate, offlineRevision, offlineBrightness, isOnline } = useTileLayers();
  const [connection, setConnection] = useState({ isOnline, count: 0 });
  if (connection.isOnline !== isOnline) setConnection({ isOnline, count: connection.count + Number(isOnline) });

  const urlTemplate = `${serverOrigin}/api${serverPathTemplate ?? ''}`;
  const hasOfflineLayer = offlineRevision !== '';
  const offlineLayerKey = hasOfflineLayer ? `${offlineRevision}/${offlineBrightness}` : '';
  // Android's tile requests have no timeout, and must not occupy the threads that read downloaded tiles.
  const hasServerLayer = serverPathTemplate !== undefined && (isOnline || !hasOfflineLayer);
  // Mounting the layer again after a reconnection repeats its failed requests.
  const serverLayerKey = `${urlTemplate}/${offlineLayerKey}/${connection.count}`;
  return (
    <>
      {hasOfflineLayer && (
        <UrlTile
          key={offlineLayerKey}
          urlTemplate={urlTemplate}
          tileCachePath={tileStore.directoryUri}
          offlineMode
          opacity={offlineBrightness}
          tileSize={TILE_SIZE_PX}
          maximumNativeZ={MAX_OFFLINE_ZOOM}
          zIndex={1}
        />
      )}
      {/* No `tileCachePath`: that cache is never evicted, and iOS would store error responses in it. */}
      {hasServerLayer && (
        <UrlTile
          key={serverLayerKey}
          urlTemplate={urlTemplate}
          tileSize={TILE_SIZE_PX}
          maximumNativeZ={MAX_TILE_ZOOM}
          zIndex={2}
        />
      )}
      <Fragment key={`lines/${serverLayerKey}/${loadCount}`}>
        {LINE_STYLES.flatMap(({ kind }) =>
          lines
            .filter((line) => line.kind === kind && line.points.length > 1)
            .map(({ id, points }) => <LineOverlay key={id} kind={kind} points={points} />),
        )}
      </Fragment>
    </>
  );
}

const LineOverlay = memo(function LineOverlay({ kind, points }: Omit<MapLine, 'id'>): ReactNode {
  const colors = useMapColors();
  const styleIndex = LINE_STYLES.findIndex((style) => style.kind === kind);
  const { colorName, width } = LINE_STYLES[styleIndex]!;
  const zIndex = FIRST_LINE_Z_INDEX + 2 * styleIndex;
  const strokeProps = {
    coordinates: points.map(convertToLatLng),
    strokeColor: colors[colorName],
    strokeWidth: width,
    zIndex: zIndex + 1,
  };
  if (kind === 'area') return <Polygon {...strokeProps} fillColor={colors.areaFill} />;
  return (
    <>
      <Polyline {...strokeProps} strokeColor={colors.casing} strokeWidth={width + LINE_CASING_WIDTH} zIndex={zIndex} />
      <Polyline {...strokeProps} />
    </>
  );
});

function MarkerOverlay({ coordinates, label, content, anchor, zIndex, onPress }: MapMarker): ReactNode {
  const markerRef = useRef<NativeMarker>(null);
  const schemeName = useSchemeName();
  const [height, setHeight] = useState(0);
  const anchorY = anchor === 'bottom' ? 1 : 0.5;

  // Android shows a bitmap of the content, and takes a new one by itself only when the layout changes.
  useEffect(() => {
    if (Platform.OS === 'android') markerRef.current?.redraw();
  }, [content, schemeName]);

  return (
    <Marker
      ref={markerRef}
      coordinate={convertToLatLng(coordinates)}
      accessibilityLabel={label}
      // Google's map reads `anchor`, and Apple's `centerOffset`.
      anchor={{ x: 0.5, y: anchorY }}
      centerOffset={{ x: 0, y: (0.5 - anchorY) * height }}
      zIndex={zIndex}
      stopPropagation
      onPress={() => onPress?.()}
    >
      <View collapsable={false} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
        {content}
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
