import { inLatinLetters } from './transliterate';

/** In order. Each makes one of the ways in which a sound is commonly spelt. Model-made. */
const FOLDS: [RegExp, string][] = [
  // The nasal mark, as in सिंह, चंपा and संजय, and the vowel of कृष्ण.
  [/ṃh/g, 'ngh'],
  [/ṃ(?=[pb])/g, 'm'],
  [/ṃ/g, 'n'],
  [/ṛ/g, 'ri'],
  [/[^a-z]/g, ''],
  [/x/g, 'ks'],
  [/q|c(?!h)/g, 'k'],
  [/ph/g, 'f'],
  [/z/g, 'j'],
  [/ee/g, 'i'],
  [/[ao]+u|o+/g, 'u'],
  [/[wv]/g, 'b'],
  // Seetha, Rohith, Shaikh
  [/([kgcjtdbs])h+/g, '$1'],
  // Verma and Varma, Ahmed and Ahmad
  [/e(?=r[^aeiuy]|d$)/g, 'a'],
  [/[ae]+[iy]/g, 'e'],
  [/(?!^)y/g, 'i'],
  // A script leaves it unwritten, and people write it or not: Ram and Rama, Agarwal and Agrawal.
  [/(?!^)a/g, ''],
  [/(.)\1+/g, '$1'],
];

const withoutAccents = (latin: string) => latin.replace(/[^ṃṛ]+/g, (letters) => letters.normalize('NFD'));

/** Equal for the usual spellings of one folded word of a name, in any Indian script. Empty if it has digits or signs. */
export function soundOf(word: string) {
  if (/[^\u0900-\u0d7fa-z']/.test(word)) return '';
  return FOLDS.reduce((sound, [spelling, one]) => sound.replace(spelling, one), withoutAccents(inLatinLetters(word)));
}
