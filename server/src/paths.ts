import { createRequire } from 'node:module';
import path from 'node:path';

// Resolved through the workspace, so that the result is the same from `src/` and from every bundle in `dist/`.
export const SERVER_DIRECTORY = path.dirname(createRequire(import.meta.url).resolve('@waypact/server/package.json'));
export const REPOSITORY_DIRECTORY = path.dirname(SERVER_DIRECTORY);
