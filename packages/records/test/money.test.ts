import { addPayment, changeStatus, getDashboard, getJob, removePayment, setEstimate } from '../src';

import { DAY, dump, NOON, openTestShop } from './support/testShop';

const paymentOf = (id, amount, changes = {}) => ({
  jobId: 'a',
  id,
  amount,
  method: 'cash',
  paidAt: NOON,
  note: '',
  ...changes,
});
const duesOf = async (database) => (await getDashboard(database)).dues;

test('payments lower the dues, are listed by date, and the one that settles is final', async () => {
  const { database, save } = await openTestShop();
  await save('a', { advance: 50000 });
  await addPayment(database, paymentOf('part', 70000, { paidAt: NOON + 2 * DAY }));
  expect(await duesOf(database)).toBe(80000);
  await addPayment(database, paymentOf('rest', 80000, { paidAt: NOON + DAY, method: 'card', note: 'By his brother' }));
  expect(await duesOf(database)).toBe(0);
  expect((await getJob(database, 'a')).payments).toMatchObject([
    { kind: 'advance', amount: 50000 },
    { kind: 'final', amount: 80000, method: 'card', note: 'By his brother' },
    { kind: 'part', amount: 70000 },
  ]);
});

test('the same payment, estimate or status a second time changes nothing', async () => {
  const { clock, database, driver, save } = await openTestShop();
  await save('a');
  await Promise.all([addPayment(database, paymentOf('p', 100)), addPayment(database, paymentOf('p', 100))]);
  const before = await dump(driver);
  clock.now += DAY;
  await addPayment(database, paymentOf('p', 100));
  await changeStatus(database, { jobId: 'a', to: 'received' });
  await setEstimate(database, { jobId: 'a', estimatedCost: 200000 });
  expect(await dump(driver)).toEqual(before);
  expect(before.payments).toHaveLength(1);
});

test.each([0, -100, 0.5, NaN])('a payment of %s paise is not stored', async (amount) => {
  const { database, save } = await openTestShop();
  const job = await save('a');
  await expect(addPayment(database, paymentOf('p', amount))).rejects.toBeDefined();
  expect(await getJob(database, 'a')).toEqual(job);
});

test('a removed payment is due again and logged once, and only its own job can remove it', async () => {
  const { clock, database, save } = await openTestShop();
  await save('other', { estimatedCost: null });
  const { payments } = await save('a', { advance: 200000 });
  const remove = (jobId) => removePayment(database, { jobId, paymentId: payments[0].id });
  await remove('other');
  expect(await duesOf(database)).toBe(0);

  clock.now += DAY;
  await Promise.all([remove('a'), remove('a')]);
  expect(await duesOf(database)).toBe(200000);
  expect(await getJob(database, 'a')).toMatchObject({
    payments: [],
    updatedAt: NOON + DAY,
    log: [
      { kind: 'status' },
      { kind: 'payment_removed', at: NOON + DAY, amount: 200000, method: 'cash', paidAt: NOON },
    ],
  });
});

test('estimates are logged, and a refund on one job never lowers the dues of another', async () => {
  const { database, save } = await openTestShop();
  await save('owing');
  await save('a', { estimatedCost: null, advance: 60000 });
  for (const [estimatedCost, dues] of [
    [90000, 230000],
    [0, 200000],
    [null, 200000],
  ]) {
    await setEstimate(database, { jobId: 'a', estimatedCost });
    expect(await duesOf(database)).toBe(dues);
  }
  expect((await getJob(database, 'a')).log.slice(1).map(({ from, to }) => [from, to])).toEqual([
    [null, 90000],
    [90000, 0],
    [0, null],
  ]);
});

test('a job that is gone says so', async () => {
  const { database } = await openTestShop();
  await expect(addPayment(database, paymentOf('p', 100))).rejects.toThrow('no longer on this phone');
  await expect(getJob(database, 'a')).rejects.toThrow('no longer on this phone');
});
