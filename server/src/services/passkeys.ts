import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  type PublicKeyCredentialCreationOptionsJSON,
  type PublicKeyCredentialRequestOptionsJSON,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import { decodeClientDataJSON } from '@simplewebauthn/server/helpers';
import {
  type CreatePasskeyRequest,
  type ItemList,
  MAX_PASSKEY_COUNT,
  type Passkey,
  type PasskeyAssertion,
  type SignInResponse,
} from '@waypact/core';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { and, eq, gt, isNull, lte } from 'drizzle-orm';

import type { ServerContext } from '../context';
import { runTransaction } from '../db/client';
import { passkeyChallenges, passkeys, profiles } from '../db/schema/accounts';
import { ApiError } from '../errors';
import { hashText } from './hashing';
import { readProfileRow } from './profiles';
import { defineRateLimit } from './rate-limits';
import { createSession } from './sessions';

const CHALLENGE_LIFETIME_MS = 5 * 60_000;
const challengeLimit = defineRateLimit({ name: 'challenges', maxCount: 120, windowSec: 15 * 60, store: 'database' });

interface Expectations {
  expectedChallenge: string;
  expectedOrigin: string[];
  expectedRPID: string;
}

function getRelyingPartyId({ config }: ServerContext): string {
  return new URL(config.PUBLIC_URL).hostname;
}

function rejectCredential(): never {
  throw new ApiError('passkey_invalid', 'credential is unknown, or its challenge, origin or signature is invalid');
}

function serializePasskey({ id, name, createdAt, lastUsedAt }: typeof passkeys.$inferSelect): Passkey {
  return { id, name, createdAt: createdAt.toISOString(), lastUsedAt: lastUsedAt?.toISOString() ?? null };
}

async function storeChallenge({ db, clock }: ServerContext, challenge: string, userId?: string): Promise<void> {
  const expiresAt = addMilliseconds(clock.getTime(), CHALLENGE_LIFETIME_MS);
  await db.insert(passkeyChallenges).values({ challengeHash: hashText(challenge), userId, expiresAt });
}

function readChallenge(clientDataJSON: string): string {
  try {
    return String(decodeClientDataJSON(clientDataJSON).challenge);
  } catch {
    return rejectCredential();
  }
}

/** Deletes the challenge in `clientDataJSON` before verification, so that it serves one attempt only. */
async function consumeChallenge(
  context: ServerContext,
  clientDataJSON: string,
  userId?: string,
): Promise<Expectations> {
  const { db, clock, config } = context;
  const expectedChallenge = readChallenge(clientDataJSON);
  const { rowCount } = await db
    .delete(passkeyChallenges)
    .where(
      and(
        eq(passkeyChallenges.challengeHash, hashText(expectedChallenge)),
        userId ? eq(passkeyChallenges.userId, userId) : isNull(passkeyChallenges.userId),
        gt(passkeyChallenges.expiresAt, clock.getTime()),
      ),
    );
  if (!rowCount) rejectCredential();
  // An Android app's origin is the hash of its signing certificate. iOS uses the web origin.
  const androidOrigins = config.ANDROID_CERT_FINGERPRINTS.map(
    (fingerprint) =>
      `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`,
  );
  return {
    expectedChallenge,
    expectedOrigin: [config.PUBLIC_URL, ...androidOrigins],
    expectedRPID: getRelyingPartyId(context),
  };
}

function readPasskeys({ db }: ServerContext, userId: string): Promise<(typeof passkeys.$inferSelect)[]> {
  return db.select().from(passkeys).where(eq(passkeys.userId, userId)).orderBy(passkeys.createdAt);
}

function assertBelowPasskeyLimit(passkeyCount: number): void {
  if (passkeyCount < MAX_PASSKEY_COUNT) return;
  throw new ApiError('passkey_limit_reached', `account has maxPasskeyCount=${MAX_PASSKEY_COUNT}`);
}

export async function listPasskeys(context: ServerContext, userId: string): Promise<ItemList<Passkey>> {
  return { items: (await readPasskeys(context, userId)).map(serializePasskey) };
}

export async function createRegistrationOptions(
  context: ServerContext,
  userId: string,
): Promise<PublicKeyCredentialCreationOptionsJSON> {
  await challengeLimit.consumeQuota(context, userId);
  const profile = await readProfileRow(context, userId);
  const rows = await readPasskeys(context, userId);
  assertBelowPasskeyLimit(rows.length);
  const options = await generateRegistrationOptions({
    rpName: 'Waypact',
    rpID: getRelyingPartyId(context),
    userID: Buffer.from(userId),
    userName: profile.email,
    userDisplayName: profile.displayName,
    timeout: CHALLENGE_LIFETIME_MS,
    excludeCredentials: rows.map(({ credentialId }) => ({ id: credentialId })),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  await storeChallenge(context, options.challenge, userId);
  // react-native-passkeys calls `alert` in a browser that ignores an extension, and the default `credProps` is unused.
  return { ...options, extensions: undefined };
}

export async function registerPasskey(
  context: ServerContext,
  userId: string,
  { name, credential }: CreatePasskeyRequest,
): Promise<Passkey> {
  const { registrationInfo } = await verifyRegistrationResponse({
    ...(await consumeChallenge(context, credential.response.clientDataJSON, userId)),
    response: { ...credential, clientExtensionResults: {} },
  }).catch(rejectCredential);
  if (registrationInfo?.credential.id !== credential.id) rejectCredential();

  const { id: credentialId, publicKey, counter: signatureCount } = registrationInfo.credential;
  const createdAt = context.clock.getTime();
  const [row] = await runTransaction(context.db, async (tx) => {
    // The row lock makes the count exact under concurrent registrations.
    await tx.select({ id: profiles.id }).from(profiles).where(eq(profiles.id, userId)).for('no key update');
    assertBelowPasskeyLimit(await tx.$count(passkeys, eq(passkeys.userId, userId)));
    return tx
      .insert(passkeys)
      .values({ userId, name, credentialId, publicKey: Buffer.from(publicKey), signatureCount, createdAt })
      .onConflictDoNothing()
      .returning();
  });
  if (!row) rejectCredential();
  context.realtime.publishUserEvent([userId], 'account:updated', {});
  return serializePasskey(row);
}

export async function deletePasskey({ db, realtime }: ServerContext, userId: string, passkeyId: string): Promise<void> {
  const { rowCount } = await db.delete(passkeys).where(and(eq(passkeys.id, passkeyId), eq(passkeys.userId, userId)));
  if (!rowCount) throw new ApiError('not_found', `passkeyId=${passkeyId} is not one of the caller's passkeys`);
  realtime.publishUserEvent([userId], 'account:updated', {});
}

/** The options name no credential, so they reveal nothing about any account. */
export async function createAuthenticationOptions(
  context: ServerContext,
  clientAddress: string,
): Promise<PublicKeyCredentialRequestOptionsJSON> {
  await challengeLimit.consumeQuota(context, clientAddress);
  const options = await generateAuthenticationOptions({
    rpID: getRelyingPartyId(context),
    userVerification: 'required',
    timeout: CHALLENGE_LIFETIME_MS,
  });
  await storeChallenge(context, options.challenge);
  return options;
}

export async function signInWithPasskey(context: ServerContext, assertion: PasskeyAssertion): Promise<SignInResponse> {
  const { userHandle, ...response } = assertion.response;
  const expectations = await consumeChallenge(context, response.clientDataJSON);
  const [row] = await context.db.select().from(passkeys).where(eq(passkeys.credentialId, assertion.id));
  if (!row || (userHandle && Buffer.from(userHandle, 'base64url').toString() !== row.userId)) rejectCredential();

  const { verified, authenticationInfo } = await verifyAuthenticationResponse({
    ...expectations,
    response: { ...assertion, response, clientExtensionResults: {} },
    credential: { id: row.credentialId, publicKey: new Uint8Array(row.publicKey), counter: row.signatureCount },
  }).catch(rejectCredential);
  if (!verified) rejectCredential();

  await context.db
    .update(passkeys)
    .set({ signatureCount: authenticationInfo.newCounter, lastUsedAt: context.clock.getTime() })
    .where(eq(passkeys.id, row.id));
  return createSession(context, row.userId);
}

export async function deleteExpiredChallenges({ db, clock }: ServerContext): Promise<void> {
  await db.delete(passkeyChallenges).where(lte(passkeyChallenges.expiresAt, clock.getTime()));
}
