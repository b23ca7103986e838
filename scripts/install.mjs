import { installDependencies } from './lib/dependencies.mjs';

await installDependencies();
