import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

const DEGREES_PER_POINT = 0.0001;

/** The imperative methods of every rendered `MapView`. */
export const mapViewMethods = {
  animateToRegion: jest.fn(),
  animateCamera: jest.fn(),
  setCamera: jest.fn(),
  coordinateForPoint: async ({ x, y }) => ({
    latitude: 47 - y * DEGREES_PER_POINT,
    longitude: 9 + x * DEGREES_PER_POINT,
  }),
};

export default function MapView({ ref, onMapReady, ...props }) {
  useImperativeHandle(ref, () => mapViewMethods);
  const reportReady = useEffectEvent(onMapReady);
  useEffect(() => reportReady(), []);
  return <View testID="map-view" {...props} />;
}

export function Marker({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ redraw() {} }));
  return <View {...props} />;
}

export function Polyline(props) {
  return <View testID="map-polyline" {...props} />;
}

export function Polygon(props) {
  return <View testID="map-polygon" {...props} />;
}

export function UrlTile(props) {
  return <View testID="map-tiles" {...props} />;
}
