import path from 'node:path';

import { ConfigurationError, parseConfig, runEntryPoint, storageConfigSchema } from '../config';
import { openDatabase } from '../db/client';
import { importRegion } from '../geo/import/import-region';

function printProgress(message: string): void {
  console.log(`${process.uptime().toFixed(1).padStart(7)} s  ${message}`);
}

await runEntryPoint(async () => {
  const [fileArgument, ...extraArguments] = process.argv.slice(2);
  if (!fileArgument || fileArgument.startsWith('-') || extraArguments.length > 0)
    throw new ConfigurationError('Usage: npm run geo:import -- <file.osm.pbf>');
  // npm runs scripts in the package's directory, and passes the caller's as INIT_CWD.
  const sourcePath = path.resolve(process.env.INIT_CWD ?? '.', fileArgument);
  const config = parseConfig(storageConfigSchema, process.env);

  const db = await openDatabase(config.DATABASE_URL);
  try {
    printProgress(`Importing ${sourcePath}`);
    const { bounds } = await importRegion(db, config.DATA_DIRECTORY, sourcePath, printProgress);
    printProgress(`Imported latitude ${bounds.south} to ${bounds.north}, longitude ${bounds.west} to ${bounds.east}`);
  } catch (error) {
    if (error instanceof ConfigurationError) error.message += ' The map data is unchanged.';
    throw error;
  } finally {
    await db.$client.end();
  }
});
