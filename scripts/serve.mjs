// Runs a TypeScript server in this process: node scripts/serve.mjs FILE [arguments]
import { join } from 'node:path';

import { installDependencies } from './lib/dependencies.mjs';
import { root } from './lib/shell.mjs';

await installDependencies();

// A signal sent to npm ends only the shell between us, which would leave the port taken by an orphan.
const shell = process.ppid;
setInterval(() => process.ppid !== shell && process.kill(process.pid, 'SIGTERM'), 200).unref();

const [file] = process.argv.splice(2, 1);
const tsx = await import('tsx/cjs/api');
tsx.require(join(root, file), import.meta.url);
