// Exports the browser, Android and iOS bundles, and checks the fonts that they carry.
import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { installDependencies } from './lib/dependencies.mjs';
import { expo, root, stop } from './lib/shell.mjs';
import { appSources } from './lib/sources.mjs';
import { buildWeb } from './lib/webBuild.mjs';

/** One careless import brings in every icon font, or all eighteen weights of the typeface. */
function checkFonts(bundle, assetFiles) {
  const fontName = (file) => basename(file).split('.')[0];
  const fonts = assetFiles.filter((file) => /\.[ot]tf$/.test(file));
  const iconFonts = fonts.filter((file) => file.includes('icons'));
  const code = appSources()
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => readFileSync(file, 'utf8'))
    .join();
  const unused = fonts.map(fontName).filter((name) => !new RegExp(`\\b${name}\\b`).test(code));

  if (iconFonts.length > 1) stop(`${bundle}: more than one icon font: ${iconFonts.map(fontName).join(', ')}`);
  if (unused.length) stop(`${bundle}: fonts that no source file names: ${unused.join(', ')}`);
  console.log(`${bundle} fonts: ${fonts.map(fontName).join(', ')}`);
}

await installDependencies();
await buildWeb();
checkFonts('Browser', readdirSync(join(root, 'dist/web'), { recursive: true }));

// The Hermes compiler is not published for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
expo(['export', '-p', 'android', '-p', 'ios', '--dump-assetmap', '--output-dir', '../../dist/phone', ...bytecode]);
const assets = Object.values(JSON.parse(readFileSync(join(root, 'dist/phone/assetmap.json'), 'utf8')));
checkFonts(
  'Android and iOS',
  assets.map((asset) => asset.files[0]),
);
