import fc from 'fast-check';

import { createRecoveryCode, formatRecoveryCode, parseNewPassphrase, parseRecoveryCode } from '@parchi/backend';

const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const codes = fc.uint8Array({ minLength: 26, maxLength: 26 }).map((random) => createRecoveryCode(() => random));
const check = (...args) => fc.assert(fc.property(...args), { seed: 6, numRuns: 200 });

test('a code carries five bits of each of 26 random bytes', () => {
  const made = new Set();
  for (let bit = 0; bit < 130; bit++) {
    made.add(createRecoveryCode((bytes) => bytes.fill(1 << (bit % 5), Math.floor(bit / 5), Math.floor(bit / 5) + 1)));
  }
  expect(made.size).toBe(130);
});

test.each([
  ['as shown', (shown) => shown],
  ['in lower case with spaces', (shown) => ` ${shown.toLowerCase().replaceAll('-', ' ')}\n`],
  ['with O for 0 and l for 1', (shown) => shown.replaceAll('0', 'O').replaceAll('1', 'l')],
  ['pasted from a chat', (shown) => `\u202a${shown.replaceAll('-', '\u00a0–')}\u202c.`],
  ['with Devanagari digits', (shown) => shown.replace(/\d/g, (digit) => '०१२३४५६७८९'[digit])],
])('a code is read %s', (_, retype) => {
  check(codes, (code) => void expect(parseRecoveryCode(retype(formatRecoveryCode(code)))).toEqual({ value: code }));
});

test('one wrong character is always noticed', () => {
  check(codes, fc.nat(27), (code, at) => {
    for (const letter of ALPHABET.replace(code[at], '')) {
      expect(parseRecoveryCode(code.slice(0, at) + letter + code.slice(at + 1)).error).toMatch(/is wrong/);
    }
  });
});

test('two swapped neighbours are always noticed', () => {
  check(codes, fc.nat(26), (code, at) => {
    fc.pre(code[at] !== code[at + 1]);
    expect(parseRecoveryCode(code.slice(0, at) + code[at + 1] + code[at] + code.slice(at + 2)).error).toMatch(/wrong/);
  });
});

test('other mistakes are named', () => {
  expect(parseRecoveryCode('ABCD-EFGH').error).toMatch(/28 letters and digits. This has 8/);
  expect(parseRecoveryCode('ABCU').error).toMatch(/no “U”/);
});

test('a passphrase needs eight characters, not counting spaces around it, and is typed twice', () => {
  const read = (passphrase, repeated) => parseNewPassphrase({ passphrase, repeated });
  expect(read(' 1234567 ', '1234567').errors.passphrase).toMatch(/at least 8/);
  expect(read('12345678', '12345679').errors.repeated).toMatch(/differ/);
  expect(read('12345678 ', '12345678').values.passphrase).toBe('12345678');
});
