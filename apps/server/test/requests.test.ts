import Sqlite from 'better-sqlite3';

import { parseSettings } from '../src/settings';

import { newCode, serve, SHOP_ENV } from './support/serve';

test.each([
  ['{"plan":', 400, /not valid JSON/],
  ['[]', 400, /request body/],
  [JSON.stringify({ plan: 'free', recoveryCode: newCode() }), 400, /plan/],
  [JSON.stringify({ plan: 'monthly', recoveryCode: { a: 1 } }), 400, /recoveryCode/],
  [JSON.stringify({ plan: 'monthly', recoveryCode: 'short' }), 400, /28 letters/],
  [JSON.stringify({ plan: 'x'.repeat(20_000) }), 413, /16 kB/],
])('bad request %# is refused with its cause', async (body, status, cause) => {
  const { http } = await serve();
  expect((await http.post('/payments').type('json').send(body).expect(status)).body.message).toMatch(cause);
});

test('each address has a rate limit, and only a trusted proxy may say who is calling', async () => {
  for (const [BEHIND_PROXY, otherCaller] of [
    ['false', 429],
    ['true', 404],
  ]) {
    const { http } = await serve({ BEHIND_PROXY });
    const codes = { from: newCode(), to: newCode() };
    const move = (from) => http.post('/payments/PCH0/move').send(codes).set('X-Forwarded-For', from);
    for (let call = 0; call < 60; call++) await move('127.0.0.2').expect(404);
    await move('127.0.0.9, 127.0.0.2').expect(429).expect('Retry-After', /\d+/);
    await move('127.0.0.3').expect(otherCaller);
  }
});

test('a browser can read a refusal', async () => {
  const { http } = await serve({});
  await http.get('/plans').set('Origin', 'http://localhost:1').expect(503).expect('Access-Control-Allow-Origin', '*');
});

test.each([
  ['POST', '/payments', 'content-type'],
  ['PUT', `/backup/${newCode()}`, 'backup-id,backup-replaces,content-type'],
])('a browser’s preflight for a %s is allowed', async (method, path, headers) => {
  const { http } = await serve();
  await http
    .options(path)
    .set({
      Origin: 'http://localhost:1',
      'Access-Control-Request-Method': method,
      'Access-Control-Request-Headers': headers,
    })
    .expect(204)
    .expect('Access-Control-Allow-Origin', '*')
    .expect('Access-Control-Allow-Methods', new RegExp(method))
    .expect('Access-Control-Allow-Headers', headers);
});

test('a newer release’s data is refused', async () => {
  const { env, close } = await serve();
  await close();
  const database = new Sqlite(`${env.DATA_DIR}/server.db`);
  database.pragma('user_version = 99');
  database.close();
  await expect(serve(env)).rejects.toThrow('A newer release');
});

test('the defaults are loopback, no sales and no proxy', () => {
  expect(parseSettings({ PORT: '' })).toMatchObject({
    host: '127.0.0.1',
    port: 8091,
    merchant: null,
    behindProxy: false,
  });
});

test.each([
  [{ PORT: 'eighty' }, /PORT/],
  [{ PRICE_MONTHLY: '0' }, /PRICE_MONTHLY/],
  [{ PRICE_YEARLY: '' }, /also set PRICE_YEARLY/],
  [{ MERCHANT_UPI_ID: 'owner&am=1' }, /name@bank/],
  [{ BANK_SECRET: 'hunter2' }, /^BANK_SECRET must be at least 32 characters$/],
  [{ AUTOPAY: 'true', BANK_SECRET: '' }, /AUTOPAY needs BANK_SECRET/],
  [{ BACKUP_LIMIT_GB: '1' }, /BACKUP_LIMIT_GB/],
])('the setting %j stops the server with its name', (change, message) => {
  expect(() => parseSettings({ ...SHOP_ENV, ...change })).toThrow(message);
});
