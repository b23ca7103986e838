import assert from 'node:assert/strict';

import { blankDraft } from '@parchi/rules';
import { writeSampleShop } from '@parchi/sample';

import {
  addPayment,
  changeStatus,
  deleteJob,
  getDrafts,
  getJob,
  giveRefund,
  handOver,
  reservePhoto,
  saveJob,
  storeDrafts,
} from '../../src';
import { intakeOf, NOON } from '../support/testShop';
import { WITH_TRIAL_MIGRATION } from '../support/trialMigration';

import { databaseIn, IDS, openSite, PHOTO, type Scenario, type Site } from './site';

/** Longer than a page, so that storing it needs room. */
const LONG_TEXT = 'स्क्रीन टूटी है। '.repeat(120);

async function takePhoto({ files }: Site, database, slot) {
  const photo = await reservePhoto(database, slot);
  await files.write(photo.filePath, PHOTO);
  return photo;
}

/** A working shop with a photographed job, a draft, and a last number that belongs to a deleted job. */
export async function prepareShop(folder: string) {
  await writeSampleShop(databaseIn(folder), { jobs: 80, seed: 7, premium: true, now: NOON });
  const site = openSite(folder, IDS.prepare);
  const database = await site.open();
  await saveJob(database, intakeOf('owing', { photos: [await takePhoto(site, database, 'front')] }));
  await saveJob(database, intakeOf('deleted'));
  await deleteJob(database, { jobId: 'deleted' });
  await storeDrafts(database, [{ ...blankDraft('new'), photos: [await takePhoto(site, database, 'front')] }]);
  await site.driver.exec('VACUUM');
  site.close();
}

export const save: Scenario = {
  prepare: prepareShop,
  async act(site) {
    const database = await site.open();
    const [draft] = await getDrafts(database);
    for (const slot of ['back', 'damage']) {
      draft.photos.push(await takePhoto(site, database, slot));
      await storeDrafts(database, [draft]);
    }
    const changes = { phone: '919123456780', problem: LONG_TEXT, advance: 50000, photos: draft.photos };
    await saveJob(database, intakeOf('new', changes));
  },
  async check(database, happened) {
    assert.equal((await getDrafts(database)).length, happened ? 0 : 1, 'The draft stays until its job is saved');
  },
};

export const payment: Scenario = {
  prepare: prepareShop,
  async act(site) {
    const paid = { id: 'final', amount: 200000, method: 'upi', paidAt: NOON, note: LONG_TEXT };
    await addPayment(await site.open(), { jobId: 'owing', ...paid });
  },
  async check(database, happened) {
    assert.equal((await getJob(database, 'owing')).paid, happened ? 200000 : 0);
  },
};

/** Leaves a cancelled job with 300 to be refunded. */
async function prepareRefund(folder: string) {
  await prepareShop(folder);
  const site = openSite(folder, IDS.prepare);
  const database = await site.open();
  await addPayment(database, { jobId: 'owing', id: 'paid', amount: 50000, method: 'cash', paidAt: NOON, note: '' });
  await changeStatus(database, { jobId: 'owing', to: 'cancelled', charge: 20000 });
  await site.driver.exec('VACUUM');
  site.close();
}

export const refund: Scenario = {
  prepare: prepareRefund,
  async act(site) {
    const row = { id: 'back', amount: 50000, method: 'cash', paidAt: NOON, note: LONG_TEXT };
    await giveRefund(await site.open(), { jobId: 'owing', ...row, price: 0 });
  },
  async check(database, happened) {
    const { paid, estimatedCost } = await getJob(database, 'owing');
    assert.deepEqual([paid, estimatedCost], happened ? [0, 0] : [50000, 20000]);
  },
};

export const handover: Scenario = {
  prepare: prepareRefund,
  async act(site) {
    const money = { id: 'back', amount: 30000, method: 'cash', direction: 'refund' };
    await handOver(await site.open(), { jobId: 'owing', money, collectedBy: LONG_TEXT });
  },
  async check(database, happened) {
    const { paid, returnedAt } = await getJob(database, 'owing');
    assert.deepEqual([paid, returnedAt], happened ? [20000, NOON] : [50000, null]);
  },
};

/** A tiny cache makes SQLite write into the file before the commit, as it would in a large shop. */
export const migrating = (migrations?: string[]) => async (site: Site) => {
  await site.driver.exec('PRAGMA cache_size = 4');
  await site.open(migrations);
};

export const firstMigration: Scenario = { prepare: async () => undefined, act: migrating() };

export const secondMigration: Scenario = {
  prepare: prepareShop,
  act: migrating(WITH_TRIAL_MIGRATION),
  migrations: WITH_TRIAL_MIGRATION,
};
