import { installDependencies } from './lib/dependencies.mjs';
import { expo } from './lib/shell.mjs';

await installDependencies();
expo(['start', '--go', ...process.argv.slice(2)]);
