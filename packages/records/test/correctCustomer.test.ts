import * as records from '../src';

import { dump, listIds, openTestShop } from './support/testShop';

const [RAVI, ASHA, NEW] = ['919876543210', '919123456780', '917000055555'];

async function openTwoCustomers() {
  const shop = await openTestShop();
  const { database, save } = shop;
  await save('r1', { advance: 50000 });
  await save('a1', { name: 'Asha Verma', phone: ASHA });
  await save('r2', { name: 'Meena' });
  const find = async (typed) => (await records.findCustomers(database, typed)).customers[0];
  const [ravi, asha] = [await find(RAVI), await find(ASHA)];
  const correct = (changes) =>
    records.correctCustomer(database, { id: ravi.id, name: ravi.name, phone: RAVI, writtenPhone: null, ...changes });
  const jobsOf = async ({ id }) =>
    (await records.listJobs(database, { filter: 'all', search: '', customerId: id, before: null })).jobs.map(
      (job) => `${job.id} ${job.customerName}`,
    );
  return { ...shop, ravi, asha, find, correct, jobsOf };
}

test('a customer’s page has their jobs and dues, and a relative’s name finds it', async () => {
  const { database, ravi, find, jobsOf } = await openTwoCustomers();
  expect(await records.getCustomer(database, ravi.id)).toMatchObject({ jobCount: 2, dues: 350000 });
  expect(await jobsOf(ravi)).toEqual(['r2 Meena', 'r1 Ravi Kumar']);
  expect(await find('mina')).toMatchObject({ name: 'Ravi Kumar', foundAs: 'Meena' });
  await expect(records.getCustomer(database, 'nobody')).rejects.toMatchObject({ code: 'gone' });
});

test('old jobs keep the name that they were taken in with', async () => {
  const { ravi, find, correct, jobsOf } = await openTwoCustomers();
  await correct({ name: 'Ravindra Rao' });
  expect(await find('rao')).toMatchObject({ id: ravi.id, name: 'Ravindra Rao', foundAs: null });
  expect(await jobsOf(ravi)).toEqual(['r2 Meena', 'r1 Ravi Kumar']);
});

test('a new number reaches every job, its log and its search, and has told nobody yet', async () => {
  const { database, correct } = await openTwoCustomers();
  await records.logContact(database, { jobIds: ['r1'], contact: { kind: 'call' } });
  await records.setReach(database, { jobId: 'r1', noWhatsApp: true });
  await correct({ phone: NEW });

  const job = await records.getJob(database, 'r1');
  expect(job).toMatchObject({ phone: NEW, told: false, noWhatsApp: false });
  expect(job.log.at(-1)).toMatchObject({ kind: 'details', changes: [{ field: 'phone', from: RAVI, to: NEW }] });
  expect([await listIds(database, 'all', '55555'), await listIds(database, 'all', '43210')]).toEqual([
    ['r2', 'r1'],
    [],
  ]);
});

test('another customer’s number changes nothing until that merge is agreed', async () => {
  const { driver, asha, correct } = await openTwoCustomers();
  const before = await dump(driver);
  for (const mergeInto of [undefined, 'someone else']) {
    expect(await correct({ phone: ASHA, name: 'New', mergeInto })).toMatchObject({ heldBy: { id: asha.id } });
  }
  expect(await dump(driver)).toEqual(before);
});

test.each([
  ['Ravi Kumar', 'Asha Verma'],
  ['Asha Kumar', 'Asha Kumar'],
])('a merge with the name %s gives one customer, %s, with all the jobs', async (typed, name) => {
  const { database, driver, asha, find, correct, jobsOf } = await openTwoCustomers();
  await records.setReach(database, { jobId: 'r1', noWhatsApp: true, customerLanguage: 'hindi' });
  expect(await correct({ phone: ASHA, name: typed, mergeInto: asha.id })).toEqual({ id: asha.id, heldBy: null });

  expect((await records.listCustomers(database, null)).customers).toMatchObject([{ name, phone: ASHA, jobCount: 3 }]);
  expect(await jobsOf(asha)).toEqual(['r2 Meena', 'a1 Asha Verma', 'r1 Ravi Kumar']);
  expect(await records.getJob(database, 'r1')).toMatchObject({ customerLanguage: 'hindi', noWhatsApp: false });
  expect((await records.getCustomerHistory(database, ASHA)).people.map((person) => person.name).sort()).toEqual([
    name,
    'Meena',
  ]);
  expect(await find('ravi')).toMatchObject({ id: asha.id });
  expect(await listIds(database, 'all', 'asha')).toEqual(['a1', 'r2', 'r1']);
  expect(await driver.all('PRAGMA foreign_key_check')).toEqual([]);
});
