import * as Location from 'expo-location';

import { convertPosition } from '@/platform/location/convert-position';
import { locationSource } from '@/platform/location/location-source';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: {},
  hasServicesEnabledAsync: jest.fn(async () => true),
  hasStartedLocationUpdatesAsync: async () => false,
  startLocationUpdatesAsync: jest.fn(),
  watchPositionAsync: jest.fn(async () => ({ remove() {} })),
}));

it('does not reopen the settings dialog after a refusal', async () => {
  Location.watchPositionAsync.mockRejectedValueOnce(new Error('location settings are unsatisfied'));
  await expect(locationSource.setMode('foreground')).rejects.toThrow('unsatisfied');
  await locationSource.setMode('foreground');
  const dialogOptions = Location.watchPositionAsync.mock.calls.map(([options]) => options.mayShowUserSettingsDialog);
  expect(dialogOptions).toEqual([true, false]);
});

it('registers the task again if location services were disabled', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValueOnce(false);
  await expect(locationSource.setMode('background')).rejects.toThrow('disabled');
  await locationSource.setMode('background');
  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(2);
});

it.each([
  [{ altitude: 0, altitudeAccuracy: 0, heading: 0, speed: 0 }, [undefined, undefined]],
  [{ altitude: 0, altitudeAccuracy: -1, heading: -1, speed: -1 }, [undefined, undefined]],
  [{ altitude: 0, altitudeAccuracy: 3, heading: 0, speed: 2 }, [0, 0]],
  [{ altitude: 1500, altitudeAccuracy: null, heading: 90, speed: null }, [1500, 90]],
])('converts %j to the elevation and heading %j', (measurements, expectedValues) => {
  const { ele, heading } = convertPosition({ latitude: 47, longitude: 9, accuracy: 4, ...measurements }, 0);
  expect([ele, heading]).toEqual(expectedValues);
});
