import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { COLORS_BY_SCHEME } from '@/theme/tokens';

import { convertPosition } from './convert-position';
import type { LocationFix, LocationMode, LocationPermission, LocationSource } from './types';

const TASK_NAME = 'waypact-location';
/** How long a fix waits for an account to open after the system has started the app. */
const LISTENER_TIMEOUT_MS = 20_000;

// Both intervals are minimums and iOS ignores the first, so the sampling rule is applied in `core`.
const WATCH_OPTIONS = { accuracy: Location.Accuracy.Highest, timeInterval: 1000, distanceInterval: 0 };
const TASK_OPTIONS: Location.LocationTaskOptions = {
  ...WATCH_OPTIONS,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Trip in progress',
    notificationBody: 'Waypact is using your location to record or share your trip.',
    notificationColor: COLORS_BY_SCHEME.light.primary,
    killServiceOnDestroy: false,
  },
};

let listener: ((fixes: LocationFix[]) => Promise<void>) | undefined;
let currentMode: LocationMode | 'off' | undefined;
let foregroundWatch: Location.LocationSubscription | undefined;
/** Android's settings dialog pauses the app and each return sets the mode again, so a refusal would reopen it. */
let mayShowUserSettingsDialog = true;
const listenerWaiters = new Set<() => void>();

function waitForListener(): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(stopWaiting, LISTENER_TIMEOUT_MS);
    function stopWaiting(): void {
      clearTimeout(timer);
      listenerWaiters.delete(stopWaiting);
      resolve();
    }
    listenerWaiters.add(stopWaiting);
  });
}

async function deliverLocations(locations: Location.LocationObject[]): Promise<void> {
  const fixes = locations.map(({ coords, timestamp }) => convertPosition(coords, timestamp));
  await listener?.(fixes.sort((first, second) => first.time - second.time));
}

async function stopTask(): Promise<void> {
  if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) await Location.stopLocationUpdatesAsync(TASK_NAME);
}

async function startForegroundWatch(): Promise<void> {
  try {
    foregroundWatch = await Location.watchPositionAsync({ ...WATCH_OPTIONS, mayShowUserSettingsDialog }, (location) =>
      deliverLocations([location]),
    );
  } catch (error) {
    mayShowUserSettingsDialog = false;
    throw error;
  }
}

// Defined at module scope, because the system starts the app for this task without mounting a view.
defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
  if (error) return;
  if (!listener) await waitForListener();
  // With no listener nobody is signed in, so the registration has outlived its session.
  await (listener ? deliverLocations(data.locations) : stopTask());
});

async function getPermission(): Promise<LocationPermission> {
  const { granted, status } = await Location.getForegroundPermissionsAsync();
  if (!granted) return status === 'undetermined' ? 'undetermined' : 'denied';
  return (await Location.getBackgroundPermissionsAsync()).granted ? 'always' : 'while-using';
}

export const locationSource: LocationSource = {
  supportsBackground: true,
  getPermission,
  async requestPermission(mode) {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (granted && mode === 'background') await Location.requestBackgroundPermissionsAsync();
    return getPermission();
  },
  async setMode(mode) {
    if (mode === currentMode) return;
    // Unset until the change succeeds, so that the next call repeats a failed one.
    currentMode = undefined;
    foregroundWatch?.remove();
    foregroundWatch = undefined;
    if (mode === 'background') await Location.startLocationUpdatesAsync(TASK_NAME, TASK_OPTIONS);
    else await stopTask();
    if (mode === 'foreground') await startForegroundWatch();
    // Android accepts the task while location is switched off, but subscribes only when it is registered again.
    if (mode !== 'off' && !(await Location.hasServicesEnabledAsync())) {
      throw new Error(`mode=${mode} requires location services, which are disabled`);
    }
    currentMode = mode;
  },
  setListener(nextListener) {
    listener = nextListener;
    if (listener) for (const stopWaiting of [...listenerWaiters]) stopWaiting();
  },
};
