export function createPeopleTestServices() {
  return {};
}
