import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import { afterTest, newCode, scratchFolder, SHOP_ENV } from './support/serve';

function run(env, ...args) {
  const child = spawn(process.execPath, ['--import', 'tsx', join(__dirname, '../src/main.ts'), ...args], { env });
  afterTest(() => child.kill());
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  return { child, ended: once(child, 'close').then(([exitCode]) => ({ exitCode, output })) };
}

test('the command serves, confirms, logs no secret, and stops cleanly', async () => {
  const env = { ...SHOP_ENV, PORT: '0', DATA_DIR: scratchFolder(), LOG_LEVEL: 'http' };
  const server = run(env);
  const [url] = String(await once(server.child.stdout, 'data')).match(/http:\S+/);
  const recoveryCode = newCode();
  const post = (body) =>
    fetch(`${url}/payments`, { method: 'POST', headers: { 'Content-Type': 'application/json' }, body });
  const { txnId } = await (await post(JSON.stringify({ plan: 'lifetime', recoveryCode }))).json();
  await post(`{"recoveryCode":"${recoveryCode}"`);

  expect(await run(env, 'confirm', txnId).ended).toMatchObject({
    exitCode: 1,
    output: expect.stringMatching(/Commands/),
  });
  expect(await run(env, 'confirm', txnId, '412345678901').ended).toMatchObject({ exitCode: 0 });
  expect((await fetch(`${url}/backup/${recoveryCode}`, { method: 'PUT', body: 'blob' })).status).toBe(201);
  expect((await fetch(`${url}/no/such/${recoveryCode}`)).status).toBe(404);

  server.child.kill('SIGTERM');
  const { exitCode, output } = await server.ended;
  expect(exitCode).toBe(0);
  expect(output).toContain('/backup/:recoveryCode');
  for (const secret of [recoveryCode, env.BANK_SECRET]) expect(output).not.toContain(secret);
});
