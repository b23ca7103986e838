import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { listFaults, parseIntake, summariseChecklist } from '@parchi/rules';
import { openSqlite } from '@parchi/sample';

import * as records from '../src';

import { DAY, dump, intakeOf, listIds, openTestShop } from './support/testShop';

const START = Date.UTC(2027, 0, 6, 6, 30);
let folder, driver, database, progress;

beforeEach(async () => {
  folder = mkdtempSync(join(tmpdir(), 'parchi-'));
  copyFileSync(join(__dirname, 'fixtures/release-1.0.db'), join(folder, 'shop.db'));
  driver = openSqlite(join(folder, 'shop.db'));
  progress = [];
  database = await records.openDatabase(driver, {
    now: () => START + 5 * DAY,
    newId: () => crypto.randomUUID(),
    onUpgradeProgress: (done) => progress.push(done),
  });
});
afterEach(() => {
  driver.close();
  rmSync(folder, { recursive: true });
});

describe('a database from release 1.0', () => {
  test('gets the schema of a new one, so no released migration was edited', async () => {
    expect((await dump(driver)).schema).toEqual((await dump((await openTestShop()).driver)).schema);
  });

  test('reports its upgrade step by step, from nothing to the whole', () => {
    expect([progress[0], progress.at(-1)]).toEqual([0, 1]);
    expect(progress).toEqual([...new Set(progress)].sort());
    expect(progress.length).toBeGreaterThan(8);
  });

  test('keeps a job with its photos, payments and every kind of log line', async () => {
    const job = await records.getJob(database, 'first');
    expect(job).toMatchObject({
      jobNumber: 'JOB-00001',
      customerName: "Émile D'Souza राम",
      phone: '919876543210',
      messagePhone: '6581234567',
      brand: 'Apple',
      model: 'iPhone 12',
      imei: '490154203237518',
      problem: 'Broken screen',
      terms: 'Bring this card.',
      status: 'ready',
      told: true,
      createdAt: START,
      estimatedCost: 250050,
      paid: 120000,
      photos: [
        { slot: 'front', filePath: 'photos/id2.jpg', takenAt: START },
        { slot: 'damage', filePath: 'photos/id7.jpg' },
      ],
      payments: [
        { kind: 'advance', amount: 50000, method: 'cash' },
        { kind: 'part', amount: 70000, method: 'upi', note: 'By his son' },
      ],
      log: [
        { kind: 'status', from: null, to: 'received', at: START },
        { kind: 'details', changes: ["Name: Emile to Émile D'Souza राम", 'Second number: none to +6581234567'] },
        { kind: 'checklist', changes: ['Power: Not checked to OK', 'Touch: Not checked to Faulty (Top edge)'] },
        {
          kind: 'photos',
          changes: [expect.stringMatching(/amage photo removed$/), expect.stringMatching(/amage photo added$/)],
        },
        { kind: 'estimate', from: 200000, to: 250050 },
        { kind: 'payment_removed', amount: 7000, method: 'upi', paidAt: START + 1 },
        { kind: 'status', from: 'received', to: 'ready' },
        { kind: 'message', about: 'ready', channel: 'whatsapp', text: 'तैयार है 🙏' },
        { kind: 'call' },
      ],
    });
    expect([summariseChecklist(job.checklist), listFaults(job.checklist)]).toEqual([
      '1 OK, 1 faulty, 10 not checked',
      'Touch (Top edge)',
    ]);
  });

  test('gives the same tiles, searches and suggestions', async () => {
    expect(await records.getDashboard(database)).toEqual({ open: 2, ready: 1, today: 0, dues: 130050 });
    expect(await listIds(database, 'uncollected')).toEqual(['first']);
    expect((await records.listToTell(database, null)).reminders).toMatchObject([
      { kind: 'collect', job: { id: 'first' } },
    ]);
    for (const typed of ['emile', 'राम', '98765', '8123', '4901542', 'job-00001']) {
      expect(await listIds(database, 'all', typed)).toEqual(['first']);
    }
    expect(await listIds(database, 'all', 'asha')).toEqual(['pending', 'cancelled', 'delivered']);
    expect(await records.getJob(database, 'delivered')).toMatchObject({
      deliveredAt: START + DAY,
      terms: 'No warranty.',
      payments: [{ kind: 'final' }],
    });
    expect((await records.findCustomers(database, '6780')).customers).toMatchObject([
      { name: 'Asha Verma', jobCount: 3 },
    ]);
    expect(await records.getFrequentModels(database, 'Samsung')).toEqual([{ brand: 'Samsung', model: 'Galaxy M31' }]);
    expect(await records.getLastPrice(database, intakeOf('new'))).toMatchObject({ amount: 250050 });
  });

  test('keeps its settings, Premium and last backup', async () => {
    expect(await records.getShop(database)).toMatchObject({
      name: 'Asha Mobiles',
      address: 'MG Road',
      language: 'hindi',
      templates: { ready: '{device} is ready' },
      checklists: { phone: expect.arrayContaining([{ id: 'power', label: 'Boots' }]) },
    });
    expect(await records.getJobsLeft(database)).toBeNull();
    expect(await records.getPremium(database)).toMatchObject({
      code: 'CODE',
      grant: { plan: 'yearly', renews: true },
      purchases: [{ status: 'success' }],
    });
    expect((await records.getBackupState(database)).last).toMatchObject({ createdAt: START + DAY, sizeBytes: 4096 });
  });

  test('sweeps its one loose file, and saves its draft under the number after the deleted job', async () => {
    const swept = [];
    await records.sweepLooseFiles(database, async (filePath) => void swept.push(filePath));
    expect(swept).toEqual(['photos/id3.jpg']);
    const [draft] = await records.getDrafts(database);
    await records.saveJob(database, parseIntake(draft).intake);
    expect(await records.getJob(database, 'draft')).toMatchObject({
      jobNumber: 'AM-00006',
      phone: '917000012345',
      customerName: 'Imran',
      photos: [{ slot: 'back' }],
    });
  });
});
