import { randomInt, randomUUID } from 'node:crypto';

import { type Profile, PUBLIC_ID_ALPHABET, PUBLIC_ID_LENGTH } from '@waypact/core';
import { eq } from 'drizzle-orm';

import type { ServerContext } from '../context';
import type { Queryable } from '../db/client';
import { avatars, blocks, profiles } from '../db/schema/accounts';
import { memberships } from '../db/schema/plans';
import { ApiError } from '../errors';
import { encodeJpeg } from '../media/images';
import { lockPlans } from './plan-access';
import { defineRateLimit } from './rate-limits';

export const DEFAULT_DISPLAY_NAME = 'Traveller';
const AVATAR_SIZE_PX = 256;
const avatarLimit = defineRateLimit({ name: 'avatars', maxCount: 60, windowSec: 3600, store: 'database' });

function generatePublicId(): string {
  return Array.from({ length: PUBLIC_ID_LENGTH }, () => PUBLIC_ID_ALPHABET[randomInt(PUBLIC_ID_ALPHABET.length)]).join(
    '',
  );
}

/** Returns the ID of the profile for `email`, which it creates if there is none. */
export async function ensureProfile({ db, clock }: ServerContext, email: string): Promise<string> {
  // Repeats after a conflict on `publicId`.
  for (;;) {
    const [profile] = await db.select({ id: profiles.id }).from(profiles).where(eq(profiles.email, email));
    if (profile) return profile.id;
    await db
      .insert(profiles)
      .values({ email, publicId: generatePublicId(), displayName: DEFAULT_DISPLAY_NAME, createdAt: clock.getTime() })
      .onConflictDoNothing();
  }
}

export async function readProfileRow({ db }: ServerContext, userId: string): Promise<typeof profiles.$inferSelect> {
  const [profile] = await db.select().from(profiles).where(eq(profiles.id, userId));
  if (!profile) throw new ApiError('account_deleted', 'account was deleted during the request');
  return profile;
}

export async function getProfile(context: ServerContext, userId: string): Promise<Profile> {
  const { id, publicId, displayName, hasDisplayName, avatarUrl, createdAt } = await readProfileRow(context, userId);
  const blockRows = await context.db.select().from(blocks).where(eq(blocks.blockerId, userId));
  const blockedIds = blockRows.map(({ blockedId }) => blockedId);
  return { id, publicId, displayName, hasDisplayName, avatarUrl, createdAt: createdAt.toISOString(), blockedIds };
}

export async function listMemberPlanIds(db: Queryable, userId: string): Promise<string[]> {
  const rows = await db.select({ planId: memberships.planId }).from(memberships).where(eq(memberships.userId, userId));
  return rows.map(({ planId }) => planId);
}

/** Updates `fields` that other members see, and delivers the change to the user's devices and plans. */
async function updateProfile(
  context: ServerContext,
  userId: string,
  fields: Partial<typeof profiles.$inferInsert>,
  writeRelatedRows?: (tx: Queryable) => Promise<unknown>,
): Promise<Profile> {
  await lockPlans(context, await listMemberPlanIds(context.db, userId), async (tx, planTransactions) => {
    await tx.update(profiles).set(fields).where(eq(profiles.id, userId));
    await writeRelatedRows?.(tx);
    for (const transaction of planTransactions) await transaction.recordStateChange();
  });
  context.realtime.publishUserEvent([userId], 'account:updated', {});
  return getProfile(context, userId);
}

export function setDisplayName(context: ServerContext, userId: string, displayName: string): Promise<Profile> {
  return updateProfile(context, userId, { displayName, hasDisplayName: true });
}

export async function setAvatar(
  context: ServerContext,
  userId: string,
  readFile: () => Promise<Buffer>,
): Promise<Profile> {
  await avatarLimit.consumeQuota(context, userId);
  const avatar = { userId, key: randomUUID(), image: await encodeJpeg(await readFile(), AVATAR_SIZE_PX, 'cover') };
  return updateProfile(context, userId, { avatarUrl: `/api/avatars/${avatar.key}` }, (tx) =>
    tx.insert(avatars).values(avatar).onConflictDoUpdate({ target: avatars.userId, set: avatar }),
  );
}

export function deleteAvatar(context: ServerContext, userId: string): Promise<Profile> {
  return updateProfile(context, userId, { avatarUrl: null }, (tx) =>
    tx.delete(avatars).where(eq(avatars.userId, userId)),
  );
}

export async function getAvatar({ db }: ServerContext, avatarKey: string): Promise<Buffer> {
  const [avatar] = await db.select().from(avatars).where(eq(avatars.key, avatarKey));
  if (!avatar) throw new ApiError('not_found', 'avatarKey is unknown');
  return avatar.image;
}
