export type GroupServices = object;

export function createGroupServices(): GroupServices {
  return {};
}
