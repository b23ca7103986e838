import { describeLogEntry, formatBalance } from '@parchi/rules';

import { deleteJob, getDashboard, getDayMoney, getTakenToday } from '../src';

import { kindsOf, shopWithJob } from './support/moneyShop';
import { DAY, listIds, NOON } from './support/testShop';

describe('a refund', () => {
  test('is a positive row of its own kind, which lowers what was paid and can be undone', async () => {
    const { price, refund, remove } = await shopWithJob({ advance: 60000 });
    await price(0);
    const job = await refund('r', 60000, { method: 'upi', note: 'No part' });
    expect(job.payments[1]).toMatchObject({ kind: 'refund', amount: 60000, method: 'upi' });
    expect([job.paid, formatBalance(job)]).toEqual([0, '₹0.00']);

    const undone = await remove('r');
    expect(formatBalance(undone)).toBe('Refund due ₹600.00');
    expect(describeLogEntry(undone.log.at(-1))).toEqual({
      title: 'Refund removed',
      detail: '₹600.00, UPI, dated 6 Jan 2027, 12:02 pm\nNo part',
    });
  });

  test('never comes to more than was paid, not even by removing a payment', async () => {
    const { job, pay, refund, remove } = await shopWithJob();
    await pay('p', 50000);
    const before = await refund('r', 30000);
    await expect(refund('more', 20001, { price: 0 })).rejects.toThrow('More than the ₹200.00 that was paid.');
    await expect(remove('p')).rejects.toThrow('More would then be refunded than was paid');
    expect(await job()).toEqual(before);
  });
});

describe('the kinds of payment', () => {
  test.each(['before', 'after'])('the right advance counts, added %s the mistyped one is removed', async (order) => {
    const { job, move, pay, remove } = await shopWithJob({ advance: 500000 });
    const mistyped = (await job()).payments[0].id;
    if (order === 'after') await remove(mistyped);
    await pay('right', 50000);
    await move('in_repair');
    await remove(mistyped);
    expect(kindsOf(await job())).toEqual(['advance']);
  });

  test('once work has begun, only a payment dated before that is the advance', async () => {
    const { move, pay } = await shopWithJob();
    await move('in_repair');
    expect(kindsOf(await pay('now', 100))).toEqual(['part']);
    expect(kindsOf(await pay('forgotten', 100, { paidAt: NOON }))).toEqual(['advance', 'part']);
  });

  test('final follows an undo, a new price and a refund', async () => {
    const { pay, price, refund, remove } = await shopWithJob({ advance: 50000 });
    await pay('part', 70000);
    expect(kindsOf(await pay('rest', 80000))).toEqual(['advance', 'part', 'final']);
    expect(kindsOf(await remove('part'))).toEqual(['advance', 'part']);
    expect(kindsOf(await price(130000))).toEqual(['advance', 'final']);
    expect(kindsOf(await refund('r', 100))).toEqual(['advance', 'part', 'refund']);
  });
});

describe('a cancelled job', () => {
  test('takes a late fee with its charge, as no advance and no refund', async () => {
    const { move, pay } = await shopWithJob();
    expect(await move('cancelled', 0)).toMatchObject({ estimatedCost: 0, paid: 0 });
    const job = await pay('fee', 20000, { price: 20000 });
    expect([formatBalance(job), kindsOf(job)]).toEqual(['₹0.00', ['final']]);
  });

  test('owes its charge outside the dues, and is in the shop until it is returned', async () => {
    const { act, database, move } = await shopWithJob();
    expect(formatBalance(await move('cancelled', 30000))).toBe('₹300.00');
    expect([(await getDashboard(database)).dues, await listIds(database, 'dues')]).toEqual([0, []]);
    expect(await listIds(database, 'not_returned')).toEqual(['a']);
    expect(await act('handOver', { collectedBy: '' })).toMatchObject({ status: 'cancelled', deliveredAt: null });
    expect(await listIds(database, 'not_returned')).toEqual([]);
  });
});

test('a day’s money runs from midnight to midnight, less refunds, and loses a deleted job', async () => {
  const { database, pay, refund } = await shopWithJob({ advance: 50000 });
  const midnight = NOON - DAY / 2;
  await pay('yesterday', 100, { paidAt: midnight - 1 });
  await pay('first', 70000, { paidAt: midnight, method: 'upi' });
  await pay('tomorrow', 100, { paidAt: midnight + DAY });
  await refund('r', 60000);

  const { rows, takings } = await getDayMoney(database, null);
  expect(takings).toEqual({ byMethod: { cash: -10000, upi: 70000, card: 0, other: 0 }, refunded: 60000, total: 60000 });
  expect(rows).toMatchObject([{ id: 'r', jobId: 'a', jobNumber: 'JOB-00001' }, { kind: 'advance' }, { id: 'first' }]);
  expect((await getDayMoney(database, midnight - 1)).takings.total).toBe(100);
  expect(await getTakenToday(database)).toBe(60000);
  await deleteJob(database, { jobId: 'a' });
  expect(await getTakenToday(database)).toBe(0);
});
