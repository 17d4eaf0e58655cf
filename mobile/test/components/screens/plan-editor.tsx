import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { createMemoryImageServices, encodeDataUrl } from '../../support/memory-images';
import { CHECKPOINTS, createPlan, PLAN_ID, PLAN_PATH, renderWithPlan } from '../../support/plan-fixture';
import { pressControl } from '../../support/render-app';

async function renderPlan(plan, services = {}) {
  return (await renderWithPlan(PLAN_PATH, plan, { services })).plans;
}

it('edits, reorders and renames offline', async () => {
  const { images } = createMemoryImageServices();
  const plans = await renderPlan(createPlan('owner'), {
    images: { ...images, pickImages: async () => Array(6).fill(encodeDataUrl('photo')) },
  });
  expect(await screen.findAllByTestId('drag-handle', { includeHiddenElements: true })).toHaveLength(2);
  expect(await screen.findByText('Offline · 1.1 km in a straight line')).toBeOnTheScreen();

  await pressControl('Stop 1: Harbour');
  await pressControl('Take photo');
  expect(screen.getByText(/allow the camera/)).toBeOnTheScreen();
  await pressControl('Add photos');
  expect(screen.getByText('A checkpoint can have 5 photos. 1 was left out.')).toBeOnTheScreen();
  await pressControl('Remove photo 5');
  await pressControl('Done');
  await pressControl('Photo 2 of Harbour. Waiting to upload');
  expect(screen.getByText('2 of 4')).toBeOnTheScreen();
  await pressControl('Close photo');

  await pressControl('Options for Harbour');
  await pressControl('Move down');
  await pressControl('Options for Ridge weekend');
  await pressControl('Rename');
  fireEvent.changeText(screen.getByLabelText('Title'), 'Lake weekend');
  await pressControl('Rename');
  await pressControl('Save');
  await waitFor(() => expect(plans.store.getState().plans[PLAN_ID].title).toBe('Lake weekend'));
  const [savedContent, ...otherContents] = plans.listUnsentContents(PLAN_ID);
  expect(savedContent.checkpoints.map(({ name, photoKeys }) => [name, photoKeys.length])).toEqual([
    ['Lake hut', 0],
    ['Harbour', 4],
  ]);
  expect(otherContents).toEqual([]);
});

it('keeps the draft to copy after a demotion, and closes after a removal', async () => {
  const plans = await renderPlan(createPlan('edit'));
  await pressControl('Options for Harbour');
  await pressControl('Delete');
  await act(() => plans.storePlan(createPlan('view', { stateVersion: 2 })));
  expect(screen.getByText('Ben changed your access to view only.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Stop 1: Harbour')).toBeOnTheScreen();
  expect(screen.getByText('Copy')).toBeOnTheScreen();
  expect(screen.queryByText(/^(Save|Add checkpoint)$/)).toBeNull();

  await act(() => plans.removePlan(PLAN_ID));
  expect(await screen.findByText('This plan is no longer available')).toBeOnTheScreen();
});

it('restores a checkpoint that was deleted while its form held typed text', async () => {
  const plans = await renderPlan(createPlan('edit'));
  await pressControl('Stop 1: Harbour');
  fireEvent.changeText(screen.getByLabelText('Notes'), 'Bring towels');
  await act(() => plans.storePlan(createPlan('edit', { version: 2, checkpoints: CHECKPOINTS.slice(1) })));
  expect(screen.getByText(/just deleted this checkpoint/)).toBeOnTheScreen();
  await pressControl('Done');
  expect(plans.listUnsentContents(PLAN_ID)[0].checkpoints).toEqual([
    { ...CHECKPOINTS[0], notes: 'Bring towels' },
    CHECKPOINTS[1],
  ]);
});

it('shows an ended plan read-only to its owner, on the map too', async () => {
  await renderPlan(createPlan('owner', { status: 'ended' }));
  expect(await screen.findByText('This trip has ended')).toBeOnTheScreen();
  await pressControl('Options for Lake hut');
  expect(screen.queryByText('Delete')).toBeNull();
  await pressControl('Show on map');
  expect(screen.getByText('Checkpoint 2 of 2')).toBeOnTheScreen();
  await pressControl('Details');
  expect(screen.getByLabelText('Name')).toHaveProp('readOnly', true);
});
