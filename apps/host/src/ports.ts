import { createServer } from 'node:net';

const LAST_PORT = 65_535;
const BACKEND_OFFSET = 10_000;

const isFree = (port: number) =>
  new Promise<boolean>((resolve) => {
    const probe = createServer().once('error', () => resolve(false));
    probe.listen(port, '127.0.0.1', () => probe.close(() => resolve(true)));
  });

/** Never another port in its place: a browser keeps its records by port, so the shop would look empty. */
export async function appPort(setting: string | undefined, defaultPort: number): Promise<number> {
  const port = Number(setting?.trim() || defaultPort);
  if (!Number.isInteger(port) || port < 0 || port > LAST_PORT) {
    throw new Error(`PORT must be a number up to ${LAST_PORT}, not "${setting}".`);
  }
  if (await isFree(port)) return port;
  throw new Error(
    `Port ${port} is in use, or not allowed. If Parchi is running already, open http://localhost:${port}.\n` +
      'Otherwise free the port, or set PORT to another. The browser keeps separate records for each port.',
  );
}

/** The same at each start where it can be, so that a page left open finds the backend again. 0 is any free port. */
export async function backendPort(hostPort: number): Promise<number> {
  const port = hostPort + BACKEND_OFFSET;
  return hostPort > 0 && port <= LAST_PORT && (await isFree(port)) ? port : 0;
}
