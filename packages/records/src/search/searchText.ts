/*
 * SQLite's GLOB leaps from one occurrence of a pattern's first character to the next, if that character is ASCII. So it
 * is fast when the character is rare, and digits are not. Folded text has no capitals, which leaves them free to serve
 * as rare marks: one stands between any two digits, and one before each character outside ASCII.
 */
const markOf = (code: number) => String.fromCharCode(65 + (code % 26));

/** Folding leaves no full-width character, so these can stand in for the ones that GLOB would take as wildcards. */
const fullWidth = (wildcard: string) => String.fromCharCode(wildcard.charCodeAt(0) + 0xfee0);

/** The stored form of folded text. One text holds another exactly when its stored form holds the other's. */
export const storedForm = (folded: string) =>
  folded
    .replace(/[*?[]/g, fullWidth)
    .replace(/\d(?=(\d))/g, (digit, next: string) => digit + markOf(Number(digit + next)))
    .replace(/[^\n -~]/gu, (character) => markOf(character.charCodeAt(0)) + character);

/** A mark and the digit after it determine the digit before, so a pattern can begin at its first mark. */
export const patternFor = (needle: string) => `*${storedForm(needle).replace(/^\d(?=[A-Z]\d)/, '')}*`;
