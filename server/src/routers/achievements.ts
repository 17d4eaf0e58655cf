import { tripNameSchema, tripVideoSchema, unitSystemSchema } from '@waypact/core';
import parseRange from 'range-parser';
import * as z from 'zod';

import type { ServerContext } from '../context';
import { getTripVideo, getTripVideoContent, requestTripVideo } from '../services/trip-videos';
import type { ApiRouter } from './router';
import { getTripKey, tripParamsSchema } from './trips';

export function registerAchievementRoutes(router: ApiRouter, context: ServerContext): void {
  const params = tripParamsSchema;
  const body = z.object({ name: tripNameSchema.optional(), units: unitSystemSchema.default('metric') });
  const response = { 200: tripVideoSchema };

  router.put('/trips/:tripId/video', { schema: { params, body, response } }, (request) =>
    requestTripVideo(context, getTripKey(request), request.body),
  );

  router.get('/trips/:tripId/video', { schema: { params, response } }, (request) =>
    getTripVideo(context, getTripKey(request)),
  );

  router.get('/trips/:tripId/video.mp4', { schema: { params } }, async (request, reply) => {
    const mp4 = await getTripVideoContent(context, getTripKey(request));
    const ranges = parseRange(mp4.length, request.headers.range ?? '', { combine: true });
    reply.type('video/mp4').header('accept-ranges', 'bytes');
    if (ranges === -1) return reply.code(416).header('content-range', `bytes */${mp4.length}`).send();
    // HTTP lets a server answer a malformed or multipart range with the whole content.
    if (ranges === -2 || ranges.length > 1) return reply.send(mp4);
    const { start, end } = ranges[0]!;
    return reply
      .code(206)
      .header('content-range', `bytes ${start}-${end}/${mp4.length}`)
      .send(mp4.subarray(start, end + 1));
  });
}
