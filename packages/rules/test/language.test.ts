import {
  exampleJob,
  formatDate,
  formatDateTime,
  formatDay,
  LANGUAGES,
  MESSAGE_KINDS,
  msg,
  newShop,
  reworded,
  setLocale,
  t,
  termsShown,
} from '../src';
import { composeMessage } from '../src/messages/compose';

import { fc } from './support/checks';
import { RECEIVED_AT, sampleShop } from './support/samples';

function inHindi(work) {
  setLocale('hi');
  try {
    return work();
  } finally {
    setLocale('en');
  }
}

test.each([
  [0, 5, 'रात 12:05'],
  [9, 30, 'सुबह 9:30'],
  [15, 45, 'दोपहर 3:45'],
  [19, 59, 'शाम 7:59'],
  [22, 0, 'रात 10:00'],
])('%i:%i in Hindi is %s', (hour, minute, time) =>
  expect(inHindi(() => formatDateTime(new Date(2027, 0, 6, hour, minute).getTime()))).toBe(`6 जनवरी 2027, ${time}`),
);

test('a Hindi date has Latin digits, and no English', () =>
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 4e12 }), (at) => {
      for (const write of [formatDate, formatDay, formatDateTime]) {
        expect(inHindi(() => write(at))).not.toMatch(/[a-z०-९]/i);
      }
    }),
  ));

test.each(LANGUAGES)('a message in %s is the same whatever the app’s language', (language) => {
  const shop = sampleShop({ language, warrantyDays: 30 });
  const all = () =>
    MESSAGE_KINDS.flatMap((kind) =>
      [{}, { estimatedCost: null, brand: '', model: '' }, { paid: 900_000 }].map((changes) =>
        composeMessage(kind, { ...exampleJob(kind, shop, RECEIVED_AT), ...changes }, shop, RECEIVED_AT),
      ),
    );
  expect(inHindi(all)).toEqual(all());
});

test('a context chooses the Hindi, and never shows in English', () => {
  const both = () => [t('Back'), t(msg('Back', 'photo'))];
  expect([both(), inHindi(both)]).toEqual([
    ['Back', 'Back'],
    ['वापस', 'पीछे'],
  ]);
});

test('the default terms follow the language both ways, and edited ones do not', () => {
  const [english, hindi] = [newShop().terms, inHindi(newShop).terms];
  expect([inHindi(() => termsShown(english)), termsShown(hindi)]).toEqual([hindi, english]);
  for (const own of ['', `${english}\nNo credit.`]) expect(inHindi(() => termsShown(own))).toBe(own);
});

test('a failure that was kept in one language reads in the other', () => {
  expect(inHindi(() => reworded('Needs internet'))).toBe('इंटरनेट चाहिए');
  expect(['इंटरनेट चाहिए', 'Over {10 GB'].map(reworded)).toEqual(['Needs internet', 'Over {10 GB']);
});
