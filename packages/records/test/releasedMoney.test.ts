import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { describeLogEntry, deviceHasLeft, formatBalance } from '@parchi/rules';
import { openSqlite } from '@parchi/sample';

import { getJob, openDatabase } from '../src';

import { kindsOf } from './support/moneyShop';
import { listIds, NOON } from './support/testShop';

const RELEASED = readFileSync(join(__dirname, 'fixtures/release-1.0.db'));

/** Upgrades release 1.0's shop, in which one job was given this price and these payments. */
async function upgraded(jobId, estimatedCost, payments) {
  const driver = openSqlite(RELEASED);
  const [{ key }] = await driver.all('UPDATE jobs SET estimatedCost = ? WHERE id = ? RETURNING key', [
    estimatedCost,
    jobId,
  ]);
  await driver.all('DELETE FROM payments WHERE job = ?', [key]);
  for (const [index, [kind, amount, paidAt = NOON * 2]] of payments.entries()) {
    await driver.all(`INSERT INTO payments VALUES (NULL, ?, ?, ?, 'cash', ?, ?, '')`, [
      `p${index}`,
      key,
      amount,
      kind,
      paidAt,
    ]);
  }
  const database = await openDatabase(driver, { now: () => NOON, newId: () => 'new' });
  return { database, job: await getJob(database, jobId) };
}

test.each([
  [200000, [], 0, '₹0.00', 'The estimate was ₹2,000.00.'],
  [null, [], 0, '₹0.00', undefined],
  [200000, [['part', 20000]], 20000, '₹0.00', 'The estimate was ₹2,000.00.'],
  [20000, [['advance', 60000]], 20000, 'Refund due ₹400.00', undefined],
])(
  'a job cancelled under 1.0 at %s with %j charges %d, and is returned',
  async (price, rows, charge, balance, note) => {
    const { database, job } = await upgraded('cancelled', price, rows);
    expect([job.estimatedCost, formatBalance(job), deviceHasLeft(job)]).toEqual([charge, balance, true]);
    expect(describeLogEntry(job.log.at(-1)).detail).toBe(note);
    expect(await listIds(database, 'not_returned')).toEqual([]);
  },
);

test.each([
  [
    'first',
    [
      ['advance', 50000],
      ['final', 80000],
    ],
    ['advance', 'part'],
  ],
  [
    'first',
    [
      ['part', 50000, 1],
      ['part', 150000],
    ],
    ['advance', 'final'],
  ],
  ['first', [['part', 50000]], ['part']],
  ['delivered', [['final', 200000, 1]], ['final']],
])('the stale kinds of 1.0 are put right: %s with %j', async (jobId, rows, kinds) => {
  expect(kindsOf((await upgraded(jobId, 200000, rows)).job)).toEqual(kinds);
});
