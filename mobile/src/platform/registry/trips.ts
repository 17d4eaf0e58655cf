export type TripsServices = object;

export function createTripsServices(): TripsServices {
  return {};
}
