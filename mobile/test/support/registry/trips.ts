export function createTripsTestServices() {
  return {};
}
