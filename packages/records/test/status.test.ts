import { formatBalance } from '@parchi/rules';

import { changeStatus, getDashboard, getJob, logContact } from '../src';

import { DAY, listIds, NOON, openTestShop } from './support/testShop';

async function shopWithJob(options?) {
  const shop = await openTestShop(options);
  await shop.save('a', { advance: 60000 });
  const move = (to, charge?) => changeStatus(shop.database, { jobId: 'a', to, charge });
  return { ...shop, move, job: () => getJob(shop.database, 'a') };
}

test('delivery passes through Ready, is dated, and loses its date when taken back', async () => {
  const { clock, job, move } = await shopWithJob();
  await move('in_repair');
  clock.now += DAY;
  await move('delivered');
  expect(await job()).toMatchObject({ status: 'delivered', deliveredAt: NOON + DAY, updatedAt: NOON + DAY });
  await move('ready');
  const { deliveredAt, log } = await job();
  expect(deliveredAt).toBeNull();
  expect(log.map(({ from, to }) => `${from} ${to}`)).toEqual([
    'null received',
    'received in_repair',
    'in_repair ready',
    'ready delivered',
    'delivered ready',
  ]);
});

test.each([
  ['delivered', 'cancelled'],
  ['cancelled', 'ready'],
  ['cancelled', 'delivered'],
])('a %s job cannot become %s, nor take the amount that came with the request', async (from, to) => {
  const { job, move } = await shopWithJob();
  await move(from);
  const before = await job();
  await expect(move(to, 0)).rejects.toThrow('A job cannot go from');
  expect(await job()).toEqual(before);
});

test.each([
  [60000, '₹0.00'],
  [90000, '₹300.00'],
  [0, 'Refund due ₹600.00'],
  [20000, 'Refund due ₹400.00'],
])('a job cancelled with a charge of %s reads %s and stays out of the dues', async (charge, balance) => {
  const { database, job, move } = await shopWithJob();
  await move('cancelled', charge);
  expect(formatBalance(await job())).toBe(balance);
  expect((await getDashboard(database)).dues).toBe(0);
});

test('a call or the present stage’s message tells the customer, until the status changes', async () => {
  const { database, job, move } = await shopWithJob();
  const message = (about) => ({ kind: 'message', about, channel: 'whatsapp', text: 'नमस्ते 🙏' });
  const toldAfter = (contact) =>
    logContact(database, { jobIds: ['a'], contact })
      .then(job)
      .then(({ told }) => told);
  expect(await toldAfter(message('ready'))).toBe(false);
  expect(await toldAfter(message('received'))).toBe(true);
  expect((await job()).log.at(-1)).toMatchObject(message('received'));
  await move('ready');
  expect((await job()).told).toBe(false);
  expect(await toldAfter({ kind: 'call' })).toBe(true);
});

test('a device is uncollected from the third day after it was last ready', async () => {
  const { clock, database, move } = await shopWithJob();
  const uncollected = () => listIds(database, 'uncollected');
  await move('ready');
  clock.now += 2.5 * DAY - 1;
  expect(await uncollected()).toEqual([]);
  clock.now += 1;
  expect(await uncollected()).toEqual(['a']);
  await move('in_repair');
  await move('ready');
  expect(await uncollected()).toEqual([]);
});
