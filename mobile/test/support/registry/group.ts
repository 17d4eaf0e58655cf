export function createGroupTestServices() {
  return {};
}
