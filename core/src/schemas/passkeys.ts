import * as z from 'zod';

import { createNameSchema, idSchema, timestampSchema } from './common';
import { MAX_NAME_LENGTH } from './limits';

export const MAX_PASSKEY_COUNT = 20;

const BASE64URL_PATTERN = /^[\w-]+={0,2}$/;
/** WebAuthn bounds a credential ID at 1,023 bytes. */
const credentialIdSchema = z.string().max(1364).regex(BASE64URL_PATTERN);
const binaryFieldSchema = z.string().max(16_384).regex(BASE64URL_PATTERN);
const credentialSchema = z.object({ id: credentialIdSchema, rawId: credentialIdSchema, type: z.literal('public-key') });

/** The fields of a WebAuthn registration response that the server verifies. */
const passkeyAttestationSchema = credentialSchema.extend({
  response: z.object({ clientDataJSON: binaryFieldSchema, attestationObject: binaryFieldSchema }),
});

/** The fields of a WebAuthn authentication response that the server verifies. */
export const passkeyAssertionSchema = credentialSchema.extend({
  response: z.object({
    clientDataJSON: binaryFieldSchema,
    authenticatorData: binaryFieldSchema,
    signature: binaryFieldSchema,
    userHandle: z.string().max(128).nullish(),
  }),
});
export type PasskeyAssertion = z.infer<typeof passkeyAssertionSchema>;

export const createPasskeySchema = z.object({
  name: createNameSchema(MAX_NAME_LENGTH),
  credential: passkeyAttestationSchema,
});
export type CreatePasskeyRequest = z.infer<typeof createPasskeySchema>;

export const passkeySchema = z.object({
  id: idSchema,
  /** Names the device on which the passkey was added. */
  name: z.string(),
  createdAt: timestampSchema,
  lastUsedAt: timestampSchema.nullable(),
});
export type Passkey = z.infer<typeof passkeySchema>;
