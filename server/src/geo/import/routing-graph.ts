import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { ConfigurationError } from '../../config';
import { getRegionPath } from '../region-files';
import { createValhallaConfig } from '../routing/valhalla-config';

/** Each thread holds a tile cache of its own. */
const MAX_THREAD_COUNT = 4;

/** Builds the graph. Valhalla decodes the whole file, so this also detects a truncated one, which GDAL accepts. */
export async function buildRoutingGraph(extractPath: string, regionDirectory: string): Promise<void> {
  const temporaryDirectory = getRegionPath(regionDirectory, 'temporaryFiles');
  const configPath = path.join(temporaryDirectory, 'valhalla.json');
  const config = createValhallaConfig(regionDirectory, {
    admin: path.join(temporaryDirectory, 'admins.sqlite'),
    concurrency: Math.min(MAX_THREAD_COUNT, availableParallelism()),
  });
  await writeFile(configPath, JSON.stringify(config));

  // The package's command-line wrapper exits with status 0 when a builder aborts.
  const packageDirectory = path.dirname(createRequire(import.meta.url).resolve('@valhallajs/valhallajs'));
  for (const program of ['valhalla_build_admins', 'valhalla_build_tiles']) {
    const programPath = path.join(packageDirectory, process.platform, process.arch, program);
    await promisify(execFile)(programPath, ['--config', configPath, extractPath], {
      cwd: temporaryDirectory,
      maxBuffer: Infinity,
    }).catch(({ stderr, signal, code }: { stderr: string; signal?: string; code?: number | string }) => {
      const reason = stderr.trim().split('\n').at(-1)?.replace('what():', '').trim() || signal || code;
      const cause =
        signal === 'SIGKILL'
          ? 'The routing build was killed, possibly for lack of memory'
          : 'The extract is truncated or corrupt, or has no roads';
      throw new ConfigurationError(`${cause} (${program}: ${reason}).`);
    });
  }
}
