import type { Coordinates } from '@waypact/core';

export interface LocationFix extends Coordinates {
  accuracyM: number;
  /** Epoch milliseconds. */
  time: number;
  ele?: number;
  /** Degrees clockwise from north. */
  heading?: number;
  speedMps?: number;
}

/** A browser's grant is `while-using`. */
export type LocationPermission = 'undetermined' | 'denied' | 'while-using' | 'always';

/** `background` continues while the app is not on screen, as far as the permission allows. */
export type LocationMode = 'foreground' | 'background';

/** The device's positioning. Features use it through `locationModule`, which shares one subscription. */
export interface LocationSource {
  /** False in a browser, where the tab must stay open. */
  supportsBackground: boolean;
  getPermission(): Promise<LocationPermission>;
  requestPermission(mode: LocationMode): Promise<LocationPermission>;
  /** Starts, changes or stops the one subscription. */
  setMode(mode: LocationMode | 'off'): Promise<void>;
  /** Sets the receiver of all fixes, oldest first. A background task stays alive until its promise settles. */
  setListener(listener: ((fixes: LocationFix[]) => Promise<void>) | undefined): void;
}
