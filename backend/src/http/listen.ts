import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

const TIMEOUTS = {
  // Longer than a proxy's usual 60 seconds, or it would reuse a connection just as that closes.
  keepAliveTimeout: 75_000,
  requestTimeout: 60_000,
};
const SWEEP_EVERY_MS = 250;

interface Listener {
  port: number;
  /** Stops accepting, and resolves once every request under way has been answered. */
  drain: () => Promise<void>;
}

export async function listen(app: RequestListener, port: number, host?: string): Promise<Listener> {
  const server = createServer(TIMEOUTS, app).listen(port, host);
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async drain() {
      server.prependListener('request', (_, response) => response.setHeader('Connection', 'close'));
      const sweep = setInterval(() => server.closeIdleConnections(), SWEEP_EVERY_MS);
      await once(server.close(), 'close');
      clearInterval(sweep);
    },
  };
}
