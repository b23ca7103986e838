import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import type Koa from 'koa';

import type { Services } from './services';

export interface RunningServer {
  url: string;
  close(): Promise<void>;
}

const SILENCE_MS = 120_000;
const DRAIN_MS = 5_000;

export async function listen(app: Koa, { settings: { host, port }, db }: Services): Promise<RunningServer> {
  const server = app.listen(port, host);
  // Node's limit would also end a large upload, which may take hours. `bodyDeadline` stands in for it.
  server.requestTimeout = 0;
  server.timeout = SILENCE_MS;
  // Longer than a proxy or a phone keeps a connection, so that neither sends on one that is closing.
  server.keepAliveTimeout = SILENCE_MS;
  await once(server, 'listening').catch((error: unknown) => {
    db.close();
    throw error;
  });
  return {
    url: `http://${host.includes(':') ? `[${host}]` : host}:${(server.address() as AddressInfo).port}`,
    async close() {
      const cutOff = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
      const sweep = setInterval(() => server.closeIdleConnections(), 50);
      await new Promise((closed) => server.close(closed));
      clearTimeout(cutOff);
      clearInterval(sweep);
      db.close();
    },
  };
}
