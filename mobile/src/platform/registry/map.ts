export type MapServices = object;

export function createMapServices(): MapServices {
  return {};
}
