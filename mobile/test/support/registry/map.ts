import { createMemoryTileService } from '../memory-tiles';

jest.mock('react-native-maps', () => require('../native-map-mock'));
// Jest computes no layout, and a map mounts only once it has a size.
jest.mock('@/components/map/use-measured-size', () => {
  const size = { width: 390, height: 200 };
  return { useMeasuredSize: () => [size, () => {}] };
});

export function createMapTestServices() {
  return { openTileStore: createMemoryTileService() };
}
