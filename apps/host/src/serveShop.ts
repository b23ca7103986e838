import { config } from 'dotenv';

import { startBackendServer } from '@parchi/server';

import { appPort } from './ports';
import { serve } from './serve';

/** The real shop. Its backend takes the server's settings, from the environment or from `.env`. */
export async function serveShop(webDir: string, defaultDataDir: string) {
  // Read first, because a PORT in `.env` is meant for the server's own command.
  const port = await appPort(process.env.PORT, 8090);
  config({ quiet: true });
  await serve({
    port,
    webDir,
    startBackend: startBackendServer,
    backendEnv: { DATA_DIR: defaultDataDir, ...process.env },
  });
}
