import { imageService } from '../images/image-service';
import { createImageStore } from '../images/image-store';
import type { ImageService, ImageStore } from '../images/types';

export interface EditorServices {
  images: ImageService;
  imageStore: ImageStore;
}

export function createEditorServices(): EditorServices {
  return { images: imageService, imageStore: createImageStore() };
}
