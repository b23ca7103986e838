import { amountDue } from '@parchi/rules';

import { changeStatus, getDashboard, getJob } from '../src';

import { DAY, listIds, openTestShop } from './support/testShop';

test('a new shop shows zeros', async () => {
  const { database } = await openTestShop();
  expect(await getDashboard(database)).toEqual({ open: 0, ready: 0, today: 0, dues: 0 });
});

test('each tile opens exactly the jobs that it counts', async () => {
  const { clock, database, save } = await openTestShop();
  for (const to of ['in_repair', 'waiting_parts', 'ready', 'delivered', 'cancelled']) {
    await save(to, { advance: 50000 });
    await changeStatus(database, { jobId: to, to });
  }
  clock.now += DAY;
  await save('pending', { estimatedCost: null, advance: 100 });
  await save('paid', { advance: 200000 });
  await save('overpaid', { advance: 900000 });

  expect(await getDashboard(database)).toEqual({ open: 6, ready: 1, today: 3, dues: 600000 });
  expect(await listIds(database, 'open')).toEqual([
    'overpaid',
    'paid',
    'pending',
    'ready',
    'waiting_parts',
    'in_repair',
  ]);
  expect(await listIds(database, 'ready')).toEqual(['ready']);
  expect(await listIds(database, 'today')).toEqual(['overpaid', 'paid', 'pending']);
  const owing = await listIds(database, 'dues');
  expect(owing).toEqual(['delivered', 'ready', 'waiting_parts', 'in_repair']);
  for (const id of owing) expect(amountDue(await getJob(database, id))).toBe(150000);
});

test('today’s intake turns over at local midnight', async () => {
  const { clock, database, save } = await openTestShop();
  const today = async () => [(await getDashboard(database)).today, await listIds(database, 'today')];
  clock.now = new Date(2027, 0, 6, 23, 59, 59, 999).getTime();
  await save('late');
  expect(await today()).toEqual([1, ['late']]);
  clock.now += 1;
  expect(await today()).toEqual([0, []]);
  await save('early');
  expect(await today()).toEqual([1, ['early']]);
});
