import { passkeyService } from '../passkeys/passkey-service';
import type { PasskeyService } from '../passkeys/types';

export interface AccountServices {
  passkeys: PasskeyService;
}

export function createAccountServices(): AccountServices {
  return { passkeys: passkeyService };
}
