import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { blankDraft, describeLogEntry, lastMidnight } from '@parchi/rules';
import { openSqlite, seededRandom } from '@parchi/sample';

import * as records from '../src';

import { DAY, dump, intakeOf, listIds, NOON, openTestShop, SHOP } from './support/testShop';

const TODAY = lastMidnight(NOON);
const text = (secret) => ({ kind: 'text', secret });
const logOf = async (database, id) => (await records.getJob(database, id)).log.map(describeLogEntry);

describe('a lock', () => {
  test('is kept by an edit that does not touch it, and is never on the job, in its log or in a search', async () => {
    const { database, save } = await openTestShop();
    await save('a', { lock: text(' p@ss wörd ') });
    await records.correctIntake(database, intakeOf('a', { lock: 'kept', problem: 'Dead' }));
    expect(await records.getLock(database, 'a')).toEqual(text(' p@ss wörd '));

    await records.correctIntake(database, intakeOf('a', { lock: { kind: 'pattern', secret: '74123' } }));
    const job = await records.getJob(database, 'a');
    expect([job.hasLock, JSON.stringify(job).match(/wörd|74123/), await listIds(database, 'all', '74123')]).toEqual([
      true,
      null,
      [],
    ]);
  });

  test('leaves no trace in the database’s files once its device has left or its job is deleted', async () => {
    const folder = mkdtempSync(join(tmpdir(), 'parchi-'));
    const driver = openSqlite(join(folder, 'shop.db'));
    await driver.exec('PRAGMA synchronous = OFF');
    const database = await records.openDatabase(driver, { now: () => NOON, newId: seededRandom(1).id });
    await records.setUpShop(database, SHOP);
    await driver.exec(`UPDATE entitlement SET plan = 'lifetime'`);
    const secretsOnDisk = () => {
      const bytes = readdirSync(folder).map((name) => readFileSync(join(folder, name), 'latin1'));
      return [...new Set(bytes.join().match(/(?<=secret-)\d+(?=!)/g))].map(Number).sort((a, b) => a - b);
    };

    // Enough to split pages, which is when SQLite copies rows.
    const jobs = Array.from({ length: 120 }, (_, index) => index);
    for (const index of jobs) {
      const lock = text(`secret-${index}!${'x'.repeat(index % 80)}`);
      await records.storeDrafts(database, [{ ...blankDraft(`job${index}`), lock }]);
      await records.saveJob(database, intakeOf(`job${index}`, { lock, estimatedCost: 0 }));
    }
    const ways = [
      (jobId) => records.changeStatus(database, { jobId, to: 'delivered' }),
      (jobId) => records.deleteJob(database, { jobId }),
      async (jobId) => {
        await records.changeStatus(database, { jobId, to: 'cancelled', charge: 0 });
        await records.handOver(database, { jobId, collectedBy: '' });
      },
      (jobId) => records.correctIntake(database, intakeOf(jobId, { lock: null })),
      (jobId) => records.changeStatus(database, { jobId, to: 'cancelled', charge: 0 }),
    ];
    for (const index of jobs) await ways[index % ways.length](`job${index}`);

    expect(secretsOnDisk()).toEqual(jobs.filter((index) => index % ways.length === 4));
    driver.close();
    rmSync(folder, { recursive: true });
  });

  test.each([
    ['the job', (database) => records.moveLockFromProblem(database, { jobId: 'a' })],
    [
      'Edit intake',
      (database) => records.correctIntake(database, intakeOf('a', { problem: 'Dead', lock: text('864213') })),
    ],
  ])('moved out of the problem from %s is in no other table', async (_, move) => {
    const { database, driver, save } = await openTestShop();
    await save('a', { problem: 'Dead, pin 864213' });
    const contact = { kind: 'message', about: 'received', channel: 'whatsapp', text: 'Problem: Dead, pin 864213' };
    await records.logContact(database, { jobIds: ['a'], contact });
    await move(database);

    expect(await records.getLock(database, 'a')).toEqual(text('864213'));
    expect(JSON.stringify(await dump(driver, ['locks']))).not.toContain('864213');
    expect(await listIds(database, 'all', '864213')).toEqual([]);
    expect((await logOf(database, 'a')).slice(1).map(({ detail }) => detail)).toEqual([
      'Problem: Dead, •••',
      'Problem: Dead, ••• to Dead',
    ]);
  });

  test('that stays in the problem is never offered as a chip', async () => {
    const { database, save } = await openTestShop();
    for (const id of ['a', 'b']) await save(id, { problem: 'Hangs, pin 1234' });
    expect(await records.getFrequentProblems(database)).toEqual(['Hangs']);
  });
});

test('a promised day makes an unfinished job late, until it is moved', async () => {
  const { database, clock, save } = await openTestShop();
  for (const id of ['late', 'ready']) await save(id, { promisedDay: TODAY });
  await save('unpromised');
  await records.changeStatus(database, { jobId: 'ready', to: 'ready' });
  expect(await listIds(database, 'late')).toEqual([]);
  clock.now += DAY;
  expect(await listIds(database, 'late')).toEqual(['late']);

  await records.amendJob(database, { jobId: 'late', changes: { promisedDay: TODAY + 2 * DAY } });
  expect(await listIds(database, 'late')).toEqual([]);
  expect((await logOf(database, 'late')).at(-1)).toEqual({
    title: 'Promised day moved',
    detail: 'Promised day: 6 Jan 2027 to 8 Jan 2027',
  });
});

test('a private note is found by its present words alone, and is not logged', async () => {
  const { database, save } = await openTestShop();
  await save('a', { privateNote: 'Register 1187' });
  await records.amendJob(database, { jobId: 'a', changes: { privateNote: 'Blue tray' } });
  expect([await listIds(database, 'all', 'tray'), await listIds(database, 'all', '1187')]).toEqual([['a'], []]);
  expect(await logOf(database, 'a')).toHaveLength(1);
});

test('a later change to the items is dated, and the shop’s own become chips', async () => {
  const { database, clock, save } = await openTestShop();
  await save('a', { leftItems: ['sim'] });
  clock.now += DAY;
  await records.correctIntake(database, intakeOf('a', { leftItems: ['sim', 'Stylus'] }));
  const job = await records.getJob(database, 'a');
  expect(job).toMatchObject({ leftItems: ['sim', 'Stylus'], log: [{}, { kind: 'items', at: NOON + DAY }] });
  expect(await records.getFrequentItems(database)).toEqual(['Stylus']);
});

describe('a job taken in earlier', () => {
  test('dates from that day with its advance, and the log keeps when it was entered', async () => {
    const { database, save } = await openTestShop();
    const takenInOn = TODAY - 9 * DAY;
    expect(await save('a', { takenInOn, advance: 50000 })).toMatchObject({
      createdAt: takenInOn,
      enteredAt: NOON,
      payments: [{ paidAt: takenInOn, kind: 'advance' }],
      log: [{ at: NOON }, { at: NOON, kind: 'backdated' }],
    });
    expect(await listIds(database, 'today')).toEqual([]);
  });

  test('can be given its day afterwards and lose it again, but never a day after it was entered', async () => {
    const { database, clock, save } = await openTestShop();
    await save('a', { advance: 50000 });
    clock.now += 3 * DAY;
    for (const [takenInOn, at] of [
      [TODAY - DAY, TODAY - DAY],
      [null, NOON],
    ]) {
      await records.correctIntake(database, intakeOf('a', { takenInOn }));
      expect(await records.getJob(database, 'a')).toMatchObject({ createdAt: at, payments: [{ paidAt: at }] });
    }
    await expect(records.correctIntake(database, intakeOf('a', { takenInOn: TODAY + DAY }))).rejects.toThrow(
      /cannot be after/,
    );
  });
});

test('a job saved while the clock was ahead is not in Today’s intake once the clock is right', async () => {
  const { database, clock, save } = await openTestShop();
  clock.now = NOON + 40 * DAY;
  await save('ahead');
  clock.now = NOON;
  await save('today');
  expect([await listIds(database, 'today'), (await records.getDashboard(database)).today]).toEqual([['today'], 1]);
});
