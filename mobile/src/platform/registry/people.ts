export type PeopleServices = object;

export function createPeopleServices(): PeopleServices {
  return {};
}
