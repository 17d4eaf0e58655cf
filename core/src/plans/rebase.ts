import { MAX_CHECKPOINT_PHOTO_COUNT } from '../schemas/limits';
import type { Checkpoint, CheckpointField, PlanContent } from '../schemas/plans';
import { diffPlans, indexCheckpoints } from './diff';
import { listChangedFields, PROPERTIES_BY_FIELD } from './fields';

export type MergeSide = 'draft' | 'latest';

/** A change that both sides made differently. `id` is stable between calls; a deleted checkpoint is undefined. */
export type MergeConflict = { id: string } & (
  | ({ kind: 'title' } & Record<MergeSide, string>)
  | ({ kind: CheckpointField } & Record<MergeSide, Checkpoint>)
  | ({ kind: 'index'; name: string } & Record<MergeSide, number>)
  | ({ kind: 'deletion'; base: Checkpoint } & Record<MergeSide, Checkpoint | undefined>)
);

/** The chosen side by conflict ID. */
export type ConflictResolutions = Record<string, MergeSide>;

export type MergeInputs = Record<MergeSide | 'base', PlanContent>;

type ConflictResolver = (conflict: MergeConflict, defaultSide?: MergeSide) => MergeSide;

/** Applies the draft's additions and removals to `latest`. Returns undefined if the result exceeds the limit. */
function mergePhotoKeys(baseKeys: string[], draftKeys: string[], latestKeys: string[]): string[] | undefined {
  const photoKeys = [...new Set([...latestKeys, ...draftKeys])].filter(
    (key) => !baseKeys.includes(key) || (draftKeys.includes(key) && latestKeys.includes(key)),
  );
  return photoKeys.length <= MAX_CHECKPOINT_PHOTO_COUNT ? photoKeys : undefined;
}

/** `base` is undefined if both sides added the checkpoint, as they do by restoring the same version. */
function mergeFields(
  base: Checkpoint | undefined,
  draft: Checkpoint,
  latest: Checkpoint,
  resolveConflict: ConflictResolver,
): Checkpoint {
  const merged = { ...latest };
  for (const field of listChangedFields(latest, draft)) {
    if (base && !listChangedFields(base, draft).includes(field)) continue;
    if (!base || listChangedFields(base, latest).includes(field)) {
      const photoKeys = field === 'photos' && mergePhotoKeys(base?.photoKeys ?? [], draft.photoKeys, latest.photoKeys);
      if (photoKeys) {
        merged.photoKeys = photoKeys;
        continue;
      }
      if (resolveConflict({ id: `${draft.id}/${field}`, kind: field, draft, latest }) === 'latest') continue;
    }
    for (const property of PROPERTIES_BY_FIELD[field]) Object.assign(merged, { [property]: draft[property] });
  }
  return merged;
}

/** Returns the checkpoints that remain after the merge, by ID. */
function mergeCheckpoints(inputs: MergeInputs, resolveConflict: ConflictResolver): Map<string, Checkpoint> {
  const baseById = indexCheckpoints(inputs.base.checkpoints);
  const draftById = indexCheckpoints(inputs.draft.checkpoints);
  const latestById = indexCheckpoints(inputs.latest.checkpoints);

  function mergeCheckpoint(id: string): Checkpoint | undefined {
    const base = baseById.get(id);
    const sides = { draft: draftById.get(id), latest: latestById.get(id) };
    if (sides.draft && sides.latest) return mergeFields(base, sides.draft, sides.latest, resolveConflict);
    const presentSide = sides.draft ? 'draft' : 'latest';
    if (!base) return sides[presentSide];
    if (listChangedFields(base, sides[presentSide]!).length === 0) return undefined;
    return sides[resolveConflict({ id: `${id}/deletion`, kind: 'deletion', base, ...sides }, presentSide)];
  }
  const ids = new Set([...latestById.keys(), ...draftById.keys()]);
  return indexCheckpoints([...ids].flatMap((id) => mergeCheckpoint(id) ?? []));
}

/** Returns the resulting index of each checkpoint that `content` added or moved. */
function indexInsertions(base: PlanContent, content: PlanContent): Map<string, number> {
  const { added = [], moved = [] } = diffPlans(base, content);
  return new Map([
    ...added.map(({ checkpoint, index }) => [checkpoint.id, index] as const),
    ...moved.map(({ id, index }) => [id, index] as const),
  ]);
}

/** Takes the order of `latest`, and inserts what the draft added, moved or kept after its predecessor in the draft. */
function mergeOrder(
  { base, draft, latest }: MergeInputs,
  mergedById: Map<string, Checkpoint>,
  resolveConflict: ConflictResolver,
): string[] {
  const draftInsertions = indexInsertions(base, draft);
  const latestInsertions = indexInsertions(base, latest);
  for (const [id, { name }] of mergedById) {
    const draftIndex = draftInsertions.get(id);
    const latestIndex = latestInsertions.get(id);
    if (draftIndex === undefined || latestIndex === undefined) continue;
    const isDraftChosen =
      draftIndex !== latestIndex &&
      resolveConflict({ id: `${id}/index`, kind: 'index', name, draft: draftIndex, latest: latestIndex }) === 'draft';
    (isDraftChosen ? latestInsertions : draftInsertions).delete(id);
  }

  const order = latest.checkpoints.map(({ id }) => id).filter((id) => mergedById.has(id) && !draftInsertions.has(id));
  let insertionIndex = 0;
  for (const { id } of draft.checkpoints) {
    // A checkpoint that `latest` moved is no anchor: it would take the draft's insertions with it.
    if (!mergedById.has(id) || latestInsertions.has(id)) continue;
    if (!order.includes(id)) {
      while (latestInsertions.has(order[insertionIndex]!)) insertionIndex += 1;
      order.splice(insertionIndex, 0, id);
    }
    insertionIndex = order.indexOf(id) + 1;
  }
  return order;
}

/**
 * Merges `draft` and `latest`, which both derive from `base`, by checkpoint and field. A conflict that `resolutions`
 * omits takes the draft's value, and keeps a checkpoint that one side edited and the other deleted.
 */
export function rebaseDraft(
  inputs: MergeInputs,
  resolutions: ConflictResolutions = {},
): { content: PlanContent; conflicts: MergeConflict[] } {
  const conflicts: MergeConflict[] = [];
  function resolveConflict(conflict: MergeConflict, defaultSide: MergeSide = 'draft'): MergeSide {
    conflicts.push(conflict);
    return resolutions[conflict.id] ?? defaultSide;
  }

  const { base, draft, latest } = inputs;
  let titleSide: MergeSide = draft.title === base.title ? 'latest' : 'draft';
  if (new Set([base.title, draft.title, latest.title]).size === 3) {
    titleSide = resolveConflict({ id: 'title', kind: 'title', draft: draft.title, latest: latest.title });
  }
  const mergedById = mergeCheckpoints(inputs, resolveConflict);
  const checkpoints = mergeOrder(inputs, mergedById, resolveConflict).map((id) => mergedById.get(id)!);
  return { content: { title: inputs[titleSide].title, checkpoints }, conflicts };
}
