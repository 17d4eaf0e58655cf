import { createLandscapeJpeg } from '@waypact/dev/testing/test-images';
import type { ApiClient } from '@waypact/dev/testing/test-users';
import sharp from 'sharp';

/** Uploads an image that has EXIF metadata, and returns the avatar's URL. */
export async function uploadTestAvatar(user: ApiClient) {
  const image = sharp(await createLandscapeJpeg()).withExif({ IFD0: { Artist: 'Ana' } });
  const form = new FormData();
  form.append('file', new Blob([await image.toBuffer()]), 'avatar.jpg');
  return (await user.requestBody('PUT', '/account/avatar', form)).avatarUrl;
}
