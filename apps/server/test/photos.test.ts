import { randomBytes } from 'node:crypto';
import { readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';

import { afterTest, newCode, serve } from './support/serve';

const [A, B, C] = ['a', 'b', 'c'].map((letter) => letter.repeat(24));
let server, code;
beforeEach(async () => {
  server = await serve();
  code = await server.premiumCode();
});

function putPhotos(photos, to = code) {
  const declared = Object.entries(photos).map(([name, text]) => `${name}=${text.length}`);
  const body = Buffer.concat(Object.values(photos).map((text) => Buffer.from(text)));
  return server.http.put(`/backup/${to}/photos`).set('Backup-Photos', declared.join()).send(body);
}
function putBackup(names) {
  const list = JSON.stringify(names);
  return server.http
    .put(`/backup/${code}`)
    .set('Backup-Names-Length', list.length)
    .send(Buffer.from(`records${list}`));
}
const get = async (names, from = code) =>
  String((await server.http.get(`/backup/${from}/photos/${names}`).expect(200)).body);
const held = async () => (await server.http.get(`/backup/${code}/photos`)).body.photos.map(([name]) => name);
const folder = () => join(server.env.DATA_DIR, 'photos', readdirSync(join(server.env.DATA_DIR, 'photos'))[0]);

test('photos come back in the order asked, never change, and belong to one account', async () => {
  await putPhotos({ [A]: 'front', [B]: 'back' }).expect(201);
  await putPhotos({ [A]: 'other' }).expect(201);
  expect(await get([B, C, A])).toBe('\0\0\0\x04back\0\0\0\0\0\0\0\x05front');
  expect([await get([A], newCode()), readdirSync(folder()).length]).toEqual(['\0\0\0\0', 1]);
});

test('a backup counts only when every photo that it names is stored', async () => {
  await putPhotos({ [A]: 'front' });
  expect((await putBackup([A, B]).expect(409)).body.error).toBe('photos_missing');
  expect([(await server.account(code)).backups, readdirSync(join(server.env.DATA_DIR, 'backups'))]).toEqual([[], []]);
  await putPhotos({ [B]: 'back' });
  expect((await putBackup([A, B]).expect(201)).body).toMatchObject({ sizeBytes: 7, photoBytes: 9 });
  expect(String((await server.http.get(`/backup/${code}`)).body)).toBe('records');
});

test('a photo is dropped only when no kept backup names it', async () => {
  await putPhotos({ [A]: 'front', [B]: 'back' });
  await putPhotos({ [C]: 'never named' });
  writeFileSync(join(folder(), 'left by a crash'), 'half');
  await putBackup([A, B]);
  await putBackup([B]);
  await putBackup([B]);
  expect([await held(), readdirSync(folder()).length]).toEqual([[A, B], 1]);
  await putBackup([B]);
  expect([await held(), readdirSync(folder()).length]).toEqual([[B], 1]);
  expect(await get([A, B])).toBe('\0\0\0\0\0\0\0\x04back');
});

test('a file counts against the account in full, until the last of its photos is dropped', async () => {
  const db = new Sqlite(join(server.env.DATA_DIR, 'server.db'));
  afterTest(() => db.close());
  const used = () => [db.prepare('SELECT size_bytes FROM photo_totals').pluck().get(), readdirSync(folder()).length];
  await putPhotos({ [A]: 'x'.repeat(5e6), [B]: 'back' });
  await putBackup([B]);
  expect([used(), await get([B])]).toEqual([[5e6 + 4, 1], '\0\0\0\x04back']);
  for (let more = 0; more < 3; more++) await putBackup([]);
  expect(used()).toEqual([0, 0]);
});

test('an upload that repeats a stored photo keeps the first, and adds the others', async () => {
  await putPhotos({ [A]: 'front' });
  await putPhotos({ [A]: 'another', [B]: 'back' });
  expect(await get([A, B])).toBe('\0\0\0\x05front\0\0\0\x04back');
});

test('a photo whose file is gone leaves the list, so that a phone sends it again', async () => {
  await putPhotos({ [A]: 'front' });
  rmSync(join(folder(), readdirSync(folder())[0]));
  expect([await get([A]), await held()]).toEqual(['\0\0\0\0', []]);
});

test('photos need Premium and room, and the sender of a large body hears why not', async () => {
  await putPhotos({ [A]: randomBytes(8e6) }, newCode()).expect(402);
  await putPhotos({ [A]: 'front' }).expect(201);
  const db = new Sqlite(join(server.env.DATA_DIR, 'server.db'));
  afterTest(() => db.close());
  db.exec('UPDATE photos SET size_bytes = 10e9; UPDATE photo_totals SET size_bytes = 15e9');
  await putPhotos({ [B]: randomBytes(8e6) }).expect(413);
  await putBackup([A]).expect(413);
  await putBackup([]).expect(201);
  await putPhotos({ [B]: 'back' }).expect(201);
});

test.each([`../server.db=4`, `${A}=5`, `${A}=-1,${B}=5`, `${A}=4.0e0x`, ''])(
  'a body declared as "%s" is refused',
  async (declared) => {
    await server.http
      .put(`/backup/${code}/photos`)
      .set('Backup-Photos', declared)
      .send(Buffer.from('back'))
      .expect(400);
    expect(await held()).toEqual([]);
  },
);

test('a cut or missing file leaves no gap, and shows nothing of an earlier download', async () => {
  const other = await server.premiumCode();
  await putPhotos({ [A]: 'front' });
  await putPhotos({ [C]: 'back', [B]: 'middle' });
  const fileOf = (size) =>
    readdirSync(folder())
      .map((file) => join(folder(), file))
      .find((path) => statSync(path).size === size);
  rmSync(fileOf(5));
  writeFileSync(fileOf(10), 'backmi');
  await putPhotos({ [A]: 'x'.repeat(100) }, other);
  await get([A], other);
  expect(await get([A, B, C])).toBe('\0\0\0\0\0\0\0\x02mi\0\0\0\x04back');
  expect(await held()).toEqual([C]);
});
