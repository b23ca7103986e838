import { once } from 'node:events';
import { createServer } from 'node:net';

import { appPort, backendPort } from '../src/ports';

let server, taken;
beforeEach(async () => {
  server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  taken = server.address().port;
});
afterEach(() => server.close());

test('PORT overrides the default, and a blank one does not', async () => {
  await once(server.close(), 'close');
  expect(await appPort(` ${taken} `, 0)).toBe(taken);
  expect(await appPort('', taken)).toBe(taken);
});

test.each(['abc', '80.5', '-1', '65536'])('PORT=%s is refused by name', async (setting) => {
  await expect(appPort(setting, 0)).rejects.toThrow(`PORT must be a number up to 65535, not "${setting}"`);
});

test('a taken port is refused, never swapped for another', async () => {
  await expect(appPort(String(taken), 0)).rejects.toThrow(`Port ${taken} is in use`);
});

test('the backend keeps to one port, and takes any when that one is in use or out of range', async () => {
  expect(await backendPort(taken - 10_000)).toBe(0);
  expect(await backendPort(60_000)).toBe(0);
  await once(server.close(), 'close');
  expect(await backendPort(taken - 10_000)).toBe(taken);
});
