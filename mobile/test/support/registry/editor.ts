import { createMemoryImageServices } from '../memory-images';

// The library needs functions that expo-router's Reanimated mock lacks. The browser tests drag with the real one.
jest.mock('react-native-sortables', () => require('../sortables-mock'));

export function createEditorTestServices() {
  return createMemoryImageServices();
}
