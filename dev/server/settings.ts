import { createHash } from 'node:crypto';
import { statSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';

import { ConfigurationError, parseConfig, serverConfigSchema } from '@waypact/server/config';
import { REPOSITORY_DIRECTORY } from '@waypact/server/paths';

interface DevSettings {
  /** Set by `--lan`. */
  lanAddress?: string;
  port?: number;
  extractPath?: string;
  /** Names the database and the data directory, which belong together. It differs by checkout and by extract. */
  instanceName: string;
}

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const address = addresses.find((candidate) => candidate?.family === 'IPv4' && !candidate.internal)?.address;
  if (!address) throw new ConfigurationError('--lan requires a network interface with an IPv4 address');
  return address;
}

function getExtractPath(): string | undefined {
  const { OSM_EXTRACT, INIT_CWD = '.' } = process.env;
  if (!OSM_EXTRACT) return undefined;
  const extractPath = path.resolve(INIT_CWD, OSM_EXTRACT);
  if (statSync(extractPath, { throwIfNoEntry: false })?.isFile()) return extractPath;
  throw new ConfigurationError(`OSM_EXTRACT=${extractPath} is not a file. Unset it to use the demo region.`);
}

function getInstanceName(extractPath = 'demo'): string {
  const regionName = path.basename(extractPath).split('.')[0]!.toLowerCase().replace(/\W/g, '_').slice(0, 40);
  const pathHash = createHash('sha256').update(REPOSITORY_DIRECTORY).update(extractPath).digest('hex');
  return `${regionName}_${pathHash.slice(0, 6)}`;
}

/** Reads the command line and the environment. */
export function readDevSettings(): DevSettings {
  const options = process.argv.slice(2);
  const unknownOption = options.find((option) => option !== '--lan');
  if (unknownOption) throw new ConfigurationError(`Unknown option ${unknownOption}. The only option is --lan.`);
  const { PORT } = parseConfig(serverConfigSchema.pick({ PORT: true }), { PORT: process.env.PORT || '0' });
  const extractPath = getExtractPath();
  return {
    lanAddress: options.includes('--lan') ? getLanAddress() : undefined,
    port: PORT || undefined,
    extractPath,
    instanceName: getInstanceName(extractPath),
  };
}
