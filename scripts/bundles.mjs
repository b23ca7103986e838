// Exports the browser, Android and iOS bundles, and checks the fonts that they carry.
import { readdirSync, readFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';

import { installDependencies } from './lib/dependencies.mjs';
import { expo, root, stop } from './lib/shell.mjs';
import { buildWeb } from './lib/webBuild.mjs';

/** One careless import brings in a whole font, where the app ships only its own subsets. */
function checkFonts(bundle, assetFiles) {
  const fontName = (file) => basename(file).split('.')[0];
  const fonts = assetFiles.filter((file) => /\.[ot]tf$/.test(file));
  const whole = fonts.filter((file) => !dirname(file).endsWith(join('widgets', 'fonts')));
  if (whole.length) stop(`${bundle}: fonts from outside packages/widgets/fonts: ${whole.join(', ')}`);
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
