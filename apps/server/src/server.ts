import { createApp } from './app';
import { listen, type RunningServer } from './listen';
import { createServices } from './services';
import { type Env, readSettings } from './settings';

export async function startBackendServer(env: Env): Promise<RunningServer> {
  const services = createServices(readSettings(env));
  return listen(createApp(services), services);
}
