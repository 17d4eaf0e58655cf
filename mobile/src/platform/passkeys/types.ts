/** Why the device produced no credential. `duplicate`: it already holds a passkey for the account. */
export type PasskeyRefusal = 'cancelled' | 'duplicate' | 'missing';

/** WebAuthn on the device. Options and credentials are JSON that only the server and the system read. */
export interface PasskeyService {
  /** Names a new passkey in the list of passkeys. */
  deviceName: string;
  isSupported(): boolean;
  createCredential(options: object): Promise<object | PasskeyRefusal>;
  getCredential(options: object): Promise<object | PasskeyRefusal>;
}
