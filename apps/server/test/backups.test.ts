import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync, readFileSync, rmSync, statSync, utimesSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';

import { formatRecoveryCode } from '@parchi/backend';

import { afterTest, newCode, serve, SHOP_ENV } from './support/serve';

const fsPromises = require('node:fs/promises');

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

test('of one day’s backups the newest three are kept, and each can be chosen', async () => {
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

test('a size over the limit is refused before the body is sent', async () => {
  expect((await server.account(code)).backupLimitBytes).toBe(10e9);
  expect((await once(beginUpload(10e9 + 1), 'response'))[0].statusCode).toBe(413);
});

test('a size that is only declared takes no room from another shop', async () => {
  server = await serve({ ...SHOP_ENV, BACKUP_LIMIT_GB: '1000000' });
  const boasting = beginUpload(1e15, await server.premiumCode());
  await until(() => filesIn('incoming').length === 1);
  await put('blob', {}, await server.premiumCode()).expect(201);
  boasting.destroy();
});

test('an upload is refused once the disk is nearly full', async () => {
  const free = jest.spyOn(fsPromises, 'statfs').mockResolvedValue({ bavail: 1, bsize: 4096 });
  afterTest(() => free.mockRestore());
  await put('blob').expect(507);
  expect(filesIn('incoming')).toEqual([]);
});

test('a fifth upload to one account ends its oldest', async () => {
  const uploads = [];
  for (let count = 1; count <= 4; count++) {
    uploads.push(beginUpload(1e6));
    await until(() => filesIn('incoming').length === count);
  }
  const ended = once(uploads[0], 'error');
  await put('retry').expect(201);
  await ended;
  await until(() => filesIn('incoming').length === 3);
  expect(String(await got())).toBe('retry');
  uploads.forEach((upload) => upload.destroy());
});

test('an upload that brings under 500 bytes a second for 30 seconds is ended', async () => {
  const timers = jest.spyOn(globalThis, 'setInterval');
  afterTest(() => timers.mockRestore());
  const upload = beginUpload(1e6);
  await until(() => filesIn('incoming').length === 1);
  const [afterWindow] = timers.mock.calls.find(([, ms]) => ms === 30_000);
  async function bring(length) {
    const size = () => statSync(join(server.env.DATA_DIR, 'incoming', filesIn('incoming')[0])).size;
    const before = size();
    upload.write(Buffer.alloc(length));
    await until(() => size() >= before + length);
    afterWindow();
  }
  await bring(15_000);
  await bring(15_000);
  await Promise.all([once(upload, 'error'), bring(14_999)]);
  await until(() => filesIn('incoming').length === 0);
});

const piece = (text, from, id = 'a') =>
  put(text, { 'Backup-Id': id, 'Content-Range': `bytes ${from}-${from + text.length - 1}/9` });

test('pieces join into a backup that counts only once whole, also across a restart and a repeat', async () => {
  await piece('one', 0).expect(202, { receivedBytes: 3 });
  await piece('six', 6).expect(202, { receivedBytes: 3 });
  server = await serve(server.env);
  await piece('two', 3).expect(202, { receivedBytes: 6 });
  await piece('two', 3).expect(202, { receivedBytes: 6 });
  expect((await server.account(code)).backups).toEqual([]);
  const { body } = await piece('six', 6).expect(201);
  await piece('six', 6).expect(201, body);
  expect([String(await got()), filesIn('incoming')]).toEqual(['onetwosix', []]);
  const part = await server.http.get(`/backup/${code}`).set('Range', 'bytes=3-5').expect(206);
  expect([String(part.body), part.headers['content-range']]).toEqual(['two', 'bytes 3-5/9']);
  await server.http.get(`/backup/${code}`).set('Range', 'bytes=9-').expect(416);
  await put('ab', { 'Content-Range': 'bytes 0-5/9' }).expect(400);
});

test('a shop has one unfinished upload, and what a killed server left is swept', async () => {
  await piece('one', 0, 'a');
  await piece('one', 0, 'b');
  const [resumable, ...others] = filesIn('incoming');
  expect(others).toEqual([]);
  const age = (name, minutes) => {
    const then = new Date(Date.now() - minutes * 60_000);
    utimesSync(join(server.env.DATA_DIR, 'incoming', name), then, then);
  };
  writeFileSync(join(server.env.DATA_DIR, 'incoming', 'killed'), 'half');
  [resumable, 'killed'].forEach((name) => age(name, 3));
  await serve(server.env);
  await until(() => !filesIn('incoming').includes('killed'));
  expect(filesIn('incoming')).toEqual([resumable]);
  age(resumable, 25 * 60);
  await serve(server.env);
  await until(() => filesIn('incoming').length === 0);
});

test('a backup whose file is gone is named for that', async () => {
  await put('blob').expect(201);
  rmSync(join(server.env.DATA_DIR, 'backups', filesIn('backups')[0]));
  expect((await server.http.get(`/backup/${code}`).expect(410)).body.error).toBe('file_missing');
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

test('the recovery code is nowhere on the server’s disk', async () => {
  await put('blob').expect(201);
  const files = readdirSync(server.env.DATA_DIR, { recursive: true, withFileTypes: true }).filter((f) => f.isFile());
  expect(files.length).toBeGreaterThan(1);
  for (const file of files) expect(file.name + readFileSync(join(file.parentPath, file.name))).not.toContain(code);
});
