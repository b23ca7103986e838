import { BUILT_IN_CHECKLISTS, checkLabel, draftOfJob, followChecklists, listFaults, parseIntake } from '@parchi/rules';
import { openSqlite } from '@parchi/sample';

import { blankChecklist } from '../../rules/test/support/samples';
import * as records from '../src';
import { SCHEMA_1 } from '../src/database/schema1';

import { intakeOf, listIds, openTestShop } from './support/testShop';

const LABELS = BUILT_IN_CHECKLISTS.phone.map((item) => checkLabel(item));

describe('the labels of release 1.0', () => {
  const lastFaulty = LABELS.map((_, position) => ({ state: position === 11 ? 'faulty' : 'unchecked', note: '' }));
  const draft = { phone: '9876543210', name: 'Ravi', problem: 'Broken screen', checklist: lastFaulty };

  /** A shop that took one job in, renamed two items, and then began a new job and a correction. */
  async function upgradedShop() {
    const driver = openSqlite(':memory:');
    await driver.exec(`${SCHEMA_1}; PRAGMA user_version = 1;
      INSERT INTO shop VALUES (1, 's', 'Shop', '1', '', '', 'JOB', 2,
        '${JSON.stringify(LABELS.with(1, 'Screen').with(11, 'Face ID'))}', 'english', '{}');
      INSERT INTO customers VALUES (1, 'c', '919876543210', 'Ravi', 0, 1, 1);
      INSERT INTO intake_forms VALUES (1, '', '${JSON.stringify(LABELS.with(2, 'Face ID'))}');
      INSERT INTO jobs (key, id, jobNumber, customer, form, customerName, brand, model, problem, status, createdAt, updatedAt)
        VALUES (1, 'old', 'JOB-00001', 1, 1, 'Ravi', 'Dell', 'G15', 'Dead', 'received', 0, 0);
      INSERT INTO checklist_entries SELECT 1, key, iif(key < 3, 'faulty', 'ok'), '' FROM json_each('${JSON.stringify(LABELS)}');
      INSERT INTO drafts VALUES
        ('new', '${JSON.stringify({ ...draft, jobId: 'new', brand: 'Dell' })}'),
        ('old', '${JSON.stringify({ ...draft, jobId: 'old', editing: true })}')`);
    return records.openDatabase(driver, { now: () => 1, newId: () => crypto.randomUUID() });
  }

  test('become items: built in, renamed, or the shop’s own', async () => {
    const { checklists } = await records.getShop(await upgradedShop());
    expect(checklists).toEqual({
      phone: BUILT_IN_CHECKLISTS.phone
        .with(1, { id: 'display', label: 'Screen' })
        .with(11, { id: null, label: 'Face ID' }),
      laptop: BUILT_IN_CHECKLISTS.laptop,
    });
  });

  test('stay on a job as they were, where the built-in ones can now be read in Hindi', async () => {
    const job = await records.getJob(await upgradedShop(), 'old');
    expect([job.deviceKind, listFaults(job.checklist), listFaults(job.checklist, 'hi')]).toEqual([
      'phone',
      'Power, Display, Face ID',
      'पावर, डिस्प्ले, Face ID',
    ]);
  });

  test('stay over the marks of a draft and of a correction', async () => {
    const drafts = await records.getDrafts(await upgradedShop());
    const faults = drafts.map((stored) => {
      const opened = { ...stored, ...followChecklists(stored, BUILT_IN_CHECKLISTS) };
      return listFaults(parseIntake(opened).intake.checklist);
    });
    expect(faults).toEqual(['Face ID', 'Liquid check']);
  });
});

test('a correction can change the set, and the job keeps the terms of its day', async () => {
  const { database, save } = await openTestShop();
  const { terms } = await save('a');
  await save('b');
  await records.updateShop(database, { terms: 'No warranty.' });
  const laptop = { deviceKind: 'laptop', checklist: blankChecklist('laptop') };
  await records.correctIntake(database, intakeOf('a', laptop));
  const job = await records.getJob(database, 'a');
  expect(job).toMatchObject({ ...laptop, terms });
  expect(parseIntake(draftOfJob(job)).intake).toMatchObject(laptop);
  expect(await records.getJob(database, 'b')).toMatchObject({ deviceKind: 'phone', checklist: blankChecklist() });
});

test('a chip tapped in Hindi and in English is one habit, and either language finds both jobs', async () => {
  const { database, save } = await openTestShop();
  await save('english', { problem: 'Water damage' });
  await save('hindi', { problem: 'पानी से खराब' });
  expect(await records.getFrequentProblems(database)).toEqual(['Water damage']);
  for (const typed of ['water', 'पानी']) {
    expect((await listIds(database, 'all', typed)).sort()).toEqual(['english', 'hindi']);
  }
});
