import { openSqlite } from '@parchi/sample';

import * as records from '../src';
import { SCHEMA_1 } from '../src/database/schema1';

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

const LIFETIME = { plan: 'lifetime', validUntil: null, renews: false };
const premium = () => records.getPremium(database);
const meantFor = async () => (await records.getUnsettledPurchases(database)).map((purchase) => purchase.meantFor);

test('a first payment follows a change of code, and comes back with its undoing', async () => {
  await buy('A');
  await records.adoptRecoveryCode(database, { code: 'old', grant: month(5) });
  await records.movePurchase(database, { txnId: 'A', code: 'old' });
  expect(await meantFor()).toEqual(['old']);
  expect(await premium()).toMatchObject({ code: 'old', active: true, earlierCodes: [{ code: 'spare for A' }] });

  await records.adoptRecoveryCode(database, { code: 'spare for A', grant: null });
  expect([await meantFor(), await records.getJobsLeft(database)]).toEqual([['spare for A'], 50]);
  expect(await premium()).toMatchObject({ active: false, earlierCodes: [{ code: 'old', active: true }] });
});

test('no news from the server changes the code in use, and a paid code keeps its own payments', async () => {
  await (
    await buy('A')
  )('success', month(30));
  const settle = await buy('B');
  await records.adoptRecoveryCode(database, { code: 'old', grant: month(5) });
  expect(await meantFor()).toEqual(['spare for A']);
  expect((await premium()).purchases).toMatchObject([{ txnId: 'B', payable: false }]);
  await settle('success', LIFETIME);
  expect(await premium()).toMatchObject({ code: 'old', grant: month(5), earlierCodes: [{ grant: LIFETIME }] });
});

test('only an earlier code can be forgotten', async () => {
  await (
    await buy('A')
  )('success', month(30));
  await records.adoptRecoveryCode(database, { code: 'old', grant: month(5) });
  for (const code of ['old', 'spare for A']) await records.forgetRecoveryCode(database, code);
  expect(await records.getRecoveryCodes(database)).toEqual(['old']);
});

test('a payment that was put away still counts, and comes back with its reference', async () => {
  await buy('A');
  await records.putAwayPurchase(database, 'A');
  expect([(await premium()).purchases, (await entitlement()).state]).toEqual([[], 'active']);
  const receipts = [{ txnId: 'A', reference: '412345678901' }];
  await records.settlePurchases(database, { code: 'spare for A', grant: month(30), statuses: [], receipts });
  expect(await premium()).toMatchObject({ active: true, purchases: [{ status: 'success', ...receipts[0] }] });
});

test('only the newest payment can be paid, and none under Lifetime', async () => {
  const settle = await buy('A');
  await buy('B');
  await buy('C');
  expect((await premium()).purchases.map(({ payable }) => payable)).toEqual([true, false, false]);
  await settle('success', LIFETIME);
  expect((await premium()).purchases).toMatchObject([{ txnId: 'A', payable: false }]);
});

test.each([
  [8, false, false],
  [7, false, true],
  [7, true, false],
  [-1, false, false],
])('a plan with %i days left that renews (%s) warns: %s', async (days, renews, warns) => {
  await (
    await buy('A')
  )('success', { ...month(days), renews });
  expect((await premium()).endsSoon).toBe(warns);
});

test('whatever is stored while the clock is ahead, Premium is back once it is put right', async () => {
  const settle = await buy('A');
  await settle('success', month(30));
  shop.clock.now += 400 * DAY;
  await settle('success', month(30));
  await buy('B');
  expect(await records.getJobsLeft(database)).toBe(50);
  shop.clock.now = NOON;
  expect([await records.getJobsLeft(database), (await premium()).active]).toEqual([null, true]);
});

test('a plan that the server has called ended does not come back with the clock set behind', async () => {
  await records.adoptRecoveryCode(database, { code: 'old', grant: month(-5), premium: false });
  shop.clock.now -= 10 * DAY;
  expect([await records.getJobsLeft(database), (await entitlement()).state]).toEqual([50, 'expired']);
});

test('an upgrade keeps the code that 1.0 used, and lets in a shop that its clock locked out', async () => {
  const driver = openSqlite(':memory:');
  await driver.exec(`${SCHEMA_1}; PRAGMA user_version = 1;
    INSERT INTO recovery_codes (code, plan, validUntil)
      VALUES ('used', 'yearly', ${NOON + DAY}), ('lapsed', 'monthly', 1), ('unpaid', NULL, NULL);
    UPDATE entitlement SET plan = 'yearly', state = 'expired', validUntil = ${NOON + DAY}`);
  const upgraded = await records.openDatabase(driver, { now: () => NOON, newId: () => 'id' });
  expect(await records.getPremium(upgraded)).toMatchObject({
    code: 'used',
    active: true,
    earlierCodes: [{ code: 'lapsed' }],
  });
});
