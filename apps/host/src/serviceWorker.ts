import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join, sep } from 'node:path';

export const SERVICE_WORKER_PATH = '/service-worker.js';

// Metro puts a hash of the content in the name of every bundle and asset.
const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

/** The worker's source behind the list of files to keep. It changes with the page, which makes the browser renew it. */
export async function renderServiceWorker(webDir: string, page: string): Promise<string> {
  const files = (await readdir(webDir, { recursive: true }))
    .filter((file) => HASHED_NAME.test(file))
    .map((file) => encodeURI(`/${file.replaceAll(sep, '/')}`))
    .sort();
  const name = createHash('sha256').update(page).update(files.join()).digest('hex');
  return `const build = ${JSON.stringify({ name, files })};\n${await readFile(join(webDir, SERVICE_WORKER_PATH), 'utf8')}`;
}
