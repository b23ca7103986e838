import fc from 'fast-check';

fc.configureGlobal({ seed: 20270106, numRuns: 500 });

export { fc };

/** Any UTF-16 text, rich in halves of emoji and in the characters that mean something in a link or a template. */
export const anyText = fc.string({
  unit: fc.oneof(
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
    fc.constantFrom('\ud83d', '\ude4f', '🙏', 'रा', '$&', ...'&#+%=?{} \n\t\0a1'),
  ),
});

/** What a message must say to name each cause in typedInput.json. */
const CAUSES = {
  'eleven digits is not an Indian number: a message would reach a stranger': /11 digits.*not an Indian.*stranger/,
  'a comma where the decimal point goes': /comma.*decimal point/,
  'three decimals': /three.*decimals/i,
  'the check digit is wrong': /check digit is wrong/,
  'not an IMEI; kept as a serial number': /not an IMEI.*serial number/i,
};

const naming = (cause) => cause && expect.stringMatching(CAUSES[cause] ?? new RegExp(cause, 'i'));

export const expectRow = (read, { typed, stored, warns, refused }) =>
  expect(read(typed)).toEqual({ value: stored, warning: naming(warns), error: naming(refused) });

export const digits = (length) => fc.stringMatching(new RegExp(`^\\d{${length}}$`));

/** Writes ASCII digits in a script, taking them from Intl and not from the table under test. */
export const inScript = (text, numberingSystem) =>
  text.replace(/\d/g, (digit) => new Intl.NumberFormat('en', { numberingSystem }).format(Number(digit)));

export const anyScript = fc.constantFrom(
  ...'latn deva beng guru gujr orya tamldec telu knda mlym arab arabext olck mtei fullwide'.split(' '),
);
