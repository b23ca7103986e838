import { createHash } from 'node:crypto';
import { existsSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { oneAtATime } from './oneAtATime.mjs';
import { expo, root } from './shell.mjs';
import { appSources } from './sources.mjs';

const webDir = join(root, 'dist/web');
const stampFile = join(root, '.cache/web-sources');

function hashSources() {
  const hash = createHash('sha256');
  for (const file of [join(root, 'package-lock.json'), ...appSources()]) {
    hash.update(file).update(readFileSync(file));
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
