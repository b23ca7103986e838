import { msg, setLocale, t, translate, translated } from '../src';

import { anyText, fc } from './support/checks';

afterEach(() => setLocale('en'));

test('a value goes in exactly as it was typed', () =>
  fc.assert(
    fc.property(fc.oneof(anyText, fc.constantFrom('C:\\x41', '\\u0041', "'{name}'", '#')), (name) =>
      expect(t('Devices of {name}', { name })).toBe(`Devices of ${name}`),
    ),
  ));

test('a count is worded by its number, and grouped as in India', () => {
  const jobs = (count) => translate('en', '{count, plural, one {# job} other {# jobs}}', { count });
  expect([0, 1, 100_000].map(jobs)).toEqual(['0 jobs', '1 job', '1,00,000 jobs']);
});

test('a table follows the app’s language', () => {
  const table = translated({ charger: msg('Charger') });
  setLocale('hi');
  expect(table.charger).toBe('चार्जर');
});
