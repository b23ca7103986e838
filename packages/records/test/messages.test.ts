import {
  blankDraft,
  chooseCustomer,
  describeLogEntry,
  draftOfJob,
  parseIntake,
  phoneOf,
  secondPhoneOf,
} from '@parchi/rules';
import { openSqlite } from '@parchi/sample';

import * as records from '../src';
import { MIGRATIONS } from '../src/database/migrations';

import { NOON, openTestShop } from './support/testShop';

const { changeStatus, getCompanions, getJob, logContact, setReach } = records;
const message = (about) => ({ kind: 'message', about, channel: 'whatsapp', text: 'Both are ready' });

test('the language and channel hold for all of one customer’s jobs, and for nobody else', async () => {
  const { database, save } = await openTestShop();
  await save('a');
  await setReach(database, { jobId: 'a', noWhatsApp: true });
  await setReach(database, { jobId: 'a', customerLanguage: 'hindi' });
  expect(await save('b')).toMatchObject({ customerLanguage: 'hindi', noWhatsApp: true });
  expect(await save('c', { phone: '919123456780' })).toMatchObject({ customerLanguage: null, noWhatsApp: false });
  await setReach(database, { jobId: 'b', noWhatsApp: false });
  expect(await getJob(database, 'a')).toMatchObject({ customerLanguage: 'hindi', noWhatsApp: false });
});

test('only the same person’s jobs that call for the message go with it, and each logs it', async () => {
  const { database, save } = await openTestShop();
  const ready = { a: {}, b: {}, told: {}, wife: { name: 'Sita' }, second: { messagePhone: '919000000000' } };
  for (const [jobId, intake] of Object.entries({ ...ready, stranger: { phone: '919123456780' } })) {
    await save(jobId, intake);
    await changeStatus(database, { jobId, to: 'ready' });
  }
  await save('unfinished');
  await logContact(database, { jobIds: ['told'], contact: message('ready') });
  const companions = async (kind) => (await getCompanions(database, { jobId: 'a', kind })).map(({ id }) => id);
  expect([await companions('ready'), await companions('collect')]).toEqual([['b'], ['b', 'told']]);

  await expect(logContact(database, { jobIds: ['a', 'gone'], contact: message('ready') })).rejects.toThrow();
  expect((await getJob(database, 'a')).told).toBe(false);
  await logContact(database, { jobIds: ['a', 'b'], contact: message('ready') });
  for (const id of ['a', 'b']) {
    const { told, log } = await getJob(database, id);
    expect([told, log.at(-1)]).toMatchObject([true, message('ready')]);
  }
});

test('a landline keeps its form through a return visit and an edit, until it is typed as a mobile', async () => {
  const { database } = await openTestShop();
  async function store(operation, draft) {
    await operation(database, parseIntake({ ...draft, name: 'Ravi', problem: 'Dead' }).intake);
    return getJob(database, draft.jobId);
  }
  await store(records.saveJob, { ...blankDraft('a'), phone: '080 2345 6789' });
  const [match] = (await records.findCustomers(database, '6789')).customers;
  await store(records.saveJob, { ...blankDraft('b'), ...chooseCustomer(match) });
  const bare = await store(records.saveJob, { ...blankDraft('c'), phone: '8023456789', messagePhone: '079-26581234' });
  const edited = await store(records.correctIntake, draftOfJob(bare));
  expect([phoneOf(edited), secondPhoneOf(edited)]).toEqual(['080 2345 6789', '079-26581234']);
  const corrected = await store(records.correctIntake, { ...draftOfJob(edited), phone: '80234 56789' });
  expect(phoneOf(corrected)).toBe('80234 56789');
});

async function upgraded(shopPhone, name = 'Ravi') {
  const driver = openSqlite(':memory:');
  await driver.exec(`${MIGRATIONS[0]}; PRAGMA user_version = 1`);
  const labels = JSON.stringify(Array.from({ length: 12 }, (_, index) => `${name} ${index}`));
  await driver.all(`INSERT INTO shop VALUES (1, 's', ?, ?, '', '', 'JOB', 2, ?, 'english', '{}')`, [
    name,
    shopPhone,
    labels,
  ]);
  await driver.all(`INSERT INTO customers VALUES (1, 'c', '919876543210', ?, 0, 1, 1)`, [name]);
  await driver.all(`INSERT INTO intake_forms VALUES (1, ?, ?)`, [name, labels]);
  await driver.all(
    `INSERT INTO jobs (key, id, jobNumber, customer, form, customerName, brand, model, problem, status, createdAt, updatedAt)
     VALUES (1, 'a', 'JOB-00001', 1, 1, ?, '', ?, ?, 'received', 0, 0)`,
    [name, name, name],
  );
  await driver.all(`INSERT INTO checklist_entries VALUES (1, 0, 'faulty', ?)`, [name]);
  return records.openDatabase(driver, { now: () => NOON, newId: () => 'id' });
}

test.each([
  ['919810012345', '98100 12345'],
  ['918023456789', '08023456789'],
  ['911123456789', '01123456789'],
  ['18001234567', '1800 123 4567'],
  ['911800112211', '1800 112211'],
  ['98765432100', '98765432100'],
  ['971501234567', '+971501234567'],
])('release 1.0’s shop phone %s prints as %s', async (stored, printed) => {
  expect((await records.getShop(await upgraded(stored))).phone).toBe(printed);
});

test('a direction override that release 1.0 stored is gone after the upgrade', async () => {
  const database = await upgraded('919810012345', 'Ra\u202evi');
  const job = await getJob(database, 'a');
  expect(job.customerName).toBe('Ravi');
  const stored = [job, await records.getShop(database), (await records.findCustomers(database, '3210')).customers];
  expect(JSON.stringify(stored)).not.toContain('\u202e');
});

test('the log shows a corrected landline as it was typed', async () => {
  const { database, save } = await openTestShop();
  const job = await save('a', { phone: '918041234567', writtenPhone: '080-4123 4567' });
  const draft = { ...draftOfJob(job), phone: '080-4123 4568', messagePhone: '079-26581234' };
  await records.correctIntake(database, parseIntake(draft).intake);
  const [{ id }] = (await records.findCustomers(database, '4568')).customers;
  await records.correctCustomer(database, { id, name: 'Ravi', phone: '918041234569', writtenPhone: '080 4123 4569' });
  const { log } = await getJob(database, 'a');
  expect(log.slice(-2).map((entry) => describeLogEntry(entry).detail)).toEqual([
    'Phone: 080-4123 4567 to 080-4123 4568\nSecond number: none to 079-26581234',
    'Phone: 080-4123 4568 to 080 4123 4569',
  ]);
});

test('jobs under the two names of a merged customer go in one message, and a relative’s still does not', async () => {
  const { database, save } = await openTestShop();
  const { phone } = await save('a', { name: 'Raju Mobiles' });
  await save('relative', { name: 'Sita' });
  await save('b', { name: 'Raju', phone: '919000000001' });
  const idOf = async (number) => (await records.findCustomers(database, number)).customers[0].id;
  const merge = { id: await idOf('9000000001'), mergeInto: await idOf(phone), name: 'Raju', phone };
  await records.correctCustomer(database, merge);
  const companions = async (jobId) => (await getCompanions(database, { jobId, kind: 'received' })).map(({ id }) => id);
  expect(await Promise.all(['a', 'b', 'relative'].map(companions))).toEqual([['b'], ['a'], []]);
});
