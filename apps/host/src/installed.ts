// The package's `parchi` command, bundled to dist/bin.
import { homedir } from 'node:os';
import { join } from 'node:path';

import { exitWithMessage } from './serve';
import { serveShop } from './serveShop';

const USAGE = `Usage: parchi
Serves Parchi for a browser on this computer, with its server for Premium and backup.

  PORT       the app's port (8090)
  DATA_DIR   where the server keeps payments and encrypted backups (~/.parchi)`;

const [argument] = process.argv.slice(2);
if (!argument) serveShop(join(__dirname, '../web'), join(homedir(), '.parchi')).catch(exitWithMessage);
else if (['help', '--help', '-h'].includes(argument)) console.log(USAGE);
else exitWithMessage(new Error(USAGE));
