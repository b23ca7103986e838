// Builds what the package holds. npm runs this for `npm pack` and for an install from a git URL.
import { join, relative } from 'node:path';

import { installDependencies } from './lib/dependencies.mjs';
import { root, stop } from './lib/shell.mjs';
import { buildWeb } from './lib/webBuild.mjs';

// To prepare a git package, npm runs a second install. A global one links its temporary clone over the real install.
const {
  _PACOTE_NO_PREPARE_: preparingClone,
  npm_config_global: global,
  npm_config_install_links: copying,
} = process.env;
if (preparingClone && global === 'true' && copying !== 'true') {
  stop('To install Parchi globally from a git URL, add --install-links.');
}

// npm also runs this after every install inside the checkout, where the commands build for themselves.
const calledFromCheckout = !relative(root, process.env.INIT_CWD ?? root).startsWith('..');
if (calledFromCheckout && !['pack', 'publish'].includes(process.env.npm_command)) process.exit(0);

await installDependencies();
await buildWeb();

const { build } = await import('esbuild');
await build({
  absWorkingDir: root,
  entryPoints: { parchi: 'apps/host/src/installed.ts', 'parchi-server': 'apps/server/src/main.ts' },
  outdir: join(root, 'dist/bin'),
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: ['better-sqlite3'],
  banner: { js: '#!/usr/bin/env node' },
});
