import assert from 'node:assert/strict';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { writeSampleShop } from '@parchi/sample';

import { addPurchase, getDrafts, getPremium, reservePhoto, saveJob, sweepLooseFiles } from '../../src';
import { packShop, restoreFile } from '../support/backupFile';
import { intakeOf, NOON } from '../support/testShop';

import { prepareShop } from './scenarios';
import { databaseIn, IDS, openSite, PHOTO, type Scenario } from './site';

const backupIn = (folder: string) => join(folder, 'backup');

/** Another shop's backup, with more jobs than this one, so that the database has to grow. */
async function writeBackup(folder: string) {
  const elsewhere = join(folder, 'old phone');
  await writeSampleShop(databaseIn(elsewhere), { jobs: 400, seed: 8, premium: true, now: NOON });
  const site = openSite(elsewhere, IDS.prepare + 10);
  const database = await site.open();
  const photos = [];
  while (photos.length < 12) photos.push(await reservePhoto(database, 'damage'));
  await saveJob(database, intakeOf('photographed', { photos }));
  writeFileSync(backupIn(folder), await packShop(database, async () => PHOTO));
  site.close();
  rmSync(elsewhere, { recursive: true });
}

export const restore: Scenario = {
  async prepare(folder) {
    await prepareShop(folder);
    const site = openSite(folder, IDS.prepare);
    await addPurchase(await site.open(), { txnId: 'PENDING', code: 'CODE', plan: 'yearly', link: 'upi://pay?' });
    site.close();
    await writeBackup(folder);
  },
  async act({ folder, driver, files, open }) {
    const database = await open();
    // A tiny cache makes SQLite write into the file before the commit, as it would in a large shop.
    await driver.exec('PRAGMA cache_size = 4');
    await restoreFile(database, files.write, readFileSync(backupIn(folder)));
    await sweepLooseFiles(database, files.remove);
  },
  async check(database) {
    assert.equal((await getPremium(database)).purchases[0].status, 'pending');
    assert.equal((await getDrafts(database)).length, 1);
  },
};
