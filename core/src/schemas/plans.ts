import * as z from 'zod';

import { publicUserSchema } from './accounts';
import { coordinatesSchema, createNameSchema, idSchema, textSchema, timestampSchema, versionSchema } from './common';
import { MAX_CHECKPOINT_COUNT, MAX_CHECKPOINT_PHOTO_COUNT, MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from './limits';

function hasUniqueValues(values: string[]): boolean {
  return new Set(values).size === values.length;
}

export const roleSchema = z.enum(['owner', 'edit', 'view']);
export type Role = z.infer<typeof roleSchema>;
export const grantableRoleSchema = roleSchema.exclude(['owner']);
export type GrantableRole = z.infer<typeof grantableRoleSchema>;

const planStatusSchema = z.enum(['draft', 'active', 'ended']);
export type PlanStatus = z.infer<typeof planStatusSchema>;

export const planTitleSchema = createNameSchema(MAX_NAME_LENGTH);

export const checkpointSchema = z.object({
  id: idSchema,
  name: createNameSchema(MAX_NAME_LENGTH),
  ...coordinatesSchema.shape,
  notes: textSchema.max(MAX_NOTES_LENGTH),
  photoKeys: z.array(idSchema).max(MAX_CHECKPOINT_PHOTO_COUNT).refine(hasUniqueValues, 'must be unique'),
});
export type Checkpoint = z.infer<typeof checkpointSchema>;

/** `checkpointSchema` has no defaults, because they would erase the fields that an `edited` entry of a diff omits. */
const checkpointInputSchema = checkpointSchema.extend({
  notes: checkpointSchema.shape.notes.default(''),
  photoKeys: checkpointSchema.shape.photoKeys.default([]),
});

const checkpointListSchema = z
  .array(checkpointInputSchema)
  .max(MAX_CHECKPOINT_COUNT)
  .refine((checkpoints) => hasUniqueValues(checkpoints.map(({ id }) => id)), 'checkpoint IDs must be unique');

/** The versioned part of a plan. */
export const planContentSchema = z.object({ title: planTitleSchema, checkpoints: checkpointListSchema });
export type PlanContent = z.infer<typeof planContentSchema>;

export const memberSchema = publicUserSchema.extend({
  role: roleSchema,
  joinedAt: timestampSchema,
  /** The highest version that one of the member's devices has stored; 0 before the first. */
  deliveredVersion: z.int(),
});
export type Member = z.infer<typeof memberSchema>;

export const planSchema = planContentSchema.extend({
  id: idSchema,
  ownerId: idSchema,
  version: versionSchema,
  stateVersion: versionSchema,
  status: planStatusSchema,
  startedAt: timestampSchema.nullable(),
  endedAt: timestampSchema.nullable(),
  /** The owner's location at the start; null before it, and from 24 h after the end. */
  startLocation: coordinatesSchema.nullable(),
  updatedAt: timestampSchema,
  /** Null when the author's account is deleted. */
  updatedBy: idSchema.nullable(),
  /** The caller's role. */
  role: roleSchema,
  /** The caller's PlanAck. */
  warningAcceptedAt: timestampSchema.nullable(),
  members: z.array(memberSchema),
});
export type Plan = z.infer<typeof planSchema>;

const checkpointIndexSchema = z.int().min(0).lt(MAX_CHECKPOINT_COUNT);

/** The difference between two versions. Each `index` refers to the resulting list. */
export const planDiffSchema = z
  .object({
    title: planTitleSchema,
    removedIds: z.array(idSchema).max(MAX_CHECKPOINT_COUNT),
    added: z
      .array(z.object({ index: checkpointIndexSchema, checkpoint: checkpointInputSchema }))
      .max(MAX_CHECKPOINT_COUNT),
    moved: z.array(z.object({ index: checkpointIndexSchema, id: idSchema })).max(MAX_CHECKPOINT_COUNT),
    edited: z.array(checkpointSchema.partial().required({ id: true })).max(MAX_CHECKPOINT_COUNT),
  })
  .partial();
export type PlanDiff = z.infer<typeof planDiffSchema>;

export const checkpointFieldSchema = z.enum(['name', 'location', 'notes', 'photos']);
export type CheckpointField = z.infer<typeof checkpointFieldSchema>;

const changedCheckpointShape = { checkpointId: idSchema, name: z.string() };

/** One line of a change summary. */
const planChangeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('retitled'), title: z.string() }),
  z.object({ kind: z.literal('added'), ...changedCheckpointShape, index: z.int() }),
  z.object({ kind: z.literal('moved'), ...changedCheckpointShape, index: z.int() }),
  z.object({ kind: z.literal('removed'), ...changedCheckpointShape }),
  z.object({
    kind: z.literal('edited'),
    ...changedCheckpointShape,
    previousName: z.string(),
    fields: z.array(checkpointFieldSchema),
  }),
]);
export type PlanChange = z.infer<typeof planChangeSchema>;

export const planVersionSummarySchema = z.object({
  version: versionSchema,
  /** Null when the author's account is deleted, or an operator removed reported content. */
  authorId: idSchema.nullable(),
  authorName: z.string().nullable(),
  /** Set if an operator saved this version to remove reported content. */
  isModeration: z.literal(true).optional(),
  createdAt: timestampSchema,
  /** Empty for version 1 and for the version at which the caller joined. */
  changes: z.array(planChangeSchema),
});
export type PlanVersionSummary = z.infer<typeof planVersionSummarySchema>;

export const planVersionSchema = planVersionSummarySchema.extend({
  ...planContentSchema.shape,
  /** Keys in `checkpoints` for which the server stores no photo. */
  missingPhotoKeys: z.array(idSchema),
});
export type PlanVersion = z.infer<typeof planVersionSchema>;

export const planParamsSchema = z.object({ planId: idSchema });

export const createPlanSchema = planContentSchema.extend({ id: idSchema });
export type CreatePlanRequest = z.infer<typeof createPlanSchema>;

const saveIdentitySchema = z.object({ saveId: idSchema, version: versionSchema });

export const savePlanSchema = saveIdentitySchema.extend({
  checkpoints: checkpointListSchema,
  title: planTitleSchema.optional(),
  overwrite: z.boolean().optional(),
  /** With `overwrite`: the only version that the save may replace. */
  overwrittenVersion: versionSchema.optional(),
});
export type SavePlanRequest = z.infer<typeof savePlanSchema>;

/** `PATCH /plans/:planId`: a save that carries only the difference from `version`. */
export const patchPlanSchema = saveIdentitySchema.extend({ diff: planDiffSchema });
export type PatchPlanRequest = z.infer<typeof patchPlanSchema>;

export const planSaveEventSchema = patchPlanSchema.extend(planParamsSchema.shape);

/** The payload of `plan:updated` and the response of `PATCH /plans/:planId`. `change` applies to `version - 1`. */
export const planUpdateSchema = z.object({
  planId: idSchema,
  version: versionSchema,
  change: z.object({ diff: planDiffSchema, updatedAt: timestampSchema, updatedBy: idSchema.nullable() }).optional(),
});
export type PlanUpdate = z.infer<typeof planUpdateSchema>;

export const planReceiptSchema = z.object({ planId: idSchema, version: versionSchema });
export type PlanReceipt = z.infer<typeof planReceiptSchema>;
