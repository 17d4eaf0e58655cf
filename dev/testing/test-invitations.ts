import type { ErrorResponse, GrantableRole, Invitation, ItemList } from '@waypact/core';

import type { ApiClient, ApiResponse } from './test-users';

/** Invites `publicId`; without one, creates a QR invitation. */
export function createTestInvitation(
  owner: ApiClient,
  planId: string,
  request: { role?: GrantableRole; publicId?: string } = {},
): Promise<Invitation> {
  return owner.requestBody('POST', `/plans/${planId}/invitations`, request);
}

/** Lists the user's inbox; with a `planId`, the invitations sent for that plan. */
export async function listTestInvitations(user: ApiClient, planId?: string): Promise<Invitation[]> {
  const path = planId ? `/plans/${planId}/invitations` : '/invitations';
  return (await user.requestBody<ItemList<Invitation>>('GET', path)).items;
}

/** `200`, or `409 already_invited`. */
export function describeOutcome({ status, body }: ApiResponse<unknown>): string {
  return status < 400 ? String(status) : `${status} ${(body as ErrorResponse).error.code}`;
}
