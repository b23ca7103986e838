import * as records from '../src';

import { intakeOf, NOON, openTestShop } from './support/testShop';

const payment = { jobId: 'a', id: 'p', amount: 100, method: 'cash', paidAt: NOON, note: '' };

/** Each action with the calls that it may make to SQLite, a write's BEGIN and COMMIT among them. */
const ACTIONS = [
  ['getDashboard', undefined, 1],
  ['getJobsLeft', undefined, 1],
  ['matchPeopleByNumber', '3210', 1],
  ['getCustomerHistory', '919876543210', 2],
  ['getImeiHistory', { imeis: ['490154203237518'], exceptJobId: 'a' }, 2],
  ['getLastPrice', intakeOf('a'), 1],
  ['matchPeopleByName', 'ravi', 3],
  ['listJobs', { filter: 'all', search: 'aarushi', before: null }, 3],
  ['listJobs', { filter: 'all', search: '9876543210', before: null }, 4],
  ['saveJob', intakeOf('a', { advance: 50000 }), 15],
  ['getJob', 'a', 1],
  ['changeStatus', { jobId: 'a', to: 'in_repair' }, 7],
  ['addPayment', payment, 7],
  ['amendJob', { jobId: 'a', changes: { privateNote: 'Ask for Asha' } }, 7],
];

test('the actions of a counter make few calls, since each one crosses a thread', async () => {
  const { driver, save } = await openTestShop();
  await save('earlier');
  const [exec, all] = [jest.fn(driver.exec), jest.fn(driver.all)];
  const database = await records.openDatabase({ exec, all }, { now: () => NOON, newId: () => crypto.randomUUID() });
  const calls = [];
  for (const [name, input] of ACTIONS) {
    jest.clearAllMocks();
    await records[name](database, input);
    calls.push([name, exec.mock.calls.length + all.mock.calls.length]);
  }
  expect(calls).toEqual(ACTIONS.map(([name, , count]) => [name, count]));
});
