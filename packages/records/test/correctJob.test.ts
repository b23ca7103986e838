import { describeCorrection } from '@parchi/rules';

import { blankChecklist } from '../../rules/test/support/samples';
import { correctIntake, deleteCustomer, deleteJob, getJob, listCustomers, logContact, reservePhoto } from '../src';

import { DAY, dump, intakeOf, listIds, NOON, openTestShop } from './support/testShop';

const OTHER_PHONE = '919123456780';
const customersOf = async (database) =>
  (await listCustomers(database, null)).customers.map(({ phone, name, jobCount }) => [phone, name, jobCount]);

test('a changed phone moves only that job', async () => {
  const { database, save } = await openTestShop();
  const stays = await save('stays');
  await save('moves', { name: 'Asha Verma' });
  await correctIntake(database, intakeOf('moves', { name: 'Asha Verma', phone: OTHER_PHONE }));

  expect(await getJob(database, 'stays')).toEqual(stays);
  expect(await customersOf(database)).toEqual([
    [OTHER_PHONE, 'Asha Verma', 1],
    [stays.phone, 'Ravi Kumar', 1],
  ]);
  expect(await listIds(database, 'all', '98765')).toEqual(['stays']);
  expect(await listIds(database, 'all', '91234')).toEqual(['moves']);
});

test('a mistyped number is forgotten, and the right one keeps its latest name', async () => {
  const { database, save } = await openTestShop();
  await save('mistyped');
  await save('later', { phone: OTHER_PHONE, name: 'Asha Verma' });
  await correctIntake(database, intakeOf('mistyped', { phone: OTHER_PHONE }));
  expect(await customersOf(database)).toEqual([[OTHER_PHONE, 'Asha Verma', 2]]);
});

test('corrections are dated in the log, and leave the number, the intake time and the money alone', async () => {
  const { clock, database, save } = await openTestShop();
  await save('a', { advance: 50000, photos: [await reservePhoto(database, 'front')] });
  clock.now += DAY;
  const photos = [await reservePhoto(database, 'back')];
  const checklist = blankChecklist().with(2, { id: 'touch', label: null, state: 'faulty', note: '' });
  const correction = intakeOf('a', {
    name: 'Ravi Nair',
    imei: '490154203237518',
    checklist,
    photos,
    estimatedCost: 1,
    advance: 1,
  });
  await Promise.all([correctIntake(database, correction), correctIntake(database, correction)]);

  const job = await getJob(database, 'a');
  expect(job).toMatchObject({
    jobNumber: 'JOB-00001',
    createdAt: NOON,
    estimatedCost: 200000,
    paid: 50000,
    photos,
    checklist,
  });
  expect(job.log.slice(1).map(({ at, changes }) => [at, ...changes.map(describeCorrection)])).toEqual([
    [NOON + DAY, 'Name: Ravi Kumar to Ravi Nair', 'IMEI: none to 490154203237518'],
    [NOON + DAY, 'Touch: Not checked to Faulty'],
    [NOON + DAY, 'Front photo removed', 'Back photo added'],
  ]);
  expect(await customersOf(database)).toEqual([[job.phone, 'Ravi Nair', 1]]);
  expect(await Promise.all(['kumar', 'nair', '49015'].map((typed) => listIds(database, 'all', typed)))).toEqual([
    [],
    ['a'],
    ['a'],
  ]);
});

test.each([
  [{ problem: 'Dead' }, true],
  [{ phone: OTHER_PHONE }, false],
  [{ messagePhone: OTHER_PHONE }, false],
])('after the correction %j, that the customer was told is %s', async (changes, told) => {
  const { database, save } = await openTestShop();
  await save('a');
  await logContact(database, { jobIds: ['a'], contact: { kind: 'call' } });
  await correctIntake(database, intakeOf('a', changes));
  expect((await getJob(database, 'a')).told).toBe(told);
});

test('a customer can be deleted only after their jobs, and then no row names them', async () => {
  const { database, driver, save } = await openTestShop();
  await save('gone', { advance: 100, imei: '490154203237518' });
  const [{ id }] = (await listCustomers(database, null)).customers;
  await expect(deleteCustomer(database, id)).rejects.toThrow('Ravi Kumar has 1 job, and so cannot be deleted.');

  await deleteJob(database, { jobId: 'gone' });
  expect(await customersOf(database)).toEqual([['919876543210', 'Ravi Kumar', 0]]);
  await deleteCustomer(database, id);
  await deleteCustomer(database, id);
  const contents = await dump(driver);
  expect(JSON.stringify(contents)).not.toMatch(/ravi|9876543210|490154/i);
  expect(contents).toMatchObject({
    customers: [],
    checklist_entries: [],
    payments: [],
    job_events: [],
    job_search: [],
  });
});
