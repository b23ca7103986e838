import { plainText } from '../input/text';

import type { Lock } from './lock';

// These words are model-made.
const PATTERN = 'patt?ern|patren|पैटर्न';
const PASSWORD = 'pass ?word|pswd|pwd|pw|पासवर्ड';
const PIN = 'pin|pass ?code|pass|(?:un)?lock|पिन|पासकोड|लॉक';
const FILLER = '(?:lock|code|no\\.?|number|is|hai|लॉक|कोड|नंबर|है)';
const LETTER = 'a-z\\u0900-\\u0963';
const DIGIT = '[0-9\\u0966-\\u096f]';

const named = (words: string, secret: string) =>
  new RegExp(
    `(^|[^${LETTER}])((?:(?:screen|phone) )?(?:${words})(?![${LETTER}])(?:\\s*${FILLER}(?![${LETTER}]))*[\\s:=-]*(${secret}))`,
    'i',
  );

/** "Charging pin 2 is bent" and "password forgotten" name no secret. */
const WAYS_TO_WRITE = [
  named(PATTERN, `${DIGIT}(?:[\\s>,-]{0,3}${DIGIT}){2,8}(?!${DIGIT})`),
  named(PATTERN, `[clmnsuvz](?: shape)?(?![${LETTER}])`),
  named(PASSWORD, '[^\\s,]*(?:\\d|[@#$%&*!_])[^\\s,]*'),
  named(`(?:${PASSWORD})(?=\\s*[:=])`, '[^\\s,]+'),
  named(`${PASSWORD}|${PIN}`, `${DIGIT}(?:[ -]?${DIGIT}){3,15}(?!${DIGIT})`),
];

function lockOf(written: string, isPattern: boolean): Lock {
  const isNumber = /^[\d\s>,-]+$/.test(plainText(written));
  const secret = isNumber ? plainText(written).replace(/\D/g, '') : written;
  const isDots = isPattern && /^[1-9]+$/.test(secret) && new Set(secret).size === secret.length;
  return { kind: isDots ? 'pattern' : 'text', secret };
}

/** A lock that was typed into a problem: the words that give it away, and the problem without them. */
export function lockInProblem(problem: string) {
  for (const [place, way] of WAYS_TO_WRITE.entries()) {
    const [, , written, secret] = way.exec(problem) ?? [];
    if (!written || !secret) continue;
    const rest = problem
      .replace(written, '')
      .replace(/\(\s*\)/, '')
      .replace(/[ \t]*([,.;\n])(?:[ \t]*[,.;])+/g, '$1')
      .replace(/ {2,}/g, ' ')
      .replace(/^[\s,.;-]+|[\s,;-]+$/g, '');
    // "Pattern L" is kept in words, since only its owner knows where the L begins.
    return { written, rest, lock: lockOf(place === 1 ? written : secret, place === 0) };
  }
  return null;
}

/** Whether a text quotes the lock that is in a problem. */
export function showsLock(text: string, problem: string) {
  const found = lockInProblem(problem);
  return found !== null && text.includes(found.written);
}
