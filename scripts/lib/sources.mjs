import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { root } from './shell.mjs';

const NOT_SOURCE = /^(\..*|node_modules|test|dist|android|ios)$/;

const filesUnder = (folder) =>
  readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCE.test(name))
    .flatMap((entry) => (entry.isDirectory() ? filesUnder(join(folder, entry.name)) : join(folder, entry.name)));

/** Every file of ours that a bundle of the app can be made from. */
export const appSources = () => ['apps/mobile', 'packages'].flatMap((folder) => filesUnder(join(root, folder)));
