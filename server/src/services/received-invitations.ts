import type { Invitation, InvitationPreview, ItemList, Plan } from '@waypact/core';
import { and, desc, eq, gt, type SQL, sql } from 'drizzle-orm';

import type { ServerContext } from '../context';
import type { Queryable } from '../db/client';
import { profiles } from '../db/schema/accounts';
import { invitations, memberships, plans, planVersions } from '../db/schema/plans';
import { ApiError } from '../errors';
import { hasBlocked } from './blocks';
import { closePendingInvitations, type InvitationRow, matchInbox } from './invitation-states';
import { lockPlans, type PlanTransaction, serializePlan } from './plan-access';
import { assertPlanJoinable, getPlanLabel, serializeInvitation } from './sent-invitations';

const INBOX_PAGE_SIZE = 200;

/** Lists the pending invitations, newest first. `cursor` is the ID of the last one on the previous page. */
export async function listReceivedInvitations(
  { db, clock }: ServerContext,
  userId: string,
  cursor?: string,
): Promise<ItemList<Invitation>> {
  const rows = await db
    .select({ invitation: invitations, title: planVersions.title, ownerName: profiles.displayName })
    .from(invitations)
    .innerJoin(plans, eq(plans.id, invitations.planId))
    .innerJoin(planVersions, and(eq(planVersions.planId, plans.id), eq(planVersions.version, plans.version)))
    .innerJoin(profiles, eq(profiles.id, plans.ownerId))
    .where(
      and(
        matchInbox(userId),
        eq(invitations.state, 'pending'),
        gt(invitations.expiresAt, clock.getTime()),
        sql`(${invitations.expiresAt}, ${invitations.id}) < (select expires_at, id from invitations where id = ${cursor})`.if(
          cursor,
        ),
      ),
    )
    .orderBy(desc(invitations.expiresAt), desc(invitations.id))
    .limit(INBOX_PAGE_SIZE);
  const items = rows.map(({ invitation, ...label }) => serializeInvitation(invitation, label));
  return { items, nextCursor: items[INBOX_PAGE_SIZE - 1]?.id };
}

async function findInvitation(db: Queryable, userId: string, condition: SQL | undefined): Promise<InvitationRow> {
  const [row] = await db.select().from(invitations).where(condition);
  // A user whom the owner has blocked gets the same response as for an unknown token.
  if (!row || (row.token !== null && (await hasBlocked(db, row.fromId, userId)))) {
    throw new ApiError('invitation_not_found', 'invitation is unknown');
  }
  return row;
}

/** Runs `handleInvitation` under the plan's lock, once the invitation that matches `condition` is known to be open. */
async function lockOpenInvitation<Result>(
  context: ServerContext,
  userId: string,
  condition: SQL | undefined,
  handleInvitation: (transaction: PlanTransaction, invitation: InvitationRow) => Promise<Result>,
): Promise<Result> {
  const { planId } = await findInvitation(context.db, userId, condition);
  return lockPlans(context, [planId], async (tx, [transaction]) => {
    // Read the invitation again: a revocation or the plan's deletion may commit while this transaction waits.
    const invitation = await findInvitation(tx, userId, condition);
    const { state, expiresAt } = invitation;
    if (state === 'revoked') throw new ApiError('invitation_revoked', 'invitation has state=revoked');
    if (state === 'accepted' || state === 'declined')
      throw new ApiError('invitation_closed', `invitation has state=${state}`);
    if (state === 'expired' || expiresAt <= context.clock.getTime()) {
      throw new ApiError('invitation_expired', `invitation has passed expiresAt=${expiresAt.toISOString()}`);
    }
    return handleInvitation(transaction!, invitation);
  });
}

function joinPlan(context: ServerContext, userId: string, condition: SQL | undefined): Promise<Plan> {
  return lockOpenInvitation(context, userId, condition, async (transaction, { role }) => {
    const { tx, plan } = transaction;
    if (plan.members.some((member) => member.userId === userId)) return serializePlan(plan, userId);
    assertPlanJoinable(plan);
    await tx.insert(memberships).values({
      planId: plan.id,
      userId,
      grantedRole: role,
      joinedAt: context.clock.getTime(),
      joinedVersion: plan.version,
    });
    await closePendingInvitations(context, transaction, 'accepted', eq(invitations.toId, userId));
    return serializePlan(await transaction.recordStateChange(), userId);
  });
}

export function acceptInvitation(context: ServerContext, userId: string, invitationId: string): Promise<Plan> {
  return joinPlan(context, userId, and(matchInbox(userId), eq(invitations.id, invitationId)));
}

export async function declineInvitation(context: ServerContext, userId: string, invitationId: string): Promise<void> {
  const condition = and(matchInbox(userId), eq(invitations.id, invitationId));
  await lockOpenInvitation(context, userId, condition, (transaction) =>
    closePendingInvitations(context, transaction, 'declined', condition),
  );
}

export function redeemInvitation(context: ServerContext, userId: string, token: string): Promise<Plan> {
  return joinPlan(context, userId, eq(invitations.token, token));
}

export function previewInvitation(context: ServerContext, userId: string, token: string): Promise<InvitationPreview> {
  return lockOpenInvitation(context, userId, eq(invitations.token, token), async ({ plan }, { role }) => {
    const member = plan.members.find((candidate) => candidate.userId === userId);
    if (!member) assertPlanJoinable(plan);
    return { ...getPlanLabel(plan), role, membership: member && { planId: plan.id, role: member.role } };
  });
}
