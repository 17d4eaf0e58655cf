import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { indexCheckpoints, listChangedFields, planContentSchema, prepareRestoration, rebaseDraft } from '../src';
import { createContent, planContentArbitrary } from './plan-contents';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 400 };
const inputsArbitrary = fc.record({
  base: planContentArbitrary,
  draft: planContentArbitrary,
  latest: planContentArbitrary,
});
const sideArbitrary = fc.constantFrom('draft', 'latest');

function listIds({ checkpoints }) {
  return checkpoints.map(({ id }) => id);
}

/** Resolves every conflict in favour of `side`. */
function rebasePreferring(inputs, side) {
  return rebaseDraft(inputs, Object.fromEntries(rebaseDraft(inputs).conflicts.map(({ id }) => [id, side])));
}

describe('rebaseDraft properties', () => {
  it('returns the changed side without conflicts if the other is unchanged or equal', () => {
    fc.assert(
      fc.property(planContentArbitrary, planContentArbitrary, (base, content) => {
        const expected = { content, conflicts: [] };
        expect(rebaseDraft({ base, draft: content, latest: base })).toEqual(expected);
        expect(rebaseDraft({ base, draft: base, latest: content })).toEqual(expected);
        expect(rebaseDraft({ base, draft: content, latest: content })).toEqual(expected);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('duplicates no checkpoint or photo', () => {
    fc.assert(
      fc.property(inputsArbitrary, sideArbitrary, (inputs, side) => {
        expect(planContentSchema.safeParse(rebaseDraft(inputs).content).error).toBeUndefined();
        expect(planContentSchema.safeParse(rebasePreferring(inputs, side).content).error).toBeUndefined();
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('keeps every edit of both sides, except where a reported conflict was resolved against it', () => {
    fc.assert(
      fc.property(inputsArbitrary, sideArbitrary, sideArbitrary, (inputs, preferredSide, side) => {
        const { content, conflicts } = rebasePreferring(inputs, preferredSide);
        const overriddenIds = side === preferredSide ? [] : conflicts.map(({ id }) => id);
        const baseById = indexCheckpoints(inputs.base.checkpoints);
        const mergedById = indexCheckpoints(content.checkpoints);

        if (inputs[side].title !== inputs.base.title && !overriddenIds.includes('title')) {
          expect(content.title).toBe(inputs[side].title);
        }
        for (const id of baseById.keys()) {
          const isDeleted = !listIds(inputs[side]).includes(id) && !overriddenIds.includes(`${id}/deletion`);
          if (isDeleted) expect(mergedById.has(id)).toBe(false);
        }
        for (const checkpoint of inputs[side].checkpoints) {
          if (overriddenIds.includes(`${checkpoint.id}/deletion`)) continue;
          const base = baseById.get(checkpoint.id);
          const merged = mergedById.get(checkpoint.id);
          for (const field of base ? listChangedFields(base, checkpoint) : ['name', 'location', 'notes', 'photos']) {
            if (overriddenIds.includes(`${checkpoint.id}/${field}`)) continue;
            if (field !== 'photos') {
              expect(listChangedFields(checkpoint, merged)).not.toContain(field);
              continue;
            }
            const baseKeys = base?.photoKeys ?? [];
            for (const key of [...baseKeys, ...checkpoint.photoKeys]) {
              const isPresent = checkpoint.photoKeys.includes(key);
              if (isPresent !== baseKeys.includes(key)) expect(merged.photoKeys.includes(key)).toBe(isPresent);
            }
          }
        }
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('keeps the order of the only side that moved checkpoints', () => {
    fc.assert(
      fc.property(
        fc.shuffledSubarray([...'ABCDEFxy']),
        fc.subarray([...'uABvCDEFw']),
        sideArbitrary,
        (movedIds, stationaryIds, movingSide) => {
          const sides = { draft: createContent(stationaryIds), latest: createContent(stationaryIds) };
          const inputs = { base: createContent('ABCDEF'), ...sides, [movingSide]: createContent(movedIds) };
          const mergedIds = listIds(rebaseDraft(inputs).content);
          expect(mergedIds.filter((id) => movedIds.includes(id))).toEqual(
            movedIds.filter((id) => mergedIds.includes(id)),
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe('rebaseDraft', () => {
  it.each([
    ['two appended checkpoints', 'ABCDx', 'ABCDy', 'ABCDyx'],
    ['an insertion after a deleted checkpoint', 'ABxCD', 'ACD', 'AxCD'],
    ['an insertion after a moved checkpoint', 'ABCDx', 'DABC', 'DABCx'],
    ['two different moves', 'BCDA', 'ADBC', 'DBCA'],
    ['a move of a deleted checkpoint', 'DABC', 'ABC', 'ABC'],
  ])('merges %s', (_description, draftIds, latestIds, expectedIds) => {
    const inputs = { base: createContent('ABCD'), draft: createContent(draftIds), latest: createContent(latestIds) };
    expect(rebaseDraft(inputs)).toEqual({ content: createContent(expectedIds), conflicts: [] });
  });

  it('reports both indexes of a checkpoint that both sides moved', () => {
    const inputs = { base: createContent('ABCD'), draft: createContent('DABC'), latest: createContent('ADBC') };
    expect(rebaseDraft(inputs).conflicts).toEqual([{ id: 'D/index', kind: 'index', name: 'D', draft: 0, latest: 1 }]);
    expect(rebasePreferring(inputs, 'draft').content).toEqual(inputs.draft);
    expect(rebasePreferring(inputs, 'latest').content).toEqual(inputs.latest);
  });

  it('reports only the field that both sides changed', () => {
    const inputs = {
      base: createContent('A'),
      draft: createContent('A', { A: { notes: 'Bring water', name: 'Hut' } }),
      latest: createContent('A', { A: { notes: 'Closed', lat: 48 } }),
    };
    const { content, conflicts } = rebasePreferring(inputs, 'latest');
    expect(conflicts).toMatchObject([{ kind: 'notes', draft: { notes: 'Bring water' }, latest: { notes: 'Closed' } }]);
    expect(content.checkpoints).toMatchObject([{ name: 'Hut', notes: 'Closed', lat: 48 }]);
  });

  it('reports photos as a conflict when their union exceeds the limit', () => {
    const { conflicts } = rebaseDraft({
      base: createContent('A'),
      draft: createContent('A', { A: { photoKeys: [...'123'] } }),
      latest: createContent('A', { A: { photoKeys: [...'456'] } }),
    });
    expect(conflicts).toMatchObject([{ kind: 'photos' }]);
  });
});

describe('prepareRestoration', () => {
  it('omits deleted photos and keeps those whose upload is pending', () => {
    const version = {
      ...createContent('A', { A: { photoKeys: ['stored', 'deleted', 'pending'] } }),
      missingPhotoKeys: ['deleted', 'pending'],
    };
    expect(prepareRestoration(version, createContent('B', { B: { photoKeys: ['pending'] } }))).toMatchObject({
      checkpoints: [{ id: 'A', photoKeys: ['stored', 'pending'] }],
      deletedPhotoCount: 1,
    });
  });
});
