import { randomInt } from 'node:crypto';

import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES, type SignInResponse } from '@waypact/core';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, lt, sql } from 'drizzle-orm';

import type { ServerContext } from '../context';
import { signInCodes } from '../db/schema/accounts';
import { ApiError } from '../errors';
import { hashText } from './hashing';
import { ensureProfile } from './profiles';
import { defineRateLimit } from './rate-limits';
import { createSession } from './sessions';

const MAX_ATTEMPT_COUNT = 5;
const MAIL_RETRY_AFTER_SEC = 10;
const CODE_LIMIT_OPTIONS = { windowSec: 15 * 60, store: 'database' } as const;
const emailCodeLimit = defineRateLimit({ name: 'codes-per-email', maxCount: 5, ...CODE_LIMIT_OPTIONS });
const clientCodeLimit = defineRateLimit({ name: 'codes-per-client', maxCount: 30, ...CODE_LIMIT_OPTIONS });

function hashCode(email: string, code: string): string {
  return hashText(`${email}:${code}`);
}

/** Mails a new code, which replaces any earlier one. It does not read whether `email` has an account. */
export async function sendSignInCode(context: ServerContext, email: string, clientAddress: string): Promise<void> {
  await clientCodeLimit.consumeQuota(context, clientAddress);
  await emailCodeLimit.consumeQuota(context, email);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  try {
    await context.mail.sendMail({
      to: email,
      subject: `${code} is your Waypact sign-in code`,
      text:
        `Enter ${code} in Waypact to sign in. The code works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.\n\n` +
        'If you did not ask for it, you can ignore this e-mail.\n',
    });
  } catch (error) {
    // The error's message can quote the recipient, so only its code is logged.
    context.logger.warn({ errorCode: (error as NodeJS.ErrnoException).code }, 'SMTP delivery failed');
    await emailCodeLimit.refundQuota(context, email);
    throw new ApiError('mail_unavailable', 'SMTP delivery failed', MAIL_RETRY_AFTER_SEC);
  }

  // Stored after delivery, so that a failed request neither invalidates the previous code nor grants more attempts.
  const row = {
    emailHash: hashText(email),
    codeHash: hashCode(email, code),
    attemptCount: 0,
    expiresAt: addMinutes(context.clock.getTime(), SIGN_IN_CODE_LIFETIME_MINUTES),
  };
  await context.db.insert(signInCodes).values(row).onConflictDoUpdate({ target: signInCodes.emailHash, set: row });
}

export async function verifySignInCode(context: ServerContext, email: string, code: string): Promise<SignInResponse> {
  const matchesEmail = eq(signInCodes.emailHash, hashText(email));
  // The attempt is counted before the comparison, so concurrent guesses cannot exceed the limit.
  const [row] = await context.db
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(matchesEmail)
    .returning();
  if (!row || row.attemptCount > MAX_ATTEMPT_COUNT || row.expiresAt <= context.clock.getTime()) {
    throw new ApiError('code_expired', `code is used, expired or past maxAttemptCount=${MAX_ATTEMPT_COUNT}`);
  }
  const { rowCount } = await context.db
    .delete(signInCodes)
    .where(and(matchesEmail, eq(signInCodes.codeHash, hashCode(email, code))));
  if (!rowCount) throw new ApiError('code_invalid', 'code does not match');
  return createSession(context, await ensureProfile(context, email));
}

export async function deleteExpiredCodes({ db, clock }: ServerContext): Promise<void> {
  await db.delete(signInCodes).where(lt(signInCodes.expiresAt, clock.getTime()));
}
