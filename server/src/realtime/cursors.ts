import type { PlanEvents, PlanStatus } from '@waypact/core';
import type { DefaultEventsMap, Socket } from 'socket.io';

import type { PlanAudience } from '../db/delivery-reads';

/** What this process has sent to one socket about one plan. */
export interface PlanCursor {
  version: number;
  stateVersion: number;
  status: PlanStatus;
  /** The sum of the members' `deliveredVersion` values. */
  receiptSum: number;
  isMember: boolean;
  /** The `stateVersion` at which `isMember` was read. An older audience cannot change `isMember`. */
  membershipVersion: number;
  /** `performance.now()` when `isMember` was last confirmed. */
  confirmedAtMs: number;
}

export interface SocketData {
  userId: string;
  sessionId: string;
  cursors: Map<string, PlanCursor>;
  /** Undefined until the first `sync:state`. */
  pendingInvitationIds?: Set<string>;
}

export type UserSocket = Socket<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>;

export type PlanEvent = { [Name in keyof PlanEvents]: [name: Name, payload: PlanEvents[Name]] }[keyof PlanEvents];

export function sumReceipts(deliveredVersions: Record<string, number>): number {
  return Object.values(deliveredVersions).reduce((sum, version) => sum + version, 0);
}

/** Records the event in `cursor`. Returns false if the socket already has it, or a newer one. */
export function advanceCursor(cursor: PlanCursor, audience: PlanAudience, [name, payload]: PlanEvent): boolean {
  switch (name) {
    case 'plan:updated':
      if (payload.version <= cursor.version) return false;
      cursor.version = payload.version;
      return true;
    case 'plan:state':
      if (payload.stateVersion <= cursor.stateVersion) return false;
      cursor.stateVersion = payload.stateVersion;
      // A device fetches a plan that is new to it, so it needs no `plan:updated` for the current version.
      cursor.version ||= audience.version;
      return true;
    case 'plan:receipts': {
      const previousSum = cursor.receiptSum;
      cursor.receiptSum = sumReceipts(payload.deliveredVersions);
      return cursor.receiptSum !== previousSum;
    }
    case 'trip:started':
      if (cursor.status !== 'draft') return false;
      cursor.status = 'active';
      return true;
    case 'trip:ended':
      if (cursor.status === 'ended') return false;
      cursor.status = 'ended';
      return true;
    default:
      return true;
  }
}
