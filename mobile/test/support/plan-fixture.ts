import { createCheckpoint } from '@waypact/dev/testing/test-plans';

import { planModule } from '@/sync/plans/plan-module';

import { renderApp, TEST_PROFILE } from './render-app';

export const PLAN_ID = '00000000-0000-4000-8000-0000000000f1';
export const PLAN_PATH = `/plans/${PLAN_ID}`;
export const FRIEND_ID = '00000000-0000-4000-8000-0000000000b2';
export const CHECKPOINTS = ['Harbour', 'Lake hut'].map((name, index) =>
  createCheckpoint({ name, lat: 47.1 + index / 100 }),
);

const MEMBER_FIELDS = { avatarUrl: null, joinedAt: TEST_PROFILE.createdAt, deliveredVersion: 0 };
export const ANA = { ...MEMBER_FIELDS, userId: TEST_PROFILE.id, publicId: TEST_PROFILE.publicId, displayName: 'Ana' };
export const BEN = { ...MEMBER_FIELDS, userId: FRIEND_ID, publicId: 'BEN23456', displayName: 'Ben' };

/** A plan in which the signed-in user has `role`, and Ben is the owner or else an editor. */
export function createPlan(role, fields = {}) {
  return {
    id: PLAN_ID,
    title: 'Ridge weekend',
    checkpoints: CHECKPOINTS,
    ownerId: role === 'owner' ? ANA.userId : BEN.userId,
    version: 1,
    stateVersion: 1,
    status: 'draft',
    startedAt: null,
    endedAt: null,
    startLocation: null,
    updatedAt: TEST_PROFILE.createdAt,
    updatedBy: BEN.userId,
    warningAcceptedAt: null,
    role,
    members: [
      { ...ANA, role },
      { ...BEN, role: role === 'owner' ? 'edit' : 'owner' },
    ],
    ...fields,
  };
}

/** Renders `url` on a device that has stored `plan`. */
export async function renderWithPlan(url, plan, options = {}) {
  const runtime = await renderApp(url, {
    ...options,
    prepareAccount: (account) => account.getModule(planModule).storePlan(plan),
  });
  return { ...runtime, plans: runtime.account.getModule(planModule) };
}
