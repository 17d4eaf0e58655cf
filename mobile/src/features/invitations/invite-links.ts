import { INVITATION_TOKEN_PATTERN } from '@waypact/core';
import { parse } from 'expo-linking';

import type { KeyValueStore } from '@/platform/storage/types';

const LINK_PATH = 'join';
const URL_WITH_FRAGMENT_PATTERN = /\b\w+:\/\/[^\s#]+#[\w-]+/;
/** Outside every account's scope, because the link can be opened before signing in. */
const PENDING_LINK_KEY = 'pending-invite-link';
/** Long enough to sign in, and short enough that a later user of the device is not offered the invitation. */
const PENDING_LINK_LIFETIME_MS = 30 * 60_000;

interface PendingLink {
  token: string;
  expiresAtMs: number;
}

/** The token is the fragment, which browsers send neither to the server nor in a Referer header. */
export function createInviteLink(serverOrigin: string, token: string): string {
  return `${serverOrigin}/${LINK_PATH}#${token}`;
}

/** Returns the fragment of an HTTPS or `waypact:` invite link, and undefined for any other `url`. */
function getInviteLinkFragment(url: string): string | undefined {
  const [address, fragment] = url.split('#');
  if (!address || !fragment) return undefined;
  const { hostname, path } = parse(address);
  // In `waypact://join`, the first segment parses as the host.
  return (path || hostname) === LINK_PATH ? fragment : undefined;
}

/** Returns the token in scanned or pasted `text`, which is a token or contains an invite link. */
export function extractInvitationToken(text: string): string | undefined {
  const token = getInviteLinkFragment(URL_WITH_FRAGMENT_PATTERN.exec(text)?.[0] ?? '') ?? text.trim();
  return INVITATION_TOKEN_PATTERN.test(token) ? token : undefined;
}

/** Expo Router calls this for each link that opens the phone app. It would drop the fragment of a `waypact:` link. */
export function redirectSystemPath({ path }: { path: string }): string {
  const fragment = getInviteLinkFragment(path);
  return fragment === undefined ? path : createInviteLink('', fragment);
}

/** The token is stored, because the system may stop the app while the user reads the sign-in e-mail. */
export function storePendingToken(storage: KeyValueStore, token: string): Promise<void> {
  const link: PendingLink = { token, expiresAtMs: Date.now() + PENDING_LINK_LIFETIME_MS };
  return storage.writeValues({ [PENDING_LINK_KEY]: link });
}

export async function readPendingToken(storage: KeyValueStore): Promise<string | undefined> {
  const link = await storage.getValue<PendingLink>(PENDING_LINK_KEY);
  if (!link || link.expiresAtMs > Date.now()) return link?.token;
  await deletePendingToken(storage);
  return undefined;
}

export function deletePendingToken(storage: KeyValueStore): Promise<void> {
  return storage.writeValues({ [PENDING_LINK_KEY]: undefined });
}
