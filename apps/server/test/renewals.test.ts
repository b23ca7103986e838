import fc from 'fast-check';

import { newCode, serve, SHOP_ENV } from './support/serve';

const noon = (day) => new Date(`${day}T12:00:00`);
const AUTOPAY = { ...SHOP_ENV, AUTOPAY: 'true' };

test.each([
  ['one month', ['monthly 2024-01-10'], '2024-02-10'],
  ['paying early adds to the time left', ['monthly 2024-01-10', 'yearly 2024-01-20'], '2025-02-10'],
  ['paying after a lapse starts afresh', ['monthly 2024-01-10', 'monthly 2024-02-12'], '2024-03-12'],
  ['a plan from the 31st keeps its day', ['monthly 2024-01-31', 'monthly 2024-02-20'], '2024-03-31'],
  ['lifetime never ends', ['lifetime 2024-01-10', 'monthly 2024-02-10'], null],
])('one-off payments: %s', async (_, payments, end) => {
  const { bank, order, account } = await serve();
  const code = newCode();
  for (const [plan, day] of payments.map((text) => text.split(' '))) {
    await bank((await order(code, plan)).paid(noon(day))).expect(200);
  }
  expect(await account(code)).toMatchObject({ grant: { validUntil: end && +noon(end) }, premium: end === null });
});

test('a mandate has three days’ grace, renews from where it ended, and runs out when revoked', async () => {
  const { bank, order, account } = await serve(AUTOPAY);
  const code = newCode();
  const { txnId, paid } = await order(code);
  const after = async (event) => (await bank(event).expect(200)) && (await account(code)).grant;
  expect(await after(paid(noon('2024-05-10')))).toMatchObject({ validUntil: +noon('2024-06-13'), renews: true });
  expect(await after(paid(noon('2024-06-12')))).toMatchObject({ validUntil: +noon('2024-07-13') });
  expect(await after({ txnId, event: 'failed' })).toMatchObject({ validUntil: +noon('2024-07-13') });
  expect(await after({ txnId, event: 'mandate_revoked' })).toEqual({
    plan: 'monthly',
    validUntil: +noon('2024-07-10'),
    renews: false,
  });
});

test('callbacks in any order, any number of times, give the same plan', async () => {
  const { bank, order, account } = await serve(AUTOPAY);
  const everyEvent = [0, 1, 2, 3, 4, 5];
  const deliveries = fc.shuffledSubarray([...everyEvent, ...everyEvent], { minLength: 12 });
  await fc.assert(
    fc.asyncProperty(deliveries, async (sequence) => {
      const code = newCode();
      const [month, year] = [await order(code), await order(code, 'yearly')];
      const events = [
        { txnId: month.txnId, event: 'mandate_approved' },
        month.paid(noon('2024-05-10')),
        month.paid(noon('2024-06-11')),
        { txnId: month.txnId, event: 'mandate_revoked' },
        { txnId: year.txnId, event: 'failed' },
        year.paid(noon('2024-07-01')),
      ];
      for (const index of sequence) await bank(events[index]).expect(200);
      expect((await account(code)).grant).toEqual({ plan: 'yearly', validUntil: +noon('2025-07-13'), renews: true });
    }),
    { seed: 6, numRuns: 12 },
  );
});
