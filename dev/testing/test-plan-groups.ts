import type { Checkpoint, Plan, PlanContent } from '@waypact/core';

import { addTestMember, createCheckpoint, createTestPlan, saveTestPlan } from './test-plans';
import type { TestServer } from './test-server';
import { createTestUser, type TestUser } from './test-users';

interface PlanGroup {
  owner: TestUser;
  editor: TestUser;
  planId: string;
  /** The plan's path in the API and in the app. */
  planPath: string;
  /** The API path of the editor's membership. */
  editorPath: string;
  fetchPlan(user?: TestUser): Promise<Plan>;
  /** Saves a version in which `fields` replace those of the checkpoint at `index`. */
  saveAsOwner(index: number, fields: Partial<Checkpoint>): Promise<void>;
}

/** Creates a plan at version 1 that Ana owns and Ben can edit. */
export async function createPlanGroup(server: TestServer): Promise<PlanGroup> {
  const [owner, editor] = await Promise.all([createTestUser(server, 'Ana'), createTestUser(server, 'Ben')]);
  const checkpoints = ['Trailhead', 'Bridge', 'Lake hut'].map((name, index) =>
    createCheckpoint({ name, lat: 47.1 + index / 100 }),
  );
  const { id: planId } = await createTestPlan(owner, { checkpoints });
  await addTestMember(owner, planId, editor, 'edit');
  const planPath = `/plans/${planId}`;

  function fetchPlan(user = owner): Promise<Plan> {
    return user.requestBody('GET', planPath);
  }
  async function saveAsOwner(index: number, fields: Partial<Checkpoint>): Promise<void> {
    const plan = await fetchPlan();
    const editedCheckpoints = plan.checkpoints.with(index, { ...plan.checkpoints[index]!, ...fields });
    await saveTestPlan(owner, plan, { checkpoints: editedCheckpoints });
  }
  return { owner, editor, planId, planPath, editorPath: `${planPath}/members/${editor.id}`, fetchPlan, saveAsOwner };
}

export function listNotes({ checkpoints }: PlanContent): string[] {
  return checkpoints.map(({ notes }) => notes);
}
