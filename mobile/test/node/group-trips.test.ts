import { SOS_INTERVAL_MS } from '@waypact/core';
import { simulateMembers } from '@waypact/dev/server/member-simulation';
import {
  listTestAlerts,
  listTestPositions,
  sendTestAlert,
  sendTestPosition,
  startTestTrip,
} from '@waypact/dev/testing/test-group-trips';
import { addTestMember, createCheckpoint, createTestPlan, saveTestPlan } from '@waypact/dev/testing/test-plans';
import { startTestServer } from '@waypact/dev/testing/test-server';
import { createTestUser, createTestUsers } from '@waypact/dev/testing/test-users';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { addAlert, listIncomingAlerts, mergeAlertList } from '@/sync/group-trips/alert-state';
import { TripViewModel } from '@/sync/group-trips/trip-view-model';
import { planModule } from '@/sync/plans/plan-module';
import { routeModule } from '@/sync/routes/route-module';

import { openGroupTripDevice } from '../support/group-trip-device';

const getRealTime = Date.now;
let server, owner, member, plan, clockOffsetMs;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  clockOffsetMs = 0;
  [owner, member] = await createTestUsers(server, 2);
  plan = await startTestTrip(owner, [member], {
    checkpoints: [47.1, 47.2, 47.3].map((lat) => createCheckpoint({ lat })),
  });
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => server.close());

/** Moves the clock of the device and of the server. */
function advanceTime(durationMs: number) {
  clockOffsetMs += durationMs;
  vi.spyOn(Date, 'now').mockImplementation(() => getRealTime() + clockOffsetMs);
}

function openDevice() {
  return openGroupTripDevice(server, member, plan.id);
}

async function openJoinedDevice() {
  const device = await openDevice();
  await device.getParticipations().joinTrip(plan.id);
  return device;
}

describe('position reports', () => {
  it('sends nothing before joining, then every 15 s while moving and every 60 s while still', async () => {
    const device = await openDevice();
    await device.emitFix(46);
    await device.getParticipations().joinTrip(plan.id);
    await expect.poll(() => device.location.mode).toBe('background');
    for (const [elapsedSec, lat] of [
      [0, 47],
      [5, 47.001],
      [10, 47.002],
      [40, 47.002],
      [20, 47.002],
    ]) {
      advanceTime(elapsedSec * 1000);
      await device.emitFix(lat);
    }
    expect(device.reportedLatitudes).toEqual([47, 47.002, 47.002]);
  });

  it('sends only the latest position after an outage, and resumes sharing after a restart', async () => {
    const device = await openJoinedDevice();
    await device.setOnline(false);
    await device.restartApp();
    for (const lat of [47, 47.01, 47.02]) {
      advanceTime(15_000);
      await device.emitFix(lat);
    }
    await device.setOnline(true);
    await expect.poll(device.getQueuedEntries).toEqual([]);
    expect(device.reportedLatitudes).toEqual([47.02]);
  });

  it('discards the queued position and removes the marker when sharing stops offline', async () => {
    const device = await openJoinedDevice();
    await device.emitFix(47);
    await device.setOnline(false);
    advanceTime(15_000);
    await device.emitFix(47.01);
    await device.getParticipations().stopSharing(plan.id);
    await device.setOnline(true);
    await expect.poll(() => listTestPositions(owner, plan.id)).toEqual([]);
    expect(device.reportedLatitudes).toEqual([47]);
    expect(device.location.mode).toBe('off');
  });

  it('notifies of an SOS and stops at the end of the trip from the background, without a socket', async () => {
    const device = await openJoinedDevice();
    device.lifecycle.setState({ isForeground: false });
    device.account.connection.close();
    await sendTestAlert(owner, plan.id);
    await device.emitFix(47);
    expect(device.getNotificationTitles()).toEqual(['SOS from Ana']);

    await owner.requestBody('POST', `/plans/${plan.id}/end`);
    advanceTime(15_000);
    await device.emitFix(47.01);
    await expect.poll(() => device.location.mode).toBe('off');
  });
});

describe('progress', () => {
  it('requests the later legs of a trip that was opened offline once the connection returns', async () => {
    const device = await openDevice();
    const loadRoute = vi.spyOn(device.account.getModule(routeModule), 'loadRoute');
    await device.setOnline(false);
    await device.getParticipations().acknowledgeWarning(plan.id);
    onTestFinished(new TripViewModel(device.account, plan.id, 'walk').startGuidance());
    expect(loadRoute).not.toHaveBeenCalled();
    await device.setOnline(true);
    await expect.poll(() => loadRoute.mock.calls.map(([{ to }]) => to.lat)).toEqual([47.2, 47.3]);
  });

  it('advances offline between two fixes, ignores a coarse fix, and follows a reordered plan', async () => {
    const device = await openJoinedDevice();
    const [first, second, third] = plan.checkpoints;
    await device.setOnline(false);
    await device.getParticipations().acknowledgeWarning(plan.id);
    await device.emitFix(47.098);
    await device.emitFix(47.102);
    await device.emitFix(second.lat, { accuracyM: 900 });
    expect(device.getParticipations().store.getState()[plan.id].passedCheckpointIds).toEqual([first.id]);

    await saveTestPlan(owner, plan, { checkpoints: [third, first, second] });
    await device.setOnline(true);
    await expect.poll(() => listTestPositions(owner, plan.id)).toMatchObject([{ nextCheckpointId: third.id }]);
    await expect
      .poll(async () => (await member.requestBody('GET', `/plans/${plan.id}`)).warningAcceptedAt)
      .not.toBeNull();
  });
});

describe('received positions', () => {
  it('keeps them over an offline restart, and drops one that was removed meanwhile', async () => {
    const device = await openDevice();
    await sendTestPosition(owner, plan.id, { lat: 47.5 });
    await expect.poll(device.getPositions).toHaveLength(1);
    await device.setOnline(false);
    await owner.requestBody('DELETE', `/plans/${plan.id}/position`);
    await device.restartApp();
    expect(device.getPositions()).toMatchObject([{ userId: owner.id, lat: 47.5 }]);
    await device.setOnline(true);
    await expect.poll(device.getPositions).toEqual([]);
  });

  it('erases positions, alerts and progress when the member is removed', async () => {
    const device = await openJoinedDevice();
    await Promise.all([sendTestPosition(owner, plan.id), sendTestAlert(owner, plan.id)]);
    await expect.poll(device.getIncomingAlerts).toHaveLength(1);
    await owner.requestBody('DELETE', `/plans/${plan.id}/members/${member.id}`);
    await expect.poll(() => JSON.stringify([...device.storedEntries])).not.toContain(plan.id);
    expect(device.getIncomingAlerts()).toEqual([]);
    expect(device.location.mode).toBe('off');
  });

  it('follows a simulated member to the last checkpoint', async () => {
    const device = await openDevice();
    const stopSimulation = await simulateMembers([owner], plan.id, { speedMps: 500_000, intervalMs: 10 });
    await expect.poll(device.getPositions).toMatchObject([{ lat: 47.3, nextCheckpointId: null }]);
    await stopSimulation();
    await expect.poll(device.getPositions).toEqual([]);
  });
});

describe('alerts', () => {
  it('stores an SOS once when the response is lost', async () => {
    const device = await openDevice();
    const withheldResponse = device.proxy.withholdResponse('"kind":"sos"');
    await device.getAlerts().sendAlert(plan.id, 'sos');
    await withheldResponse;
    device.proxy.dropConnections();
    await expect.poll(device.getQueuedEntries).toEqual([]);
    expect(device.getOwnStatus()).toMatchObject({ kind: 'sos', isQueued: false });
    expect(await listTestAlerts(owner, plan.id)).toMatchObject([
      { lat: null, createdAt: device.getOwnStatus().createdAt },
    ]);
  });

  it('keeps a limited SOS queued, and sends it when the interval ends', async () => {
    const device = await openDevice();
    const currentTime = Date.now();
    const frozenClock = vi
      .spyOn(server.clock, 'getTime')
      .mockReturnValue(new Date(currentTime - SOS_INTERVAL_MS + 1000));
    await sendTestAlert(member, plan.id);
    frozenClock.mockReturnValue(new Date(currentTime));
    await device.getAlerts().sendAlert(plan.id, 'sos');
    await expect.poll(device.getQueuedEntries).toMatchObject([{ queueName: `limited-alerts/${plan.id}` }]);
    expect(device.getOwnStatus().isQueued).toBe(true);
    frozenClock.mockRestore();
    await expect.poll(() => listTestAlerts(owner, plan.id)).toHaveLength(2);
  });

  it('sends a Safe at once while an SOS is limited, and discards that SOS', async () => {
    const device = await openDevice();
    for (const kind of ['sos', 'sos', 'safe']) await device.getAlerts().sendAlert(plan.id, kind);
    await expect.poll(device.getQueuedEntries).toEqual([]);
    expect(device.getOwnStatus()).toMatchObject({ kind: 'safe', isQueued: false, openAlertIds: [] });
    expect(await listTestAlerts(owner, plan.id)).toEqual([]);
  });

  it('notifies once of an SOS that was sent during an outage, and acknowledges it offline', async () => {
    const device = await openDevice();
    await device.setOnline(false);
    const { body: alert } = await sendTestAlert(owner, plan.id);
    await device.setOnline(true);
    await expect.poll(device.getIncomingAlerts).toMatchObject([{ id: alert.id, isAcknowledged: false }]);

    await device.setOnline(false);
    await device.restartApp();
    await device.getAlerts().acknowledgeAlert(alert);
    expect(device.getIncomingAlerts()).toMatchObject([{ isAcknowledged: true }]);
    await device.setOnline(true);
    await expect.poll(() => listTestAlerts(owner, plan.id)).toMatchObject([{ acknowledgedBy: [member.id] }]);
    await sendTestAlert(owner, plan.id, { kind: 'safe', resolvedAlertIds: [alert.id] });
    await expect.poll(device.getNotificationTitles).toEqual(['SOS from Ana', 'Ana is safe']);
    expect(device.getIncomingAlerts()).toEqual([]);
    expect(device.notifications.dismissedIds).toContain(alert.id);
  });

  it('shows a repeated SOS once, and announces a Safe that was sent during an outage', async () => {
    const device = await openDevice();
    const { body: firstAlert } = await sendTestAlert(owner, plan.id);
    server.clock.advanceTime(SOS_INTERVAL_MS);
    const { body: secondAlert } = await sendTestAlert(owner, plan.id);
    server.clock.advanceTime(-SOS_INTERVAL_MS);
    await expect.poll(device.getIncomingAlerts).toMatchObject([{ id: secondAlert.id }]);

    await device.setOnline(false);
    await sendTestAlert(owner, plan.id, { kind: 'safe', resolvedAlertIds: [firstAlert.id, secondAlert.id] });
    await device.setOnline(true);
    await expect.poll(() => device.getNotificationTitles().slice(-2)).toEqual(['SOS from Ana', 'Ana is safe']);
  });

  it('announces no Safe for an SOS that closed with its membership', async () => {
    const sender = await createTestUser(server, 'Cleo');
    await addTestMember(owner, plan.id, sender, 'view');
    const device = await openDevice();
    device.account.connection.close();
    await sendTestAlert(sender, plan.id);
    await device.getAlerts().fetchAlerts(plan.id);
    await owner.requestBody('DELETE', `/plans/${plan.id}/members/${sender.id}`);
    await device.getAlerts().fetchAlerts(plan.id);
    expect([device.getIncomingAlerts(), device.getNotificationTitles()]).toEqual([[], ['SOS from Cleo']]);
  });

  it('sends the time of an old fix with the SOS', async () => {
    const device = await openJoinedDevice();
    const time = Date.now() - 600_000;
    await device.emitFix(47, { time });
    await device.getAlerts().sendAlert(plan.id, 'sos');
    await expect
      .poll(() => listTestAlerts(owner, plan.id))
      .toMatchObject([{ recordedAt: new Date(time).toISOString() }]);
  });

  it('does not reopen an SOS from a list or an event that is older than its Safe', () => {
    const sos = {
      id: 'sos',
      kind: 'sos',
      senderId: owner.id,
      stateVersion: 5,
      acknowledgedBy: [],
      resolvedAlertIds: [],
    };
    const safe = { ...sos, id: 'safe', kind: 'safe', stateVersion: 6, resolvedAlertIds: [sos.id] };
    const record = addAlert({ planId: plan.id, stateVersion: 0, alerts: [] }, safe);
    const afterLateList = mergeAlertList(record, { items: [sos], stateVersion: 5 });
    const afterLateEvent = addAlert(mergeAlertList(record, { items: [], stateVersion: 6 }), sos);
    expect(
      [afterLateList, afterLateEvent].flatMap((result) => listIncomingAlerts(plan, result, member.id, [])),
    ).toEqual([]);
  });
});

describe('notifications', () => {
  it('notifies of plan changes and invitations in the background only, and obeys the preferences', async () => {
    const device = await openDevice();
    const { body: savedPlan } = await saveTestPlan(owner, plan, { title: 'Saved in the foreground' });
    await expect.poll(() => device.account.getModule(planModule).store.getState().plans[plan.id].version).toBe(2);

    device.lifecycle.setState({ isForeground: false });
    await device.account.preferences.updatePreferences({ notifyOnAlerts: false });
    await sendTestAlert(owner, plan.id);
    await expect.poll(device.getIncomingAlerts).toHaveLength(1);
    await saveTestPlan(owner, savedPlan, { title: 'Saved in the background' });
    await owner.requestBody('POST', `/plans/${(await createTestPlan(owner)).id}/invitations`, {
      publicId: member.publicId,
    });
    await expect
      .poll(() => device.getNotificationTitles().sort())
      .toEqual(['Ana invited you', 'Saved in the background']);
  });
});
