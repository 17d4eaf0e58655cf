import type { ServerContext } from '../context';
import type { ApiRouter } from './router';

export function registerReportRoutes(_router: ApiRouter, _context: ServerContext): void {}
