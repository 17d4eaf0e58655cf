import { type Checkpoint, checkpointSchema, coordinatesSchema } from '@waypact/core';
import * as z from 'zod';

/**
 * The form holds only the user's changes; `null` marks an untouched field. An incoming version therefore shows in the
 * untouched fields, and submitting cannot revert them.
 */
export const checkpointEditsSchema = z.object({
  name: checkpointSchema.shape.name.nullable(),
  notes: checkpointSchema.shape.notes.nullable(),
  location: coordinatesSchema.nullable(),
  addedPhotoKeys: z.array(z.string()),
  removedPhotoKeys: z.array(z.string()),
});
export type CheckpointEdits = z.infer<typeof checkpointEditsSchema>;

export const EMPTY_EDITS: CheckpointEdits = {
  name: null,
  notes: null,
  location: null,
  addedPhotoKeys: [],
  removedPhotoKeys: [],
};

export function hasEdits(edits: CheckpointEdits): boolean {
  return Object.values(edits).some((value) => (Array.isArray(value) ? value.length > 0 : value !== null));
}

export function applyCheckpointEdits(checkpoint: Checkpoint, edits: CheckpointEdits): Checkpoint {
  return {
    ...checkpoint,
    ...edits.location,
    name: edits.name ?? checkpoint.name,
    notes: edits.notes ?? checkpoint.notes,
    photoKeys: [...new Set([...checkpoint.photoKeys, ...edits.addedPhotoKeys])].filter(
      (photoKey) => !edits.removedPhotoKeys.includes(photoKey),
    ),
  };
}
