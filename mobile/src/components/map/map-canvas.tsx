import { containsPoint, MAP_ATTRIBUTION } from '@waypact/core';
import { type ReactNode, useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { Platform, View } from 'react-native';

import { useRegion } from '@/api/region';
import { useBreakpoint } from '@/theme/breakpoints';
import { useIsMotionReduced } from '@/theme/motion';
import { createThemedStyles } from '@/theme/styles';
import { RADIUS, SPACE } from '@/theme/tokens';

import { AppText } from '../app-text';
import { IconButton } from '../button';
import { Column } from '../stack';
import { CAMERA_ANIMATION_MS, getFreeSize, measureViewport, resolveCamera, STREET_ZOOM } from './camera';
import { useMapColors } from './map-style';
import { MapSurface } from './map-surface';
import type { MapCamera, MapCanvasProps, MapSize, MapSurfaceHandle, MapViewport } from './types';
import { useMeasuredSize } from './use-measured-size';

const REGION_ZOOM = 14;
const WORLD_CAMERA: MapCamera = { key: 'world', center: { lat: 30, lon: 10 }, zoom: 2 };
const NO_ITEMS: never[] = [];
/** Phones show the provider's map outside the region, and its logo and legal link in the bottom corners. */
const HAS_PROVIDER_MAP = Platform.OS !== 'web';

/** The app's one map. It fills its parent unless `style` gives it a height. */
export function MapCanvas({ style, ...mapProps }: MapCanvasProps): ReactNode {
  const styles = useStyles();
  const { land } = useMapColors();
  const [size, handleLayout] = useMeasuredSize();
  return (
    <View testID="map" style={[styles.frame, { backgroundColor: land }, style]} onLayout={handleLayout}>
      {size && <MeasuredMap {...mapProps} size={size} />}
    </View>
  );
}

function MeasuredMap({
  ref,
  size,
  camera: requestedCamera,
  markers = NO_ITEMS,
  lines = NO_ITEMS,
  insets: requestedInsets,
  isInteractive = true,
  onPress,
  onHold,
  onGestureStart,
  onViewportChange,
}: Omit<MapCanvasProps, 'style'> & { size: MapSize }): ReactNode {
  const styles = useStyles();
  const isWide = useBreakpoint('tablet');
  const isMotionReduced = useIsMotionReduced();
  const { data: region, isError: isRegionMissing } = useRegion();
  const surfaceRef = useRef<MapSurfaceHandle>(null);
  const cameraStateRef = useRef({ key: undefined as string | undefined, isUserControlled: false, moveTime: Infinity });
  const [isReady, setIsReady] = useState(false);
  const [isOutsideRegion, setIsOutsideRegion] = useState(false);

  const { top = 0, right = 0, bottom = 0, left = 0 } = requestedInsets ?? {};
  const insets = { top, right, bottom, left };
  const freeSize = getFreeSize(size, insets);
  const isCameraEmpty = requestedCamera && 'fitPoints' in requestedCamera && requestedCamera.fitPoints.length === 0;
  const camera = isCameraEmpty ? undefined : requestedCamera;
  const defaultCamera = region ? { key: region.id, center: region.center, zoom: REGION_ZOOM } : WORLD_CAMERA;
  const [initialPosition] = useState(() => {
    const { center, zoom = STREET_ZOOM } = resolveCamera(camera ?? defaultCamera, freeSize);
    return { center, zoom };
  });

  const applyCamera = useEffectEvent(() => {
    const state = cameraStateRef.current;
    const isFirstCamera = state.key === undefined;
    if (camera && camera.key !== state.key) Object.assign(state, { key: camera.key, isUserControlled: false });
    if (state.isUserControlled || !(camera || isFirstCamera)) return;
    const { center, zoom } = resolveCamera(camera ?? defaultCamera, freeSize);
    // Restarting an animation on every frame would leave the camera behind its target.
    const isAnimated = !isMotionReduced && !isFirstCamera && Date.now() - state.moveTime > CAMERA_ANIMATION_MS;
    state.moveTime = Date.now();
    surfaceRef.current?.moveCamera({ center, zoom: zoom ?? (isFirstCamera ? STREET_ZOOM : undefined), isAnimated });
  });
  useEffect(() => {
    if (isReady) applyCamera();
  }, [isReady, camera?.key, defaultCamera.key, freeSize.width, freeSize.height, top, left]);

  function getViewport(): Promise<MapViewport> {
    return measureViewport(surfaceRef.current!.getCoordinatesAt, size, insets);
  }
  useImperativeHandle(isReady ? ref : undefined, () => ({
    getCoordinatesAt: (point) => surfaceRef.current!.getCoordinatesAt(point),
    getViewport,
  }));

  function handleGestureStart(): void {
    cameraStateRef.current.isUserControlled = true;
    onGestureStart?.();
  }

  async function handleMoveEnd(): Promise<void> {
    if (!surfaceRef.current || (HAS_PROVIDER_MAP && !onViewportChange)) return;
    const viewport = await getViewport();
    setIsOutsideRegion(region !== undefined && !containsPoint(region.bounds, viewport.center));
    onViewportChange?.(viewport);
  }

  async function changeZoom(zoomDelta: number): Promise<void> {
    handleGestureStart();
    const { center, zoom } = await getViewport();
    surfaceRef.current?.moveCamera({ center, zoom: Math.round(zoom + zoomDelta), isAnimated: !isMotionReduced });
  }

  return (
    <>
      <MapSurface
        ref={surfaceRef}
        initialPosition={initialPosition}
        markers={markers}
        lines={lines}
        size={size}
        insets={insets}
        isInteractive={isInteractive}
        onReady={() => setIsReady(true)}
        onPress={onPress}
        onHold={onHold}
        onGestureStart={handleGestureStart}
        onMoveEnd={() => void handleMoveEnd()}
      />
      <View style={[styles.freeArea, insets]}>
        {isReady && isInteractive && isWide && (
          <Column gap={8} style={styles.zoomButtons}>
            <IconButton icon="plus" label="Zoom in" variant="floating" onPress={() => void changeZoom(1)} />
            <IconButton icon="minus" label="Zoom out" variant="floating" onPress={() => void changeZoom(-1)} />
          </Column>
        )}
        {!HAS_PROVIDER_MAP && isReady && (region ? isOutsideRegion : isRegionMissing) && (
          <AppText variant="caption" color="textPrimary" maxFontSizeMultiplier={1.2} style={styles.note}>
            No detailed map for this area
          </AppText>
        )}
        <AppText variant="caption" maxFontSizeMultiplier={1.2} style={styles.note}>
          {MAP_ATTRIBUTION}
        </AppText>
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flexGrow: 1, overflow: 'hidden' },
  freeArea: {
    position: 'absolute',
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    gap: SPACE[4],
    paddingHorizontal: SPACE[12],
    paddingBottom: HAS_PROVIDER_MAP ? SPACE[32] : SPACE[8],
    pointerEvents: 'box-none',
  },
  zoomButtons: { position: 'absolute', top: SPACE[12], right: SPACE[12] },
  note: {
    overflow: 'hidden',
    paddingHorizontal: SPACE[8],
    borderRadius: RADIUS.input,
    backgroundColor: colors.surfaceTranslucent,
    pointerEvents: 'none',
  },
}));
