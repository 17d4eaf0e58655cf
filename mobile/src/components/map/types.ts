import type { Bounds, Coordinates } from '@waypact/core';
import type { ReactNode, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface MapMarker {
  id: string;
  coordinates: Coordinates;
  /** The accessible name. */
  label: string;
  content: ReactNode;
  /** The point of `content` that lies on `coordinates`. Defaults to `center`. */
  anchor?: 'center' | 'bottom';
  zIndex?: number;
  onPress?(): void;
}

export interface MapLine {
  id: string;
  /** Compared by identity: pass the same array while the line is unchanged. */
  points: readonly Coordinates[];
  /**
   * `route` is directions, `track` a recording, `muted` context, such as the unplayed part of a replay, and `area` a
   * closed, filled ring.
   */
  kind: 'route' | 'track' | 'muted' | 'area';
}

/**
 * The camera moves when `key` changes, and otherwise stays where the user has put it.
 * Every zoom is a tile zoom: the world is 256 × 2^zoom points wide, and 16 is street level.
 */
export type MapCamera = { key: string } & (
  { fitPoints: readonly Coordinates[] } | { center: Coordinates; zoom?: number }
);

export interface MapInsets {
  top?: number;
  right?: number;
  bottom?: number;
  left?: number;
}

export interface MapSize {
  width: number;
  height: number;
}

/** The part of the map that the insets leave free. */
export interface MapViewport {
  center: Coordinates;
  bounds: Bounds;
  zoom: number;
}

export interface MapCanvasHandle {
  /** Converts a point relative to the map's top left corner. */
  getCoordinatesAt(point: { x: number; y: number }): Promise<Coordinates>;
  getViewport(): Promise<MapViewport>;
}

export interface MapCanvasProps {
  /** Without one, the map shows the centre of the imported region. */
  camera?: MapCamera;
  markers?: readonly MapMarker[];
  lines?: readonly MapLine[];
  /** The edges that overlays cover. The camera and the attribution keep to the rest. */
  insets?: MapInsets;
  /** Defaults to true. */
  isInteractive?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<MapCanvasHandle>;
  onPress?(coordinates: Coordinates): void;
  /** A long press or a right click. */
  onHold?(coordinates: Coordinates): void;
  /** The user started to pan or zoom. */
  onGestureStart?(): void;
  onViewportChange?(viewport: MapViewport): void;
}

/** Where a surface moves its camera. `center` lies in the middle of the part that the insets leave free. */
export interface CameraPosition {
  center: Coordinates;
  /** Defaults to the current zoom. */
  zoom?: number;
  isAnimated: boolean;
}

export interface MapSurfaceHandle extends Pick<MapCanvasHandle, 'getCoordinatesAt'> {
  moveCamera(position: CameraPosition): void;
}

/** The adapter to a platform's map library. `MapCanvas` holds everything that the platforms share. */
export interface MapSurfaceProps extends Pick<MapCanvasProps, 'onPress' | 'onHold'> {
  ref: Ref<MapSurfaceHandle>;
  initialPosition: Required<Pick<CameraPosition, 'center' | 'zoom'>>;
  markers: readonly MapMarker[];
  lines: readonly MapLine[];
  size: MapSize;
  insets: Required<MapInsets>;
  isInteractive: boolean;
  /** The handle works from this call on. */
  onReady(): void;
  onGestureStart(): void;
  onMoveEnd(): void;
}
