import { describeLogEntry, deviceHasLeft } from '@parchi/rules';

import { kindsOf, shopWithJob } from './support/moneyShop';
import { dump } from './support/testShop';

const money = (amount, direction = 'payment') => ({ id: 'm', amount, method: 'upi', direction });

test('a handover prices, takes the money and delivers, once, and what it takes is no advance', async () => {
  const { act } = await shopWithJob({ estimatedCost: null });
  const handover = { price: 180000, money: money(180000), collectedBy: 'His son' };
  const job = await act('handOver', handover);
  expect(job).toMatchObject({ status: 'delivered', estimatedCost: 180000, paid: 180000 });
  expect([kindsOf(job), deviceHasLeft(job)]).toEqual([['final'], true]);
  expect(describeLogEntry(job.log.at(-1)).detail).toBe('Collected by His son');
  expect(await act('handOver', handover)).toEqual(job);
});

test('a part payment at handover is still no advance when the job goes back to Received', async () => {
  const { act, move } = await shopWithJob();
  await act('handOver', { money: money(70000), collectedBy: '' });
  expect(kindsOf(await move('received'))).toEqual(['part']);
});

test('money for a device that has left is refused, not dropped', async () => {
  const { act } = await shopWithJob();
  await act('handOver', { collectedBy: '' });
  await expect(act('handOver', { money: money(100), collectedBy: '' })).rejects.toThrow('already handed over');
});

test('a cancelled job’s device goes home with its refund', async () => {
  const { act, clock, move } = await shopWithJob({ advance: 50000 });
  expect(deviceHasLeft(await move('cancelled', 20000))).toBe(false);
  const job = await act('handOver', { money: money(30000, 'refund'), collectedBy: 'Sita' });
  expect(job).toMatchObject({ status: 'cancelled', paid: 20000, returnedAt: clock.now });
  expect(describeLogEntry(job.log.at(-1))).toEqual({ title: 'Device returned', detail: 'Collected by Sita' });
});

test('a handover that fails at its last step leaves no payment', async () => {
  const { act, driver } = await shopWithJob();
  await driver.exec(`CREATE TRIGGER fault BEFORE INSERT ON job_events BEGIN SELECT raise(ABORT, 'fault'); END`);
  const before = await dump(driver);
  await expect(act('handOver', { money: money(200000), collectedBy: '' })).rejects.toMatchObject({ message: 'fault' });
  expect(await dump(driver)).toEqual(before);
});
