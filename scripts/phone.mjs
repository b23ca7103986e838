import { installDependencies } from './lib/dependencies.mjs';
import { expo } from './lib/shell.mjs';

await installDependencies();
// An iPhone's Expo Go opens only the projects of its own account, and offline the command names none.
const args = process.argv.slice(2);
expo(['start', '--go', ...args.filter((arg) => arg !== '--iphone')], { signedIn: args.includes('--iphone') });
