import type { ServerContext } from '../context';
import { checkHealth } from '../services/health';
import type { ApiRouter } from './router';

export function registerHealthRoutes(router: ApiRouter, context: ServerContext): void {
  router.get('/health', { config: { isPublic: true } }, () => checkHealth(context));
}
