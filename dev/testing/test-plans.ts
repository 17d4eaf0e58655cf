import { randomUUID } from 'node:crypto';

import type { Checkpoint, GrantableRole, Invitation, Plan, PlanContent, SavePlanRequest } from '@waypact/core';

import type { ApiClient, ApiResponse } from './test-users';

export function createCheckpoint(fields: Partial<Checkpoint> = {}): Checkpoint {
  return { id: randomUUID(), name: 'Lake hut', lat: 47.1, lon: 9.5, notes: '', photoKeys: [], ...fields };
}

export function createTestPlan(owner: ApiClient, content: Partial<PlanContent> = {}): Promise<Plan> {
  return owner.requestBody('POST', '/plans', {
    id: randomUUID(),
    title: 'Ridge weekend',
    checkpoints: [createCheckpoint()],
    ...content,
  });
}

/** Invites `invitee` by ID and accepts. */
export async function addTestMember(
  owner: ApiClient,
  planId: string,
  invitee: ApiClient & { publicId: string },
  role: GrantableRole,
): Promise<Plan> {
  const { id } = await owner.requestBody<Invitation>('POST', `/plans/${planId}/invitations`, {
    role,
    publicId: invitee.publicId,
  });
  return invitee.requestBody('POST', `/invitations/${id}/accept`);
}

/** Sends `PUT /plans/:planId` for `plan`, with `fields` replacing parts of the request. */
export function saveTestPlan(
  author: ApiClient,
  { id, version, checkpoints }: Plan,
  fields: Partial<SavePlanRequest> = {},
): Promise<ApiResponse<Plan & { savedVersion: number }>> {
  return author.sendRequest('PUT', `/plans/${id}`, { saveId: randomUUID(), version, checkpoints, ...fields });
}
