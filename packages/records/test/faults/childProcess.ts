import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import { buildSync } from 'esbuild';

const env = { ...process.env, NODE_PATH: join(__dirname, '../../../../node_modules') };

/** One plain file starts several times faster than TypeScript would, and it is started hundreds of times. */
export function bundleChild(scenarioFile: string, name: string, outfile: string) {
  const contents = `require('./child').actInChild(require(${JSON.stringify(scenarioFile)}).${name})`;
  const stdin = { contents, resolveDir: __dirname };
  buildSync({ stdin, outfile, bundle: true, platform: 'node', external: ['better-sqlite3'], logLevel: 'error' });
}

async function outputOf(command: string, args: string[], onFirstOutput?: (pid: number) => void) {
  const child = spawn(command, args, { env, stdio: ['ignore', 'pipe', 'inherit'] });
  let output = '';
  child.stdout.on('data', (bytes) => {
    if (output === '') onFirstOutput?.(child.pid);
    output += bytes;
  });
  const [, signal] = await once(child, 'close');
  return { output, signal };
}

/** Kills the child just before a step, or `delay` milliseconds into it. */
export const killAt = (script: string, folder: string, step: number, delay: number | null) =>
  outputOf(process.execPath, [script, folder, String(step), delay === null ? 'still' : 'running'], (pid) => {
    // A timer is too coarse to land inside a commit.
    for (const until = performance.now() + (delay ?? 0); performance.now() < until;);
    process.kill(pid, 'SIGKILL');
  });

/** The system fails every write past this size in any file: the database, its journal or a photo. */
export const runWithFileLimit = (script: string, folder: string, bytes: number) =>
  outputOf('sh', [
    '-c',
    'ulimit -f "$1" && shift && exec "$@"',
    'sh',
    `${bytes >> 9}`,
    process.execPath,
    script,
    folder,
  ]);
