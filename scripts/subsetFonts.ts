// Cuts the fonts down to what the app draws. To add icons, name them: npx tsx scripts/subsetFonts.ts bell-outline
import { readFile, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';

import subsetFont from 'subset-font';

import icons from '../packages/widgets/fonts/icons.json';

const FOLDER = join(__dirname, '../packages/widgets/fonts');
const ICON_SET = '@expo/vector-icons/build/vendor/react-native-vector-icons';

/** Any other character is drawn in the system's font. */
const LETTERS: [first: number, last: number][] = [
  [0x20, 0x17f], // Latin, with Europe's accents
  [0x2bc, 0x2bc], // The apostrophe of Bodo and Dogri
  [0x900, 0x97f], // Devanagari
  [0x2000, 0x206f], // Punctuation, and the joiners that shape Devanagari
  [0x20a0, 0x20bf], // ₹ and other currencies
  [0x2212, 0x2212], // Minus
  [0x25cc, 0x25cc], // The circle that carries a stray vowel sign
];

async function cut(source: string, codePoints: number[]) {
  const whole = await readFile(require.resolve(source));
  // The names hold the licence.
  const options = { noHinting: true, preserveNameIds: [0, 13, 14] };
  await writeFile(
    join(FOLDER, basename(source)),
    await subsetFont(whole, String.fromCodePoint(...codePoints), options),
  );
}

async function cutIcons(names: string[]) {
  const map = await readFile(require.resolve(`${ICON_SET}/glyphmaps/MaterialCommunityIcons.json`), 'utf8');
  const all = JSON.parse(map) as Record<string, number>;
  const unknown = names.find((name) => !(name in all));
  if (unknown) throw new Error(`Material Community Icons has no "${unknown}".`);
  const kept = Object.fromEntries(Object.entries(all).filter(([name]) => names.includes(name)));
  await cut(`${ICON_SET}/Fonts/MaterialCommunityIcons.ttf`, Object.values(kept));
  await writeFile(join(FOLDER, 'icons.json'), `${JSON.stringify(kept, null, 2)}\n`);
}

async function cutLetters() {
  const letters = LETTERS.flatMap(([first, last]) => Array.from({ length: last - first + 1 }, (_, at) => first + at));
  for (const weight of ['400Regular', '600SemiBold']) {
    await cut(`@expo-google-fonts/noto-sans/${weight}/NotoSans_${weight}.ttf`, letters);
  }
}

void cutIcons([...Object.keys(icons), ...process.argv.slice(2)]).then(cutLetters);
