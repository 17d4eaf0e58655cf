import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';

// Below the ephemeral range, so that no outgoing connection takes the port between the probe and its use.
const PORT_RANGE = [20_000, 32_000] as const;

interface PortReservation {
  port: number;
  release(): Promise<unknown>;
}

/** Binds `port`, so that no other process takes it before `release`. Resolves with undefined if it is unavailable. */
export function reservePort(port: number, host = '127.0.0.1'): Promise<PortReservation | undefined> {
  return new Promise((resolve) => {
    // An open connection, as from a tab of the previous run, would block `close`.
    const server = createServer((socket) => socket.destroy()).once('error', () => resolve(undefined));
    server.listen(port, host, () => resolve({ port, release: () => once(server.close(), 'close') }));
  });
}

export async function reserveFirstFreePort(firstPort: number, host: string): Promise<PortReservation> {
  return (await reservePort(firstPort, host)) ?? reserveFirstFreePort(firstPort + 1, host);
}

export async function findFreePort(firstPort = randomInt(...PORT_RANGE), host = '127.0.0.1'): Promise<number> {
  const { port, release } = await reserveFirstFreePort(firstPort, host);
  await release();
  return port;
}
