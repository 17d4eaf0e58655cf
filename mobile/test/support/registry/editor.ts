import { createMemoryImageServices } from '../memory-images';

export function createEditorTestServices() {
  return createMemoryImageServices();
}
