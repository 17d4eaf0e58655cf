import { GROUP_TRIP_RETENTION_MS } from '@waypact/core';
import {
  listTestAlerts,
  listTestPositions,
  sendTestAlert,
  sendTestPosition,
  startTestTrip,
} from '@waypact/dev/testing/test-group-trips';
import { addTestMember, createTestPlan, saveTestPlan } from '@waypact/dev/testing/test-plans';
import { startTestServer } from '@waypact/dev/testing/test-server';
import { connectTestSocket } from '@waypact/dev/testing/test-sockets';
import { createTestUsers } from '@waypact/dev/testing/test-users';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { JOBS } from '../src/jobs/definitions';

const START_LOCATION = { lat: 47.14, lon: 9.52 };
let server, owner, member;

beforeAll(async () => {
  server = await startTestServer();
  [owner, member] = await createTestUsers(server, 2);
});
afterAll(() => server.close());

async function countLocationRows(planId: string) {
  const { rowCount } = await server.context.db.$client.query(
    `select from live_positions where plan_id = $1 union all select from alerts where plan_id = $1
    union all select from plans where id = $1 and start_location is not null`,
    [planId],
  );
  return rowCount;
}

it('lets only the owner start and end a trip, once each, and emits the events to the members', async () => {
  const plan = await createTestPlan(owner);
  const planPath = `/plans/${plan.id}`;
  expect((await member.sendRequest('POST', `${planPath}/start`, START_LOCATION)).status).toBe(404);
  await addTestMember(owner, plan.id, member, 'edit');
  const memberSocket = await connectTestSocket(member);
  expect((await member.sendRequest('POST', `${planPath}/start`, START_LOCATION)).status).toBe(403);
  expect((await owner.sendRequest('POST', `${planPath}/end`)).body.error.code).toBe('plan_not_active');

  const startedPlan = await owner.requestBody('POST', `${planPath}/start`, START_LOCATION);
  expect(startedPlan).toMatchObject({ status: 'active', startLocation: START_LOCATION, startedAt: expect.any(String) });
  expect(await owner.requestBody('POST', `${planPath}/start`, { lat: 0, lon: 0 })).toEqual(startedPlan);
  expect(await memberSocket.waitForEvent('trip:started')).toEqual({ planId: plan.id });
  expect(await listTestPositions(member, plan.id)).toEqual([]);

  expect((await member.sendRequest('POST', `${planPath}/end`)).status).toBe(403);
  const endedPlan = await owner.requestBody('POST', `${planPath}/end`);
  expect(await owner.requestBody('POST', `${planPath}/end`)).toEqual({ ...endedPlan, status: 'ended' });
  expect(await memberSocket.waitForEvent('trip:ended')).toEqual({ planId: plan.id });
  expect((await owner.sendRequest('POST', `${planPath}/start`, START_LOCATION)).body.error.code).toBe('plan_ended');
  expect((await saveTestPlan(owner, plan)).body.error.code).toBe('plan_ended');
});

it('refuses to start a plan without checkpoints', async () => {
  const plan = await createTestPlan(owner, { checkpoints: [] });
  expect((await owner.sendRequest('POST', `/plans/${plan.id}/start`, START_LOCATION)).body.error.code).toBe(
    'plan_empty',
  );
});

it('records the first acknowledgement of the warning, per member', async () => {
  const planPath = `/plans/${(await startTestTrip(owner, [member])).id}`;
  expect((await member.sendRequest('PUT', `${planPath}/warning-ack`)).status).toBe(204);
  const acknowledgedPlan = await member.requestBody('GET', planPath);
  expect(acknowledgedPlan.warningAcceptedAt).not.toBeNull();
  await member.requestBody('PUT', `${planPath}/warning-ack`);
  expect(await member.requestBody('GET', planPath)).toEqual(acknowledgedPlan);
  expect((await owner.requestBody('GET', planPath)).warningAcceptedAt).toBeNull();
});

it('accepts alerts for 24 h after End, then deletes every location', async () => {
  const endedPlan = await startTestTrip(owner, [member]);
  const activePlan = await startTestTrip(owner, [member]);
  await Promise.all([endedPlan, activePlan].map(({ id }) => sendTestPosition(member, id)));
  await owner.requestBody('POST', `/plans/${endedPlan.id}/end`);

  const marginMs = 120_000;
  server.clock.advanceTime(GROUP_TRIP_RETENTION_MS - marginMs);
  expect((await sendTestAlert(member, endedPlan.id, START_LOCATION)).status).toBe(201);
  await JOBS.deleteExpiredLocations.runJob(server.context);
  expect(await listTestAlerts(owner, endedPlan.id)).toHaveLength(1);
  expect(await countLocationRows(endedPlan.id)).toBe(3);

  server.clock.advanceTime(marginMs);
  expect((await sendTestAlert(owner, endedPlan.id)).status).toBe(409);
  expect(await listTestAlerts(owner, endedPlan.id)).toEqual([]);
  expect(await listTestPositions(owner, endedPlan.id)).toEqual([]);
  await JOBS.deleteExpiredLocations.runJob(server.context);
  expect(await countLocationRows(endedPlan.id)).toBe(0);
  expect(await countLocationRows(activePlan.id)).toBe(2);
});
