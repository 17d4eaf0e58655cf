import type { Coordinates } from '@waypact/core';

export const TEST_LOGINS = [
  { displayName: 'Ana', email: 'ana@waypact.test' },
  { displayName: 'Ben', email: 'ben@waypact.test' },
  { displayName: 'Cleo', email: 'cleo@waypact.test' },
] as const;

/** The response of `GET /dev/state`. */
export interface DevState {
  /** Where the simulated position starts. */
  startPosition: Coordinates;
  lastSignIn?: { email: string; code?: string };
}
