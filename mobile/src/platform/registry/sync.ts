export type SyncServices = object;

export function createSyncServices(): SyncServices {
  return {};
}
