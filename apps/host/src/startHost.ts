import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { basename, extname } from 'node:path';

import sirv from 'sirv';

import { contentSecurityPolicy, renderPage } from './page';
import { renderServiceWorker, SERVICE_WORKER_PATH } from './serviceWorker';

export interface HostOptions {
  /** 0 picks a free port. */
  port: number;
  /** The exported browser build. */
  webDir: string;
  serverUrl: string | null;
  demo?: boolean;
  /** A SQLite file, not in WAL mode, that a browser with no database starts from. */
  seedFile?: string;
}

export interface Host {
  url: string;
  close(): Promise<void>;
}

/** Serves the browser build on loopback. Files are read at each request, so a rebuild needs no restart. */
export async function startHost({ port, webDir, serverUrl, demo = false, seedFile }: HostOptions): Promise<Host> {
  const settings = { serverUrl, demo, seedUrl: seedFile ? `/seed/${encodeURIComponent(basename(seedFile))}` : null };
  const policy = contentSecurityPolicy(settings);
  const sendFile = sirv(webDir, { dev: true, etag: true, extensions: [] });

  async function answer(request: IncomingMessage, response: ServerResponse) {
    const [path = '/'] = (request.url ?? '/').split('?');
    const send = (type: string, body: string | Buffer) =>
      response.writeHead(200, { 'Content-Type': type, 'Cache-Control': 'no-store' }).end(body);

    response.setHeader('Content-Security-Policy', policy).setHeader('X-Content-Type-Options', 'nosniff');
    if (seedFile && path === settings.seedUrl) {
      send('application/vnd.sqlite3', await readFile(seedFile));
    } else if (path === SERVICE_WORKER_PATH) {
      send('text/javascript', await renderServiceWorker(webDir, await renderPage(webDir, settings)));
    } else if (['', '.html'].includes(extname(path))) {
      // Addresses such as /jobs/ID are the app's own, and all get its one page.
      send('text/html; charset=utf-8', await renderPage(webDir, settings));
    } else {
      sendFile(request, response);
    }
  }

  const server = createServer((request, response) => {
    answer(request, response).catch((error: unknown) => {
      console.error(error);
      response.writeHead(500).end('Parchi could not read its own files. Stop it and start it again.');
    });
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `http://localhost:${(server.address() as AddressInfo).port}`,
    close: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
}
