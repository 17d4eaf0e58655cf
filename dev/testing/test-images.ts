import sharp from 'sharp';

import type { ApiClient } from './test-users';

/** Draws a mountain landscape as a JPEG. */
export function createLandscapeJpeg({ width = 800, height = 600, hue = 200 } = {}): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 80 60" preserveAspectRatio="none">
    <rect width="80" height="60" fill="hsl(${hue},60%,80%)"/>
    <circle cx="60" cy="14" r="6" fill="hsl(45,95%,75%)"/>
    <path d="M0 44 22 14 38 34 50 24 80 46V60H0z" fill="hsl(${hue},25%,42%)"/>
    <path d="M0 50Q30 38 80 52V60H0z" fill="hsl(130,30%,34%)"/>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

export function createPhotoForm(planId: string, bytes: Uint8Array, photoKey?: string): FormData {
  const form = new FormData();
  form.append('planId', planId);
  if (photoKey) form.append('photoKey', photoKey);
  form.append('file', new Blob([new Uint8Array(bytes)]), 'photo.jpg');
  return form;
}

/** Returns the photo's key, which the server generates if `photoKey` is undefined. */
export async function uploadLandscapePhoto(author: ApiClient, planId: string, photoKey?: string): Promise<string> {
  const form = createPhotoForm(planId, await createLandscapeJpeg(), photoKey);
  return (await author.requestBody<{ photoKey: string }>('POST', '/photos', form)).photoKey;
}
