import { act, fireEvent, screen } from 'expo-router/testing-library';

import { planModule } from '@/sync/plans/plan-module';

import { renderApp, TEST_PROFILE } from '../support/render-app';

const PLAN_ID = '00000000-0000-4000-8000-0000000000f1';
const PLAN_PATH = `/plans/${PLAN_ID}`;
const EDITOR_ID = '00000000-0000-4000-8000-0000000000b2';
const TIMESTAMP = '2026-01-01T09:00:00.000Z';
const [BRIDGE, LAKE_HUT] = ['Bridge', 'Lake hut'].map((name, index) => ({
  id: `00000000-0000-4000-8000-0000000000c${index}`,
  name,
  lat: 47 + index / 100,
  lon: 9,
  notes: '',
  photoKeys: [],
}));
const PLAN = {
  id: PLAN_ID,
  ownerId: TEST_PROFILE.id,
  title: 'Ridge weekend',
  checkpoints: [BRIDGE, LAKE_HUT],
  version: 1,
  stateVersion: 2,
  status: 'draft',
  startedAt: null,
  endedAt: null,
  startLocation: null,
  updatedAt: TIMESTAMP,
  updatedBy: TEST_PROFILE.id,
  role: 'owner',
  warningAcceptedAt: null,
  members: [
    { userId: TEST_PROFILE.id, publicId: 'ANA23456', displayName: 'Ana', role: 'owner' },
    { userId: EDITOR_ID, publicId: 'BEN23456', displayName: 'Ben', role: 'edit' },
  ].map((member) => ({ ...member, avatarUrl: null, joinedAt: TIMESTAMP, deliveredVersion: 1 })),
};
const SECOND_VERSION = {
  ...PLAN,
  version: 2,
  updatedBy: EDITOR_ID,
  checkpoints: [BRIDGE, { ...LAKE_HUT, notes: 'Closed' }],
};
const SUMMARIES = [
  { version: 1, authorId: TEST_PROFILE.id, authorName: 'Ana', createdAt: TIMESTAMP, changes: [] },
  {
    version: 2,
    authorId: EDITOR_ID,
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

async function renderWithPlan(url, plan) {
  const { account } = await renderApp(url, {
    responses,
    prepareAccount: (openedAccount) => openedAccount.getModule(planModule).storePlan(plan),
  });
  return account.getModule(planModule);
}

it('announces an incoming version, and merges it into the draft after a choice', async () => {
  const plans = await renderWithPlan(PLAN_PATH, PLAN);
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
  const plans = await renderWithPlan(`${PLAN_PATH}/history`, SECOND_VERSION);
  expect(await screen.findByText('Changed the notes of Lake hut')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Created the plan'));
  fireEvent.press(await screen.findByText('Restore'));
  expect(await screen.findByText('Unsaved changes')).toBeOnTheScreen();
  expect(plans.listUnsentContents(PLAN_ID)).toEqual([{ title: PLAN.title, checkpoints: PLAN.checkpoints }]);
});

it('explains to a viewer why the history is unavailable', async () => {
  await renderWithPlan(`${PLAN_PATH}/history`, { ...PLAN, role: 'view' });
  expect(await screen.findByText('History is for editors')).toBeOnTheScreen();
});
