// The app's records and client against the real server, over a link that fails.
import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { createBackupStore, isOutage } from '@parchi/backend';
import * as records from '@parchi/records';

import { openPhone, PHOTO_BYTES } from '../../../packages/records/test/support/backupPhone';
import { packFormat1, SECRETS } from '../../../packages/records/test/support/backups';

import { afterTest, serve } from './support/serve';

const CUT_EVERY_BYTES = 700_000;
const PHOTOS = 30;

/** A link to the server that drops every connection each time that so many bytes have crossed it. */
async function openFlakyLink(server) {
  const link = { bytes: 0, cuts: 0, url: '' };
  const sockets = new Set();
  const relay = createServer((near) => {
    const far = connect(Number(new URL(server.url).port), '127.0.0.1');
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from.on('error', () => {}).on('close', () => to.destroy()));
      from.on('data', (bytes) => {
        link.bytes += bytes.length;
        if (link.bytes < (link.cuts + 1) * CUT_EVERY_BYTES) return void to.write(bytes);
        link.cuts += 1;
        sockets.forEach((socket) => socket.destroy());
      });
    }
  }).listen(0, '127.0.0.1');
  afterTest(() => (relay.close(), sockets.forEach((socket) => socket.destroy())));
  await once(relay, 'listening');
  return Object.assign(link, { url: `http://127.0.0.1:${relay.address().port}` });
}

const retrying = (work) => work().catch((error) => (isOutage(error) ? retrying(work) : Promise.reject(error)));

async function openPhoneOn(server, options?) {
  const link = await openFlakyLink(server);
  // Pieces of one size, so that what a cut costs does not depend on this machine's speed.
  const clock = jest.spyOn(performance, 'now').mockImplementation(() => link.bytes / 30);
  afterTest(() => clock.mockRestore());
  const phone = await openPhone(createBackupStore(link), options);
  phone.tools.retrying = retrying;
  return { ...phone, link };
}

let server;
beforeEach(async () => {
  server = await serve();
  await server.bank((await server.order(SECRETS.code)).paid()).expect(200);
});

test('photos and records each go on from where they were cut, in both directions', async () => {
  const old = await openPhoneOn(server);
  for (let nth = 0; nth < PHOTOS; nth++) await old.photograph(`job ${nth}`);
  await old.driver.exec('UPDATE jobs SET problem = hex(randomblob(60000))');
  const backup = await old.backUp();
  const size = backup.sizeBytes + backup.photoBytes;
  expect(backup.sizeBytes).toBeGreaterThan(2 * CUT_EVERY_BYTES);
  expect(backup.photoBytes).toBeGreaterThan(PHOTOS * PHOTO_BYTES);

  const fresh = await openPhoneOn(server, { isNew: true });
  await fresh.restore(backup);
  expect(await records.countJobs(fresh.database)).toBe(PHOTOS);
  for (let nth = 0; nth < PHOTOS; nth++)
    expect((await fresh.photoOf(`job ${nth}`)) === (await old.photoOf(`job ${nth}`))).toBe(true);
  for (const { link } of [old, fresh]) expect(link.bytes).toBeLessThan(2 * size);
});

test('a backup of format 1 comes back over the same link', async () => {
  const old = await openPhoneOn(server);
  for (let nth = 0; nth < PHOTOS; nth++) await old.photograph(`job ${nth}`);
  const file = await packFormat1(old.database, [...old.files.values()]);
  const { body: backup } = await server.http.put(`/backup/${SECRETS.code}`).send(file).expect(201);
  const fresh = await openPhoneOn(server, { isNew: true });
  await fresh.restore(backup);
  expect(await fresh.photoOf('job 29')).toBe(await old.photoOf('job 29'));
  expect(fresh.link.cuts).toBeGreaterThan(3);
  expect(fresh.link.bytes).toBeLessThan(2 * file.length);
});
