import type { ServerContext } from '../context';
import type { ApiRouter } from './router';

export function registerGroupTripRoutes(_router: ApiRouter, _context: ServerContext): void {}
