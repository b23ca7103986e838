import { getCountries, getExampleNumber, parsePhoneNumberFromString } from 'libphonenumber-js/max';
import examples from 'libphonenumber-js/mobile/examples';

import { formatPhone, parsePhone, phoneFragment } from '../src';

import { anyScript, digits, expectRow, fc, inScript } from './support/checks';
import typedInput from './typedInput.json';

test.each([
  ...typedInput.phone,
  { typed: 'Mob: 98765 43210 (Asha)', stored: '919876543210' },
  { typed: 'tel:+91-98765-43210', stored: '919876543210' },
  { typed: 'https://wa.me/919876543210', stored: '919876543210' },
  { typed: '98765\u201143210\n', stored: '919876543210' },
  { typed: '09198765432', stored: '919198765432' },
  { typed: '+44 (0)7400 123456', stored: '447400123456' },
  { typed: '+9710501234567', stored: '971501234567' },
  { typed: '+39 06 6988 1234', stored: '390669881234' },
  { typed: ' ', refused: 'enter the phone' },
  { typed: '+91 98765 4321', refused: 'too few digits: 9' },
  { typed: '0987654321', refused: 'too few digits: 9' },
  { typed: '+91 00 98765 43210', refused: 'does not begin with 0' },
  { typed: '+44 00 7400 123456', refused: 'zeros' },
  { typed: '0000000000', refused: 'does not begin with 0' },
  { typed: '98765o43210', refused: 'letters' },
  { typed: '9876543210 9123456780', refused: 'two numbers' },
  { typed: '+91 98765 43210, +91 91234 56780', refused: 'two numbers' },
  { typed: '98765 43210 or 23456789', refused: 'two numbers' },
])('phone $typed', (row) => expectRow(parsePhone, row));

const indian = digits(10)
  .map((national) => parsePhoneNumberFromString(`+91${national}`))
  .filter((phone) => phone?.isValid() && ['MOBILE', 'FIXED_LINE'].includes(phone.getType()))
  .filter((phone) => phone.nationalNumber.length === 10);

const foreign = fc
  .tuple(fc.constantFrom(...getCountries()), digits(4))
  .map(([country, end]) => parsePhoneNumberFromString(getExampleNumber(country, examples).number.slice(0, -4) + end))
  .filter((phone) => phone?.isValid() && phone.number.length > 10);

test('an Indian number reads as libphonenumber reads it, however it is written', () =>
  fc.assert(
    fc.property(
      indian,
      fc.constantFrom('', '0', '91', '91 ', '+91', '+91-', '(+91) ', '+91 0', '+91 (0) ', '0091 ', '091 '),
      fc.constantFrom('', ' ', '-', '.', '\u00a0', '\u2013', '\u200e'),
      fc.integer({ min: 2, max: 7 }),
      anyScript,
      ({ nationalNumber: national, number }, prefix, gap, at, script) => {
        const typed = prefix + national.slice(0, at) + gap + national.slice(at);
        expect(parsePhone(inScript(typed, script))).toEqual({ value: number.slice(1) });
      },
    ),
  ));

test('a number of any country keeps its own code, in each form that libphonenumber writes', () =>
  fc.assert(
    fc.property(foreign, (phone) => {
      const forms = [phone.number, phone.formatInternational(), phone.getURI(), phone.number.replace('+', '00')];
      for (const typed of forms) expect(parsePhone(typed)).toEqual({ value: phone.number.slice(1) });
    }),
    { numRuns: 2000 },
  ));

test('a trunk zero after any country code is dropped where libphonenumber drops it', () =>
  fc.assert(
    fc.property(foreign, fc.constantFrom('0', ' 0', ' (0) '), (phone, zero) => {
      const typed = `+${phone.countryCallingCode}${zero}${phone.nationalNumber}`;
      fc.pre(parsePhoneNumberFromString(typed)?.number === phone.number);
      expect(parsePhone(typed).value).toBe(phone.number.slice(1));
    }),
  ));

test('whatever is accepted has 10 to 15 digits, and is shown in a form that reads back the same', () =>
  fc.assert(
    fc.property(fc.stringMatching(/^\+?0{0,2}(91|44|39)?0{0,2}\d{8,14}$/), (typed) => {
      const { value } = parsePhone(typed);
      fc.pre(value !== undefined);
      expect(value).toMatch(/^[1-9]\d{9,14}$/);
      expect(parsePhone(formatPhone(value)).value).toBe(value);
    }),
    { numRuns: 5000 },
  ));

test('an Indian number is shown without its code, and a foreign one with it', () => {
  expect(['919876543210', '6581234567'].map(formatPhone)).toEqual(['98765 43210', '+6581234567']);
});

test('the first or last four or more digits of a number lead to it', () => {
  expect(phoneFragment('987')).toBeNull();
  fc.assert(
    fc.property(indian, fc.integer({ min: 4, max: 10 }), fc.constantFrom('', '0', '+91 '), (phone, count, prefix) => {
      const stored = phone.number.slice(1);
      const { starts } = phoneFragment(prefix + phone.nationalNumber.slice(0, count));
      expect(starts.some((start) => stored.startsWith(start))).toBe(true);
      expect(phoneFragment(stored.slice(-count)).end).toBe(stored.slice(-count));
    }),
  );
});
