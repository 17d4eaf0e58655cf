import { JPEG_MEDIA_TYPE, JPEG_QUALITY } from './types';

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** Uses the canvas directly: expo-image-manipulator resamples in JavaScript, which blocks the page. */
export async function resizeToJpeg(uri: string, maxSizePx: number): Promise<string> {
  const bitmap = await createImageBitmap(await readBlob(uri));
  const scale = Math.min(1, maxSizePx / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(Math.ceil(bitmap.width * scale), Math.ceil(bitmap.height * scale));
  const context = canvas.getContext('2d')!;
  // JPEG encodes transparent pixels as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  return URL.createObjectURL(await canvas.convertToBlob({ type: JPEG_MEDIA_TYPE, quality: JPEG_QUALITY }));
}

export async function appendJpeg(form: FormData, uri: string): Promise<void> {
  form.append('file', await readBlob(uri), 'photo.jpg');
}
