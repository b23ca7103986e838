import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { unzipSync } from 'fflate';
import readWorkbook from 'read-excel-file/node';

import { giveRefund } from '@parchi/records';

import { NOON, openTestShop } from '../../../packages/records/test/support/testShop';
import { exportJobs } from '../src/store/exportJobs';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const folder = new Directory(Paths.cache, 'export');
const wallClock = new Date(Date.UTC(2027, 0, 6, 12));
const run = (database, onProgress = jest.fn(), { signal } = new AbortController()) =>
  exportJobs(onProgress, signal)(null, null, { database });
const sharedBytes = async () => Buffer.from(await new File(jest.mocked(shareAsync).mock.lastCall[0]).bytes());

async function sharedSheets() {
  const sheets = await readWorkbook(await sharedBytes());
  const named = ([titles, ...rows]) =>
    rows.map((row) => Object.fromEntries(titles.map((title, at) => [title, row[at]])));
  return Object.fromEntries(sheets.map(({ sheet, data }) => [sheet, named(data)]));
}

async function shopOf(jobs) {
  const shop = await openTestShop();
  for (let number = 0; number < jobs; number++) await shop.save(`${number}`, { advance: 100 });
  // On a phone each call crosses a thread, which gives the writer its turn.
  return { ...shop.database, read: (work) => new Promise(setImmediate).then(() => shop.database.read(work)) };
}

// As on Hermes.
beforeAll(() =>
  ['CompressionStream', 'DecompressionStream'].forEach((name) => Reflect.deleteProperty(globalThis, name)),
);
afterEach(() => jest.restoreAllMocks());
beforeEach(() => jest.mocked(shareAsync).mockClear());

test('another library reads back text as text, amounts as numbers and dates as dates, and no lock', async () => {
  const { database, save } = await openTestShop({ premium: false });
  const typed = { name: '=HYPERLINK("x") <b> & राम 🙏', problem: '+1\n@two', privateNote: '007' };
  await save('a', { ...typed, imei: '012345678901237', advance: 50050, lock: { kind: 'text', secret: 'open-sesame' } });
  await save('b', { estimatedCost: null });
  await giveRefund(database, { jobId: 'a', id: 'r', amount: 1999, method: 'upi', paidAt: NOON, note: '-5' });
  await run(database);

  const { Jobs, Payments } = await sharedSheets();
  expect(Jobs).toMatchObject([
    {
      'Job number': 'JOB-00001',
      'Taken in': wallClock,
      Name: typed.name,
      Phone: '98765 43210',
      IMEI: '012345678901237',
      Problem: typed.problem,
      'Private note': '007',
      'Estimated cost': 2000,
      Paid: 480.51,
      Balance: 1519.49,
    },
    { 'Estimated cost': null, Paid: 0, Balance: null, Delivered: null },
  ]);
  expect(Payments).toMatchObject([
    { 'Job number': 'JOB-00001', Kind: 'Advance', Amount: 500.5, Date: wallClock },
    { Kind: 'Refund', 'Paid by': 'UPI', Amount: -19.99, Note: '-5' },
  ]);
  const parts = Object.values(unzipSync(await sharedBytes())).map((part) => Buffer.from(part).toString());
  expect(parts.join()).not.toMatch(/<f[ >]|open-sesame/);
});

test('a shop with no jobs gets the two sheets with their titles', async () => {
  await run(await shopOf(0));
  expect(await sharedSheets()).toEqual({ Jobs: [], Payments: [] });
});

test('the file grows while the jobs are read, and replaces the last export', async () => {
  const steps = [];
  await run(await shopOf(1500), (fraction) => steps.push({ fraction, size: folder.list()[0].size }));

  expect(steps.at(-1).fraction).toBe(1);
  expect(new Set(steps.map(({ size }) => size)).size).toBeGreaterThan(3);
  const { Jobs, Payments } = await sharedSheets();
  expect([Jobs.length, Jobs.at(-1)['Job number'], Payments.length]).toEqual([1500, 'JOB-01500', 1500]);
  expect(folder.list()).toHaveLength(1);
});

test('a stopped export, or one that fills the storage, shares nothing and leaves no file', async () => {
  const database = await shopOf(300);
  const stop = new AbortController();
  await run(database, () => stop.abort(), stop);
  expect(folder.exists).toBe(false);

  jest.spyOn(File.prototype, 'open').mockImplementation(() => {
    throw new Error('ENOSPC');
  });
  await expect(run(database)).rejects.toThrow('ENOSPC');
  expect(folder.exists).toBe(false);
  expect(shareAsync).not.toHaveBeenCalled();
});
