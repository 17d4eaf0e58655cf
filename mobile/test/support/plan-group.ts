import type { Plan } from '@waypact/core';
import { addTestMember, createCheckpoint, createTestPlan, saveTestPlan } from '@waypact/dev/testing/test-plans';
import { createTestUser } from '@waypact/dev/testing/test-users';

/** Creates a plan at version 1 that Ana owns and Ben can edit. */
export async function createPlanGroup(server) {
  const [owner, editor] = await Promise.all([createTestUser(server, 'Ana'), createTestUser(server, 'Ben')]);
  const checkpoints = ['Trailhead', 'Bridge', 'Lake hut'].map((name) => createCheckpoint({ name }));
  const { id: planId } = await createTestPlan(owner, { checkpoints });
  await addTestMember(owner, planId, editor, 'edit');
  const planPath = `/plans/${planId}`;

  function fetchPlan(user = owner) {
    return user.requestBody<Plan>('GET', planPath);
  }
  async function saveAsOwner(index, fields) {
    const plan = await fetchPlan();
    const editedCheckpoints = plan.checkpoints.with(index, { ...plan.checkpoints[index], ...fields });
    await saveTestPlan(owner, plan, { checkpoints: editedCheckpoints });
  }
  return { owner, editor, planId, planPath, editorPath: `${planPath}/members/${editor.id}`, fetchPlan, saveAsOwner };
}

export function listNotes({ checkpoints }) {
  return checkpoints.map(({ notes }) => notes);
}
