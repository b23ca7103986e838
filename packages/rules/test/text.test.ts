import { runInNewContext } from 'node:vm';

import * as rules from '../src';
import { foldText, newShop, parseShopDetails, TEXT_LIMITS } from '../src';
import { parseOptionalAmount } from '../src/input/money';
import { optionalText, requiredText, wellFormed } from '../src/input/text';
import { toggleProblem } from '../src/intake/problems';
import { parseJobPrefix } from '../src/job/jobNumber';

import { anyText, fc } from './support/checks';
import { sampleJob, sampleShop } from './support/samples';

const parseName = requiredText('name', 'Enter a name.');

test.each(['Émile D’Souza', 'राम', 'ಶ್ರೀ‌ಧರ', '👨‍👩‍👧', '<b>"A" & B</b>', "'; --", '${name} {balance}'])(
  'the name %s is kept as typed',
  (name) => expect(parseName(` ${name}\n`)).toEqual({ value: name }),
);

test('a name of only invisible marks is empty', () => {
  expect(parseName(' \u200b\u202a\0\n')).toEqual({ error: 'Enter a name.' });
});

test.each(Object.entries(TEXT_LIMITS))(
  '%s holds %d characters, an emoji being one, and names its limit',
  (kind, limit) => {
    for (const character of ['a', '🙏']) {
      expect(optionalText(kind)(character.repeat(limit)).value).toBe(character.repeat(limit));
      expect(optionalText(kind)(character.repeat(limit + 1)).error).toContain(`limit is ${limit}`);
    }
  },
);

test('half an emoji is replaced as the platform replaces it', () =>
  fc.assert(fc.property(anyText, (text) => wellFormed(text) === text.toWellFormed())));

test('stored text has no NUL, and reading it again changes nothing', () =>
  fc.assert(
    fc.property(anyText, (typed) => {
      const { value } = optionalText('note')(typed);
      expect(value).not.toContain('\0');
      expect(optionalText('note')(value)).toEqual({ value });
    }),
  ));

test('folding ignores case, accents and apostrophes, but not Hindi vowels', () => {
  expect(foldText('  ÉMILE\u00a0 D’Souza ')).toBe("emile d'souza");
  expect(foldText('राम')).not.toBe(foldText('रम'));
});

test('a form gives every value, or every error together', () => {
  const typed = { ...newShop(), name: ' A & B ', phone: '98765 43210', jobPrefix: 'ab-' };
  expect(parseShopDetails(typed)).toEqual({
    values: { ...typed, name: 'A & B', jobPrefix: 'AB' },
  });
  expect(parseShopDetails({ ...typed, name: '', phone: '12', jobPrefix: 'जॉब' })).toEqual({
    errors: {
      name: expect.stringMatching(/name/),
      phone: expect.stringMatching(/few digits/),
      jobPrefix: expect.stringMatching(/Latin/),
    },
  });
});

const TAKE_TYPED_TEXT = {
  ...Object.fromEntries(
    [
      ...['parsePhone', 'phoneFragment', 'parseImei', 'imeisInCode'],
      ...['parseJobNumber', 'parseSearch', 'parseTemplate', 'parseMessage', 'encodeMessage'],
    ].map((name) => [name, rules[name]]),
  ),
  parseOptionalAmount,
  parseJobPrefix,
  renderMessage: (text) => rules.renderMessage({ text, language: 'english' }, sampleJob(), sampleShop(), 0),
  toggleProblem: (text) => toggleProblem(text, 'Dead'),
  modelSuggester: rules.modelSuggester('', []),
  suggestBrands: (text) => rules.suggestBrands(text, []),
};

// The timeout only ends a failure: a pattern that backtracks needs many minutes for text of this length.
test.each(Object.keys(TAKE_TYPED_TEXT))('%s does not hang on a huge paste', (name) => {
  for (const unit of ['1', ' ', '{', '{a', '1 ', ',', 'IMEI']) {
    const read = () => TAKE_TYPED_TEXT[name](`1${unit.repeat(400_000 / unit.length)}!`);
    expect(() => runInNewContext('read()', { read }, { timeout: 30_000 })).not.toThrow();
  }
});
