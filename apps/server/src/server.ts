import { createApp } from './app';
import { listen, type RunningServer } from './listen';
import { createServices } from './services';
import { type Env, parseSettings } from './settings';

export async function startBackendServer(env: Env): Promise<RunningServer> {
  const services = createServices(parseSettings(env));
  return listen(createApp(services), services);
}
