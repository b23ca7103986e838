import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { oneAtATime } from './oneAtATime.mjs';
import { expo, root } from './shell.mjs';

const NOT_SOURCE = /^(\..*|node_modules|test|dist|android|ios)$/;
const webDir = join(root, 'dist/web');
const stampFile = join(root, '.cache/web-sources');

const filesUnder = (folder) =>
  readdirSync(join(root, folder), { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCE.test(name))
    .flatMap((entry) => (entry.isDirectory() ? filesUnder(join(folder, entry.name)) : join(folder, entry.name)));

function hashSources() {
  const hash = createHash('sha256');
  for (const file of ['package-lock.json', ...filesUnder('apps/mobile'), ...filesUnder('packages')]) {
    hash.update(file).update(readFileSync(join(root, file)));
  }
  return hash.digest('hex');
}

/** Exports the browser build to dist/web, unless it was made from these very sources. */
export const buildWeb = () =>
  oneAtATime(() => {
    const sources = hashSources();
    if (existsSync(webDir) && existsSync(stampFile) && readFileSync(stampFile, 'utf8') === sources) return;

    // Built aside, so that a running host keeps its files until the new ones are whole.
    const nextDir = `${webDir}-next`;
    expo(['export', '--platform', 'web', '--output-dir', '../../dist/web-next']);
    rmSync(webDir, { recursive: true, force: true });
    renameSync(nextDir, webDir);
    writeFileSync(stampFile, sources);
  });
