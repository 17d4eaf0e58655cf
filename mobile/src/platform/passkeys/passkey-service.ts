import Constants from 'expo-constants';
import { create, get, isSupported } from 'react-native-passkeys';

import type { PasskeyRefusal, PasskeyService } from './types';

/** The library has no error codes: browsers set `name`, iOS sets `code` and `message`, and Android sets `message`. */
const REFUSAL_PATTERNS: [PasskeyRefusal, RegExp][] = [
  ['duplicate', /InvalidStateError/],
  ['missing', /NoCredentials/],
  ['cancelled', /NotAllowedError|AbortError|User.?Cancelled/i],
];

function classifyRefusal(error: Error & { code?: unknown }): PasskeyRefusal {
  const description = `${error.name} ${error.code} ${error.message}`;
  const match = REFUSAL_PATTERNS.find(([, pattern]) => pattern.test(description));
  if (!match) throw error;
  return match[0];
}

/** react-native-passkeys has its own browser implementation, so this file serves every platform. */
export const passkeyService: PasskeyService = {
  deviceName: Constants.deviceName || 'Passkey',
  isSupported,
  createCredential: (options) =>
    create(options as Parameters<typeof create>[0]).then((credential) => credential ?? 'cancelled', classifyRefusal),
  getCredential: (options) =>
    get(options as Parameters<typeof get>[0]).then((credential) => credential ?? 'cancelled', classifyRefusal),
};
