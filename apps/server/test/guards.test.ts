import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';
import { gzipSync } from 'node:zlib';

import Sqlite from 'better-sqlite3';

import { callerOf } from '../src/validation/caller';

import { afterTest, newCode, serve, SHOP_ENV } from './support/serve';

/** One connection to the test's own server, with all that it has answered. */
async function connectTo({ url }) {
  const socket = connect(Number(new URL(url).port), '127.0.0.1').on('error', () => {});
  afterTest(() => socket.destroy());
  await once(socket, 'connect');
  let heard = '';
  socket.on('data', (bytes) => (heard += bytes));
  const statuses = () => [...heard.matchAll(/HTTP\/1\.1 (\d+)/g)].map(([, status]) => Number(status));
  return { socket, statuses: new Promise((resolve) => socket.on('close', () => resolve(statuses()))) };
}

const head = (line, ...headers) =>
  [`${line} HTTP/1.1`, 'Host: localhost', 'Content-Type: application/json', ...headers, '', ''].join('\r\n');

test.each([
  ['POST /payments', 408],
  ['POST /bank/callback', 408],
  ['POST /nowhere', 404],
  ['PUT /nowhere', 404],
  ['GET /health', 200],
])('%s with a body that trickles for ever is ended', async (line, status) => {
  const { socket, statuses } = await connectTo(await serve({ ...SHOP_ENV, REQUEST_TIMEOUT_SECONDS: '0.2' }));
  socket.write(head(line, 'Content-Length: 16000'));
  const trickle = setInterval(() => socket.write(' '), 20);
  afterTest(() => clearInterval(trickle));
  expect(await statuses).toEqual([status]);
});

test.each([
  ['too large', gzipSync(randomBytes(1e6).toString('hex')), 413],
  ['not gzip at all', randomBytes(1e6), 400],
])('after a gzip body that is %s, the connection serves its next request', async (_, body, status) => {
  const { socket, statuses } = await connectTo(await serve());
  socket.write(head('POST /payments', 'Content-Encoding: gzip', `Content-Length: ${body.length}`));
  socket.write(body);
  socket.write(head('GET /health', 'Connection: close'));
  expect(await statuses).toEqual([status, 200]);
});

describe('unpaid orders', () => {
  const start = ({ http }, recoveryCode) => http.post('/payments').send({ plan: 'monthly', recoveryCode });

  function edit({ env }, sql) {
    const database = new Sqlite(`${env.DATA_DIR}/server.db`);
    database.exec(sql);
    database.close();
  }
  /** Quicker than the rate limit would allow: more unpaid orders from this address, each under its own code. */
  const pileUp = (server, count, createdAt) =>
    edit(
      server,
      `WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < ${count})
       INSERT INTO orders (txn_id, account, made_for, caller, plan, amount, auto_pay, created_at)
       SELECT 'OLD' || i, i, i, '${callerOf('127.0.0.1')}', 'monthly', 9900, 0, ${createdAt} FROM n`,
    );

  test('one code gets 20 a day, moved away or not, and the oldest still counts years later', async () => {
    const server = await serve();
    const code = newCode();
    const oldest = await server.order(code);
    for (let count = 1; count < 20; count++) {
      const { txnId } = await server.order(code);
      await server.http.post(`/payments/${txnId}/move`).send({ from: code, to: newCode() }).expect(200);
    }
    expect((await start(server, code).expect(429)).body.error).toBe('too_many_orders');
    await start(server, newCode()).expect(201);

    edit(server, 'UPDATE orders SET created_at = 1');
    await start(server, code).expect(201);
    await server.bank(oldest.paid()).expect(200);
    expect((await server.account(code)).premium).toBe(true);
  });

  test.each([
    ['100 a day', 100, Date.now()],
    ['2,000 in all', 2000, 1],
  ])('one address gets %s, and a shop that has paid can still renew from it', async (_, limit, createdAt) => {
    const server = await serve();
    const paying = await server.premiumCode();
    pileUp(server, limit - 1, createdAt);
    await start(server, newCode()).expect(201);
    await start(server, newCode()).expect(429);
    await start(server, paying).expect(201);
  });

  test('the addresses of one IPv6 network are one caller', () => {
    expect(callerOf('2001:db8::1')).toBe(callerOf('2001:0DB8:0:0:aa:bb:cc:dd'));
    expect(callerOf('2001:db8::1')).not.toBe(callerOf('2001:db8:0:1::1'));
    expect(callerOf('::ffff:127.0.0.2')).not.toBe(callerOf('::ffff:127.0.0.3'));
  });
});
