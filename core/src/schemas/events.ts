import type { ErrorResponse } from './errors';
import type { Alert, Position, PositionReport } from './group-trips';
import type { PatchPlanRequest, PlanReceipt, PlanUpdate } from './plans';

export interface PlanCounters {
  planId: string;
  version: number;
  stateVersion: number;
}

/** Payloads of the events that the server sends to a plan's members. */
export interface PlanEvents {
  'plan:updated': PlanUpdate;
  /** Members, status, alerts or the set of uploaded photos changed. */
  'plan:state': { planId: string; stateVersion: number };
  /** `deliveredVersions` is keyed by user ID. Receipts do not increment `stateVersion`. */
  'plan:receipts': { planId: string; deliveredVersions: Record<string, number> };
  'trip:started': { planId: string };
  'trip:ended': { planId: string };
  'position:update': Position & { planId: string };
  /** The member stopped sharing. `updatedAt` is that of the removed position. */
  'position:removed': Pick<Position, 'userId' | 'updatedAt'> & { planId: string };
  'alert:sos': Alert;
  'alert:safe': Alert;
}

/** Payloads of the events that the server sends to one user's devices. */
export interface UserEvents {
  'invitation:updated': { invitationId: string };
  /** The profile, blocks, passkeys or hidden content changed. */
  'account:updated': Record<string, never>;
  /** A recorded or imported trip was stored, renamed or deleted. */
  'trips:updated': { tripId: string };
}

export interface ServerEvents extends PlanEvents, UserEvents {
  'sync:state': { plans: PlanCounters[] };
  'plan:removed': { planId: string };
}

/** Payloads of the events that a device sends. Each accepts an acknowledgement callback. */
export interface ClientEvents {
  /** Requests a new `sync:state`. */
  'sync:request': Record<string, never>;
  /** Equivalent to `PATCH /plans/:planId`. The acknowledgement carries the `version` that `saveId` created. */
  'plan:save': PatchPlanRequest & { planId: string };
  'plan:received': PlanReceipt;
  'position:update': PositionReport & { planId: string };
}

export type EventAcknowledgement = { ok: true; version?: number } | ErrorResponse;
