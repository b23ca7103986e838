import { installDependencies } from './lib/dependencies.mjs';
import { buildWeb } from './lib/webBuild.mjs';

await installDependencies();
await buildWeb();
