import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

/** `refusing` resets connections; `stalled` accepts them and forwards nothing. */
type ProxyMode = 'forwarding' | 'refusing' | 'stalled';

export interface TcpProxy {
  /** `targetUrl` with the proxy's address. */
  url: string;
  /** Leaving `stalled` or entering `refusing` drops the open connections. */
  setMode(mode: ProxyMode): void;
  dropConnections(): void;
  /** Withholds the response to the next request that contains `text`. Resolves once the target has sent it. */
  withholdResponse(text: string): Promise<void>;
  close(): Promise<void>;
}

/** Starts a fault-injecting proxy on loopback for the server at `targetUrl`. */
export async function startTcpProxy(targetUrl: string, defaultPort = 5432): Promise<TcpProxy> {
  const { hostname, port } = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let currentMode: ProxyMode = 'forwarding';
  let interception: { text: string; resolve(): void } | undefined;

  const server = createServer({ noDelay: true }, (client) => {
    if (currentMode === 'refusing') return void client.destroy();
    const upstream = connect({ host: hostname, port: Number(port) || defaultPort, noDelay: true });
    let onWithheldResponse: (() => void) | undefined;
    client.on('data', (chunk: Buffer) => {
      if (interception && chunk.includes(interception.text)) {
        onWithheldResponse = interception.resolve;
        interception = undefined;
      }
      if (currentMode === 'forwarding') upstream.write(chunk);
    });
    upstream.on('data', (chunk: Buffer) => {
      if (onWithheldResponse) onWithheldResponse();
      else if (currentMode === 'forwarding') client.write(chunk);
    });
    for (const [socket, peer] of [
      [client, upstream],
      [upstream, client],
    ] as const) {
      sockets.add(socket);
      socket.on('error', () => peer.destroy());
      socket.on('close', () => {
        sockets.delete(socket);
        peer.end();
      });
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function dropConnections(): void {
    for (const socket of sockets) socket.destroy();
  }

  return {
    url: Object.assign(new URL(targetUrl), { host: `127.0.0.1:${(server.address() as AddressInfo).port}` }).href,
    setMode(mode) {
      if (mode === 'refusing' || currentMode === 'stalled') dropConnections();
      currentMode = mode;
    },
    dropConnections,
    withholdResponse: (text) => new Promise((resolve) => (interception = { text, resolve })),
    async close() {
      dropConnections();
      await once(server.close(), 'close');
    },
  };
}
