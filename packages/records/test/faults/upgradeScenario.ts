import assert from 'node:assert/strict';
import { copyFileSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { getDrafts, getJob } from '../../src';
import { listIds } from '../support/testShop';

import { migrating } from './scenarios';
import { databaseIn, openSite, PHOTO, type Scenario } from './site';

/** The first start of this release on a shop that release 1.0 wrote, with a draft open. */
export const upgrade: Scenario = {
  async prepare(folder) {
    mkdirSync(join(folder, 'photos'));
    copyFileSync(join(__dirname, '../fixtures/release-1.0.db'), databaseIn(folder));
    const site = openSite(folder, 0);
    const files = await site.driver.all('SELECT filePath FROM photos UNION SELECT filePath FROM loose_files');
    for (const { filePath } of files) writeFileSync(join(folder, filePath), PHOTO);
    // The faults count in pages of the usual size, and the fixture's are smaller.
    await site.driver.exec('PRAGMA page_size = 4096; VACUUM');
    site.close();
  },
  act: migrating(),
  async check(database) {
    assert.equal((await getJob(database, 'first')).paid, 120000);
    assert.equal((await listIds(database, 'all', 'asha m31')).length, 3);
    assert.equal((await getDrafts(database))[0].name, 'Imran');
  },
};
