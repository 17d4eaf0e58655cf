import { randomInt } from 'node:crypto';
import { createServer } from 'node:net';

// Below the ephemeral range, so that no outgoing connection takes the port between the probe and its use.
const PORT_RANGE = [20_000, 32_000] as const;

export function isPortFree(port: number, host = '127.0.0.1'): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer().once('error', () => resolve(false));
    server.listen(port, host, () => server.close(() => resolve(true)));
  });
}

export async function findFreePort(): Promise<number> {
  for (;;) {
    const port = randomInt(...PORT_RANGE);
    if (await isPortFree(port)) return port;
  }
}
