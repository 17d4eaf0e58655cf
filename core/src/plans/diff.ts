import type { Checkpoint, PlanContent, PlanDiff } from '../schemas/plans';

type CheckpointEdit = NonNullable<PlanDiff['edited']>[number];

export function indexCheckpoints(checkpoints: readonly Checkpoint[]): Map<string, Checkpoint> {
  return new Map(checkpoints.map((checkpoint) => [checkpoint.id, checkpoint]));
}

function diffCheckpoint(before: Checkpoint, after: Checkpoint): CheckpointEdit | undefined {
  if (before === after) return undefined;
  const edit: CheckpointEdit = { id: after.id };
  if (before.name !== after.name) edit.name = after.name;
  if (before.lat !== after.lat || before.lon !== after.lon) Object.assign(edit, { lat: after.lat, lon: after.lon });
  if (before.notes !== after.notes) edit.notes = after.notes;
  if (before.photoKeys.join() !== after.photoKeys.join()) edit.photoKeys = after.photoKeys;
  return Object.keys(edit).length > 1 ? edit : undefined;
}

/** Returns a longest increasing subsequence of `values`, by patience sorting. */
function findIncreasingSubsequence(values: readonly number[]): Set<number> {
  const tails: number[] = [];
  const predecessors = new Map<number, number | undefined>();
  for (const value of values) {
    let length = tails.length;
    while (length > 0 && tails[length - 1]! > value) length -= 1;
    predecessors.set(value, tails[length - 1]);
    tails[length] = value;
  }
  const subsequence = new Set<number>();
  for (let value = tails.at(-1); value !== undefined; value = predecessors.get(value)) subsequence.add(value);
  return subsequence;
}

/** Returns the diff that turns `before` into `after`, with the minimum number of moves. Equal contents give `{}`. */
export function diffPlans(before: PlanContent, after: PlanContent): PlanDiff {
  const diff: PlanDiff = {};
  if (before.title !== after.title) diff.title = after.title;

  const unmatchedIndexById = new Map(before.checkpoints.map(({ id }, index) => [id, index]));
  const stationaryIndexes = findIncreasingSubsequence(
    after.checkpoints.map(({ id }) => unmatchedIndexById.get(id)).filter((index) => index !== undefined),
  );
  after.checkpoints.forEach((checkpoint, index) => {
    const previousIndex = unmatchedIndexById.get(checkpoint.id);
    if (previousIndex === undefined) {
      (diff.added ??= []).push({ index, checkpoint });
      return;
    }
    unmatchedIndexById.delete(checkpoint.id);
    if (!stationaryIndexes.has(previousIndex)) (diff.moved ??= []).push({ index, id: checkpoint.id });
    const edit = diffCheckpoint(before.checkpoints[previousIndex]!, checkpoint);
    if (edit) (diff.edited ??= []).push(edit);
  });
  if (unmatchedIndexById.size > 0) diff.removedIds = [...unmatchedIndexById.keys()];
  return diff;
}

export class PlanDiffError extends Error {}

/** Applies `diff` to `base`. Throws `PlanDiffError` if `diff` was not computed from `base`. */
export function applyPlanDiff(base: PlanContent, diff: PlanDiff): PlanContent {
  const checkpoints = base.checkpoints.slice();

  function getIndex(checkpointId: string): number {
    const index = checkpoints.findIndex(({ id }) => id === checkpointId);
    if (index < 0) throw new PlanDiffError(`diff refers to unknown checkpoint id=${checkpointId}`);
    return index;
  }
  function extractCheckpoint(id: string): Checkpoint {
    return checkpoints.splice(getIndex(id), 1)[0]!;
  }

  diff.removedIds?.forEach(extractCheckpoint);
  for (const edit of diff.edited ?? []) {
    const index = getIndex(edit.id);
    checkpoints[index] = { ...checkpoints[index]!, ...edit };
  }
  const insertions = [
    ...(diff.moved ?? []).map(({ id, index }) => ({ index, checkpoint: extractCheckpoint(id) })),
    ...(diff.added ?? []),
  ].sort((first, second) => first.index - second.index);

  for (const { index, checkpoint } of insertions) {
    if (index > checkpoints.length) throw new PlanDiffError(`index=${index} exceeds length=${checkpoints.length}`);
    if (checkpoints.some(({ id }) => id === checkpoint.id)) {
      throw new PlanDiffError(`diff duplicates checkpoint id=${checkpoint.id}`);
    }
    checkpoints.splice(index, 0, checkpoint);
  }
  return { title: diff.title ?? base.title, checkpoints };
}
