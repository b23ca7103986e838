import { devicesOf, warrantyEnd } from '@parchi/rules';

import {
  changeStatus,
  correctIntake,
  deleteJob,
  getCustomerHistory,
  getJob,
  matchPeopleByName,
  matchPeopleByNumber,
  updateShop,
} from '../src';
import { renameCustomer } from '../src/jobs/jobCustomer';

import { intakeOf, openTestShop } from './support/testShop';

const [PHONE, OTHER] = ['919876543210', '919000000001'];
const SITA = { name: 'Sita Kumar', brand: 'Vivo', model: 'Y21' };

async function openSharedNumber() {
  const shop = await openTestShop();
  await shop.save('ravi');
  await shop.save('sita', SITA);
  const names = async () => (await shop.driver.all('SELECT name FROM customers ORDER BY key')).map(({ name }) => name);
  return { ...shop, names };
}

const devicesByName = async (database) =>
  (await getCustomerHistory(database, PHONE)).people.map(({ name, jobs }) => [name, devicesOf(jobs)[0]?.model]);

test('each name on a number is offered with its own devices, and the dues are the number’s', async () => {
  const { database } = await openSharedNumber();
  expect(await devicesByName(database)).toEqual([
    ['Sita Kumar', 'Y21'],
    ['Ravi Kumar', 'iPhone 12'],
  ]);
  expect((await getCustomerHistory(database, PHONE)).dues).toBe(400000);
  expect(await matchPeopleByNumber(database, '3210')).toMatchObject({
    matches: [{ name: 'Sita Kumar', phone: PHONE }, { name: 'Ravi Kumar' }],
    more: false,
  });
  expect((await matchPeopleByName(database, 'seeta')).matches).toMatchObject([{ name: 'Sita Kumar', phone: PHONE }]);
});

test('matches say when there are more, and one crowded number leaves room for another', async () => {
  const { database, save } = await openTestShop();
  await save('other', { phone: '919000003210', name: 'Imran' });
  for (const letter of 'ABCDEF') await save(letter, { name: `Walk-in ${letter}` });
  const { matches, more } = await matchPeopleByNumber(database, '3210');
  expect([matches.length, matches.at(-1).name, more]).toEqual([5, 'Imran', true]);
  expect(await matchPeopleByName(database, 'walk')).toMatchObject({ matches: { length: 5 }, more: true });
});

describe('a customer’s name', () => {
  test('is not changed by a relative’s job, by correcting it, or by a job that moves to the number', async () => {
    const { database, save, names } = await openSharedNumber();
    await correctIntake(database, intakeOf('sita', { ...SITA, name: 'Seeta Kumari' }));
    await save('stray', { phone: OTHER, name: 'Imran' });
    await correctIntake(database, intakeOf('stray', { name: 'Imran' }));
    expect(await names()).toEqual(['Ravi Kumar']);
  });

  test('follows the one job that it came from, and goes with it', async () => {
    const { database, names } = await openSharedNumber();
    await correctIntake(database, intakeOf('ravi', { name: 'Ravi K' }));
    expect(await names()).toEqual(['Ravi K']);
    await correctIntake(database, intakeOf('ravi', { name: 'Ravi K', phone: OTHER }));
    expect(await names()).toEqual(['Sita Kumar', 'Ravi K']);
  });

  test('that the operator corrected outlasts any job, and stands for the old spelling', async () => {
    const { database, save, names } = await openSharedNumber();
    await database.write((session) => renameCustomer(session, 1, 'Ravindra Kumar'));
    await correctIntake(database, intakeOf('ravi', { problem: 'Dead' }));
    await save('later', { name: 'Ravindra Kumar' });
    await deleteJob(database, { jobId: 'later' });
    expect(await names()).toEqual(['Ravindra Kumar']);
    expect((await devicesByName(database))[1]).toEqual(['Ravindra Kumar', 'iPhone 12']);
  });
});

test('a job keeps the warranty of its delivery, whatever the shop sets later', async () => {
  const { database } = await openSharedNumber();
  await changeStatus(database, { jobId: 'sita', to: 'delivered' });
  await updateShop(database, { warrantyDays: 30 });
  await changeStatus(database, { jobId: 'ravi', to: 'delivered' });
  await updateShop(database, { warrantyDays: 7 });
  expect(warrantyEnd(await getJob(database, 'sita'))).toBeNull();
  expect(warrantyEnd(await getJob(database, 'ravi'))).toBe(new Date(2027, 1, 5).getTime());
});
