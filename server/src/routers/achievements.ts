import type { ServerContext } from '../context';
import type { ApiRouter } from './router';

export function registerAchievementRoutes(_router: ApiRouter, _context: ServerContext): void {}
