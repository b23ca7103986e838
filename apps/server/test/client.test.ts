import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { join } from 'node:path';

import { createBackupStore, createPaymentGateway, fetchBackup, sendBackup } from '@parchi/backend';
import { startSandboxServer } from '@parchi/server';

import { createFileSpool } from '../../../packages/backend/test/support/fileSpool';

import { afterTest, newCode, scratchFolder, serve } from './support/serve';

test('the app’s client buys, backs up and restores against the real server', async () => {
  const server = await serve({}, startSandboxServer);
  const secrets = { code: newCode(), passphrase: 'open sesame' };
  const steps = [];
  const gateway = createPaymentGateway(server, {
    recoveryCode: async () => secrets.code,
    remember: async ({ txnId }) => steps.push(`remember ${txnId}`),
    openUpiApp: async (app, link) => steps.push(`open ${app.id} ${new URL(link).searchParams.get('tr')}`),
  });
  const txnId = await gateway.start('yearly', { id: 'bhim' });
  expect(steps).toEqual([`remember ${txnId}`, `open bhim ${txnId}`]);
  expect(await gateway.status(txnId)).toBe('pending');
  await server.settle(txnId);
  expect(await gateway.status(txnId)).toBe('success');

  const createSpool = () => createFileSpool(join(scratchFolder(), 'spool'));
  const tools = { store: createBackupStore(server), crypto, createSpool, freeBytes: () => Infinity, onProgress() {} };
  const photo = randomBytes(5e6);
  await sendBackup(tools, secrets, { id: 'one', fill: (add) => add('photo', photo) });
  const fetched = await fetchBackup(tools, secrets, (await tools.store.account(secrets.code)).backups[0]);
  expect(photo.equals((await fetched.entries()()).bytes)).toBe(true);
  await fetched.discard();
});

test.each([
  ['never answers', () => {}],
  ['stops half-way', (_, response) => response.write('{')],
  ['hangs up', (request) => request.destroy()],
  ['answers 500', (_, response) => response.writeHead(500).end('{"error":"server_error"}')],
  ['answers 429', (_, response) => response.writeHead(429).end('{"error":"too_many_requests"}')],
  ['is a Wi-Fi sign-in page', (_, response) => response.end('<html>Sign in</html>')],
  ['answers nonsense', (_, response) => response.end('{"status":"maybe"}')],
])('a server that %s reads "Needs internet"', async (_, answer) => {
  const faulty = createServer(answer).listen(0, '127.0.0.1');
  afterTest(() => faulty.close().closeAllConnections());
  await once(faulty, 'listening');
  const address = { url: `http://127.0.0.1:${faulty.address().port}`, stallTimeoutMs: 100 };
  await expect(createPaymentGateway(address, {}).status('PCH1')).rejects.toThrow('Needs internet');
  const spool = await createFileSpool(join(scratchFolder(), 'spool'));
  await spool.append(randomBytes(10));
  await expect(createBackupStore(address).put('CODE', { id: 'a' }, spool, { onBytes() {} })).rejects.toThrow(
    'Needs internet',
  );
  await spool.discard();
});

test('a cause that a retry cannot mend is named', async () => {
  await expect(createPaymentGateway(await serve({}), {}).prices()).rejects.toThrow('Payments are not set up');
  await expect(createPaymentGateway({ url: null }, {}).prices()).rejects.toThrow('has no server');
});

test('nothing is sent over plain HTTP beyond loopback', async () => {
  const sent = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('blocked'));
  afterTest(() => sent.mockRestore());
  for (const url of ['http://shop.invalid', 'http://localhost.invalid', 'http://localhost@shop.invalid']) {
    await expect(createBackupStore({ url }).account('CODE')).rejects.toThrow('without HTTPS');
  }
  expect(sent).not.toHaveBeenCalled();
});
