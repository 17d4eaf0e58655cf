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
  /** The `updatedAt` of each sent position in epoch milliseconds, keyed by user ID. */
  positionTimes: Map<string, number>;
  /** The sender ID and alert ID of each alert that was sent, or that a sent Safe cleared. */
  alertKeys: Set<string>;
  /** No Safe up to this `stateVersion` is still to be sent. */
  alertVersion: number;
  /** False until the open SOS alerts have been read for this socket. */
  hasReconciledAlerts: boolean;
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
    case 'position:update': {
      const updatedAtMs = Date.parse(payload.updatedAt);
      if (updatedAtMs <= (cursor.positionTimes.get(payload.userId) ?? 0)) return false;
      cursor.positionTimes.set(payload.userId, updatedAtMs);
      return true;
    }
    case 'position:removed':
      if (Date.parse(payload.updatedAt) < (cursor.positionTimes.get(payload.userId) ?? 0)) return false;
      cursor.positionTimes.delete(payload.userId);
      return true;
    case 'alert:sos':
    case 'alert:safe':
      if (cursor.alertKeys.has(payload.senderId + payload.id)) return false;
      for (const alertId of [payload.id, ...payload.resolvedAlertIds]) cursor.alertKeys.add(payload.senderId + alertId);
      return name === 'alert:sos' || payload.stateVersion > cursor.alertVersion;
  }
}
