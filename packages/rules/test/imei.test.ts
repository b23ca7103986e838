import { imeiInCode, parseImei } from '../src';

import { anyScript, digits, expectRow, fc, inScript } from './support/checks';
import typedInput from './typedInput.json';

test.each([
  ...typedInput.imei,
  { typed: 'IMEI 2: 49015420323751', stored: '49015420323751', warns: '14 digits of 15' },
  { typed: 'IMEI1: 490154203237518\nIMEI2: 012345678901237', refused: 'two IMEIs' },
  { typed: 'X'.repeat(41), refused: 'limit is 40' },
])('IMEI $typed', (row) => expectRow(parseImei, row));

/** The check digit by table, as in 3GPP TS 23.003, which shares no arithmetic with the rule. */
function withCheckDigit(body) {
  const sum = [...body].reduce((total, digit, at) => total + Number(at % 2 ? '0246813579'[digit] : digit), 0);
  return body + ((10 - (sum % 10)) % 10);
}
const imei = digits(14)
  .filter((body) => /[1-9]/.test(body))
  .map(withCheckDigit);

const LABELS = ['IMEI ', 'imei:', 'IMEI1', 'IMEI 2 ', 'IMEI-1: ', 'IMEI No. 2: ', 'IMEI (SIM slot 1)\n', 'IMEI/MEID '];

test('a true IMEI is read under any label, grouping, script and software version', () =>
  fc.assert(
    fc.property(
      imei,
      fc.constantFrom('', ...LABELS),
      fc.constantFrom('', ' ', '-', '/', '.'),
      fc.constantFrom('', '/01', ' / 23'),
      anyScript,
      (value, label, gap, version, script) => {
        const grouped = /(..)(.{6})(.{6})(.)/.exec(value).slice(1).join(gap);
        expect(parseImei(inScript(label + grouped + version, script))).toEqual({ value });
      },
    ),
    { numRuns: 3000 },
  ));

test('any one mistyped digit warns, and is still kept', () =>
  fc.assert(
    fc.property(imei, fc.nat(14), fc.integer({ min: 1, max: 9 }), (right, at, slip) => {
      const value = right.slice(0, at) + ((Number(right[at]) + slip) % 10) + right.slice(at + 1);
      expect(parseImei(value)).toEqual({ value, warning: expect.stringMatching(/check digit|zeros/) });
    }),
  ));

test('editing a job does not change its stored IMEI or serial number', () =>
  fc.assert(
    fc.property(fc.stringMatching(/^(IMEI:? ?)?[\dA-C /-]{1,20}$/), (typed) => {
      const { value } = parseImei(typed);
      fc.pre(Boolean(value));
      expect(parseImei(value).value).toBe(value);
    }),
  ));

test.each([
  '490154203237518',
  'IMEI1:490154203237518',
  'IMEI2490154203237518',
  'SN:R58N12ABCDE;IMEI1:490154203237518;IMEI2:012345678901237',
  '<EAN>8806090123456</EAN><IMEI>490154203237518</IMEI>',
])('the code %s holds the IMEI', (code) => expect(imeiInCode(code)).toBe('490154203237518'));

test.each([
  'R58N12ABCDE',
  '8806090123456',
  'S490154203237518',
  '89049032004008882600490154203237518',
  '490154203237519',
  '000000000000000',
  '',
])('the code “%s” holds no IMEI', (code) => expect(imeiInCode(code)).toBeNull());
