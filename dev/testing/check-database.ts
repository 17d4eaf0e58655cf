import { runEntryPoint } from '@waypact/server/config';

import { checkDatabaseAccess } from '../server/databases';

/** Global test set-up: without PostgreSQL, ends the run with one message in place of one per test file. */
export default function checkDatabase(): Promise<void> {
  return runEntryPoint(checkDatabaseAccess);
}
