import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { applyPlanDiff, diffPlans, PlanDiffError, planDiffSchema, summarizePlanDiff } from '../src';
import { createContent, planContentArbitrary } from './plan-contents';

describe('diffPlans', () => {
  it('produces a diff that turns the first plan into the second after serialization', () => {
    fc.assert(
      fc.property(planContentArbitrary, planContentArbitrary, (before, after) => {
        const diff = planDiffSchema.parse(JSON.parse(JSON.stringify(diffPlans(before, after))));
        expect(applyPlanDiff(before, diff)).toEqual(after);
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('returns an empty diff for equal contents', () => {
    expect(diffPlans(createContent('ABC'), createContent('ABC'))).toEqual({});
  });

  it.each([
    ['BCDA', { id: 'A', index: 3 }],
    ['ADBC', { id: 'D', index: 1 }],
  ])('reports one move for ABCD to %s', (order, expectedMove) => {
    expect(diffPlans(createContent('ABCD'), createContent(order))).toEqual({ moved: [expectedMove] });
  });
});

describe('applyPlanDiff', () => {
  it.each([
    ['an unknown ID', { removedIds: ['Z'] }],
    ['an index past the end', { moved: [{ id: 'A', index: 5 }] }],
    ['a duplicate ID', { added: [{ index: 0, checkpoint: createContent('B').checkpoints[0] }] }],
  ])('rejects %s', (_description, diff) => {
    expect(() => applyPlanDiff(createContent('AB'), diff)).toThrow(PlanDiffError);
  });
});

describe('summarizePlanDiff', () => {
  it('names each changed checkpoint', () => {
    const before = createContent('ABCD');
    const after = createContent('DABE');
    after.checkpoints[0].name = 'Lake hut';
    expect(summarizePlanDiff(before, diffPlans(before, after))).toEqual([
      { kind: 'added', checkpointId: 'E', name: 'E', index: 3 },
      { kind: 'removed', checkpointId: 'C', name: 'C' },
      { kind: 'moved', checkpointId: 'D', name: 'Lake hut', index: 0 },
      { kind: 'edited', checkpointId: 'D', name: 'Lake hut', previousName: 'D', fields: ['name'] },
    ]);
  });
});
