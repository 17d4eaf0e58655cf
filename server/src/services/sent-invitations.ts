import { randomBytes } from 'node:crypto';

import {
  type CreateInvitationRequest,
  type Invitation,
  INVITATION_LIFETIME_DAYS,
  type ItemList,
  MAX_MEMBER_COUNT,
  type PublicUser,
} from '@waypact/core';
import { addHours } from 'date-fns/addHours';
import { and, eq, gt, lte } from 'drizzle-orm';

import type { ServerContext } from '../context';
import type { PlanSnapshot } from '../db/plan-snapshots';
import { profiles, PUBLIC_USER_COLUMNS } from '../db/schema/accounts';
import { invitations } from '../db/schema/plans';
import { ApiError } from '../errors';
import { hasBlocked } from './blocks';
import { closePendingInvitations, type InvitationRow, publishInvitations } from './invitation-states';
import {
  assertPlanNotEnded,
  lockAuthorizedPlan,
  type PlanCaller,
  type PlanTransaction,
  readAuthorizedPlan,
} from './plan-access';
import { defineRateLimit } from './rate-limits';

const TOKEN_BYTE_COUNT = 24;
const invitationLimit = defineRateLimit({ name: 'invitations', maxCount: 120, windowSec: 3600, store: 'database' });

/** All that an invitee sees of a plan before joining. */
type PlanLabel = Pick<Invitation, 'title' | 'ownerName'>;

export function getPlanLabel({ title, members, ownerId }: PlanSnapshot): PlanLabel {
  return { title, ownerName: members.find(({ userId }) => userId === ownerId)!.displayName };
}

export function serializeInvitation(
  { id, planId, fromId, toId, role, state, expiresAt }: InvitationRow,
  label: PlanLabel,
): Invitation {
  return { id, planId, fromId, toId, role, state, expiresAt: expiresAt.toISOString(), ...label };
}

function serializeSentInvitation(row: InvitationRow, plan: PlanSnapshot, invitee: PublicUser | null): Invitation {
  return {
    ...serializeInvitation(row, getPlanLabel(plan)),
    token: row.token ?? undefined,
    invitee: invitee ?? undefined,
  };
}

export function assertPlanJoinable(plan: PlanSnapshot): void {
  assertPlanNotEnded(plan);
  if (plan.members.length >= MAX_MEMBER_COUNT) {
    throw new ApiError('member_limit_reached', `plan has maxMemberCount=${MAX_MEMBER_COUNT} members`);
  }
}

async function findInvitee({ tx, plan }: PlanTransaction, publicId: string): Promise<PublicUser> {
  const [invitee] = await tx.select(PUBLIC_USER_COLUMNS).from(profiles).where(eq(profiles.publicId, publicId));
  if (!invitee) throw new ApiError('user_not_found', `publicId=${publicId} is unknown`);
  if (invitee.userId === plan.ownerId)
    throw new ApiError('cannot_invite_self', `publicId=${publicId} is the caller's own`);
  if (plan.members.some(({ userId }) => userId === invitee.userId)) {
    throw new ApiError('already_member', `publicId=${publicId} is already a member`);
  }
  return invitee;
}

export async function createInvitation(
  context: ServerContext,
  caller: PlanCaller,
  { role, publicId }: CreateInvitationRequest,
): Promise<Invitation> {
  // The quota is consumed outside the transaction, so that an unknown `publicId` counts too.
  await readAuthorizedPlan(context, caller, 'manageInvitations');
  await invitationLimit.consumeQuota(context, caller.userId);

  return lockAuthorizedPlan(context, caller, 'manageInvitations', async (transaction) => {
    const { tx, plan } = transaction;
    const now = context.clock.getTime();
    const invitee = publicId === undefined ? null : await findInvitee(transaction, publicId);
    assertPlanJoinable(plan);
    // Lock the block before any invitation row, in the order of `blockUser`: the reverse order can deadlock.
    const recipient = invitee
      ? { toId: invitee.userId, isDropped: await hasBlocked(tx, invitee.userId, caller.userId) }
      : { token: randomBytes(TOKEN_BYTE_COUNT).toString('base64url') };
    await closePendingInvitations(context, transaction, 'expired', lte(invitations.expiresAt, now));
    const [row] = await tx
      .insert(invitations)
      .values({
        planId: plan.id,
        fromId: caller.userId,
        role,
        expiresAt: addHours(now, INVITATION_LIFETIME_DAYS * 24),
        ...recipient,
      })
      .onConflictDoNothing()
      .returning();
    if (!row) throw new ApiError('already_invited', `publicId=${publicId} already has a pending invitation`);
    transaction.runAfterCommit(() => publishInvitations(context, [row]));
    return serializeSentInvitation(row, plan, invitee);
  });
}

export async function listSentInvitations(context: ServerContext, caller: PlanCaller): Promise<ItemList<Invitation>> {
  const rows = await context.db
    .select({ invitation: invitations, invitee: PUBLIC_USER_COLUMNS })
    .from(invitations)
    .leftJoin(profiles, eq(profiles.id, invitations.toId))
    .where(
      and(
        eq(invitations.planId, caller.planId),
        eq(invitations.state, 'pending'),
        gt(invitations.expiresAt, context.clock.getTime()),
      ),
    )
    .orderBy(invitations.expiresAt);
  const plan = await readAuthorizedPlan(context, caller, 'manageInvitations');
  return { items: rows.map(({ invitation, invitee }) => serializeSentInvitation(invitation, plan, invitee)) };
}

export async function revokeInvitation(context: ServerContext, userId: string, invitationId: string): Promise<void> {
  const matchesId = eq(invitations.id, invitationId);
  const [row] = await context.db.select().from(invitations).where(matchesId);
  if (!row) throw new ApiError('not_found', `invitation id=${invitationId} is unknown`);
  await lockAuthorizedPlan(context, { planId: row.planId, userId }, 'manageInvitations', async (transaction) => {
    await closePendingInvitations(context, transaction, 'revoked', matchesId);
    // The owner must not believe that access was withdrawn from someone who has already joined.
    if (await transaction.tx.$count(invitations, and(matchesId, eq(invitations.state, 'accepted')))) {
      throw new ApiError('invitation_closed', `invitation id=${invitationId} has state=accepted`);
    }
  });
}
