import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { SERVER_DIRECTORY } from '@waypact/server/paths';

/** Returns a hash that changes with the importer's code and its input: `extractPath`, or else the demo region. */
export function computeSourceHash(extractPath?: string): string {
  const hash = createHash('sha256');
  const sourceDirectories = [path.join(SERVER_DIRECTORY, 'src/geo')];
  if (extractPath) {
    const stats = statSync(extractPath, { throwIfNoEntry: false });
    hash.update([path.resolve(extractPath), stats?.size, stats?.mtimeMs].join());
  } else {
    sourceDirectories.push(import.meta.dirname);
  }
  for (const directory of sourceDirectories) {
    const fileNames = readdirSync(directory, { recursive: true, encoding: 'utf8' }).filter((name) =>
      path.extname(name),
    );
    for (const fileName of fileNames.sort()) hash.update(readFileSync(path.join(directory, fileName)));
  }
  return hash.digest('hex').slice(0, 16);
}
