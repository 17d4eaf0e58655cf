import { eq } from 'drizzle-orm';

import type { ServerContext } from '../context';
import { blocks, profiles, sessions, signInCodes } from '../db/schema/accounts';
import { invitations } from '../db/schema/plans';
import { reports } from '../db/schema/reports';
import { hashText } from './hashing';
import { publishInvitations, updatePendingInvitations } from './invitation-states';
import { deleteMembership } from './members';
import { getPlanAudience, lockPlans, type PlanTransaction } from './plan-access';
import { deleteLockedPlan } from './plans';
import { listMemberPlanIds, readProfileRow } from './profiles';
import { endAllSessions } from './sessions';

async function deleteOwnedPlan(context: ServerContext, transaction: PlanTransaction): Promise<void> {
  const { tx, plan } = transaction;
  if (plan.status === 'active') {
    transaction.runAfterCommit(() =>
      context.realtime.publishPlanEvent(getPlanAudience(plan), 'trip:ended', { planId: plan.id }),
    );
  }
  await deleteLockedPlan(context, transaction);
  await tx.delete(reports).where(eq(reports.planId, plan.id));
}

/** Deletes the account and all its data in one transaction. Foreign keys cascade to the tables not named here. */
export async function deleteAccount(context: ServerContext, userId: string): Promise<void> {
  const { email } = await readProfileRow(context, userId);
  const lockedPlanIds = await listMemberPlanIds(context.db, userId);

  const affectedRows = await lockPlans(context, lockedPlanIds, async (tx, planTransactions) => {
    // This lock blocks every new row that refers to the user, so the memberships read next are final.
    await tx.select({ id: profiles.id }).from(profiles).where(eq(profiles.id, userId)).for('update');
    const planIds = await listMemberPlanIds(tx, userId);
    if (planIds.some((planId) => !lockedPlanIds.includes(planId))) return undefined;

    for (const transaction of planTransactions.filter(({ plan }) => planIds.includes(plan.id))) {
      if (transaction.plan.ownerId === userId) await deleteOwnedPlan(context, transaction);
      else await deleteMembership(transaction, userId);
    }
    const rows = {
      invitations: await updatePendingInvitations(tx, 'revoked', eq(invitations.toId, userId)),
      blocks: await tx.delete(blocks).where(eq(blocks.blockedId, userId)).returning(),
      sessions: await tx.select({ id: sessions.id }).from(sessions).where(eq(sessions.userId, userId)),
    };
    await tx.update(reports).set({ text: null }).where(eq(reports.reporterId, userId));
    await tx.delete(signInCodes).where(eq(signInCodes.emailHash, hashText(email)));
    await tx.delete(profiles).where(eq(profiles.id, userId));
    return rows;
  });
  if (!affectedRows) {
    // A session joined or created a plan before the profile was locked. Ending the sessions bounds the retries.
    await endAllSessions(context, userId);
    return deleteAccount(context, userId);
  }

  context.realtime.disconnectSessions(affectedRows.sessions.map(({ id }) => id));
  context.realtime.publishUserEvent(
    affectedRows.blocks.map(({ blockerId }) => blockerId),
    'account:updated',
    {},
  );
  publishInvitations(context, affectedRows.invitations);
}
