import { type Checkpoint, type CheckpointField, checkpointFieldSchema } from '../schemas/plans';

export const PROPERTIES_BY_FIELD: Record<CheckpointField, (keyof Checkpoint)[]> = {
  name: ['name'],
  location: ['lat', 'lon'],
  notes: ['notes'],
  photos: ['photoKeys'],
};

/** Returns the fields that have a property for which `predicate` holds. */
export function filterFields(predicate: (property: keyof Checkpoint) => boolean): CheckpointField[] {
  return checkpointFieldSchema.options.filter((field) => PROPERTIES_BY_FIELD[field].some(predicate));
}

export function listChangedFields(before: Checkpoint, after: Checkpoint): CheckpointField[] {
  return filterFields((property) => String(before[property]) !== String(after[property]));
}
