import type { InvitationState } from '@waypact/core';
import { subDays } from 'date-fns/subDays';
import { and, eq, lte, not, type SQL } from 'drizzle-orm';

import type { ServerContext } from '../context';
import type { Queryable } from '../db/client';
import { invitations } from '../db/schema/plans';
import type { PlanTransaction } from './plan-access';

export type InvitationRow = typeof invitations.$inferSelect;
type ClosedState = Exclude<InvitationState, 'pending'>;

/** Until then, an old QR code is reported as expired or revoked and not as unknown. */
const CLOSED_INVITATION_RETENTION_DAYS = 30;

/** Matches the invitations that `userId` may see as their recipient: not those dropped because of a block. */
export function matchInbox(userId: string): SQL | undefined {
  return and(eq(invitations.toId, userId), not(invitations.isDropped));
}

export function publishInvitations({ realtime }: ServerContext, rows: InvitationRow[]): void {
  for (const { id, fromId, toId, isDropped } of rows) {
    realtime.publishUserEvent(toId && !isDropped ? [fromId, toId] : [fromId], 'invitation:updated', {
      invitationId: id,
    });
  }
}

/** Moves the pending invitations that match `condition` to `state`, and returns them. */
export function updatePendingInvitations(
  db: Queryable,
  state: ClosedState,
  condition: SQL | undefined,
): Promise<InvitationRow[]> {
  return db
    .update(invitations)
    .set({ state })
    .where(and(eq(invitations.state, 'pending'), condition))
    .returning();
}

/** Closes the locked plan's pending invitations that match `condition`. Returns their count. */
export async function closePendingInvitations(
  context: ServerContext,
  transaction: PlanTransaction,
  state: ClosedState,
  condition?: SQL,
): Promise<number> {
  const rows = await updatePendingInvitations(
    transaction.tx,
    state,
    and(eq(invitations.planId, transaction.plan.id), condition),
  );
  transaction.runAfterCommit(() => publishInvitations(context, rows));
  return rows.length;
}

export async function expireInvitations(context: ServerContext): Promise<void> {
  const now = context.clock.getTime();
  publishInvitations(context, await updatePendingInvitations(context.db, 'expired', lte(invitations.expiresAt, now)));
  await context.db
    .delete(invitations)
    .where(lte(invitations.expiresAt, subDays(now, CLOSED_INVITATION_RETENTION_DAYS)));
}
