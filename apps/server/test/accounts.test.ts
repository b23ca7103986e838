import { newCode, serve } from './support/serve';

const noon = (day) => new Date(`${day}T12:00:00`);

test.each([
  [['yearly 2024-01-10', 'monthly 2024-03-01'], 'yearly'],
  [['monthly 2024-01-10', 'yearly 2024-01-20'], 'yearly'],
  [['yearly 2024-01-10', 'monthly 2025-01-05', 'monthly 2025-02-01'], 'monthly'],
  [['yearly 2022-01-10', 'monthly 2024-03-01'], 'monthly'],
])('%j reads as a %s plan', async (payments, expected) => {
  const { bank, order, account } = await serve();
  const code = newCode();
  for (const [plan, day] of payments.map((text) => text.split(' '))) {
    await bank((await order(code, plan)).paid(noon(day))).expect(200);
  }
  expect((await account(code)).grant.plan).toBe(expected);
});

test('an account tells of a pending payment, and then of its bank reference', async () => {
  const { bank, order, account } = await serve();
  const code = newCode();
  await bank({ txnId: (await order(code)).txnId, event: 'failed' });
  expect(await account(code)).toMatchObject({ pending: false, receipts: [] });
  const { txnId, paid } = await order(code);
  expect(await account(code)).toMatchObject({ pending: true, grant: null });
  await bank({ ...paid(), bankReference: '412345678901' });
  expect(await account(code)).toMatchObject({ pending: false, receipts: [{ txnId, reference: '412345678901' }] });
});

test('a paid payment can move until its code has stored something, and so pays for one account’s storage', async () => {
  const { http, bank, order } = await serve();
  const [first, second, third] = [newCode(), newCode(), newCode()];
  const { txnId, paid } = await order(first);
  await bank(paid());
  const move = (from, to) => http.post(`/payments/${txnId}/move`).send({ from, to });
  const store = (code) => http.put(`/backup/${code}`).type('bin').send(Buffer.from('a backup'));

  await move(first, second).expect(200);
  await store(first).expect(402);
  await store(second).expect(201);
  expect((await move(second, third).expect(409)).body.error).toBe('payment_in_use');
  await move(first, second).expect(200);
  await store(third).expect(402);
});
