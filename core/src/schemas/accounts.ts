import * as z from 'zod';

import { createNameSchema, idSchema, timestampSchema } from './common';
import { MAX_DISPLAY_NAME_LENGTH, SIGN_IN_CODE_LENGTH } from './limits';

export const PUBLIC_ID_LENGTH = 8;
/** Excludes the look-alike characters 0, O, 1, I and L. */
export const PUBLIC_ID_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** Removes what typing and pasting add to an ID or code: letter case, full-width forms, spaces, dashes, invisible marks. */
export function normalizeTypedCode(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\s\-\u00AD\u200B-\u2015\u202A-\u202E\u2060-\u2069\u2212]/g, '')
    .toUpperCase();
}

/** Groups a public ID for display: `ABCD-EFGH`. */
export function formatPublicId(publicId: string): string {
  return `${publicId.slice(0, PUBLIC_ID_LENGTH / 2)}-${publicId.slice(PUBLIC_ID_LENGTH / 2)}`;
}

export const displayNameSchema = createNameSchema(MAX_DISPLAY_NAME_LENGTH);

/** The fields of a user that other users may see. */
export const publicUserSchema = z.object({
  userId: idSchema,
  publicId: z.string(),
  displayName: z.string(),
  /** Relative to the server's origin. */
  avatarUrl: z.string().nullable(),
});
export type PublicUser = z.infer<typeof publicUserSchema>;

export const profileSchema = publicUserSchema.omit({ userId: true }).extend({
  id: idSchema,
  createdAt: timestampSchema,
  blockedIds: z.array(idSchema),
  /** False until the user has replaced the default display name. */
  hasDisplayName: z.boolean(),
});
export type Profile = z.infer<typeof profileSchema>;

export const requestCodeSchema = z.object({ email: z.string().trim().toLowerCase().max(254).pipe(z.email()) });
export const verifyCodeSchema = requestCodeSchema.extend({
  code: z.string().overwrite(normalizeTypedCode).length(SIGN_IN_CODE_LENGTH).regex(/^\d+$/),
});
export const signInResponseSchema = z.object({ token: z.string(), profile: profileSchema });
export type SignInResponse = z.infer<typeof signInResponseSchema>;

export const updateProfileSchema = z.object({ displayName: displayNameSchema });
