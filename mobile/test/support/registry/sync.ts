export function createSyncTestServices() {
  return {};
}
