import { type Coordinates, wrapLongitude } from '@waypact/core';
import type { Map as MaplibreMap, Point } from 'maplibre-gl';
import { type CSSProperties, memo, type ReactNode, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

import { TouchTarget } from '../../touch-target';
import type { MapMarker } from '../types';

/** With `clip`, focusing a marker that is out of view cannot scroll the layer. */
const LAYER_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  zIndex: 0,
  overflow: 'clip',
  pointerEvents: 'none',
};

/** Projects onto the copy of the world that is nearest to the camera. */
export function projectCoordinates(map: MaplibreMap, { lat, lon }: Coordinates): Point {
  const cameraLon = map.getCenter().lng;
  return map.project([cameraLon + wrapLongitude(lon - cameraLon), lat]);
}

/** Markers are ordinary React children. Moving the map sets their transforms without rendering them again. */
export function MarkerLayer({ map, markers }: { map: MaplibreMap; markers: readonly MapMarker[] }): ReactNode {
  return (
    <div style={LAYER_STYLE}>
      {markers.map((marker) => (
        <PositionedMarker key={marker.id} map={map} marker={marker} />
      ))}
    </div>
  );
}

const PositionedMarker = memo(function PositionedMarker({
  map,
  marker: { coordinates, label, content, anchor, zIndex, onPress },
}: {
  map: MaplibreMap;
  marker: MapMarker;
}): ReactNode {
  const elementRef = useRef<HTMLDivElement>(null);
  const { lat, lon } = coordinates;

  useLayoutEffect(() => {
    function updateTransform(): void {
      const { x, y } = projectCoordinates(map, { lat, lon });
      const anchorOffset = anchor === 'bottom' ? '-100%' : '-50%';
      elementRef.current!.style.transform = `translate(${x}px, ${y}px) translate(-50%, ${anchorOffset})`;
    }
    updateTransform();
    return map.on('move', updateTransform).unsubscribe;
  }, [map, lat, lon, anchor]);

  return (
    <div
      ref={elementRef}
      style={{ position: 'absolute', width: 'max-content', zIndex, pointerEvents: onPress ? 'auto' : 'none' }}
    >
      {onPress ? (
        <TouchTarget aria-label={label} onPress={() => onPress()}>
          {content}
        </TouchTarget>
      ) : (
        <View role="img" aria-label={label}>
          {content}
        </View>
      )}
    </div>
  );
});
