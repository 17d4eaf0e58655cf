import { randomUUID } from 'node:crypto';

import type {
  Alert,
  AlertList,
  Plan,
  PlanContent,
  Position,
  PositionList,
  PositionReport,
  SendAlertRequest,
} from '@waypact/core';

import { addTestMember, createTestPlan } from './test-plans';
import type { ApiClient, ApiResponse, TestUser } from './test-users';

/** Creates a plan in which `viewers` are members, and starts its trip. */
export async function startTestTrip(
  owner: ApiClient,
  viewers: TestUser[],
  content?: Partial<PlanContent>,
): Promise<Plan> {
  const plan = await createTestPlan(owner, content);
  for (const viewer of viewers) await addTestMember(owner, plan.id, viewer, 'view');
  return owner.requestBody('POST', `/plans/${plan.id}/start`, { lat: 47.05, lon: 9.45 });
}

export function createPositionReport(fields: Partial<PositionReport> = {}): PositionReport {
  return { lat: 47.06, lon: 9.46, accuracyM: 5, recordedAt: new Date().toISOString(), ...fields };
}

export function sendTestPosition(
  member: ApiClient,
  planId: string,
  fields?: Partial<PositionReport>,
): Promise<ApiResponse<unknown>> {
  return member.sendRequest('PUT', `/plans/${planId}/position`, createPositionReport(fields));
}

/** Sends an SOS, unless `fields` says otherwise. */
export function sendTestAlert(
  member: ApiClient,
  planId: string,
  fields?: Partial<SendAlertRequest>,
): Promise<ApiResponse<Alert>> {
  const request = { id: randomUUID(), kind: 'sos', createdAt: new Date().toISOString(), ...fields };
  return member.sendRequest('POST', `/plans/${planId}/alerts`, request);
}

export async function listTestPositions(member: ApiClient, planId: string): Promise<Position[]> {
  return (await member.requestBody<PositionList>('GET', `/plans/${planId}/positions`)).items;
}

export async function listTestAlerts(member: ApiClient, planId: string): Promise<Alert[]> {
  return (await member.requestBody<AlertList>('GET', `/plans/${planId}/alerts`)).items;
}
