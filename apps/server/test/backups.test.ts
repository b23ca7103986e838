import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';

import { formatRecoveryCode } from '@parchi/backend';

import { newCode, serve, SHOP_ENV } from './support/serve';

let server, code;
beforeEach(async () => {
  server = await serve();
  code = await server.premiumCode();
});

const put = (body, headers = {}, to = code) => server.http.put(`/backup/${to}`).set(headers).send(Buffer.from(body));
const got = async (query = '') => (await server.http.get(`/backup/${code}${query}`).expect(200)).body;
const filesIn = (folder) => readdirSync(join(server.env.DATA_DIR, folder));
const until = async (holds) => {
  while (!holds()) await pause(5);
};

function beginUpload(length, to = code) {
  const upload = request(`${server.url}/backup/${to}`, { method: 'PUT', headers: { 'Content-Length': length } });
  upload.on('error', () => {}).write('the first bytes');
  return upload;
}

test('GET returns what PUT stored, however the code is typed', async () => {
  const blob = randomBytes(3e6);
  await put(blob, {}, encodeURIComponent(formatRecoveryCode(code).toLowerCase().replaceAll('-', ' '))).expect(201);
  expect((await got()).equals(blob)).toBe(true);
  await server.http.get(`/backup/${newCode()}`).expect(404);
  await server.http.get('/backup/..%2Fserver.db').expect(400);
});

test('the newest three are kept, and each can be chosen', async () => {
  for (const id of ['a', 'b', 'c', 'd']) await put(`blob ${id}`, { 'Backup-Id': id }).expect(201);
  expect((await server.account(code)).backups.map(({ id }) => id)).toEqual(['d', 'c', 'b']);
  expect([String(await got()), String(await got('?id=b'))]).toEqual(['blob d', 'blob b']);
  await server.http.get(`/backup/${code}?id=a`).expect(404);
  expect(filesIn('backups')).toHaveLength(3);
});

test('an upload that does not know of the newest backup is refused', async () => {
  await put('one', { 'Backup-Id': 'a', 'Backup-Replaces': 'none' }).expect(201);
  await put('two', { 'Backup-Id': 'b', 'Backup-Replaces': 'none' }).expect(409);
  await put('two', { 'Backup-Id': 'a' }).expect(409);
  await put('two', { 'Backup-Id': 'b', 'Backup-Replaces': 'a' }).expect(201);
});

test('uploading needs Premium, but downloading outlasts it', async () => {
  await put('blob', {}, newCode()).expect(402);
  await put('blob').expect(201);
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 40 * 864e5);
  try {
    await put('later').expect(402);
    expect(String(await got())).toBe('blob');
  } finally {
    clock.mockRestore();
  }
});

test('an empty body cannot push a good backup out', () => put('').expect(411));

test('a size over the limit, or over the free disk, is refused before the body is sent', async () => {
  expect((await server.account(code)).backupLimitBytes).toBe(10e9);
  expect((await once(beginUpload(10e9 + 1), 'response'))[0].statusCode).toBe(413);
  server = await serve({ ...SHOP_ENV, BACKUP_LIMIT_GB: '1000000' });
  expect((await once(beginUpload(1e15, await server.premiumCode()), 'response'))[0].statusCode).toBe(507);
});

test('an upload that is cut off leaves the last backup and no litter', async () => {
  await put('whole').expect(201);
  const upload = beginUpload(1e6);
  await until(() => filesIn('incoming').length === 1);
  expect(String(await got())).toBe('whole');
  upload.destroy();
  await until(() => filesIn('incoming').length === 0);
  expect([String(await got()), filesIn('backups').length]).toEqual(['whole', 1]);
});

test('another server that starts on the same folder leaves a running upload alone', async () => {
  const upload = beginUpload(1e6);
  await until(() => filesIn('incoming').length === 1);
  await serve(server.env);
  expect(filesIn('incoming')).toHaveLength(1);
  upload.destroy();
});

test('a retry is not blocked by the attempt that hangs', async () => {
  const hanging = beginUpload(1e6);
  await until(() => filesIn('incoming').length === 1);
  await put('retry').expect(201);
  await until(() => filesIn('incoming').length === 0);
  expect(String(await got())).toBe('retry');
  hanging.destroy();
});

test('the recovery code is nowhere on the server’s disk', async () => {
  await put('blob').expect(201);
  const files = readdirSync(server.env.DATA_DIR, { recursive: true, withFileTypes: true }).filter((f) => f.isFile());
  expect(files.length).toBeGreaterThan(1);
  for (const file of files) expect(file.name + readFileSync(join(file.parentPath, file.name))).not.toContain(code);
});
