import type { ServerContext } from '../context';
import type { ApiRouter } from './router';

export function registerPasskeyRoutes(_router: ApiRouter, _context: ServerContext): void {}
