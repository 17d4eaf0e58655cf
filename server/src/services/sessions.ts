import { randomBytes } from 'node:crypto';

import type { SignInResponse } from '@waypact/core';
import { subHours } from 'date-fns/subHours';
import { eq, lte, type SQL } from 'drizzle-orm';

import { defineServerState, type ServerContext } from '../context';
import { createBatcher } from '../db/batcher';
import { sessions } from '../db/schema/accounts';
import { defineStatement } from '../db/statement';
import { ApiError } from '../errors';
import { hashText } from './hashing';
import { getProfile } from './profiles';

export interface Session {
  sessionId: string;
  userId: string;
}

const SESSION_IDLE_TIMEOUT_HOURS = 90 * 24;
const LAST_USE_RESOLUTION_HOURS = 1;

const selectSessions = defineStatement<[tokenHashes: string[]], typeof sessions.$inferSelect>(
  'select_sessions',
  `select id, user_id as "userId", token_hash as "tokenHash", last_used_at as "lastUsedAt"
  from sessions where token_hash = any($1)`,
);

// Sessions are batched and never cached, so a sign-out takes effect at once in every process.
const getSessionLoader = defineServerState(({ db }) =>
  createBatcher(async (tokenHashes: string[]) => {
    const sessionByHash = new Map((await selectSessions(db, tokenHashes)).map((row) => [row.tokenHash, row]));
    return tokenHashes.map((tokenHash) => sessionByHash.get(tokenHash));
  }),
);

export async function createSession(context: ServerContext, userId: string): Promise<SignInResponse> {
  const token = randomBytes(32).toString('base64url');
  await context.db.insert(sessions).values({ userId, tokenHash: hashText(token), lastUsedAt: context.clock.getTime() });
  return { token, profile: await getProfile(context, userId) };
}

export async function authenticateToken(context: ServerContext, token: unknown): Promise<Session> {
  const session = typeof token === 'string' ? await getSessionLoader(context)(hashText(token)) : undefined;
  const now = context.clock.getTime();
  if (!session || session.lastUsedAt <= subHours(now, SESSION_IDLE_TIMEOUT_HOURS)) {
    throw new ApiError('unauthenticated', 'session token is missing, unknown or expired');
  }
  if (!session.userId) throw new ApiError('account_deleted', 'the account of this session is deleted');
  if (session.lastUsedAt < subHours(now, LAST_USE_RESOLUTION_HOURS)) {
    await context.db.update(sessions).set({ lastUsedAt: now }).where(eq(sessions.id, session.id));
  }
  return { sessionId: session.id, userId: session.userId };
}

async function deleteSessions({ db, realtime }: ServerContext, condition: SQL): Promise<void> {
  const deletedRows = await db.delete(sessions).where(condition).returning({ id: sessions.id });
  realtime.disconnectSessions(deletedRows.map(({ id }) => id));
}

export function endSession(context: ServerContext, sessionId: string): Promise<void> {
  return deleteSessions(context, eq(sessions.id, sessionId));
}

export function endAllSessions(context: ServerContext, userId: string): Promise<void> {
  return deleteSessions(context, eq(sessions.userId, userId));
}

export function deleteExpiredSessions(context: ServerContext): Promise<void> {
  return deleteSessions(
    context,
    lte(sessions.lastUsedAt, subHours(context.clock.getTime(), SESSION_IDLE_TIMEOUT_HOURS)),
  );
}
