export function createAccountTestServices() {
  return {};
}
