const JOBS = '{n, plural, one {# job} other {# jobs}}';
const fullIntl = globalThis.Intl;

/** Loads the catalogue with all that Hermes has of Intl. */
function onHermes(...first) {
  const { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales } = fullIntl;
  globalThis.Intl = { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales };
  jest.resetModules();
  for (const path of first) require(path);
  return require('../../../../packages/rules/src/i18n/translate').translate;
}

afterEach(() => void (globalThis.Intl = fullIntl));

test('Hermes alone cannot word a plural', () => {
  expect(() => onHermes()('en', JOBS, { n: 1 })).toThrow('PluralRules');
});

test('with the app’s rules it can, in each language’s own way', () => {
  const translate = onHermes('../../src/device/pluralRules');
  const worded = (locale) => [0, 1, 2, 100000].map((n) => translate(locale, JOBS, { n }));

  expect(worded('en')).toEqual(['0 jobs', '1 job', '2 jobs', '1,00,000 jobs']);
  expect(worded('hi')).toEqual(['0 job', '1 job', '2 jobs', '1,00,000 jobs']);
});
