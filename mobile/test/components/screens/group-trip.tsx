import { randomUUID } from 'node:crypto';

import { HybridAutoPlay, ManeuverType, MapTemplate, TurnType } from '@iternio/react-native-auto-play';
import { render } from '@testing-library/react-native';
import { encodePolyline } from '@waypact/core';
import * as Notifications from 'expo-notifications';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Platform, TextInput } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { headUnitService } from '@/platform/head-unit/head-unit-service';
import { createNotificationService } from '@/platform/notifications/notification-service';
import { registerHeadUnit } from '@/register-head-unit';
import { alertModule } from '@/sync/group-trips/alert-module';
import { participationModule } from '@/sync/group-trips/participation-module';
import { planModule } from '@/sync/plans/plan-module';

import { createFakeLocationSource } from '../../support/fake-location';
import { createPlan, FRIEND_ID, PLAN_ID, PLAN_PATH, renderWithPlan } from '../../support/plan-fixture';
import { pressControl } from '../../support/render-app';

jest.mock('@iternio/react-native-auto-play', () => ({
  ...jest.requireActual('@iternio/react-native-auto-play/lib/types/Button'),
  ...jest.requireActual('@iternio/react-native-auto-play/lib/types/Maneuver'),
  HybridAutoPlay: { addListener: jest.fn() },
  MapTemplate: jest.fn(() => {
    const methodNames = [
      'setRootTemplate',
      'setHeaderActions',
      'startNavigation',
      'stopNavigation',
      'updateManeuvers',
      'updateTravelEstimates',
      'showAlert',
      'dismissAlert',
    ];
    return Object.fromEntries(methodNames.map((name) => [name, jest.fn(async () => {})]));
  }),
  setIconFont: jest.fn(),
  useSafeAreaInsets: () => ({ top: 0, right: 0, bottom: 0, left: 0 }),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, MAX: 7 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: async () => ({ granted: true }),
  scheduleNotificationAsync: jest.fn(),
}));

const ORIGIN = { lat: 47.09, lon: 9.49 };
/** About 75 m from the first checkpoint. */
const ROUTE_END = { lat: 47.1, lon: 9.499 };
const ROUTE = {
  distanceM: 1790,
  durationSec: 240,
  polyline: encodePolyline([ORIGIN, { lat: 47.1, lon: 9.49 }, ROUTE_END]),
  steps: [
    { instruction: 'Drive north', maneuver: 'depart', pointIndex: 0, distanceM: 1110, durationSec: 140 },
    { instruction: 'Turn right onto Quay Road', maneuver: 'right', pointIndex: 1, distanceM: 680, durationSec: 100 },
    { instruction: 'Arrive', maneuver: 'arrive', pointIndex: 2, distanceM: 0, durationSec: 0 },
  ],
};

function getTimestamp(ageSec = 0) {
  return new Date(Date.now() - ageSec * 1000).toISOString();
}

function createActivePlan(fields = {}) {
  const startedAt = getTimestamp();
  const activeFields = {
    stateVersion: 2,
    status: 'active',
    startedAt,
    startLocation: ORIGIN,
    warningAcceptedAt: startedAt,
  };
  return createPlan('owner', { ...activeFields, ...fields });
}

function createAlertList() {
  const alert = {
    id: randomUUID(),
    planId: PLAN_ID,
    senderId: FRIEND_ID,
    kind: 'sos',
    lat: 47.2,
    lon: 9.6,
    recordedAt: getTimestamp(630),
    createdAt: getTimestamp(),
  };
  return { items: [{ ...alert, acknowledgedBy: [], resolvedAlertIds: [], stateVersion: 3 }], stateVersion: 3 };
}

async function renderTrip(path, { plan = createActivePlan(), responses = {}, services = {} } = {}) {
  const location = createFakeLocationSource();
  const runtime = await renderWithPlan(path, plan, {
    services: { location, ...services },
    responses: Object.assign(responses, { 'GET /route': ROUTE }),
  });
  await act(() => location.emitFixes([ORIGIN]));
  return runtime;
}

it('prepares a trip, and joins it although the response to Start is lost', async () => {
  const hours = [
    { time: getTimestamp(), temperatureC: 14, weatherCode: 61, windSpeedKmh: 9, precipitationProbability: 80 },
  ];
  const startTrip = jest.fn(async () => {
    await account.getModule(planModule).storePlan(createActivePlan());
    throw new Error('response lost');
  });
  const { account } = await renderTrip(`${PLAN_PATH}?section=prep`, {
    plan: createActivePlan({ status: 'draft', stateVersion: 1, startLocation: null, warningAcceptedAt: null }),
    responses: {
      'GET /weather': ({ params }) => (params.lat === '47.10' ? { hours } : Promise.reject(new Error('no forecast'))),
      [`POST ${PLAN_PATH}/start`]: startTrip,
    },
  });
  for (const text of ['14°C', 'Forecast unavailable', '82%', 'Not downloaded', 'Enabled for SOS alerts']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
  expect(screen.getByRole('button', { name: 'Start trip' })).toBeDisabled();
  await pressControl('I understand', 'checkbox');
  await pressControl('Start trip');
  expect(await screen.findByText('Sharing your position')).toBeOnTheScreen();
  expect(JSON.parse(startTrip.mock.calls[0][0].data)).toEqual(ORIGIN);
});

it('shows the age of a fix on the server clock, skips with undo, and queues an SOS', async () => {
  const clockErrorSec = 3600;
  const position = {
    userId: FRIEND_ID,
    ...ORIGIN,
    recordedAt: getTimestamp(clockErrorSec + 330),
    updatedAt: getTimestamp(clockErrorSec + 200),
  };
  const { account } = await renderTrip(`${PLAN_PATH}/trip`, {
    responses: { [`GET ${PLAN_PATH}/positions`]: { items: [position], serverTime: getTimestamp(clockErrorSec) } },
  });
  await act(async () => account.connection.store.setState({ status: 'online' }));
  expect(await screen.findByLabelText('Ben · offline · 5 min ago')).toBeOnTheScreen();
  expect(await screen.findByText(/^4 min · 1\.8 km · Arrive/)).toBeOnTheScreen();

  await pressControl('Skip');
  expect(await screen.findByRole('heading', { name: 'Lake hut' })).toBeOnTheScreen();
  await pressControl('Undo');
  expect(await screen.findByRole('heading', { name: 'Harbour' })).toBeOnTheScreen();

  await act(async () =>
    fireGestureHandler(getByGestureTestId('sos-hold'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.END },
    ]),
  );
  expect(await screen.findByText('Queued')).toBeOnTheScreen();
  await pressControl('Safe');
  expect(screen.queryByText('Your SOS')).toBeNull();

  fireEvent(screen.getByLabelText('SOS'), 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
  await pressControl('Send SOS');
  expect(account.outbox.store.getState().entries.map(({ payload }) => payload.kind)).toEqual(['sos', 'safe', 'sos']);
});

it('shows guidance and an incoming SOS on the vehicle screen, with no text entry', async () => {
  await renderTrip(`${PLAN_PATH}/vehicle`, { responses: { [`GET ${PLAN_PATH}/alerts`]: createAlertList() } });
  expect(await screen.findByText('Turn right onto Quay Road')).toBeOnTheScreen();
  expect(await screen.findByText(/^47\.20000, 9\.60000/)).toBeOnTheScreen();
  expect(screen.getByText('Position from 10 min ago')).toBeOnTheScreen();
  await pressControl('Acknowledge');
  expect(await screen.findByText(/^SOS from Ben · .* away$/)).toBeOnTheScreen();
  expect(screen.UNSAFE_queryAllByType(TextInput)).toEqual([]);
});

it('presents the trip on a head unit, where a second tap sends the SOS', async () => {
  const responses = {};
  const runtime = await renderTrip('/settings', { responses, services: { headUnit: headUnitService } });
  const { account } = runtime;
  screen.unmount();
  registerHeadUnit(runtime);
  const { didConnect, didDisconnect } = Object.fromEntries(HybridAutoPlay.addListener.mock.calls);
  didConnect();
  const [{ component: Surface, headerActions }] = MapTemplate.mock.lastCall;
  const template = MapTemplate.mock.results[0].value;
  const surface = render(<Surface />);
  expect(surface.getByLabelText('Checkpoint 1: Harbour')).toBeTruthy();
  await waitFor(() =>
    expect(template.updateManeuvers.mock.lastCall[0]).toMatchObject([
      {
        maneuverType: ManeuverType.Turn,
        turnType: TurnType.NormalRight,
        travelEstimates: { distanceRemaining: { value: 1.1, unit: 'kilometers' } },
      },
    ]),
  );
  expect(template.startNavigation).toHaveBeenCalledTimes(1);

  await act(() => account.services.location.emitFixes([ROUTE_END]));
  const [skipPrompt] = template.showAlert.mock.lastCall;
  expect(skipPrompt.title.text).toBe('The road ends near Harbour');
  await act(async () => skipPrompt.primaryAction.onPress());
  expect(account.getModule(participationModule).store.getState()[PLAN_ID].passedCheckpointIds).toHaveLength(1);

  await act(async () => headerActions.android[0].onPress());
  expect(account.outbox.store.getState().entries).toEqual([]);
  await act(async () => template.showAlert.mock.lastCall[0].primaryAction.onPress());
  expect(account.outbox.store.getState().entries).toMatchObject([{ payload: { kind: 'sos', ...ROUTE_END } }]);
  expect(template.setHeaderActions.mock.lastCall[0].ios.leadingNavigationBarButtons[0].title).toBe('SOS · Queued');

  responses[`GET ${PLAN_PATH}/alerts`] = createAlertList();
  await act(() => account.getModule(alertModule).fetchAlerts(PLAN_ID));
  expect(template.showAlert.mock.lastCall[0].title.text).toBe('SOS from Ben');
  expect(surface.getByText('SOS from Ben')).toBeTruthy();

  template.stopNavigation.mockClear();
  await act(() => account.getModule(planModule).removePlan(PLAN_ID));
  expect(template.stopNavigation).toHaveBeenCalledTimes(1);
  expect(surface.getByText(/^Start or join a trip/)).toBeTruthy();
  await act(async () => didDisconnect());
  expect(account.services.location.mode).toBe('off');
});

it('raises an alert notification on its Android channel, or at once on iOS', async () => {
  await createNotificationService().showNotification({
    id: 'alert',
    channelId: 'alerts',
    title: 'SOS',
    body: '',
    path: PLAN_PATH,
  });
  const isAndroid = Platform.OS === 'android';
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(isAndroid ? 3 : 0);
  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    content: { data: { path: PLAN_PATH }, interruptionLevel: 'timeSensitive' },
    trigger: isAndroid ? { channelId: 'alerts' } : null,
  });
});
