import { profileSchema, updateProfileSchema } from '@waypact/core';

import type { ServerContext } from '../context';
import { getProfile, updateProfile } from '../services/profiles';
import type { ApiRouter } from './router';

export function registerAccountRoutes(router: ApiRouter, context: ServerContext): void {
  const response = { 200: profileSchema };

  router.get('/account', { schema: { response } }, ({ session }) => getProfile(context, session.userId));

  router.patch('/account', { schema: { body: updateProfileSchema, response } }, ({ session, body }) =>
    updateProfile(context, session.userId, body),
  );
}
