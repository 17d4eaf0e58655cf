import { randomUUID } from 'node:crypto';

import type { ApiClient } from '@waypact/dev/testing/test-users';
import sharp from 'sharp';

export async function createImageForm(fields: Record<string, string> = {}) {
  const image = sharp({ create: { width: 600, height: 400, channels: 3, background: 'teal' } });
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', new Blob([await image.withExif({ IFD0: { Artist: 'Ana' } }).jpeg().toBuffer()]), 'image.jpg');
  return form;
}

export async function uploadTestPhoto(user: ApiClient, planId: string, photoKey: string = randomUUID()) {
  await user.requestBody('POST', '/photos', await createImageForm({ planId, photoKey }));
  return photoKey;
}

export async function uploadTestAvatar(user: ApiClient) {
  return (await user.requestBody('PUT', '/account/avatar', await createImageForm())).avatarUrl;
}
