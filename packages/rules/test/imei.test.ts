import { handsetKey, imeisInCode, parseImei, serialsInCode, twoImeisIn } from '../src';

import { anyScript, digits, expectRow, fc, inScript } from './support/checks';
import typedInput from './typedInput.json';

test.each([
  ...typedInput.imei,
  { typed: 'IMEI 2: 49015420323751', stored: '49015420323751', warns: '14 digits of 15' },
  { typed: 'IMEI1: 490154203237518\nIMEI2: 012345678901237', refused: 'two IMEIs' },
  { typed: '3520990017614801', stored: '3520990017614801', warns: '16 digits' },
  { typed: '35209900176148101', stored: '35209900176148101', warns: '17 digits' },
  { typed: 'S/N: R58M123ABCD', stored: 'R58M123ABCD', warns: 'serial number' },
  { typed: 'Serial No. 5cd1234xyz', stored: '5CD1234XYZ', warns: 'serial number' },
  { typed: 'SNX12345', stored: 'SNX12345', warns: 'serial number' },
  { typed: '3.52099E+14', stored: '3.52099E+14', warns: 'spreadsheet has rounded' },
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
])('the code %s holds the IMEI', (code) => expect(imeisInCode(code)[0]).toBe('490154203237518'));

test.each([
  'R58N12ABCDE',
  '8806090123456',
  'S490154203237518',
  '89049032004008882600490154203237518',
  '490154203237519',
  '000000000000000',
  '',
])('the code “%s” holds no IMEI', (code) => expect(imeisInCode(code)).toEqual([]));

test('two IMEIs together are both kept, under any labels, grouping and separator', () =>
  fc.assert(
    fc.property(
      fc.uniqueArray(imei, { minLength: 2, maxLength: 2 }),
      fc.constantFrom(['', ''], ['IMEI1 ', 'IMEI2 '], ['IMEI1', 'IMEI2'], ['IMEI (slot 1): ', 'IMEI (slot 2): ']),
      fc.constantFrom('', ' ', '-'),
      fc.constantFrom('', ' ', '\n', ' / ', ', '),
      (pair, labels, gap, between) => {
        const written = pair.map((one, at) => labels[at] + /(..)(.{6})(.{6})(.)/.exec(one).slice(1).join(gap));
        expect(twoImeisIn(written.join(between))).toEqual({ imei: pair[0], imei2: pair[1] });
      },
    ),
    { numRuns: 1000 },
  ));

test.each([
  ['352099001761481/01 868932036356090/01', { imei: '352099001761481', imei2: '868932036356090' }],
  ['352099001761481 352099001761481', { imei: '352099001761481', imei2: '' }],
  ['352099001761481 86893203635609', null],
  ['352099001761481 868932036356090 490154203237518', null],
  ['3520990017614801 86893203635609', null],
  ['352099001761481/01 8689320363560', null],
  ['IMEI1 352099001761481', null],
])('the pair in %j is %j', (typed, pair) => expect(twoImeisIn(typed)).toEqual(pair));

test('the 14, 15, 16 and 17 digit forms name one handset, and a serial number only itself', () => {
  const forms = ['35209900176148', '352099001761481', '3520990017614801', '35209900176148101'];
  expect(new Set(forms.map(handsetKey)).size).toBe(1);
  expect(handsetKey('NXHS5SI0030421A1')).not.toBe(handsetKey('NXHS5SI0030421A2'));
});

test('a laptop’s label gives its serial number, and not its product or part number', () =>
  expect(['8806090123456', '6N0M4PA#ACJ', 'S/N: 5CD1234XYZ'].flatMap(serialsInCode)).toEqual(['5CD1234XYZ']));
