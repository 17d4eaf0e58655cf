import type { PlanChange, PlanContent, PlanDiff } from '../schemas/plans';
import { filterFields } from './fields';

/** Lists what `diff`, a result of `diffPlans(base, …)`, changes. Checkpoints carry their resulting names. */
export function summarizePlanDiff(base: PlanContent, diff: PlanDiff): PlanChange[] {
  function getPreviousName(checkpointId: string): string {
    return base.checkpoints.find(({ id }) => id === checkpointId)!.name;
  }
  function getName(checkpointId: string): string {
    return diff.edited?.find(({ id }) => id === checkpointId)?.name ?? getPreviousName(checkpointId);
  }

  const changes: PlanChange[] = diff.title === undefined ? [] : [{ kind: 'retitled', title: diff.title }];
  for (const { checkpoint, index } of diff.added ?? []) {
    changes.push({ kind: 'added', checkpointId: checkpoint.id, name: checkpoint.name, index });
  }
  for (const id of diff.removedIds ?? []) changes.push({ kind: 'removed', checkpointId: id, name: getName(id) });
  for (const { id, index } of diff.moved ?? []) {
    changes.push({ kind: 'moved', checkpointId: id, name: getName(id), index });
  }
  for (const edit of diff.edited ?? []) {
    changes.push({
      kind: 'edited',
      checkpointId: edit.id,
      name: getName(edit.id),
      previousName: getPreviousName(edit.id),
      fields: filterFields((property) => property in edit),
    });
  }
  return changes;
}
