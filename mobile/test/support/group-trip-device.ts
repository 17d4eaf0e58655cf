import { startTcpProxy } from '@waypact/dev/testing/tcp-proxy';
import { expect, onTestFinished } from 'vitest';

import { alertModule } from '@/sync/group-trips/alert-module';
import { participationModule } from '@/sync/group-trips/participation-module';
import { positionModule } from '@/sync/group-trips/position-module';
import { locationModule } from '@/sync/location/location-module';
import { notificationModule } from '@/sync/notification-module';
import { planModule } from '@/sync/plans/plan-module';
import { routeModule } from '@/sync/routes/route-module';

import { createFakeLocationSource } from './fake-location';
import { createMemoryNotifications } from './memory-notifications';
import { createMemoryServices } from './memory-services';
import { createTestAccount, setAccountOnline } from './test-account';

const MODULES = [
  planModule,
  routeModule,
  locationModule,
  positionModule,
  alertModule,
  notificationModule,
  participationModule,
];

/** The group-trip modules of `member`, behind a network that the test controls. */
export async function openGroupTripDevice(server, member, planId: string) {
  const proxy = await startTcpProxy(server.origin);
  const storedEntries = new Map();
  const services = {
    ...createMemoryServices(new URL(proxy.url).origin, storedEntries),
    location: createFakeLocationSource(),
    notifications: createMemoryNotifications(),
  };
  const device = {
    ...services,
    proxy,
    storedEntries,
    account: undefined,
    /** The latitude of each position that the server confirmed. */
    reportedLatitudes: [],
    getAlerts: () => device.account.getModule(alertModule),
    getParticipations: () => device.account.getModule(participationModule),
    getOwnStatus: () => device.getAlerts().store.getState().ownStatuses[0],
    getIncomingAlerts: () => device.getAlerts().store.getState().incomingAlerts,
    getPositions: () => device.account.getModule(positionModule).getState().positionsByPlanId[planId],
    getQueuedEntries: () => device.account.outbox.store.getState().entries,
    getNotificationTitles: () => services.notifications.shownNotifications.map(({ title }) => title),
    emitFix: (lat, fields = {}) => services.location.emitFixes([{ lat, lon: 9.5, ...fields }]),
    async restartApp() {
      await device.account?.close('suspended');
      device.account = createTestAccount(services, member);
      device.account.api.interceptors.response.use((response) => {
        const { method, url, data } = response.config;
        if (method === 'put' && url.endsWith('/position')) device.reportedLatitudes.push(JSON.parse(data).lat);
        return response;
      });
      await device.account.open(MODULES);
    },
    setOnline: (isOnline) => setAccountOnline(device.account, proxy, isOnline),
  };
  onTestFinished(async () => {
    await device.account.close('suspended');
    await proxy.close();
  });
  await device.restartApp();
  await expect.poll(device.getPositions).toBeDefined();
  return device;
}
