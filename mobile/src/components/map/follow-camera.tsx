import type { Coordinates } from '@waypact/core';
import { type ReactNode, useState } from 'react';

import { IconButton } from '../button';
import { STREET_ZOOM } from './camera';
import type { MapCamera } from './types';

interface FollowCamera {
  /** Undefined while the position is unknown or the user controls the map. */
  camera: MapCamera | undefined;
  isFollowing: boolean;
  startFollowing(): void;
  /** Pass as the map's `onGestureStart`. */
  stopFollowing(): void;
}

/** Keeps `position` in the middle of the map until the user moves the map. */
export function useFollowCamera(position: Coordinates | undefined, zoom = STREET_ZOOM): FollowCamera {
  const [isFollowing, setIsFollowing] = useState(true);
  const [startCount, setStartCount] = useState(0);
  return {
    camera:
      isFollowing && position
        ? { key: `follow/${startCount}/${zoom}/${position.lat},${position.lon}`, center: position, zoom }
        : undefined,
    isFollowing,
    startFollowing() {
      setIsFollowing(true);
      setStartCount((count) => count + 1);
    },
    stopFollowing: () => setIsFollowing(false),
  };
}

export function LocateButton({ isActive, onPress }: { isActive?: boolean; onPress(): void }): ReactNode {
  return (
    <IconButton
      icon={isActive ? 'navigation' : 'crosshair'}
      label="Show my position"
      variant="floating"
      color={isActive ? 'primary' : 'textPrimary'}
      onPress={() => onPress()}
    />
  );
}
