import { act, fireEvent, screen } from 'expo-router/testing-library';

import { CHECKPOINTS, createPlan, FRIEND_ID, PLAN_ID, PLAN_PATH, renderWithPlan } from '../../support/plan-fixture';
import { TEST_PROFILE } from '../../support/render-app';

const TIMESTAMP = '2026-01-01T09:00:00.000Z';
const [HARBOUR, LAKE_HUT] = CHECKPOINTS;
const PLAN = createPlan('owner', { stateVersion: 2 });
const SECOND_VERSION = {
  ...PLAN,
  version: 2,
  updatedBy: FRIEND_ID,
  checkpoints: [HARBOUR, { ...LAKE_HUT, notes: 'Closed' }],
};
const SUMMARIES = [
  { version: 1, authorId: TEST_PROFILE.id, authorName: 'Ana', createdAt: TIMESTAMP, changes: [] },
  {
    version: 2,
    authorId: FRIEND_ID,
    authorName: 'Ben',
    createdAt: TIMESTAMP,
    changes: [
      { kind: 'edited', checkpointId: LAKE_HUT.id, name: 'Lake hut', previousName: 'Lake hut', fields: ['notes'] },
    ],
  },
];
const responses = {
  [`GET ${PLAN_PATH}/changes`]: { items: SUMMARIES.slice(1) },
  [`GET ${PLAN_PATH}/versions`]: () => ({ items: [...SUMMARIES] }),
  [`GET ${PLAN_PATH}/versions/1`]: { ...SUMMARIES[0], ...PLAN, missingPhotoKeys: [] },
};

it('announces an incoming version, and merges it into the draft after a choice', async () => {
  const { plans } = await renderWithPlan(PLAN_PATH, PLAN, { responses });
  const draft = { title: PLAN.title, checkpoints: [{ ...LAKE_HUT, notes: 'Bring water' }] };
  await act(() => plans.updateDraft(PLAN_ID, () => draft));
  await act(() => plans.storePlan(SECOND_VERSION));
  expect(await screen.findByText('Ben changed the notes of Lake hut')).toBeOnTheScreen();
  expect(screen.getByText('Needs review')).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Review'));
  expect(await screen.findByText('Overwrite')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Reload'));
  fireEvent.press(await screen.findByText('Theirs'));
  await act(async () => fireEvent.press(screen.getByText('Apply choices')));
  expect(plans.listUnsentContents(PLAN_ID)).toEqual([{ ...draft, checkpoints: [{ ...LAKE_HUT, notes: 'Closed' }] }]);
  expect(screen.queryByText('Needs review')).toBeNull();
});

it('restores a version from the history into the draft', async () => {
  const { plans } = await renderWithPlan(`${PLAN_PATH}/history`, SECOND_VERSION, { responses });
  expect(await screen.findByText('Changed the notes of Lake hut')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Created the plan'));
  fireEvent.press(await screen.findByText('Restore'));
  expect(await screen.findByText('Unsaved changes')).toBeOnTheScreen();
  expect(plans.listUnsentContents(PLAN_ID)).toEqual([{ title: PLAN.title, checkpoints: PLAN.checkpoints }]);
});

it('explains to a viewer why the history is unavailable', async () => {
  await renderWithPlan(`${PLAN_PATH}/history`, { ...PLAN, role: 'view' }, { responses });
  expect(await screen.findByText('History is for editors')).toBeOnTheScreen();
});
