import { idSchema } from '@waypact/core';
import * as z from 'zod';

import type { ServerContext } from '../context';
import { getPhoto, uploadPhoto } from '../services/photos';
import type { ApiRouter } from './router';
import { readUpload } from './uploads';

const uploadFieldsSchema = z.object({ planId: idSchema, photoKey: idSchema.optional() });

export function registerPhotoRoutes(router: ApiRouter, context: ServerContext): void {
  router.post('/photos', { schema: { consumes: ['multipart/form-data'] } }, async (request, reply) => {
    const { fields, readFile } = await readUpload(request);
    const { planId, photoKey } = uploadFieldsSchema.parse(fields);
    return reply
      .code(201)
      .send(await uploadPhoto(context, { planId, userId: request.session.userId }, readFile, photoKey));
  });

  router.get(
    '/photos/:photoKey',
    {
      schema: {
        params: z.object({ photoKey: idSchema }),
        querystring: z.object({ size: z.enum(['full', 'thumbnail']).default('full') }),
      },
    },
    async ({ session, params, query }, reply) => {
      const photo = await getPhoto(context, session.userId, params.photoKey, query.size);
      return reply.type('image/jpeg').send(photo);
    },
  );
}
