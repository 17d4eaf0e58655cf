import { runEntryPoint } from '@waypact/server/config';

import { runMaintenanceQuery } from '../server/databases';

/** Global test set-up: without PostgreSQL, ends the run with one message in place of one per test file. */
export default function checkDatabase(): Promise<void> {
  return runEntryPoint(async () => void (await runMaintenanceQuery('select 1')));
}
