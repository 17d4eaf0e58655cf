import type { FastifyInstance } from 'fastify';

import type { ServerContext } from '../context';
import { ApiError } from '../errors';

/** Serves the files that let the phone apps use this domain's passkeys and open its invite links. */
export function registerAssociationRoutes(app: FastifyInstance, { config }: ServerContext): void {
  app.get('/.well-known/apple-app-site-association', () => {
    if (!config.APPLE_TEAM_ID) throw new ApiError('not_found', 'APPLE_TEAM_ID is not set');
    const appIds = [`${config.APPLE_TEAM_ID}.${config.APPLICATION_ID}`];
    return {
      applinks: { details: [{ appIDs: appIds, components: [{ '/': '/join' }] }] },
      webcredentials: { apps: appIds },
    };
  });

  app.get('/.well-known/assetlinks.json', () => {
    const fingerprints = config.ANDROID_CERT_FINGERPRINTS;
    if (fingerprints.length === 0) throw new ApiError('not_found', 'ANDROID_CERT_FINGERPRINTS is not set');
    return [
      {
        relation: ['delegate_permission/common.handle_all_urls', 'delegate_permission/common.get_login_creds'],
        target: {
          namespace: 'android_app',
          package_name: config.APPLICATION_ID,
          sha256_cert_fingerprints: fingerprints,
        },
      },
    ];
  });
}
