import assert from 'node:assert/strict';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { deserialize, serialize } from 'node:v8';

import { writeSampleShop } from '@parchi/sample';

import { createBlobMap } from '../../../backend/test/support/standIns';
import * as records from '../../src';
import { backUp, packFormat1, restore, SECRETS, toolsWith } from '../support/backups';
import { intakeOf, NOON } from '../support/testShop';

import { prepareShop } from './scenarios';
import { databaseIn, IDS, openSite, PHOTO, type Scenario, type Site } from './site';

const PHOTOS = 12;
const serverIn = (folder: string) => join(folder, 'server');

export const toolsAt = ({ files }: Site, store) =>
  toolsWith(store, undefined, { readFile: files.read, writeFile: files.write, fileSize: files.size });

const storeAt = ({ folder }: Site) => Object.assign(createBlobMap(), deserialize(readFileSync(serverIn(folder))));

/** Another shop's backup, with more jobs than this one, so that the database has to grow. */
async function writeServer(folder: string, send) {
  const elsewhere = join(folder, 'old phone');
  await writeSampleShop(databaseIn(elsewhere), { jobs: 400, seed: 8, premium: true, now: NOON });
  const site = openSite(elsewhere, IDS.prepare + 10);
  const database = await site.open();
  const photos = [];
  while (photos.length < PHOTOS) photos.push(await records.reservePhoto(database, 'damage'));
  await records.saveJob(database, intakeOf('photographed', { photos }));
  const store = createBlobMap();
  await send(database, store);
  writeFileSync(serverIn(folder), serialize({ blobs: store.blobs, photos: store.photos }));
  site.close();
  rmSync(elsewhere, { recursive: true });
}

const restoring = (send): Scenario => ({
  async prepare(folder) {
    await prepareShop(folder);
    const site = openSite(folder, IDS.prepare);
    const purchase = { txnId: 'PENDING', code: 'CODE', plan: 'yearly', link: 'upi://pay?' };
    await records.addPurchase(await site.open(), purchase);
    site.close();
    await writeServer(folder, send);
  },
  async act(site) {
    const database = await site.open();
    // A tiny cache makes SQLite write into the file before the commit, as it would in a large shop.
    await site.driver.exec('PRAGMA cache_size = 4');
    const store = storeAt(site);
    await restore(database, toolsAt(site, store), (await store.account(SECRETS.code)).backups[0]);
    await records.sweepLooseFiles(database, site.files.remove);
  },
  unsettled: ['absent_photos'],
  resume: (site, database) => records.receivePhotos(database, toolsAt(site, storeAt(site)), () => {}),
  async check(database) {
    assert.equal((await records.getPremium(database)).purchases[0].status, 'pending');
    assert.equal((await records.getDrafts(database)).length, 1);
    assert.deepEqual({ ...(await records.countAbsentPhotos(database)) }, { coming: 0, lost: 0 });
  },
});

export const format2 = restoring((database, store) =>
  backUp(database, toolsWith(store, undefined, { readFile: async () => PHOTO })),
);

export const format1 = restoring(async (database, store) =>
  store.add(SECRETS.code, await packFormat1(database, Array(PHOTOS).fill(PHOTO))),
);
