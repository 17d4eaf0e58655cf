import type { Coordinates } from '@waypact/core';

export const TEST_LOGINS = [
  { displayName: 'Ana', email: 'ana@waypact.test', publicId: 'AAAA2222' },
  { displayName: 'Ben', email: 'ben@waypact.test', publicId: 'BBBB3333' },
  { displayName: 'Cleo', email: 'cleo@waypact.test', publicId: 'CCCC4444' },
] as const;

/** The response of `GET /dev/state`. */
export interface DevState {
  /** Where the simulated position starts. */
  startPosition: Coordinates;
  lastSignIn?: { email: string; code?: string };
}
