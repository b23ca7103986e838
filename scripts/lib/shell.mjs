import { spawnSync } from 'node:child_process';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));

/** Runs a command with the project's tools on PATH, and returns whether it succeeded. */
export function succeeds(command, args, { cwd = '.', env } = {}) {
  const PATH = [join(root, 'node_modules/.bin'), process.env.PATH].join(delimiter);
  const { status } = spawnSync(command, args, {
    cwd: join(root, cwd),
    env: { ...process.env, PATH, ...env },
    stdio: 'inherit',
    shell: process.platform === 'win32',
  });
  return status === 0;
}

export function stop(message) {
  console.error(message);
  process.exit(1);
}

export function run(command, args, options) {
  if (!succeeds(command, args, options)) stop(`Failed: ${command} ${args.join(' ')}`);
}

/** Expo's command, kept from calling Expo's servers unless it must say who is signed in. */
export function expo(args, { signedIn = false } = {}) {
  run('expo', args, {
    cwd: 'apps/mobile',
    env: { EXPO_OFFLINE: signedIn ? '0' : '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_TYPESCRIPT_SETUP: '1' },
  });
}
