import { approvalOf, describeLogEntry, findingOf } from '@parchi/rules';

import { shopWithJob } from './support/moneyShop';

async function askingShop() {
  const shop = await shopWithJob();
  const contact = { kind: 'message', about: 'approval', channel: 'whatsapp', text: 'Please reply' };
  const ask = () => shop.act('logContact', { jobIds: ['a'], contact });
  return { ...shop, ask, answer: (approved, amount) => shop.act('answerApproval', { approved, amount }) };
}

test('a job awaits an answer from the first asking, through any work, until the answer is logged', async () => {
  const { answer, ask, clock, job, move } = await askingShop();
  expect(approvalOf(await job())).toBeNull();
  await ask();
  const since = clock.now;
  await ask();
  expect(approvalOf(await move('in_repair'))).toEqual({ state: 'awaiting', since });

  const answered = await answer(true, 200000);
  expect(approvalOf(answered)).toEqual({ state: 'approved', amount: 200000, at: clock.now });
  expect(answered.approvalAskedAt).toBeNull();
  expect(describeLogEntry(answered.log.at(-1)).title).toBe('Customer approved ₹2,000.00');
});

test('a consent covers a lower price and no higher one, and outlives the refusal of a higher one', async () => {
  const { answer, ask, price } = await askingShop();
  await ask();
  await answer(true, 200000);
  expect(approvalOf(await price(150000)).state).toBe('approved');
  expect(approvalOf(await price(200001))).toEqual({ state: 'unapproved', approvedAmount: 200000 });
  expect(approvalOf(await answer(false, 200001)).state).toBe('declined');
  expect(approvalOf(await price(200000)).state).toBe('approved');
});

test('a question stands for a lower price, and lapses with a higher one', async () => {
  const { answer, ask, price } = await askingShop();
  await ask();
  expect(approvalOf(await price(190000)).state).toBe('awaiting');
  expect(approvalOf(await price(300000))).toEqual({ state: 'unapproved', approvedAmount: null });
  await expect(answer(true, 190000)).rejects.toThrow('The job has changed');
});

test.each(['delivered', 'cancelled'])('a %s job awaits nothing, even if it is asked again', async (status) => {
  const { ask, move } = await askingShop();
  await ask();
  expect((await move(status)).approvalAskedAt).toBeNull();
  expect((await ask()).approvalAskedAt).toBeNull();
});

test('what was found goes with the estimate, and can be corrected alone', async () => {
  const { price } = await shopWithJob();
  const first = await price(350000, 'Charging IC');
  expect(describeLogEntry(first.log.at(-1)).detail).toBe('₹2,000.00 to ₹3,500.00\nCharging IC');
  expect(await price(350000, 'Charging IC')).toEqual(first);
  expect(findingOf(await price(350000, 'Power IC'))).toBe('Power IC');
  expect(findingOf(await price(350000, ''))).toBe('');
});
