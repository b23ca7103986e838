import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { describeLogEntry, parseIntake } from '@parchi/rules';
import { openSqlite } from '@parchi/sample';

import { createBlobMap } from '../../backend/test/support/standIns';
import * as records from '../src';

import { openPhone } from './support/backupPhone';
import { SECRETS } from './support/backups';
import { dump, listIds, openTestShop } from './support/testShop';
import { WITH_TRIAL_MIGRATION } from './support/trialMigration';

const START = Date.UTC(2027, 0, 6, 6, 30);
const fixture = (...path) => join(__dirname, 'fixtures', ...path);

async function openReleased() {
  const driver = openSqlite(readFileSync(fixture('release-2.0.db')));
  return {
    driver,
    database: await records.openDatabase(driver, { now: () => START, newId: () => crypto.randomUUID() }),
  };
}

async function restoreReleased(migrations?) {
  const store = createBlobMap();
  for (const name of readdirSync(fixture('release-2.0-backup/photos'))) {
    store.photos.set(name, readFileSync(fixture('release-2.0-backup/photos', name)));
  }
  const phone = await openPhone(store, { migrations, isNew: true });
  await phone.restore(store.add(SECRETS.code, readFileSync(fixture('release-2.0-backup/records'))), { migrations });
  return phone;
}

describe.each([
  ['database', openReleased],
  ['backup', () => restoreReleased()],
  ['backup, after one more migration,', () => restoreReleased(WITH_TRIAL_MIGRATION)],
])('the %s of release 2.0', (_, open) => {
  let database;
  beforeAll(async () => ({ database } = await open()));

  test('keeps an open job with its extras, lock, log and edited message', async () => {
    const job = await records.getJob(database, 'open');
    expect(job).toMatchObject({
      imei2: '356938035643809',
      leftItems: ['sim', 'Stylus'],
      privateNote: 'Board was opened before',
      promisedDay: Date.UTC(2027, 0, 8),
      approvalAskedAt: START,
      paid: 50000,
    });
    expect(job.log).toMatchObject([
      { kind: 'status', to: 'received' },
      { kind: 'backdated', day: Date.UTC(2027, 0, 4) },
      { kind: 'details', changes: [{ field: 'model', from: 'iPhone 12', to: 'iPhone 13' }] },
      { kind: 'items' },
      { kind: 'checklist', changes: [{ id: 'power' }, { id: 'touch', to: { note: 'Top edge' } }] },
      { kind: 'promise' },
      { kind: 'estimate', found: 'Swollen battery' },
      { kind: 'message', about: 'approval', channel: 'sms', amount: 250000 },
      { kind: 'approval', approved: true },
      { kind: 'message' },
      { kind: 'refund_removed', amount: 7000 },
    ]);
    expect(JSON.stringify(job.log.map((entry) => describeLogEntry(entry)))).toContain('iPhone 12 to iPhone 13');
    expect(await records.getLock(database, 'open')).toEqual({ kind: 'text', secret: '2580' });
    expect(await records.getMessageEdits(database)).toMatchObject([{ kind: 'late', figures: [{ amount: 200000 }] }]);
  });

  test('keeps a warranty, a refund and the devices that have left', async () => {
    expect(await records.getJob(database, 'delivered')).toMatchObject({
      deviceKind: 'laptop',
      warrantyDays: 30,
      customerLanguage: 'hindi',
      noWhatsApp: true,
    });
    const returned = await records.getJob(database, 'returned');
    expect(returned).toMatchObject({ paid: 20000, payments: [{ kind: 'advance' }, { kind: 'refund', amount: 40000 }] });
    expect(returned.log.at(-1)).toMatchObject({ kind: 'returned', collectedBy: 'Her driver' });
    expect((await records.getJob(database, 'uncollected')).warrantyOf).toBe('JOB-00002');
    expect(await listIds(database, 'not_returned')).toEqual(['uncollected']);
  });

  test('keeps its settings, and finds a customer by both names', async () => {
    expect(await records.getShop(database)).toMatchObject({
      upiId: 'asha@invalid',
      warrantyDays: 30,
      templates: { collect: 'Collect your {device}' },
      checklists: { laptop: expect.arrayContaining([{ id: 'power', label: 'Boots' }]) },
    });
    for (const typed of ['verma', 'sharma']) {
      expect(await listIds(database, 'all', typed)).toEqual(['uncollected', 'returned', 'delivered']);
    }
  });
});

test('the database of release 2.0 gets the schema of a new one, so no released migration was edited', async () => {
  const [released, fresh] = [await openReleased(), await openTestShop()];
  expect((await dump(released.driver)).schema).toEqual((await dump(fresh.driver)).schema);
});

test('the database of release 2.0 keeps its Premium and last backup, and saves its draft', async () => {
  const { database } = await openReleased();
  const { purchases, ...premium } = await records.getPremium(database);
  expect(premium).toMatchObject({ code: SECRETS.code, grant: { plan: 'lifetime' } });
  expect(purchases).toContainEqual(expect.objectContaining({ status: 'success', reference: expect.any(String) }));
  expect(await records.getBackupState(database)).toMatchObject({ daily: true, last: { createdAt: START } });

  const [draft] = await records.getDrafts(database);
  await records.saveJob(database, parseIntake(draft).intake);
  expect(await records.getJob(database, 'draft')).toMatchObject({ jobNumber: 'JOB-00005', leftItems: ['charger'] });
});

test('the backup of release 2.0 gives its photo', async () => {
  expect(atob(await (await restoreReleased()).photoOf('open'))).toBe('the front of the phone');
});
