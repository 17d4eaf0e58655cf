export function createMapTestServices() {
  return {};
}
