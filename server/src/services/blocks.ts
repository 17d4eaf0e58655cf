import type { ItemList, PublicUser } from '@waypact/core';
import { and, eq, type SQL, sql } from 'drizzle-orm';

import type { ServerContext } from '../context';
import { type Queryable, runTransaction } from '../db/client';
import { blocks, profiles, PUBLIC_USER_COLUMNS } from '../db/schema/accounts';
import { invitations } from '../db/schema/plans';
import { ApiError } from '../errors';
import { matchInbox, publishInvitations, updatePendingInvitations } from './invitation-states';

export function matchBlock(blockerId: string, blockedId: string): SQL | undefined {
  return and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId));
}

/** Serializes a new block with a concurrent invitation between the same users, until the transaction ends. */
async function lockBlock(db: Queryable, blockerId: string, blockedId: string): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtext(${blockerId}), hashtext(${blockedId}))`);
}

export async function hasBlocked(db: Queryable, blockerId: string, blockedId: string): Promise<boolean> {
  await lockBlock(db, blockerId, blockedId);
  return (await db.$count(blocks, matchBlock(blockerId, blockedId))) > 0;
}

export async function listBlockedUsers({ db }: ServerContext, blockerId: string): Promise<ItemList<PublicUser>> {
  const items = await db
    .select(PUBLIC_USER_COLUMNS)
    .from(blocks)
    .innerJoin(profiles, eq(profiles.id, blocks.blockedId))
    .where(eq(blocks.blockerId, blockerId))
    .orderBy(blocks.createdAt);
  return { items };
}

/** Blocks `blockedId` and declines their pending invitations. */
export async function blockUser(context: ServerContext, blockerId: string, blockedId: string): Promise<void> {
  if (blockerId === blockedId) throw new ApiError('invalid_input', "userId must not be the caller's own");
  const declinedRows = await runTransaction(context.db, async (tx) => {
    const [profile] = await tx
      .select({ id: profiles.id })
      .from(profiles)
      .where(eq(profiles.id, blockedId))
      .for('key share');
    if (!profile) throw new ApiError('user_not_found', `userId=${blockedId} is unknown`);
    await lockBlock(tx, blockerId, blockedId);
    await tx.insert(blocks).values({ blockerId, blockedId, createdAt: context.clock.getTime() }).onConflictDoNothing();
    // Dropped invitations stay pending: declining them would reveal the block to their sender.
    return updatePendingInvitations(tx, 'declined', and(matchInbox(blockerId), eq(invitations.fromId, blockedId)));
  });
  publishInvitations(context, declinedRows);
  context.realtime.publishUserEvent([blockerId], 'account:updated', {});
}

export async function unblockUser(
  { db, realtime }: ServerContext,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await db.delete(blocks).where(matchBlock(blockerId, blockedId));
  realtime.publishUserEvent([blockerId], 'account:updated', {});
}
