import * as records from '../../src';

import { openTestShop } from './testShop';

/** A shop with one job, estimated at 2000, and short ways to act on it. Each act takes a minute. */
export async function shopWithJob(changes = {}) {
  const shop = await openTestShop();
  const { database, clock } = shop;
  await shop.save('a', changes);
  const job = () => records.getJob(database, 'a');
  async function act(name: string, input = {}) {
    clock.now += 60_000;
    await records[name](database, { jobId: 'a', ...input });
    return job();
  }
  const row =
    (name) =>
    (id, amount, more = {}) =>
      act(name, { id, amount, method: 'cash', paidAt: clock.now + 60_000, note: '', ...more });
  return {
    ...shop,
    job,
    act,
    pay: row('addPayment'),
    refund: row('giveRefund'),
    remove: (paymentId) => act('removePayment', { paymentId }),
    move: (to, charge?) => act('changeStatus', { to, charge }),
    price: (estimatedCost, found?) => act('setEstimate', { estimatedCost, found }),
  };
}

export const kindsOf = ({ payments }) => payments.map(({ kind }) => kind);
