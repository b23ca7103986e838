import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createBlobMap } from '../../../backend/test/support/standIns';
import * as records from '../../src';
import { openPhone } from '../support/backupPhone';
import { backUp } from '../support/backups';
import { intakeOf } from '../support/testShop';

import { toolsAt } from './restoreScenario';
import { prepareShop } from './scenarios';
import { IDS, openSite, PHOTO, type Scenario } from './site';

const LOCK = { kind: 'text', secret: '918273645546372819' };
/** Enough for their names and keys to need new pages. */
const PHOTOS = 60;

export const backup: Scenario = {
  async prepare(folder) {
    await prepareShop(folder);
    const site = openSite(folder, IDS.prepare + 20);
    const database = await site.open();
    const photos = [];
    while (photos.length < PHOTOS) photos.push(await records.reservePhoto(database, 'damage'));
    for (const { filePath } of photos) await site.files.write(filePath, PHOTO);
    await records.saveJob(database, intakeOf('locked', { photos, lock: LOCK }));
    await site.driver.exec('VACUUM');
    site.close();
  },
  async act(site) {
    await backUp(await site.open(), toolsAt(site, createBlobMap()));
  },
  unsettled: ['backup_records', 'backup_state', 'photo_copies'],
  outcome: "SELECT DISTINCT status FROM backup_records WHERE status = 'ok'",
  /** The next backup is whole, the lock included, and a lock that is then erased is in no file. */
  async resume(site, database) {
    const store = createBlobMap();
    const other = await openPhone(store, { isNew: true });
    await other.restore(await backUp(database, toolsAt(site, store)));
    assert.equal([...other.files.values()].filter((file) => file.equals(PHOTO)).length, PHOTOS + 1);
    assert.equal((await records.getLock(other.database, 'locked')).secret, LOCK.secret);

    await records.deleteJob(database, { jobId: 'locked' });
    assert.equal(readdirSync(site.folder).sort().join(), 'photos,shop.db');
    assert.equal(readFileSync(join(site.folder, 'shop.db')).includes(LOCK.secret), false);
  },
};
