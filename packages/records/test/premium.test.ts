import * as records from '../src';

import { DAY, NOON, openTestShop } from './support/testShop';

const month = (days) => ({ plan: 'monthly', validUntil: NOON + days * DAY, renews: false });
let shop, database;
beforeEach(async () => ({ database } = shop = await openTestShop({ premium: false })));

async function buy(txnId) {
  const code = await records.ensureRecoveryCode(database, `spare for ${txnId}`);
  await records.addPurchase(database, { txnId, code, plan: 'monthly', link: 'upi://pay?' });
  return (status, grant = null) => records.settlePurchases(database, { code, grant, statuses: [{ txnId, status }] });
}
const entitlement = async () => (await shop.driver.all('SELECT * FROM entitlement'))[0];

test('a pending payment grants nothing, and its success lifts the limit until the plan ends', async () => {
  const settle = await buy('A');
  expect(await entitlement()).toMatchObject({ plan: 'free', state: 'pending', lastTxnId: 'A' });
  expect(await records.getJobsLeft(database)).toBe(50);
  await settle('success', month(30));
  expect(await records.getJobsLeft(database)).toBeNull();
  shop.clock.now += 30 * DAY;
  expect([await records.getJobsLeft(database), (await records.getPremium(database)).active]).toEqual([50, false]);
});

test('a second payment keeps the first in view, under the same code, and does not interrupt Premium', async () => {
  const settleFirst = await buy('A');
  await buy('B');
  expect((await records.getPremium(database)).purchases).toMatchObject([
    { txnId: 'B', code: 'spare for A' },
    { txnId: 'A', status: 'pending' },
  ]);
  await settleFirst('success', month(30));
  await buy('C');
  expect(await entitlement()).toMatchObject({ plan: 'monthly', state: 'active', lastTxnId: 'C' });
});

test('a late answer cannot undo a success, and a server that forgot a purchase cannot take it away', async () => {
  const settle = await buy('A');
  await settle('success', month(30));
  await settle('pending', null);
  expect(await records.getPremium(database)).toMatchObject({ active: true, purchases: [{ status: 'success' }] });
});

test('a payment begun before restoring with an older code still counts', async () => {
  const settle = await buy('A');
  await records.adoptRecoveryCode(database, { code: 'old', grant: month(-5) });
  expect(await records.getPremium(database)).toMatchObject({ code: 'old', active: false });
  await settle('success', month(30));
  expect(await records.getPremium(database)).toMatchObject({ code: 'spare for A', active: true });
  await records.adoptRecoveryCode(database, {
    code: 'older',
    grant: { plan: 'lifetime', validUntil: null, renews: false },
  });
  expect(await records.getPremium(database)).toMatchObject({ code: 'older', grant: { plan: 'lifetime' } });
});

test('a backup attempt stands as failed until it completes', async () => {
  const id = await records.beginBackup(database);
  expect([await records.getLastBackup(database), await records.knowsBackup(database, id)]).toEqual([null, true]);
  await records.completeBackup(database, { id, createdAt: NOON + 5, sizeBytes: 123 });
  expect(await shop.driver.all('SELECT * FROM backup_records')).toEqual([
    { id, createdAt: NOON, sizeBytes: 123, remoteKey: id, status: 'ok' },
  ]);
});
