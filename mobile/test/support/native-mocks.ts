// Native views that jest-expo does not mock.
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// expo-linking parses this native constant.
require('expo-constants').default.linkingUri = 'waypact://';
