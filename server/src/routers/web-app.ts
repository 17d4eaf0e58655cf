import path from 'node:path';

import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { ApiError } from '../errors';
import { REPOSITORY_DIRECTORY } from '../paths';

const WEB_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'mobile/dist');
const CONTENT_HASH_PATTERN = /[.-][0-9a-f]{32}[.@]/;

const CONTENT_SECURITY_POLICY = {
  defaultSrc: ["'self'"],
  // The QR decoder is WebAssembly.
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  // react-native-web inserts its style sheet at run time.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'blob:', 'data:'],
  mediaSrc: ["'self'", 'blob:'],
  connectSrc: ["'self'", 'blob:', 'data:'],
  // maplibre-gl starts its worker from a blob.
  workerSrc: ["'self'", 'blob:'],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

/** Sets the security headers and serves the web export, with `index.html` for each path that the app routes. */
export async function registerWebApp(app: FastifyInstance): Promise<void> {
  await app.register(helmet, { contentSecurityPolicy: { useDefaults: false, directives: CONTENT_SECURITY_POLICY } });
  await app.register(staticFiles, {
    root: WEB_DIRECTORY,
    wildcard: false,
    preCompressed: true,
    suppressWarning: true,
    cacheControl: false,
    setHeaders(reply, filePath) {
      const isImmutable = CONTENT_HASH_PATTERN.test(path.basename(filePath));
      reply.header('cache-control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
      reply.header('permissions-policy', 'camera=(self), geolocation=(self), microphone=()');
    },
  });
  app.setNotFoundHandler((request, reply) => {
    const isPageRequest = ['GET', 'HEAD'].includes(request.method) && !path.extname(request.url.split('?')[0]!);
    if (!isPageRequest) throw new ApiError('not_found', 'file is unknown');
    return reply.sendFile('index.html');
  });
}
