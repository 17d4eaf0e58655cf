import { computeDistanceM, type Coordinates, interpolateCoordinates } from '@waypact/core';

import type { LocationFix, LocationMode, LocationPermission, LocationSource } from '@/platform/location/types';

const FIX_INTERVAL_MS = 1000;
const ACCURACY_M = 5;

/** Reports a position that the toolbar sets, or moves along a path. */
export class SimulatedLocationSource implements LocationSource {
  readonly supportsBackground = false;
  private position?: Coordinates;
  private remainingPath: Coordinates[] = [];
  private speedMps = 0;
  private isActive = false;
  private listener?: (fixes: LocationFix[]) => Promise<void>;

  constructor() {
    setInterval(() => {
      this.advancePosition((this.speedMps * FIX_INTERVAL_MS) / 1000);
      this.reportFix();
    }, FIX_INTERVAL_MS);
  }

  async getPermission(): Promise<LocationPermission> {
    return 'while-using';
  }

  requestPermission(): Promise<LocationPermission> {
    return this.getPermission();
  }

  async setMode(mode: LocationMode | 'off'): Promise<void> {
    this.isActive = mode !== 'off';
    this.reportFix();
  }

  setListener(listener: SimulatedLocationSource['listener']): void {
    this.listener = listener;
  }

  getPosition(): Coordinates | undefined {
    return this.position;
  }

  setPosition({ lat, lon }: Coordinates): void {
    this.position = { lat, lon };
    this.followPath([], 0);
    this.reportFix();
  }

  followPath(path: Coordinates[], speedMps: number): void {
    this.remainingPath = [...path];
    this.speedMps = speedMps;
  }

  private advancePosition(distanceM: number): void {
    const [nextPoint] = this.remainingPath;
    if (!this.position || !nextPoint) return this.followPath([], 0);
    const distanceToNextM = computeDistanceM(this.position, nextPoint);
    if (distanceM < distanceToNextM) {
      this.position = interpolateCoordinates(this.position, nextPoint, distanceM / distanceToNextM);
    } else {
      this.position = this.remainingPath.shift();
      this.advancePosition(distanceM - distanceToNextM);
    }
  }

  private reportFix(): void {
    if (!this.isActive || !this.position) return;
    void this.listener?.([{ ...this.position, accuracyM: ACCURACY_M, speedMps: this.speedMps, time: Date.now() }]);
  }
}
