import * as z from 'zod';

import { normalizeTypedCode, PUBLIC_ID_LENGTH, publicUserSchema } from './accounts';
import { idSchema, textSchema, timestampSchema } from './common';
import { grantableRoleSchema, roleSchema } from './plans';

const invitationStateSchema = z.enum(['pending', 'accepted', 'declined', 'revoked', 'expired']);
export type InvitationState = z.infer<typeof invitationStateSchema>;

export const invitationSchema = z.object({
  id: idSchema,
  planId: idSchema,
  fromId: idSchema,
  /** Null for a QR invitation. */
  toId: idSchema.nullable(),
  role: grantableRoleSchema,
  state: invitationStateSchema,
  expiresAt: timestampSchema,
  title: z.string(),
  ownerName: z.string(),
  /** Owner only, invitations by ID only. */
  invitee: publicUserSchema.optional(),
  /** Owner only, QR invitations only. */
  token: z.string().optional(),
});
export type Invitation = z.infer<typeof invitationSchema>;

const typedPublicIdSchema = textSchema.max(64).overwrite(normalizeTypedCode).min(1);

/** Without `publicId`, creates a QR invitation. A `publicId` of the wrong length is unknown, not invalid. */
export const createInvitationSchema = z.object({
  role: grantableRoleSchema.default('view'),
  publicId: typedPublicIdSchema.optional(),
});
export type CreateInvitationRequest = z.infer<typeof createInvitationSchema>;

/** The form also checks the length, so that an incomplete ID does not consume the invitation quota. */
export const inviteeFormSchema = z.object({ publicId: typedPublicIdSchema.length(PUBLIC_ID_LENGTH) });

/** A QR token is 192 random bits in base64url. */
export const INVITATION_TOKEN_PATTERN = /^[\w-]{32}$/;
export const invitationTokenSchema = z.object({ token: textSchema.trim().min(1).max(512) });

export const invitationPreviewSchema = z.object({
  title: z.string(),
  ownerName: z.string(),
  role: grantableRoleSchema,
  /** Present when the caller is already a member; redeeming then changes nothing. */
  membership: z.object({ planId: idSchema, role: roleSchema }).optional(),
});
export type InvitationPreview = z.infer<typeof invitationPreviewSchema>;
