import { parserOf, plainText, refusing, t, typedAs } from '@parchi/rules';

// Crockford's alphabet: no I, L, O or U, so nothing is misheard or misread.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const RANDOM_LENGTH = 26; // 130 bits
const CODE_LENGTH = RANDOM_LENGTH + 2;
const CHECK_PRIME = 1021;

/** Two characters that change with any one wrong character, or any two neighbours swapped. */
function checkOf(body: string) {
  const sum = [...body].reduce((total, letter) => ((total + ALPHABET.indexOf(letter)) * 32) % CHECK_PRIME, 0);
  const check = (CHECK_PRIME - ((sum * 32) % CHECK_PRIME)) % CHECK_PRIME;
  return ALPHABET.charAt(check >> 5) + ALPHABET.charAt(check & 31);
}

export function createRecoveryCode(fillRandom: (bytes: Uint8Array<ArrayBuffer>) => Uint8Array): string {
  const body = Array.from(fillRandom(new Uint8Array(RANDOM_LENGTH)), (byte) => ALPHABET.charAt(byte & 31)).join('');
  return body + checkOf(body);
}

export const formatRecoveryCode = (code: string) => code.replace(/.{4}(?!$)/g, '$&-');

/** As people retype it: any case, any spacing, O for 0, I or L for 1. */
const toCode = (typed: string) =>
  plainText(typed)
    .toUpperCase()
    .replace(/[\s.,_-]/gu, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');

function foreignLetter(code: string) {
  const letter = [...code].find((character) => !ALPHABET.includes(character));
  return letter && t('A recovery code has no “{letter}” in it.', { letter });
}

const wrongLength = ({ length }: string) =>
  length !== CODE_LENGTH &&
  t('A recovery code has {needed} letters and digits. This has {length}.', { needed: CODE_LENGTH, length });

const failedCheck = (code: string) =>
  code.slice(RANDOM_LENGTH) !== checkOf(code.slice(0, RANDOM_LENGTH)) &&
  t('A letter or digit in this code is wrong. Check it against your copy.');

export const parseRecoveryCode = parserOf(
  typedAs(toCode)
    .test(refusing((typed) => foreignLetter(toCode(typed))))
    .test(refusing((typed) => wrongLength(toCode(typed))))
    .test(refusing((typed) => failedCheck(toCode(typed)))),
);
