import type Sanscript from '@indic-transliteration/sanscript';

/** Unicode gives each of these 128 codes, in this order. */
const SCRIPTS = ['devanagari', 'bengali', 'gurmukhi', 'gujarati', 'oriya', 'tamil', 'telugu', 'kannada', 'malayalam'];
const FIRST_CODE = 0x900;

/** Letters that Sanskrit lacks, or that are said otherwise today, as the nearest that the library knows. */
const MODERN_LETTERS = Object.entries({
  ज्ञ: 'ग्य',
  'ॉ': 'ो',
  ऑ: 'ओ',
  'ॅ': 'े',
  '\u0921\u093c': 'र',
  'ੰ': 'ਂ',
  ൺ: 'ണ്',
  ൻ: 'ന്',
  ർ: 'ര്',
  ൽ: 'ല്',
  ൾ: 'ള്',
});

/** The dot that makes z of j, and f of ph, which names do not tell apart. */
const NUKTAS = /\u093c|\u09bc|\u0a3c|\u0abc|\u0b3c|\u0cbc/g;

/** Tamil has one letter for k and g, and so on. The library takes the voiced one, which names mostly do not. */
const TAMIL_SOUNDS: Record<string, string> = { gh: 'k', jh: 's', ḍh: 't', dh: 't', bh: 'p' };

/** A folded word of an Indian script in Latin letters with accents (IAST). Any other word is left as it is. */
export function inLatinLetters(word: string) {
  const script = SCRIPTS[(word.charCodeAt(0) - FIRST_CODE) >> 7];
  if (!script) return word;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would run at start-up
  const sanscript = require('@indic-transliteration/sanscript') as typeof Sanscript;
  const known = MODERN_LETTERS.reduce((text, [letter, nearest]) => text.replaceAll(letter, nearest), word);
  const latin = sanscript.t(known.replace(NUKTAS, '').normalize('NFC'), script, 'iast');
  if (script !== 'tamil') return latin.replace(/ch?/g, 'ch');
  return latin
    .replace(/[gjḍdb]h/g, (letter) => TAMIL_SOUNDS[letter] ?? letter)
    .replace(/([aiuāīūeo])k(?=[aiuāīūeo])/g, '$1g');
}
