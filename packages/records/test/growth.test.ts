import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { blankDraft } from '@parchi/rules';
import { openSqlite, seededRandom } from '@parchi/sample';

import * as records from '../src';

import { DAY, intakeOf, NOON, openTestShop } from './support/testShop';

const WALK_IN = { phone: '919999999999', imei: '111111111111111', model: '', advance: 200000 };
const payment = { jobId: 'a', id: 'p', amount: 100, method: 'cash', paidAt: NOON, note: '' };
const list = (filter, search = '') => ['listJobs', { filter, search, before: null }];

/** All that happens on one key or to one job, in an order that can be run. */
const ACTIONS = [
  ['getShop'],
  ['getJobsLeft'],
  ['getDashboard'],
  ['countToTell'],
  ['listToTell', null],
  ['matchPeopleByNumber', '99999 99999'],
  ['listCustomers', null],
  ['getCustomerHistory', WALK_IN.phone],
  ['getImeiHistory', { imeis: [WALK_IN.imei], exceptJobId: 'a' }],
  ['getLastPrice', intakeOf('a')],
  ['getLastPrice', intakeOf('a', { problem: 'Unseen' })],
  ['getUsualAdvances'],
  ['matchPeopleByNumber', '9999'],
  ['getFrequentBrands'],
  ['getFrequentModels', 'Apple'],
  ['getFrequentProblems'],
  ['reservePhoto', 'front'],
  ['storeDrafts', [blankDraft('a')]],
  ['sweepLooseFiles', async () => undefined],
  ['updateShop', { terms: 'New terms' }],
  ['saveJob', intakeOf('a', WALK_IN)],
  ['getJob', 'a'],
  ['findJobByNumber', 'JOB-00007'],
  ['addPayment', payment],
  ['giveRefund', { ...payment, id: 'r' }],
  ['getTakenToday'],
  ['getDayMoney', null],
  ['removePayment', { jobId: 'a', paymentId: 'p' }],
  ['setEstimate', { jobId: 'a', estimatedCost: 300000 }],
  ['answerApproval', { jobId: 'a', approved: true, amount: 300000 }],
  ['changeStatus', { jobId: 'a', to: 'ready' }],
  ['getCompanions', { jobId: 'a', kind: 'collect' }],
  ['setReach', { jobId: 'a', noWhatsApp: true }],
  ['logContact', { jobIds: ['a'], contact: { kind: 'call' } }],
  ...['all', 'open', 'today', 'dues', 'uncollected', 'ready', 'delivered', 'cancelled'].map((filter) => list(filter)),
  list('not_returned'),
  list('late'),
  ['getCustomer', 'dealer'],
  ['listJobs', { filter: 'all', search: '', customerId: 'dealer', before: null }],
  list('all', 'ravi'),
  list('open', 'nobody'),
  ['correctIntake', intakeOf('a')],
  ['handOver', { jobId: 'a', money: { ...payment, direction: 'payment' }, collectedBy: '' }],
  ['deleteJob', { jobId: 'a' }],
  ['deleteCustomer', 'nobody'],
];

const READ_COUNTER = '/proc/thread-self/io';
const readsSoFar = () => Number(/syscr: (\d+)/.exec(readFileSync(READ_COUNTER, 'utf8'))[1]);

/** A settled past, in which two jobs of three are walk-ins under one number and one made-up IMEI. */
async function writePast(file, jobs) {
  const { clock, database, driver } = await openTestShop();
  clock.now -= DAY;
  for (let number = 0; number < jobs; number++) {
    const jobId = `past${number}`;
    await records.saveJob(
      database,
      intakeOf(jobId, number % 3 ? WALK_IN : { phone: `9180000${10000 + number}`, advance: 200000 }),
    );
    await records.changeStatus(database, { jobId, to: number % 7 ? 'delivered' : 'cancelled' });
    if (number % 7 === 0) await records.handOver(database, { jobId, collectedBy: '' });
  }
  await driver.all(`UPDATE customers SET id = 'dealer' WHERE phone = ?`, [WALK_IN.phone]);
  await driver.all('VACUUM INTO ?', [file]);
}

/** Each action starts with an empty cache, so the system's count of reads is the count of pages that it touched. */
async function pagesReadIn(jobs) {
  const folder = mkdtempSync(join(tmpdir(), 'parchi-'));
  await writePast(join(folder, 'shop.db'), jobs);
  const driver = openSqlite(join(folder, 'shop.db'));
  const database = await records.openDatabase(driver, { now: () => NOON, newId: seededRandom(2).id });
  const pages = [];
  for (const [name, input] of ACTIONS) {
    await driver.exec('PRAGMA shrink_memory');
    const start = readsSoFar();
    await records[name](database, input);
    pages.push(readsSoFar() - start);
  }
  driver.close();
  rmSync(folder, { recursive: true });
  return pages;
}

(existsSync(READ_COUNTER) ? test : test.skip)(
  'no action reads many more pages in a shop ten times the size',
  async () => {
    const [small, large] = [await pagesReadIn(1000), await pagesReadIn(10_000)];
    const figures = ACTIONS.map((action, index) => ({ action, small: small[index], large: large[index] }));
    // Trees grow a level deeper, and that is all.
    expect(figures.filter((pages) => pages.large > 1.5 * pages.small + 2)).toEqual([]);
    expect(Math.max(...large)).toBeGreaterThan(30);
  },
);

test('the only walks over a growing table stop at a page, or are over the dues, the unsieved jobs or a few names', async () => {
  const { driver } = await openTestShop();
  await driver.all(`INSERT INTO customers (id, phone, name, createdAt) VALUES ('dealer', ?, 'Dealer', 0)`, [
    WALK_IN.phone,
  ]);
  const walks = new Set();
  async function all(sql, params) {
    // This plan shows a foreign key scan that runs only after a violation. The count of pages above covers it.
    const plan = sql.startsWith('INSERT INTO intake_forms')
      ? []
      : await driver.all(`EXPLAIN QUERY PLAN ${sql}`, params);
    for (const { detail } of plan) {
      if (/^SCAN (?!CONSTANT|\d+-ROW|\(|json_each)|AUTOMATIC|\(rowid[<>]\?\)/.test(detail)) walks.add(detail);
    }
    return driver.all(sql, params);
  }
  const database = await records.openDatabase({ ...driver, all }, { now: () => NOON, newId: seededRandom(2).id });
  for (const [name, input] of ACTIONS) await records[name](database, input);
  const small = /^SCAN (shop|entitlement|intake_forms|drafts|locks|loose_files|reminders)$/;
  expect([...walks].filter((walk) => !small.test(walk)).sort()).toEqual([
    'SCAN job_search USING INDEX job_search_unsieved',
    'SCAN jobs USING INDEX jobs_owing',
    'SCAN present_names',
    'SEARCH customers USING INTEGER PRIMARY KEY (rowid<?)',
    'SEARCH jobs USING INTEGER PRIMARY KEY (rowid<?)',
  ]);
});
