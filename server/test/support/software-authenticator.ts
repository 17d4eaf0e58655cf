import { generateKeyPairSync, hash, randomBytes, sign } from 'node:crypto';

import { isoCBOR } from '@simplewebauthn/server/helpers';

const USER_PRESENT_FLAG = 0x01;
const USER_VERIFIED_FLAG = 0x04;
const ATTESTED_CREDENTIAL_FLAG = 0x40;

/** A WebAuthn authenticator that holds one ES256 credential. Like a synced passkey, it keeps no signature counter. */
export class SoftwareAuthenticator {
  private readonly credentialId = randomBytes(16);
  private userHandle: string;
  keyPair = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  verifiesUser = true;

  constructor(public origin: string) {}

  createCredential({ challenge, rp, user }) {
    this.userHandle = user.id;
    const { x, y } = this.keyPair.publicKey.export({ format: 'jwk' });
    // COSE_Key: kty=EC2, alg=ES256, crv=P-256, x, y.
    const coseKey = new Map<number, number | Uint8Array>([
      [1, 2],
      [3, -7],
      [-1, 1],
      [-2, Buffer.from(x, 'base64url')],
      [-3, Buffer.from(y, 'base64url')],
    ]);
    const authData = Buffer.concat([
      this.createAuthenticatorData(rp.id, ATTESTED_CREDENTIAL_FLAG),
      Buffer.alloc(16),
      Buffer.from([0, this.credentialId.length]),
      this.credentialId,
      isoCBOR.encode(coseKey),
    ]);
    const attestation = new Map(Object.entries({ fmt: 'none', attStmt: new Map(), authData }));
    return this.wrapResponse({
      clientDataJSON: this.createClientData('webauthn.create', challenge).toString('base64url'),
      attestationObject: Buffer.from(isoCBOR.encode(attestation)).toString('base64url'),
    });
  }

  createAssertion({ challenge, rpId }) {
    const clientData = this.createClientData('webauthn.get', challenge);
    const authenticatorData = this.createAuthenticatorData(rpId);
    const signedData = Buffer.concat([authenticatorData, hash('sha256', clientData, 'buffer')]);
    return this.wrapResponse({
      clientDataJSON: clientData.toString('base64url'),
      authenticatorData: authenticatorData.toString('base64url'),
      signature: sign('sha256', signedData, this.keyPair.privateKey).toString('base64url'),
      userHandle: this.userHandle,
    });
  }

  private createClientData(type: string, challenge: string) {
    return Buffer.from(JSON.stringify({ type, challenge, origin: this.origin }));
  }

  private createAuthenticatorData(rpId: string, extraFlags = 0) {
    const flags = USER_PRESENT_FLAG | (this.verifiesUser ? USER_VERIFIED_FLAG : 0) | extraFlags;
    return Buffer.concat([hash('sha256', rpId, 'buffer'), Buffer.from([flags, 0, 0, 0, 0])]);
  }

  private wrapResponse(response: object) {
    const id = this.credentialId.toString('base64url');
    return { id, rawId: id, type: 'public-key', response, clientExtensionResults: {} };
  }
}
