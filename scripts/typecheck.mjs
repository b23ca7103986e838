// Checks the source's types. TypeScript resolves only the phone's side of an adapter, so each twin is held to it here.
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { root, run } from './lib/shell.mjs';
import { appSources } from './lib/sources.mjs';

const checks = appSources()
  .filter((file) => /\.web\.tsx?$/.test(file))
  .map((file) => file.replace(/\.web\.tsx?$/, '').replaceAll('\\', '/'))
  .filter((adapter) => existsSync(`${adapter}.ts`) || existsSync(`${adapter}.tsx`))
  .map((adapter) => `(await import('${adapter}.web')) satisfies typeof import('${adapter}');`);

mkdirSync(join(root, '.cache'), { recursive: true });
writeFileSync(join(root, '.cache/twins.ts'), [...checks, 'export {};\n'].join('\n'));
writeFileSync(join(root, '.cache/tsconfig.json'), JSON.stringify({ extends: '../tsconfig.json', files: ['twins.ts'] }));
run('tsc', ['-p', '.cache']);
