import type { startBackendServer } from '@parchi/server';

import { backendPort } from './ports';
import { type HostOptions, startHost } from './startHost';

interface ServeOptions extends Omit<HostOptions, 'serverUrl'> {
  startBackend: typeof startBackendServer;
  backendEnv: Parameters<typeof startBackendServer>[0];
}

/** Serves the app with a backend beside it, both on loopback, until the process is stopped. */
export async function serve({ startBackend, backendEnv, ...hostOptions }: ServeOptions) {
  const PORT = String(await backendPort(hostOptions.port));
  const backend = await startBackend({ LOG_LEVEL: 'warn', ...backendEnv, HOST: '127.0.0.1', PORT });
  const host = await startHost({ ...hostOptions, serverUrl: backend.url });
  console.log(`Parchi is running at ${host.url} (Ctrl+C stops it)`);
  console.log(`Its server for Premium and backup is at ${backend.url}`);
}

export function exitWithMessage(error: Error): never {
  console.error(error.message);
  process.exit(1);
}
