import type { Checkpoint, PlanContent, PlanVersion } from '../schemas/plans';

/** Returns the checkpoints of `version` without its deleted photos. */
export function prepareRestoration(
  version: Pick<PlanVersion, 'checkpoints' | 'missingPhotoKeys'>,
  current: PlanContent,
): { checkpoints: Checkpoint[]; deletedPhotoCount: number } {
  // The server deletes no photo that is in use, so a missing one in `current` is still being uploaded.
  const currentKeys = new Set(current.checkpoints.flatMap(({ photoKeys }) => photoKeys));
  const deletedKeys = new Set(version.missingPhotoKeys.filter((key) => !currentKeys.has(key)));
  const checkpoints = version.checkpoints.map((checkpoint) => ({
    ...checkpoint,
    photoKeys: checkpoint.photoKeys.filter((key) => !deletedKeys.has(key)),
  }));
  return { checkpoints, deletedPhotoCount: deletedKeys.size };
}
