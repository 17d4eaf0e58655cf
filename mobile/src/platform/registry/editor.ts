export type EditorServices = object;

export function createEditorServices(): EditorServices {
  return {};
}
