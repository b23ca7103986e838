import { startSandboxServer } from '@parchi/server';

import { confirmPayment } from '../src/confirm';

import { newCode, serve, SHOP_ENV } from './support/serve';

const confirm = (env, txnId, reference) => confirmPayment(env, txnId, reference, async () => true);

test('with nothing set, buying says that payments are not set up, and no callback is believed', async () => {
  const { http, bank } = await serve({});
  await http.get('/health').expect(200);
  expect((await http.get('/plans').expect(503)).body.error).toBe('payments_not_set_up');
  await http.post('/payments').send({ plan: 'monthly', recoveryCode: newCode() }).expect(503);
  await bank({ txnId: 'PCH1', event: 'paid' }, '').expect(401);
});

test('without AutoPay every plan is a one-off upi://pay link', async () => {
  const { http, order } = await serve();
  expect((await http.get('/plans')).body).toEqual({
    sandbox: false,
    offers: [
      { plan: 'monthly', price: 9900, autoPay: false },
      { plan: 'yearly', price: 79950, autoPay: false },
      { plan: 'lifetime', price: 199900, autoPay: false },
    ],
  });
  const { txnId, link } = await order(newCode(), 'yearly');
  expect(link).toBe(
    `upi://pay?pa=owner@invalid&pn=Sharma%20%26%20Sons&mc=5734&tr=${txnId}&tn=Premium%20yearly%20${txnId}&am=799.50&cu=INR`,
  );
});

test('with AutoPay a month is a mandate, and lifetime is still one payment', async () => {
  const { order } = await serve({ ...SHOP_ENV, AUTOPAY: 'true' });
  const { txnId, link } = await order(newCode());
  expect(link).toMatch(/^upi:\/\/mandate\?/);
  expect(Object.fromEntries(new URL(link).searchParams)).toMatchObject({
    tid: txnId,
    am: '99.00',
    recur: 'MONTHLY',
    recurtype: 'ON',
    recurvalue: String(Number(new URL(link).searchParams.get('validitystart').slice(0, 2))),
    mode: '04',
    purpose: '14',
    txnType: 'CREATE',
    validitystart: expect.stringMatching(/^[0-3]\d[01]\d20\d\d$/),
  });
  expect((await order(newCode(), 'lifetime')).link).toMatch(/^upi:\/\/pay\?/);
});

test('only a signed callback for the right amount confirms a payment', async () => {
  const { http, bank, order, account } = await serve();
  const code = newCode();
  const { paid, status } = await order(code);
  await http.post('/bank/callback').send(paid()).expect(401);
  await bank(paid(), 'another secret').expect(401);
  await bank({ ...paid(), amount: 9899 }).expect(422);
  await bank({ ...paid(), amount: '9900' }).expect(400);
  await bank({ ...paid(), paidAt: '2999-01-01T00:00:00Z' }).expect(400);
  await bank({ ...paid(), txnId: 'PCH0' }).expect(404);
  await bank({ ...paid(), event: 'mandate_approved' }).expect(200);
  expect([await status(), (await account(code)).premium]).toEqual(['pending', false]);
  await bank(paid()).expect(200);
  expect([await status(), (await account(code)).premium]).toEqual(['success', true]);
});

test('a failed payment can still succeed, and then stays so', async () => {
  const { bank, order } = await serve();
  const { txnId, paid, status } = await order(newCode());
  await bank({ txnId, event: 'failed' });
  expect(await status()).toBe('failed');
  await bank(paid());
  await bank({ txnId, event: 'failed' });
  expect(await status()).toBe('success');
});

test('one bank reference cannot confirm two payments', async () => {
  const { bank, order } = await serve();
  const [first, second] = [await order(newCode()), await order(newCode())];
  const receipt = first.paid();
  await bank(receipt).expect(200);
  await bank({ ...receipt, txnId: second.txnId }).expect(409);
  expect(await second.status()).toBe('pending');
});

test('the owner confirms beside the running server, once', async () => {
  const { env, bank, order, account } = await serve();
  const code = newCode();
  const { txnId, paid, status } = await order(code);
  expect(await confirm(env, ` ${txnId.toLowerCase()}`, '4123 4567 8901')).toBe(`Confirmed ${txnId}: monthly, ₹99.00.`);
  expect(await status()).toBe('success');
  const before = await account(code);
  expect(await confirm(env, txnId, '412345678901')).toMatch(/already confirmed/);
  await bank(paid()).expect(200);
  expect(await account(code)).toEqual(before);
  await expect(confirm(env, 'PCH0', '412345678902')).rejects.toThrow('No payment has this txnId');
  await expect(confirm({ DATA_DIR: `${env.DATA_DIR}/typo` }, txnId, '412345678902')).rejects.toThrow('Set DATA_DIR');
});

test('a confirm for the wrong amount or the wrong payment uses up nothing', async () => {
  const { env, bank, order } = await serve();
  const [earlier, later] = [await order(newCode()), await order(newCode())];
  await bank(earlier.paid());
  const statementShows = jest.fn(async () => false);
  await expect(confirmPayment(env, later.txnId, '412345678901', statementShows)).rejects.toThrow('must match');
  expect([statementShows.mock.calls, await later.status()]).toEqual([[['₹99.00']], 'pending']);
  expect(await confirm(env, earlier.txnId, '412345678901')).toMatch(/already confirmed/);
  expect(await confirm(env, later.txnId, '412345678901')).toMatch(/^Confirmed/);
});

test('a mandate’s debit counts once when the owner and then the bank report it', async () => {
  const { env, bank, order, account } = await serve({ ...SHOP_ENV, AUTOPAY: 'true' });
  const code = newCode();
  const { txnId, paid } = await order(code, 'yearly');
  const debit = paid(new Date(Date.now() - 60_000));
  await confirm(env, txnId, '412345678901');
  await bank(debit).expect(200);
  expect((await account(code)).grant.validUntil).toBeLessThan(Date.now() + 370 * 864e5);
});

test('only the code that began a payment can move it to another', async () => {
  const { http, bank, order, account } = await serve();
  const [from, to] = [newCode(), newCode()];
  const { txnId, paid } = await order(from);
  const move = (codes) => http.post(`/payments/${txnId}/move`).send(codes);
  await move({ from: newCode(), to }).expect(404);
  await move({ from, to }).expect(200);
  await move({ from, to }).expect(200);
  await bank(paid());
  expect([(await account(from)).premium, (await account(to)).premium]).toEqual([false, true]);
});

test('payments outlive a restart of the server', async () => {
  const first = await serve();
  const code = await first.premiumCode();
  await first.close();
  expect((await (await serve(first.env)).account(code)).premium).toBe(true);
});

test('the sandbox bank settles when told to, and the plain server knows nothing of it', async () => {
  const sandbox = await serve({}, startSandboxServer);
  const code = newCode();
  const { txnId, status } = await sandbox.order(code);
  expect(await status()).toBe('pending');
  await sandbox.http.post('/sandbox/events').send({ txnId, event: 'paid' }).expect(200, { status: 'success' });

  const plain = await serve({ ...SHOP_ENV, DATA_DIR: sandbox.env.DATA_DIR, SANDBOX: 'true', NODE_ENV: 'test' });
  const real = await plain.order(code);
  await plain.http.post('/sandbox/events').send({ txnId: real.txnId, event: 'paid' }).expect(404);
  expect((await plain.account(code)).premium).toBe(false);
});
