import { defineServerState, type ServerContext } from '../context';
import { createBatcher } from '../db/batcher';
import type { UserSocket } from '../realtime/cursors';
import { sendSyncStates } from '../realtime/reconciliation';

// Batched, because every device reconnects at once after a restart.
const getSyncStateSender = defineServerState(({ realtime, db }) =>
  createBatcher<UserSocket, void>(async (sockets) => {
    await sendSyncStates(realtime, db, sockets);
    return [];
  }),
);

export function sendSyncState(context: ServerContext, socket: UserSocket): Promise<void> {
  return getSyncStateSender(context)(socket);
}
