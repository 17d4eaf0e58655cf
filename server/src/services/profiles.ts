import { randomInt } from 'node:crypto';

import { type Profile, PUBLIC_ID_ALPHABET, PUBLIC_ID_LENGTH } from '@waypact/core';
import { eq } from 'drizzle-orm';

import type { ServerContext } from '../context';
import { blocks, profiles } from '../db/schema/accounts';
import { memberships } from '../db/schema/plans';
import { ApiError } from '../errors';
import { lockPlans } from './plan-access';

const DEFAULT_DISPLAY_NAME = 'Traveller';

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

export async function getProfile({ db }: ServerContext, userId: string): Promise<Profile> {
  const [profile] = await db.select().from(profiles).where(eq(profiles.id, userId));
  if (!profile) throw new ApiError('unauthenticated', 'account is deleted');
  const blockRows = await db.select().from(blocks).where(eq(blocks.blockerId, userId));
  const { id, publicId, displayName, hasDisplayName, avatarUrl, createdAt } = profile;
  const blockedIds = blockRows.map(({ blockedId }) => blockedId);
  return { id, publicId, displayName, hasDisplayName, avatarUrl, createdAt: createdAt.toISOString(), blockedIds };
}

/** Updates fields that other members see, and delivers the change to each of the user's plans. */
export async function updateProfile(
  context: ServerContext,
  userId: string,
  fields: Partial<Pick<Profile, 'displayName' | 'avatarUrl'>>,
): Promise<Profile> {
  const rows = await context.db
    .select({ planId: memberships.planId })
    .from(memberships)
    .where(eq(memberships.userId, userId));
  await lockPlans(
    context,
    rows.map(({ planId }) => planId),
    async (tx, planTransactions) => {
      const hasDisplayName = fields.displayName === undefined ? undefined : true;
      await tx
        .update(profiles)
        .set({ ...fields, hasDisplayName })
        .where(eq(profiles.id, userId));
      for (const transaction of planTransactions) await transaction.recordStateChange();
    },
  );
  return getProfile(context, userId);
}
