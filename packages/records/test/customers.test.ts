import { devicesOf } from '@parchi/rules';

import { changeStatus, getCustomerHistory, listCustomers, matchPeopleByNumber } from '../src';

import { openTestShop } from './support/testShop';

const PHONE = '919876543210';
const namesFor = async (database, typed) =>
  (await matchPeopleByNumber(database, typed)).matches.map(({ name }) => name);

test.each([
  ['9876', ['Ends', 'Ravi']],
  ['3210', ['Ravi']],
  ['43210', ['Ravi']],
  ['53210', []],
  ['098765', ['Ravi']],
  ['+91 98765', ['Ravi']],
  ['9198765 43210', ['Ravi']],
  ['९८७६५', ['Ravi']],
  ['0042', ['Zeros']],
  ['9198', ['Begins 91']],
  ['+65 81', ['Abroad']],
  ['7654', []],
  ['987', []],
  ['%%%%', []],
])('%j suggests %j', async (typed, names) => {
  const { database, save } = await openTestShop();
  const phones = {
    Ravi: PHONE,
    Ends: '917000009876',
    Zeros: '917000000042',
    'Begins 91': '919198000000',
    Abroad: '6581234567',
  };
  for (const [name, phone] of Object.entries(phones)) await save(name, { name, phone });
  expect(await namesFor(database, typed)).toEqual(names);
});

test('five customers are suggested, the latest visitor first, and all are listed in pages', async () => {
  const { database, save } = await openTestShop();
  for (let number = 10; number < 70; number++)
    await save(`${number}`, { name: `${number}`, phone: `9198765000${number}` });
  await save('again', { name: '10', phone: '919876500010' });
  expect(await namesFor(database, '9876')).toEqual(['10', '69', '68', '67', '66']);

  const first = await listCustomers(database, null);
  const last = await listCustomers(database, first.next);
  expect([first.customers.length, first.customers[0].name, last.customers.length, last.next]).toEqual([
    50,
    '69',
    10,
    null,
  ]);
  expect(last.customers.at(-1)).toMatchObject({ name: '10', jobCount: 2 });
});

test('a number’s history has its devices latest first, and its open jobs and dues however old', async () => {
  const { database, save } = await openTestShop();
  expect(await getCustomerHistory(database, PHONE)).toBeNull();
  await save('open', { estimatedCost: null });
  await save('owing', { advance: 50000 });
  await changeStatus(database, { jobId: 'owing', to: 'delivered' });
  for (let number = 0; number < 25; number++) {
    await save(`${number}`, { brand: 'Samsung', model: number % 2 ? 'galaxy m 31' : 'Galaxy M31', advance: 300000 });
    await changeStatus(database, { jobId: `${number}`, to: 'delivered' });
  }
  await save('no device', { brand: '', model: '' });
  await changeStatus(database, { jobId: 'no device', to: 'cancelled' });
  await save('a stranger’s', { phone: '919123456780' });

  const history = await getCustomerHistory(database, PHONE);
  expect(devicesOf(history.people[0].jobs)).toEqual([
    { brand: 'Samsung', model: 'Galaxy M31' },
    { brand: 'Apple', model: 'iPhone 12' },
  ]);
  expect(history).toMatchObject({
    people: [{ name: 'Ravi Kumar' }],
    openJobs: [{ id: 'open' }],
    dues: 150000,
  });
});
