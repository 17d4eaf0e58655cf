import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { JPEG_MEDIA_TYPE, JPEG_QUALITY } from './types';

export async function resizeToJpeg(uri: string, maxSizePx: number): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // Native bitmaps are large, so they are released here instead of by the garbage collector.
  const nativeObjects: { release(): void }[] = [context];
  try {
    // The picker may report no dimensions, or those before the EXIF rotation.
    let image = await context.renderAsync();
    nativeObjects.push(image);
    if (Math.max(image.width, image.height) > maxSizePx) {
      image = await context
        .resize(image.width > image.height ? { width: maxSizePx } : { height: maxSizePx })
        .renderAsync();
      nativeObjects.push(image);
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    for (const nativeObject of nativeObjects) nativeObject.release();
  }
}

export async function appendJpeg(form: FormData, uri: string): Promise<void> {
  // React Native streams a file part from its URI; the DOM typings lack that overload.
  form.append('file', { uri, name: 'photo.jpg', type: JPEG_MEDIA_TYPE } as unknown as Blob);
}
