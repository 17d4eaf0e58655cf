import { randomUUID } from 'node:crypto';

import type { SignInResponse } from '@waypact/core';
import type { ServerContext } from '@waypact/server/context';
import { profiles } from '@waypact/server/db/schema/accounts';
import { ensureProfile, getProfile, setDisplayName } from '@waypact/server/services/profiles';
import { createSession } from '@waypact/server/services/sessions';

import { TEST_LOGINS } from '../dev-state';
import { ApiClient, type TestUser } from '../testing/test-users';

/** The first digits of a user ID select the avatar's colour, so these IDs give each login its own. */
export async function createLoginProfiles({ db, clock }: ServerContext): Promise<void> {
  await db.insert(profiles).values(
    TEST_LOGINS.map((login, index) => ({
      ...login,
      id: `0000000${2 * index + 2}${randomUUID().slice(8)}`,
      hasDisplayName: true,
      createdAt: clock.getTime(),
    })),
  );
}

/** Opens a session without a code, so that switching between test users never reaches the sign-in limits. */
export async function openLoginSession(
  context: ServerContext,
  { displayName, email }: (typeof TEST_LOGINS)[number],
): Promise<SignInResponse> {
  const userId = await ensureProfile(context, email);
  if (!(await getProfile(context, userId)).hasDisplayName) await setDisplayName(context, userId, displayName);
  return createSession(context, userId);
}

export function createLoginClients(context: ServerContext, apiOrigin: string): Promise<TestUser[]> {
  return Promise.all(
    TEST_LOGINS.map(async (login) => {
      const { token, profile } = await openLoginSession(context, login);
      return Object.assign(new ApiClient(apiOrigin, token), profile, { email: login.email });
    }),
  );
}
