import { amendJob, correctCustomer, findCustomers } from '../src';

import { listIds, openTestShop } from './support/testShop';

const JOBS = [
  { name: 'Asha Verma', brand: 'Samsung', model: 'Galaxy M31', problem: 'Dropped in water', imei: '352099001761481' },
  { name: 'Rohith Nair', problem: 'No sound', imei2: '868932036356090' },
  { name: 'सीता देवी', brand: 'Vivo', model: 'Y21', problem: 'Not charging', privateNote: 'Register 1187' },
  { name: "R.K. D'Souza", problem: 'Camera', lock: { kind: 'text', secret: 'sesame' } },
  { name: 'Rohit Kumar Joshi', brand: 'Nokia', model: '105', problem: 'Dead' },
  { name: 'Imran Khan', brand: 'Oppo', model: 'A54', problem: 'Software', messagePhone: '917777755555' },
];

async function openCounter() {
  const shop = await openTestShop();
  for (const [index, job] of JOBS.entries()) await shop.save(`${index + 1}`, { ...job, phone: `91987654320${index}` });
  return shop;
}

const found = async (database, typed, filter = 'all') => (await listIds(database, filter, typed)).map(Number);

describe('a counter’s search', () => {
  let database;
  beforeAll(async () => ({ database } = await openCounter()));

  test.each([
    ...['m31', 'water', 'verma asha', 'Verma, Asha', 'asha m31', '1481', 'आशा', 'asha varma'].map((typed) => [
      typed,
      [1],
    ]),
    ...['35209900176148', '3520990017614801', '35209900176148101', 'asha +91 98765 43200'].map((typed) => [typed, [1]]),
    ...['868932036356090', '6090', '8689'].map((typed) => [typed, [2]]),
    ...['sita', 'Seeta', 'সীতা', '1187', 'चार्ज', '3202 1187'].map((typed) => [typed, [3]]),
    ...['rk dsouza', 'r k d souza', 'R.K.Dsouza', 'd’souza'].map((typed) => [typed, [4]]),
    ...['rohit joshi', 'nokia 105'].map((typed) => [typed, [5]]),
    ['77777 55555', [6]],
    ['rohith', [2, 5]],
    ['jo', [5, 6, 4, 3, 2, 1]],
    ['sesame', []],
    ['asha nokia', []],
  ])('%j finds %j', async (typed, jobs) => {
    for (const filter of ['all', 'open']) expect(await found(database, typed, filter)).toEqual(jobs);
  });

  test.each([
    ['seeta', ['सीता देवी']],
    ['rohith', ['Rohith Nair', 'Rohit Kumar Joshi']],
    ['dsouza rk', ["R.K. D'Souza"]],
    ['rohit 3204', ['Rohit Kumar Joshi']],
    ['43205', ['Imran Khan']],
    ['samsung', []],
  ])('among customers, %j finds %j', async (typed, names) => {
    expect((await findCustomers(database, typed)).customers.map(({ name }) => name)).toEqual(names);
  });
});

test('a match by the hidden country code comes last', async () => {
  const { database, save } = await openTestShop();
  await save('1', { phone: '917000091000' });
  await save('2', { phone: '917000000000' });
  expect(await found(database, '91')).toEqual([1, 2]);
});

test('a customer’s present name finds their earlier jobs, after those taken in under it', async () => {
  const { database, save } = await openCounter();
  await save('7', { name: 'Asha Menon', phone: '917000000000' });
  const [{ id, phone }] = (await findCustomers(database, 'verma')).customers;
  await correctCustomer(database, { id, phone, writtenPhone: null, name: 'Asha Menon' });

  expect(await found(database, 'menon')).toEqual([7, 1]);
  expect(await found(database, 'menon m31')).toEqual([1]);
  expect(await found(database, 'verma')).toEqual([1]);
});

test('a changed note is found by its new words alone', async () => {
  const { database } = await openCounter();
  await amendJob(database, { jobId: '3', changes: { privateNote: 'Blue tray' } });
  expect([await found(database, 'tray'), await found(database, '1187')]).toEqual([[3], []]);
});
