// Native views that jest-expo does not mock.
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-maps', () => require('./native-map-mock'));
jest.mock('expo-camera', () => ({
  CameraView: (props) => require('react').createElement('CameraView', { ...props, testID: 'camera-view' }),
}));

// The library needs functions that expo-router's Reanimated mock lacks. The browser tests drag with the real one.
jest.mock('react-native-sortables', () => require('./sortables-mock'));

// Jest computes no layout, and a map mounts only once it has a size.
jest.mock('@/components/map/use-measured-size', () => {
  const size = { width: 390, height: 200 };
  return { useMeasuredSize: () => [size, () => {}] };
});

// expo-linking parses this native constant.
require('expo-constants').default.linkingUri = 'waypact://';
