import * as Location from 'expo-location';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { defineTask } from 'expo-task-manager';
import { Linking } from 'react-native';

import { locationSource } from '@/platform/location/location-source';
import { tripModule } from '@/sync/trips/trip-module';

import { createFakeLocationSource } from '../../support/fake-location';
import { pressControl, renderApp } from '../../support/render-app';

jest.mock('expo-video', () => ({ useVideoPlayer: (uri) => ({ uri }), VideoView: 'VideoView' }));
jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'UE5H' }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: {},
  hasServicesEnabledAsync: async () => true,
  hasStartedLocationUpdatesAsync: async () => true,
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const TRIP = {
  id: '00000000-0000-4000-8000-0000000000c1',
  name: 'Ridge loop',
  source: 'recorded',
  startedAt: '2026-06-06T09:00:00.000Z',
  distanceM: 1112,
  movingSec: 960,
  pointCount: 2,
  preview: ['_ur}G_y|u@o}@?'],
};

function renderTripRoute(path: string) {
  return renderApp(path, {
    responses: {
      'GET /trips/changes': { items: [{ tripId: TRIP.id, revision: 1, trip: TRIP }], hasMore: false },
      [`GET /trips/${TRIP.id}/chunks/0`]: {
        points: [
          [0, 47, 9, null, 0, null],
          [0, 47.01, 9, null, 960_000, null],
        ],
      },
      [`PUT /trips/${TRIP.id}/video`]: { status: 'ready', progress: 1 },
      [`GET /trips/${TRIP.id}/video.mp4`]: new ArrayBuffer(8),
    },
    prepareAccount: (account) => account.getModule(tripModule).refreshTrips(),
  });
}

test('records with a while-using warning, keeps recording on Cancel, and saves', async () => {
  const location = createFakeLocationSource('undetermined');
  await renderApp('/record', { services: { location } });
  await pressControl('Start recording');
  await screen.findByText(/Recording may stop when you leave Waypact/);
  await act(() =>
    location.emitFixes([
      { lat: 47, lon: 9 },
      { lat: 47.001, lon: 9 },
    ]),
  );
  await pressControl('Stop');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  await pressControl('Cancel');
  expect(location.mode).toBe('background');

  await pressControl('Stop');
  fireEvent.changeText(screen.getByLabelText('Trip name'), 'Ridge loop');
  await pressControl('Save');
  await screen.findByRole('button', { name: 'Export GPX', disabled: false });
  expect(screen.getByText('111 m')).toBeVisible();
});

test('explains a denied permission and opens the settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderApp('/record', { services: { location: createFakeLocationSource('denied') } });
  await pressControl('Open settings');
  expect(openSettings).toHaveBeenCalled();
});

test('lists, exports and replays a trip', async () => {
  const { services } = await renderTripRoute('/trips');
  await pressControl(/1.1 km · 16 min/);
  await pressControl('Export GPX');
  expect(services.files.shareFile).toHaveBeenCalledWith(expect.objectContaining({ name: 'Ridge loop.gpx' }));
  await pressControl('Replay');
  await pressControl('Pause');
  fireEvent(screen.getByLabelText('Replay position'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  expect(screen.getByText('0:48 / 16:00')).toBeVisible();
});

test('imports a UTF-16 file, and reports its skipped points and waypoints', async () => {
  // Hermes has no `Buffer`. Where there is one, @exodus/bytes takes Expo's UTF-8-only `TextDecoder` for Node's.
  const nodeBuffer = globalThis.Buffer;
  globalThis.Buffer = undefined;
  require('@waypact/core/gpx-parser');
  globalThis.Buffer = nodeBuffer;

  const { services } = await renderTripRoute('/trips');
  const points = '<trkpt lat="100" lon="9"/><trkpt lat="47" lon="9"/>';
  const bytes = new Uint8Array(
    Buffer.from(`\uFEFF<gpx><wpt lat="1" lon="2"/><trk><trkseg>${points}</trkseg></trk></gpx>`, 'utf16le'),
  );
  services.files.pickFile.mockResolvedValue({
    name: 'Huts.gpx',
    sizeBytes: bytes.length,
    readBytes: async () => bytes,
  });
  await pressControl('Import GPX');
  await screen.findByText(/Skipped 1 point/);
  await pressControl('Create plan');
  expect(screen.getByDisplayValue('Huts')).toBeVisible();
});

test('saves the achievement image and shares the video', async () => {
  const { services } = await renderTripRoute(`/trips/${TRIP.id}/achievement`);
  await pressControl('Save');
  expect(services.files.saveMedia).toHaveBeenCalledWith({
    name: 'Ridge loop.png',
    mimeType: 'image/png',
    bytes: Uint8Array.of(80, 78, 71),
  });
  fireEvent.press(screen.getByRole('radio', { name: 'Video' }));
  await waitFor(() => expect(screen.UNSAFE_getByType('VideoView').props.player.uri).toMatch(/Ridge loop.mp4$/));
  await pressControl('Share');
  expect(services.files.shareFile).toHaveBeenCalledWith(expect.objectContaining({ mimeType: 'video/mp4' }));
});

test('the location task holds fixes until an account listens, and stops if none does', async () => {
  jest.useFakeTimers();
  const [taskName, runTask] = defineTask.mock.calls[0];
  const coords = { latitude: 47, longitude: 9, accuracy: 4, altitude: null, heading: -1, speed: -1 };
  const event = { data: { locations: [{ coords, timestamp: 5 }] } };
  const [taskResult, listener] = [runTask(event), jest.fn()];
  locationSource.setListener(listener);
  await taskResult;
  expect(listener).toHaveBeenCalledWith([{ lat: 47, lon: 9, accuracyM: 4, time: 5 }]);

  await locationSource.setMode('background');
  await locationSource.setMode('background');
  expect(Location.startLocationUpdatesAsync.mock.calls).toEqual([
    [taskName, expect.objectContaining({ foregroundService: expect.anything() })],
  ]);

  locationSource.setListener(undefined);
  await Promise.all([runTask(event), jest.advanceTimersByTimeAsync(20_000)]);
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(taskName);
});
