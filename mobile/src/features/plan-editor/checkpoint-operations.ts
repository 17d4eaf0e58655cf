import { type Checkpoint, MAX_CHECKPOINT_COUNT } from '@waypact/core';

// Operations address checkpoints by ID, because an incoming version can shift indexes after a render.

export const CHECKPOINT_LIMIT_MESSAGE = `A plan can have ${MAX_CHECKPOINT_COUNT} checkpoints. Delete one to add another.`;

/** Does nothing if the list already holds `checkpoint`. Throws a `RangeError` if it is full. */
export function insertCheckpoint(checkpoints: Checkpoint[], checkpoint: Checkpoint, index: number): Checkpoint[] {
  if (checkpoints.some(({ id }) => id === checkpoint.id)) return checkpoints;
  if (checkpoints.length >= MAX_CHECKPOINT_COUNT)
    throw new RangeError(`plan is at maxCheckpointCount=${MAX_CHECKPOINT_COUNT}`);
  return [...checkpoints.slice(0, index), checkpoint, ...checkpoints.slice(index)];
}

export function removeCheckpoint(checkpoints: Checkpoint[], checkpointId: string): Checkpoint[] {
  return checkpoints.filter(({ id }) => id !== checkpointId);
}

export function moveCheckpoint(checkpoints: Checkpoint[], checkpointId: string, targetIndex: number): Checkpoint[] {
  const movedCheckpoints = checkpoints.filter(({ id }) => id === checkpointId);
  const otherCheckpoints = removeCheckpoint(checkpoints, checkpointId);
  return [...otherCheckpoints.slice(0, targetIndex), ...movedCheckpoints, ...otherCheckpoints.slice(targetIndex)];
}
