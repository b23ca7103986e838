import { callsFor, daysAfter, fittingMessage, messageKindsFor, offeredMessage, STAGES } from '../src';

import { RECEIVED_AT, sampleJob } from './support/samples';

const day = (days) => daysAfter(RECEIVED_AT, days);
const status = (to) => ({ kind: 'status', at: day(0), to });
const price = (from, to) => ({ kind: 'estimate', at: day(0), from, to, found: '' });
const message = (about, days = 0) => ({ kind: 'message', at: day(days), about });
const approved = (amount) => ({ kind: 'approval', at: day(0), approved: true, amount });
const promise = (from, to) => ({ kind: 'promise', at: day(0), changes: [{ field: 'promisedDay', from, to }] });
const jobWith = (job, ...log) => sampleJob({ told: true, ...job, log: [status(job.status ?? 'received'), ...log] });

test.each([
  ['a new job with a price', jobWith({ told: false }), 0, 'received'],
  ['a new job promised for a past day', jobWith({ told: false, promisedDay: day(-2) }), 0, 'received'],
  ['a price set', jobWith({}, price(null, 200000)), 0, 'approval'],
  ['a price raised', jobWith({}, price(150000, 200000), { kind: 'photos' }), 0, 'approval'],
  ['a price raised and partly lowered', jobWith({}, price(100000, 300000), price(300000, 200000)), 0, 'approval'],
  ['a price put back', jobWith({}, price(200000, 300000), price(300000, 200000)), 0, null],
  ['a price lowered', jobWith({}, price(300000, 200000)), 0, 'estimate'],
  ['a price within the approved one', jobWith({}, approved(250000), price(100000, 200000)), 0, 'estimate'],
  ['a price above the approved one', jobWith({}, approved(100000), price(100000, 200000)), 0, 'approval'],
  ['a price taken away', jobWith({ estimatedCost: null }, price(200000, null)), 0, null],
  ['a price told by phone', jobWith({}, price(null, 200000), { kind: 'call', at: day(0) }), 0, null],
  ['a price changed after delivery', jobWith({ status: 'delivered' }, price(100000, 200000)), 0, 'estimate'],
  ['a charge changed', jobWith({ status: 'cancelled' }, price(100000, 200000)), 0, 'cancelled'],
  ['a device never announced', jobWith({ status: 'ready', told: false }), 40, 'ready'],
  ['a device that has waited two days', jobWith({ status: 'ready' }), 2, null],
  ['a device that has waited three days', jobWith({ status: 'ready' }), 3, 'collect'],
  ['a reminder two days ago', jobWith({ status: 'ready' }, message('collect', 3)), 5, null],
  ['a reminder three days ago', jobWith({ status: 'ready' }, message('collect', 3)), 6, 'collect'],
  ['a cancelled device in the shop', jobWith({ status: 'cancelled' }), 3, 'collect'],
  ['a cancelled device returned', jobWith({ status: 'cancelled', returnedAt: day(1) }), 3, null],
  ['a delivery on credit', jobWith({ status: 'delivered', told: false }), 0, 'delivered'],
  ['a debt of a week', jobWith({ status: 'delivered', told: false }), 7, 'payment'],
  ['a settled delivery', jobWith({ status: 'delivered', paid: 200000 }), 7, null],
  ['a missed promise', jobWith({ status: 'in_repair', promisedDay: day(1) }), 3, 'late'],
  [
    'a promise missed for want of an answer',
    jobWith({ promisedDay: day(1), approvalAskedAt: day(0) }, message('approval')),
    3,
    'approval',
  ],
  ['a promise put off', jobWith({ promisedDay: day(4) }, promise(day(1), day(4))), 3, 'late'],
  ['a first promise', jobWith({ promisedDay: day(4) }, promise(null, day(4))), 0, null],
])('the banner and the sheet agree on %s', (_case, job, days, kind) => {
  expect(offeredMessage(job, day(days))).toBe(kind);
  if (kind) expect(fittingMessage(job, day(days))).toBe(kind);
  expect(messageKindsFor(job, day(days))).toContain(fittingMessage(job, day(days)));
});

test.each([
  [jobWith({ status: 'in_repair' }), 'in_repair'],
  [jobWith({ approvalAskedAt: day(4) }, message('approval', 4)), 'approval'],
  [jobWith({ status: 'ready' }, message('collect', 4)), 'collect'],
  [jobWith({ status: 'delivered' }), 'payment'],
])('with no banner, the sheet opens on what is likely to be wanted (%#)', (job, kind) => {
  expect([offeredMessage(job, day(4)), fittingMessage(job, day(4))]).toEqual([null, kind]);
});

test.each([
  [{}, [...STAGES, 'approval']],
  [{ estimatedCost: null }, STAGES],
  [{ status: 'ready' }, [...STAGES, 'approval', 'collect']],
  [{ status: 'delivered' }, [...STAGES, 'payment']],
  [{ status: 'delivered', paid: 200000 }, STAGES],
  [{ status: 'cancelled' }, ['cancelled', 'collect']],
])('the sheet of %j has %j', (job, kinds) => expect(messageKindsFor(jobWith(job), day(0))).toEqual(kinds));

test('news is not told twice in a joint message, but a reminder takes in every device', () => {
  const told = jobWith({ status: 'ready' });
  expect(['ready', 'collect', 'payment'].map((kind) => callsFor(told, kind, day(0)))).toEqual([false, true, false]);
});
