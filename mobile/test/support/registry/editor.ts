export function createEditorTestServices() {
  return {};
}
