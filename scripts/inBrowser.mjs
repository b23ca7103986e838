// Runs a TypeScript file that drives the built app in a browser, and passes the other arguments on to it.
import { installDependencies } from './lib/dependencies.mjs';
import { run } from './lib/shell.mjs';
import { installBrowser } from './lib/systemTools.mjs';
import { buildWeb } from './lib/webBuild.mjs';

await installDependencies();
installBrowser();
await buildWeb();
run('tsx', process.argv.slice(2));
