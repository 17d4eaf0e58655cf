import { MAX_CHECKPOINT_COUNT } from '@waypact/core';
import { createCheckpoint } from '@waypact/dev/testing/test-plans';
import { describe, expect, it, vi } from 'vitest';

import { applyCheckpointEdits, EMPTY_EDITS, hasEdits } from '@/sync/checkpoint-forms/checkpoint-edits';
import { insertCheckpoint, moveCheckpoint } from '@/features/plan-editor/checkpoint-operations';
import { TimelineViewport } from '@/features/plan-editor/timeline-viewport';

describe('checkpoint edits', () => {
  it('keeps untouched fields and merges photo changes into the latest photos', () => {
    const latest = createCheckpoint({ name: 'Renamed', notes: 'Old', photoKeys: ['first', 'incoming'] });
    const edits = { ...EMPTY_EDITS, notes: '', addedPhotoKeys: ['added'], removedPhotoKeys: ['first'] };
    expect(applyCheckpointEdits(latest, edits)).toEqual({ ...latest, notes: '', photoKeys: ['incoming', 'added'] });
  });

  it('counts an emptied field as an edit', () => {
    expect([hasEdits(EMPTY_EDITS), hasEdits({ ...EMPTY_EDITS, notes: '' })]).toEqual([false, true]);
  });
});

describe('checkpoint operations', () => {
  const [first, second] = [createCheckpoint(), createCheckpoint()];

  it('tolerates a list that an incoming version has changed', () => {
    expect(moveCheckpoint([first], second.id, 0)).toEqual([first]);
    expect(moveCheckpoint([first, second], first.id, 5)).toEqual([second, first]);
    expect(insertCheckpoint([first, second], second, 0)).toEqual([first, second]);
  });

  it('reorders a list that a merge took past the limit, and refuses to extend a full one', () => {
    const checkpoints = Array.from({ length: MAX_CHECKPOINT_COUNT }, () => createCheckpoint());
    expect(moveCheckpoint([...checkpoints, first], first.id, 0)[0]).toBe(first);
    expect(() => insertCheckpoint(checkpoints, first, 0)).toThrow(RangeError);
  });
});

describe('TimelineViewport', () => {
  const rowIds = Array.from({ length: 50 }, (_, index) => `row-${index}`);

  /** Rows are 100 high, and the viewport 500. */
  function createViewport(scrollOffset) {
    const viewport = new TimelineViewport(rowIds);
    const scrollView = vi.fn();
    viewport.attachScrollView(scrollView);
    viewport.setViewportHeight(500);
    viewport.setContentHeight(5000);
    for (const rowId of [...rowIds, 'added']) viewport.setRowHeight(rowId, 100);
    viewport.setScrollOffset(scrollOffset);
    return { viewport, scrollView };
  }

  it('reports the rows near the viewport as visible', () => {
    expect(createViewport(2000).viewport.store.getState()).toMatchObject({ firstIndex: 16, lastIndex: 28 });
  });

  it.each([
    ['a row is added above', ['added', ...rowIds], [[2100]]],
    ['rows above are removed', rowIds.slice(2), [[1800]]],
    ['a row is added below', [...rowIds, 'added'], []],
    ['the first visible row moves to the top', ['row-20', ...rowIds.toSpliced(20, 1)], []],
  ])('keeps the visible rows stationary when %s', (_description, nextRowIds, expectedCalls) => {
    const { viewport, scrollView } = createViewport(2000);
    viewport.setRowIds(nextRowIds);
    expect(scrollView.mock.calls).toEqual(expectedCalls);
  });

  it('compensates for a row that grows above the viewport only', () => {
    const { viewport, scrollView } = createViewport(2000);
    viewport.setRowHeight('row-21', 180);
    viewport.setRowHeight('row-3', 160);
    expect(scrollView.mock.calls).toEqual([[2060]]);
  });

  it('scrolls to an added row once the content has grown', () => {
    const { viewport, scrollView } = createViewport(0);
    viewport.scrollToRow('added');
    viewport.setRowIds([...rowIds, 'added']);
    viewport.setScrollOffset(4500);
    scrollView.mockClear();
    viewport.setContentHeight(5100);
    expect(scrollView.mock.calls).toEqual([[4600]]);
  });
});
