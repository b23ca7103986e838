import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';

import { createBackupStore, createPaymentGateway } from '@parchi/backend';
import { startSandboxServer } from '@parchi/server';

import { afterTest, newCode, serve } from './support/serve';

test('the app’s client buys from the real server', async () => {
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
  const store = createBackupStore(address);
  const upload = {
    id: 'a',
    phone: 'p',
    summary: '00',
    bytes: { length: 10, read: async () => randomBytes(10) },
    namesBytes: 0,
  };
  await expect(store.put('CODE', upload, 0)).rejects.toThrow('Needs internet');
  await expect(store.get('CODE', 'a', { offset: 0, length: 10 })).rejects.toThrow('Needs internet');
  await expect(store.getPhotos('CODE', [{ name: 'a', sizeBytes: 10 }])).rejects.toThrow('Needs internet');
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
