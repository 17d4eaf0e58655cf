import { idSchema, profileSchema, updateProfileSchema } from '@waypact/core';
import * as z from 'zod';

import type { ServerContext } from '../context';
import { deleteAccount } from '../services/account-deletion';
import { exportAccount } from '../services/account-export';
import { deleteAvatar, getAvatar, getProfile, setAvatar, setDisplayName } from '../services/profiles';
import type { ApiRouter } from './router';
import { readUpload } from './uploads';

export function registerAccountRoutes(router: ApiRouter, context: ServerContext): void {
  const response = { 200: profileSchema };

  router.get('/account', { schema: { response } }, ({ session }) => getProfile(context, session.userId));

  router.patch('/account', { schema: { body: updateProfileSchema, response } }, ({ session, body }) =>
    setDisplayName(context, session.userId, body.displayName),
  );

  router.delete('/account', async ({ session }, reply) => {
    await deleteAccount(context, session.userId);
    return reply.code(204).send();
  });

  // A HEAD request would build the whole archive and discard it.
  router.get('/account/export', { exposeHeadRoute: false }, async ({ session }, reply) => {
    const archive = await exportAccount(context, session.userId);
    return reply
      .type('application/zip')
      .header('content-disposition', 'attachment; filename="waypact-export.zip"')
      .send(archive);
  });

  router.put('/account/avatar', { schema: { consumes: ['multipart/form-data'], response } }, async (request) =>
    setAvatar(context, request.session.userId, (await readUpload(request)).readFile),
  );

  router.delete('/account/avatar', { schema: { response } }, ({ session }) => deleteAvatar(context, session.userId));

  router.get(
    '/avatars/:avatarKey',
    { config: { isPublic: true }, schema: { params: z.object({ avatarKey: idSchema }) } },
    async ({ params }, reply) => {
      const image = await getAvatar(context, params.avatarKey);
      return reply.type('image/jpeg').header('cache-control', 'private, max-age=604800, immutable').send(image);
    },
  );
}
