import { setTimeout as delay } from 'node:timers/promises';

import type { PlanCounters } from '@waypact/core';
import type { FastifyBaseLogger } from 'fastify';

import type { Database } from '../db/client';
import {
  getDeliveryAudience,
  type PlanDeliveryState,
  readDeliveryStatesByUser,
  readExistingSessions,
  readPendingInvitationIds,
  readPlanUpdates,
} from '../db/delivery-reads';
import { type PlanCursor, sumReceipts, type UserSocket } from './cursors';
import { isGroupTripLagging, reconcileGroupTrips } from './group-trip-reconciliation';
import type { RealtimeHub } from './hub';

const POLL_INTERVAL_MS = 2000;
/** Bounds how long the result of one query blocks the event loop. */
const SOCKETS_PER_QUERY = 400;
/** A device that is further behind refetches the plan. */
const MAX_REPLAYED_VERSION_COUNT = 10;

interface TrackedPlan {
  state: PlanDeliveryState;
  /** The cursors of the sockets whose users are members in `state`. */
  cursors: PlanCursor[];
}

function getUserIds(sockets: UserSocket[]): string[] {
  return sockets.map(({ data }) => data.userId);
}

/** Reads the plans of the sockets' users, admits the sockets to those plans and evicts them from all others. */
async function refreshMemberships(hub: RealtimeHub, db: Database, sockets: UserSocket[]): Promise<TrackedPlan[]> {
  const queryStartMs = performance.now();
  const states = await readDeliveryStatesByUser(db, getUserIds(sockets));
  const socketsByUserId = new Map<string, UserSocket[]>();
  for (const socket of sockets.filter(({ connected }) => connected)) {
    socketsByUserId.set(socket.data.userId, [...(socketsByUserId.get(socket.data.userId) ?? []), socket]);
  }
  const trackedPlans = states.map((state) => ({
    state,
    cursors: Object.keys(state.deliveredVersions)
      .flatMap((userId) => socketsByUserId.get(userId) ?? [])
      .map((socket) => hub.admitSocket(socket, state))
      .filter((cursor) => cursor.isMember),
  }));
  for (const socket of sockets) {
    for (const [planId, cursor] of socket.data.cursors) {
      // A membership confirmed after `queryStartMs` may be newer than the query's snapshot.
      if (cursor.confirmedAtMs < queryStartMs) hub.evictSocket(socket, planId, cursor.membershipVersion + 1);
    }
  }
  return trackedPlans;
}

async function reconcileInvitations(db: Database, sockets: UserSocket[]): Promise<void> {
  const rows = await readPendingInvitationIds(db, getUserIds(sockets));
  const idsByUserId = new Map(rows.map(({ userId, ids }) => [userId, ids]));
  for (const socket of sockets) {
    const currentIds = new Set(idsByUserId.get(socket.data.userId));
    const previousIds = socket.data.pendingInvitationIds ?? currentIds;
    socket.data.pendingInvitationIds = currentIds;
    for (const invitationId of [...previousIds, ...currentIds]) {
      if (previousIds.has(invitationId) !== currentIds.has(invitationId))
        socket.emit('invitation:updated', { invitationId });
    }
  }
}

/** Joins each socket to its plans' rooms and sends it `sync:state`. */
export async function sendSyncStates(hub: RealtimeHub, db: Database, sockets: UserSocket[]): Promise<void> {
  await reconcileInvitations(db, sockets);
  for (const { state, cursors } of await refreshMemberships(hub, db, sockets)) {
    for (const cursor of cursors) {
      cursor.version = Math.max(cursor.version, state.version);
      cursor.stateVersion = Math.max(cursor.stateVersion, state.stateVersion);
    }
  }
  for (const socket of sockets) {
    const plans: PlanCounters[] = [...socket.data.cursors]
      .filter(([, cursor]) => cursor.isMember)
      .map(([planId, { version, stateVersion }]) => ({ planId, version, stateVersion }));
    socket.emit('sync:state', { plans });
  }
}

async function replayVersions(hub: RealtimeHub, db: Database, laggingPlans: TrackedPlan[]): Promise<void> {
  if (laggingPlans.length === 0) return;
  // `lastVersion` comes from the same snapshot as the audience, so nothing committed after a removal is replayed.
  const ranges = laggingPlans.map(({ state, cursors }) => ({
    planId: state.planId,
    firstVersion:
      Math.max(Math.min(...cursors.map(({ version }) => version)), state.version - MAX_REPLAYED_VERSION_COUNT) + 1,
    lastVersion: state.version,
  }));
  const audienceByPlanId = new Map(laggingPlans.map(({ state }) => [state.planId, getDeliveryAudience(state)]));
  for (const { hasLaterMember, ...update } of await readPlanUpdates(db, JSON.stringify(ranges))) {
    if (hasLaterMember) delete update.change;
    hub.emitPlanEvent(audienceByPlanId.get(update.planId)!, 'plan:updated', update);
  }
}

async function reconcilePlans(hub: RealtimeHub, db: Database, sockets: UserSocket[]): Promise<void> {
  const trackedPlans = await refreshMemberships(hub, db, sockets);
  for (const { state, cursors } of trackedPlans) {
    const { planId, stateVersion, status, deliveredVersions } = state;
    if (cursors.some((cursor) => cursor.stateVersion < stateVersion)) {
      hub.emitPlanEvent(getDeliveryAudience(state), 'plan:state', { planId, stateVersion });
    }
    if (status !== 'draft' && cursors.some((cursor) => cursor.status !== status)) {
      hub.emitPlanEvent(getDeliveryAudience(state), status === 'active' ? 'trip:started' : 'trip:ended', { planId });
    }
    const receiptSum = sumReceipts(deliveredVersions);
    if (cursors.some((cursor) => cursor.receiptSum !== receiptSum)) {
      hub.emitPlanEvent(getDeliveryAudience(state), 'plan:receipts', { planId, deliveredVersions });
    }
  }
  const laggingPlans = trackedPlans.filter(({ state, cursors }) =>
    cursors.some(({ version }) => version < state.version),
  );
  await replayVersions(hub, db, laggingPlans);
  const laggingTrips = trackedPlans.filter(({ state, cursors }) =>
    cursors.some((cursor) => isGroupTripLagging(cursor, state)),
  );
  await reconcileGroupTrips(hub, db, new Map(laggingTrips.map(({ state, cursors }) => [state.planId, cursors])));
}

async function reconcileSessions(db: Database, sockets: UserSocket[]): Promise<void> {
  const rows = await readExistingSessions(
    db,
    sockets.map(({ data }) => data.sessionId),
  );
  const existingIds = new Set(rows.map(({ id }) => id));
  for (const socket of sockets) if (!existingIds.has(socket.data.sessionId)) socket.disconnect(true);
}

/** Compares the database with what the local sockets were sent, and emits the ordinary events for the difference. */
export async function reconcileSockets(hub: RealtimeHub, db: Database): Promise<void> {
  const remainingSockets = hub.getLocalSockets().filter(({ data }) => data.pendingInvitationIds);
  while (remainingSockets.length > 0) {
    const sockets = remainingSockets.splice(0, SOCKETS_PER_QUERY);
    await reconcileSessions(db, sockets);
    await reconcilePlans(hub, db, sockets);
    await reconcileInvitations(db, sockets);
  }
}

/** Runs `reconcileSockets` every `POLL_INTERVAL_MS`. Returns a function that stops it. */
export function startReconciliation(hub: RealtimeHub, db: Database, logger: FastifyBaseLogger): () => Promise<void> {
  const abortController = new AbortController();
  const { signal } = abortController;

  async function runPollLoop(): Promise<void> {
    while (!signal.aborted) {
      await Promise.allSettled([
        delay(POLL_INTERVAL_MS, undefined, { signal }),
        reconcileSockets(hub, db).catch((error: unknown) => logger.warn({ err: error }, 'reconciliation poll failed')),
      ]);
    }
  }

  const pollLoop = runPollLoop();
  return () => {
    abortController.abort();
    return pollLoop;
  };
}
