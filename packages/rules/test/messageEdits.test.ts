import { editTo, formatMoney, LANGUAGES, messageText, parseStoredEdit } from '../src';
import { composeFor } from '../src/messages/together';

import { fc } from './support/checks';
import { RECEIVED_AT, sampleJob, sampleShop } from './support/samples';

const occasion = (job = {}, kind = 'ready') => ({
  kind,
  jobs: [sampleJob(job)],
  shop: sampleShop({ upiId: 'sharma@okaxis' }),
  now: RECEIVED_AT,
});
const edited = (change, before = occasion()) => editTo(change(composeFor(before)), before);
const PAID_MORE = occasion({ paid: 120000 });

test('typing and deleting a space is no edit', () => {
  const spaced = edited((text) => `${text} `);
  expect(messageText(occasion(), spaced).isEdited).toBe(false);
  expect(editTo(composeFor(occasion()), occasion(), spaced)).toBeNull();
});

test('the app’s lines follow any change to the job, around the operator’s own', () => {
  const job = fc.record({
    estimatedCost: fc.constantFrom(null, 0, 50000, 200000, 12345600),
    paid: fc.constantFrom(0, 50000, 200000),
    customerName: fc.constantFrom('Asha', 'राम'),
    customerLanguage: fc.constantFrom(null, ...LANGUAGES),
    promisedDay: fc.constantFrom(null, RECEIVED_AT),
  });
  const kind = fc.constantFrom('received', 'ready', 'approval', 'late');
  const own = 'We close at 8 today.';
  fc.assert(
    fc.property(job, job, kind, fc.nat(8), (was, is, about, at) => {
      const edit = edited((text) => text.split('\n').toSpliced(at, 0, own).join('\n'), occasion(was, about));
      const { text, composed, stale } = messageText(occasion(is, about), edit);
      expect(text.split('\n')).toContain(own);
      expect(text.split('\n').filter((line) => line !== own)).toEqual(composed.split('\n'));
      expect(stale).toEqual([]);
    }),
    { numRuns: 1000 },
  );
});

test('words added to one of the app’s lines stay, and a deleted line stays deleted', () => {
  const edit = edited((text) => text.replace('₹1,500.00', '₹1,500.00 (cash only)').replace(/\nYou can pay.*/, ''));
  const { text, stale } = messageText(PAID_MORE, edit);
  expect(text.split('\n').slice(1)).toEqual(['Balance: ₹800.00 (cash only)', 'Sharma Mobile Care, 98100 12345']);
  expect(stale).toEqual([]);
});

test.each(['₹1,500.00', '₹1500', '₹ 1,500', 'Rs. 1500', 'rs1500', '1500', '१५००'])(
  '%s in the operator’s own words is pointed out, and not changed',
  (amount) => {
    const text = `Bring ${amount}/- today`;
    expect(messageText(PAID_MORE, editTo(text, occasion()))).toMatchObject({
      text,
      stale: [{ was: { amount: 150000 }, now: 80000 }],
      corrected: 'Bring ₹800.00/- today',
    });
  },
);

test.each(['JOB-01500', 'Call 98100 15000', 'A cover is ₹15,000', 'Ref 1500/27', 'Galaxy A1500'])(
  '“%s” quotes no amount of the job',
  (text) => expect(messageText(PAID_MORE, editTo(text, occasion())).stale).toEqual([]),
);

test('an amount stays stale through more typing, and through a second payment', () => {
  const typedOn = editTo('Bring ₹1,500.00 by 5', PAID_MORE, editTo('Bring ₹1,500.00', occasion()));
  const { corrected } = messageText(occasion({ paid: 190000 }), typedOn);
  expect(corrected).toBe(`Bring ${formatMoney(10000)} by 5`);
  expect(messageText(PAID_MORE, editTo('Bring ₹800.00', PAID_MORE, typedOn)).stale).toEqual([]);
});

test('an edit that release 1.0 stored is brought up to date', () => {
  const composed = composeFor(occasion()).replace(/\nYou can pay.*/, '');
  const text = `${composed}\nBring 1500`;
  const edit = parseStoredEdit({ jobId: 'job', kind: 'ready', text, composed, balance: '₹1,500.00', recipient: '91' });
  expect(messageText(PAID_MORE, edit).corrected).toBe(`${composeFor(PAID_MORE)}\nBring ₹800.00`);
});
