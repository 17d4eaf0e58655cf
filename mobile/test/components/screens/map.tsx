import { createTestRoute } from '@waypact/dev/testing/test-routes';
import { File } from 'expo-file-system';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { openTileStore } from '@/platform/tiles/tile-store';
import { offlineAreaModule } from '@/sync/offline-maps/offline-area-module';
import { planModule } from '@/sync/plans/plan-module';

import { createFakeLocationSource } from '../../support/fake-location';
import { mapViewMethods } from '../../support/native-map-mock';
import { renderApp } from '../../support/render-app';

const HOME = { lat: 46.99, lon: 9.01 };
const CORNER = { lat: 47, lon: 9.01 };
const HUT = { name: 'Ridge Hut', category: 'alpine_hut', address: null, locality: 'Steg', lat: 47, lon: 9.03 };
const REGION = { id: 'region-1', bounds: { north: 48, south: 46, west: 8, east: 10 }, center: HOME };

async function renderMapRoute(url, responses = {}, permission = 'while-using') {
  const location = createFakeLocationSource(permission);
  const app = await renderApp(url, {
    services: { location },
    responses: { 'GET /region': REGION, 'GET /route': createTestRoute([HOME, CORNER, HUT]), ...responses },
  });
  return { ...app, moveTo: ({ lat, lon }) => act(() => location.emitFixes([{ lat, lon }])) };
}

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function holdMap({ lat, lon }) {
  fireEvent(screen.getByTestId('map-view'), 'longPress', {
    nativeEvent: { coordinate: { latitude: lat, longitude: lon } },
  });
}

function getCameraRegion() {
  return mapViewMethods.animateToRegion.mock.lastCall[0];
}

it('debounces the search, and a slow response does not replace a newer one', async () => {
  const handleSearch = jest.fn(async ({ params }) => {
    if (params.q === 'ridge') return { items: [HUT] };
    await new Promise((resolve) => setTimeout(resolve, 2000));
    return { items: [{ ...HUT, name: 'Riding School' }] };
  });
  await renderMapRoute('/', { 'GET /search': handleSearch });
  const field = screen.getByLabelText('Search places');

  fireEvent.changeText(field, 'ri');
  await advanceTime(1000);
  fireEvent.changeText(field, 'rid');
  await advanceTime(299);
  expect(handleSearch).not.toHaveBeenCalled();
  await advanceTime(1);
  fireEvent.changeText(field, 'ridge');
  await advanceTime(300);
  await advanceTime(3000);

  expect(handleSearch).toHaveBeenCalledTimes(2);
  expect(screen.queryByText('Riding School')).toBeNull();
  fireEvent.press(screen.getByText('Alpine hut · Steg'));
  expect(screen.getByLabelText('Pin: Ridge Hut').props.coordinate).toEqual({ latitude: HUT.lat, longitude: HUT.lon });
  expect(getCameraRegion()).toMatchObject({ latitude: expect.closeTo(HUT.lat, 4), longitude: HUT.lon });
});

it('drops a pin on a long press and navigates to it', async () => {
  const { moveTo } = await renderMapRoute('/', { 'GET /reverse': { address: '4 Hut Trail, Steg' } });
  await moveTo(HOME);
  holdMap(HUT);
  expect(await screen.findByText('4 Hut Trail, Steg')).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Add to plan'));
  expect(screen.getByText(/no plan that you can edit/)).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText('Close'));
  fireEvent.press(screen.getByText('Directions'));
  expect(await screen.findByText(/^2.6 km · Arrive/)).toBeOnTheScreen();
  expect(screen.getAllByTestId('map-polyline')[0].props.coordinates).toHaveLength(3);

  fireEvent.press(screen.getByText('Start'));
  expect(await screen.findByText('Step 1')).toBeOnTheScreen();
  await moveTo(CORNER);
  expect(getCameraRegion().latitude).toBeCloseTo(CORNER.lat, 4);

  // After a gesture the camera stays where the user has put it.
  fireEvent(screen.getByTestId('map-view'), 'regionChangeStart', {}, { isGesture: true });
  await moveTo(HUT);
  expect(getCameraRegion().longitude).toBe(CORNER.lon);
  expect(screen.getByText('You have arrived at 4 Hut Trail')).toBeOnTheScreen();
});

it('adds a pin to a draft without saving the draft, and starts a plan from a pin', async () => {
  const { account } = await renderMapRoute('/', { 'GET /reverse': { address: '4 Hut Trail, Steg' } });
  const plans = account.getModule(planModule);
  await act(async () => {
    const planId = await plans.createPlan({ title: 'Ridge day', checkpoints: [] });
    await plans.updateDraft(planId, (content) => ({ ...content, title: 'Ridge weekend' }));
  });
  holdMap(HUT);
  await screen.findByText('4 Hut Trail, Steg');
  fireEvent.press(screen.getByText('Add to plan'));
  fireEvent.press(screen.getByText('Ridge weekend'));
  expect(await screen.findByText('Added to Ridge day. Not saved yet.')).toBeOnTheScreen();

  holdMap(HUT);
  fireEvent.press(screen.getByText('Add to plan'));
  expect(screen.getByText('1 checkpoint · Adds to your unsaved changes')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('New plan'));
  fireEvent.changeText(screen.getByLabelText('Title'), 'Hut walk');
  fireEvent.press(screen.getByText('Create'));
  expect(await screen.findByLabelText(/^Stop 1: 4 Hut Trail/)).toBeOnTheScreen();
  expect(screen.getByText('Hut walk')).toBeOnTheScreen();
});

it('fits the camera across the antimeridian, and draws no line without a route', async () => {
  const { moveTo } = await renderMapRoute('/directions?lat=-16.8&lon=-179.9', {
    'GET /route': () => Promise.reject(new Error('Network Error')),
  });
  await moveTo({ lat: -16.8, lon: 179.8 });
  expect(await screen.findByText('New routes need internet')).toBeOnTheScreen();
  expect(screen.queryByTestId('map-polyline')).toBeNull();
  expect(getCameraRegion().longitude).toBeCloseTo(179.95);
  expect(getCameraRegion().longitudeDelta).toBeLessThan(1);
});

it('previews a route from a chosen start when location access is denied', async () => {
  await renderMapRoute(`/directions?lat=${HUT.lat}&lon=${HUT.lon}`, {}, 'denied');
  expect(await screen.findByText('Open settings')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Change'));
  fireEvent.press(await screen.findByLabelText('Drop a pin'));
  fireEvent.press(await screen.findByText('Use this location'));
  expect(await screen.findByText(/^2.6 km · Arrive/)).toBeOnTheScreen();
});

it('downloads an area and gives its directory to an offline tile overlay', async () => {
  const { account, preferences } = await renderMapRoute('/offline-maps', {
    'GET /region/estimate': { tileCount: 30, sizeBytes: 2_400_000 },
  });
  const { adapter } = account.api.defaults;
  account.api.defaults.adapter = async (config) =>
    config.url.startsWith('/tiles/')
      ? { status: 200, headers: {}, config, data: new ArrayBuffer(10) }
      : adapter(config);

  fireEvent.press(screen.getByText('Download an area'));
  fireEvent.press(await screen.findByText('Draw area'));
  fireEvent.press(screen.getByText('Use this view'));
  expect(await screen.findByText('1.6 km² · about 2.4 MB')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Continue'));
  fireEvent.changeText(screen.getByLabelText('Name'), 'Valley');
  fireEvent.press(screen.getByText('Download'));
  expect(await screen.findByText('Ready')).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Download an area'));
  expect(await screen.findAllByTestId('map-tiles')).toHaveLength(1);
  await act(async () => account.connection.store.setState({ status: 'online' }));
  const [offlineLayer, serverLayer] = screen.getAllByTestId('map-tiles').map(({ props }) => props);
  expect(offlineLayer).toMatchObject({
    offlineMode: true,
    tileCachePath: account.getModule(offlineAreaModule).tileStore.directoryUri,
    maximumNativeZ: 15,
    tileSize: 512,
  });
  expect(serverLayer.urlTemplate).toBe('http://localhost/api/tiles/light/{z}/{x}/{y}.png?v=region-1');
  expect(serverLayer.tileCachePath).toBeUndefined();

  // A weak connection can keep the socket open and deliver no tile.
  await act(() => preferences.updatePreferences({ theme: 'dark' }));
  expect(screen.getAllByTestId('map-tiles')[0].props).toMatchObject({ offlineMode: true, opacity: 0.4 });
});

it("stores each account's tiles in the layout that the native tile overlay reads", async () => {
  const [tileStore, otherTileStore] = ['ana', 'ben'].map(openTileStore);
  const tile = { z: 15, x: 17249, y: 11514 };
  for (const store of [tileStore, otherTileStore]) await store.writeTile(tile, Uint8Array.of(1, 2, 3).buffer);
  expect([...(await new File(`${tileStore.directoryUri}/15/17249/11514`).bytes())]).toEqual([1, 2, 3]);

  await otherTileStore.deleteAllTiles();
  expect(await otherTileStore.readTile(tile)).toBeUndefined();
  expect((await tileStore.readTile(tile)).byteLength).toBe(3);
  await tileStore.deleteTile(tile);
  expect(await tileStore.readTile(tile)).toBeUndefined();
});
