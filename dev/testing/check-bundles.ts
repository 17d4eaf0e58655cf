// Builds every production bundle, and fails if one contains a file from dev/.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { REPOSITORY_DIRECTORY, SERVER_DIRECTORY } from '@waypact/server/paths';

import { buildServer } from './server-process';

const APP_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'mobile');
const EXPORT_DIRECTORY = path.join(APP_DIRECTORY, '.expo/bundle-check');
/** Metro's source paths start at the repository root; esbuild's are relative to the output file. */
const DEV_SOURCE_PATTERN = /^(\/|(\.\.\/)+)dev\//;

function checkSourceMaps(bundleName: string, outputDirectory: string): void {
  const sourcePaths = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName): string[] => JSON.parse(readFileSync(path.join(outputDirectory, fileName), 'utf8')).sources);
  // Guards `DEV_SOURCE_PATTERN` against a change in the form of source paths.
  if (!sourcePaths.some((sourcePath) => DEV_SOURCE_PATTERN.test(sourcePath.replace('/core/', '/dev/')))) {
    throw new Error(`bundle=${bundleName} lists no source from core/`);
  }
  const devPaths = sourcePaths.filter((sourcePath) => DEV_SOURCE_PATTERN.test(sourcePath));
  if (devPaths.length > 0) throw new Error(`bundle=${bundleName} contains ${devPaths.join(', ')}`);
  console.log(`bundle=${bundleName} has ${sourcePaths.length} source files, none from dev/`);
}

buildServer();
checkSourceMaps('server', path.join(SERVER_DIRECTORY, 'dist'));

// Hermes has no bytecode compiler for Linux on Arm.
const exportArguments = ['--platform', 'all', '--source-maps', '--no-bytecode', '--output-dir', EXPORT_DIRECTORY];
execFileSync('npx', ['expo', 'export', ...exportArguments], {
  cwd: APP_DIRECTORY,
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  stdio: 'inherit',
});
for (const platform of ['web', 'ios', 'android']) {
  checkSourceMaps(platform, path.join(EXPORT_DIRECTORY, '_expo/static/js', platform));
}
rmSync(EXPORT_DIRECTORY, { recursive: true });
