import { PAYMENT_METHODS, STATUSES } from '@parchi/rules';
import { seededRandom } from '@parchi/sample';

import {
  addPayment,
  changeStatus,
  correctIntake,
  deleteJob,
  findCustomers,
  getCustomerHistory,
  getDashboard,
  getDayMoney,
  getJob,
  getTakenToday,
  giveRefund,
  handOver,
  removePayment,
  setEstimate,
} from '../src';

import { PaperRegister } from './support/paperRegister';
import { DAY, HOUR, intakeOf, listIds, openTestShop } from './support/testShop';

const OPERATIONS = 3000;
const FILTERS = ['all', 'open', 'today', 'dues', 'uncollected', 'not_returned', ...STATUSES];
const NAMES = ['Asha Verma', 'Ravi Kumar', 'Kumari Rao', 'राम शर्मा', 'Imran'];
const idsOf = (jobs) => jobs.map(({ id }) => id);

function operationsOn({ database, clock, save }, register, { between, chance, digits, id, pick }) {
  // Few different amounts, so that exact settlements and refunds are common.
  const amount = () => between(1, 4) * 50000 + (chance(0.1) ? between(1, 99) : 0);
  const estimate = () => pick([null, 0, amount(), amount(), amount()]);
  const details = () => ({
    name: pick(NAMES),
    phone: `9198765432${between(10, 49)}`,
    imei: chance(0.5) ? `35${digits(13)}` : null,
  });

  async function takeIn() {
    const intake = intakeOf(id(), { ...details(), estimatedCost: estimate(), advance: pick([null, 0, amount()]) });
    const { payments } = await save(intake.jobId, intake);
    const job = register.takeIn(intake, clock.now);
    const advance = { id: payments[0]?.id, amount: intake.advance, method: 'cash', paidAt: clock.now };
    if (intake.advance) register.write(job, advance, true);
  }
  const rowFor = (job) => ({ jobId: job.id, id: id(), amount: amount(), method: pick(PAYMENT_METHODS), note: '' });
  async function pay(job) {
    const payment = { ...rowFor(job), paidAt: clock.now };
    await Promise.all([addPayment(database, payment), chance(0.2) && addPayment(database, payment)]);
    register.write(job, payment, job.status === 'received');
  }
  async function refund(job) {
    const row = { ...rowFor(job), paidAt: clock.now - pick([0, 0, between(0, 2 * DAY)]) };
    if (row.amount > register.paidOn(job)) return expect(giveRefund(database, row)).rejects.toThrow('More than');
    await Promise.all([giveRefund(database, row), chance(0.2) && giveRefund(database, row)]);
    register.write(job, { ...row, amount: -row.amount });
  }
  async function unpay(job) {
    const paymentId = pick([...job.payments.keys(), 'unknown']);
    const removal = removePayment(database, { jobId: job.id, paymentId });
    if (job.payments.get(paymentId)?.amount > register.paidOn(job)) return expect(removal).rejects.toThrow('refunded');
    await removal;
    job.payments.delete(paymentId);
  }
  async function leave(job) {
    const money = { ...rowFor(job), direction: pick(['payment', 'refund']) };
    const signed = money.direction === 'refund' ? -money.amount : money.amount;
    const handover = handOver(database, { jobId: job.id, money, collectedBy: '' });
    if (job.status === 'delivered' || job.returned) return expect(handover).rejects.toThrow('already handed over');
    if (register.paidOn(job) + signed < 0) return expect(handover).rejects.toThrow('More than');
    await handover;
    register.write(job, { ...money, amount: signed, paidAt: clock.now });
    job.returned = !register.move(job, 'delivered', clock.now);
  }
  async function reprice(job) {
    job.estimatedCost = estimate();
    await setEstimate(database, { jobId: job.id, estimatedCost: job.estimatedCost });
  }
  async function move(job) {
    const [from, to, charge] = [job.status, pick(STATUSES), pick([0, amount()])];
    const change = changeStatus(database, { jobId: job.id, to, charge });
    if (!register.move(job, to, clock.now)) return expect(change).rejects.toThrow('cannot go');
    if (from !== to && to === 'cancelled') job.estimatedCost = charge;
    await change;
  }
  async function correct(job) {
    const changes = details();
    await correctIntake(database, intakeOf(job.id, changes));
    Object.assign(job, changes);
  }
  async function remove(job) {
    await deleteJob(database, { jobId: job.id });
    register.jobs = register.jobs.filter((other) => other !== job);
  }
  return [takeIn, takeIn, pay, pay, refund, unpay, leave, reprice, move, move, move, correct, remove];
}

async function expectSameJob(database, register, job) {
  const { number: jobNumber, name: customerName, phone, status, estimatedCost } = job;
  const paid = register.paidOn(job);
  const stored = await getJob(database, job.id);
  expect(stored).toMatchObject({ jobNumber, customerName, phone, status, estimatedCost, paid });
  expect(Object.fromEntries(stored.payments.map(({ id, kind }) => [id, kind]))).toEqual(register.kindsOn(job));
  const theirs = register.jobs.filter((other) => other.phone === phone);
  const { people, dues, openJobs } = await getCustomerHistory(database, phone);
  const open = register.list('open').filter((other) => other.phone === phone);
  expect([people[0].name, dues, idsOf(openJobs)]).toEqual([theirs[0].name, register.duesOf(theirs), idsOf(open)]);
  expect((await findCustomers(database, phone)).customers).toMatchObject([{ jobCount: theirs.length }]);
}

async function expectSameMoney(database, register, now, day) {
  const { rows, takings } = await getDayMoney(database, day);
  expect({ ids: idsOf(rows).sort(), ...takings }).toEqual(register.moneyOn(day));
  expect(await getTakenToday(database)).toBe(register.moneyOn(now).total);
}

test.each([2, 3])(`${OPERATIONS} random operations agree with a paper register, on seed %i`, async (seed) => {
  const [shop, register, random] = [await openTestShop(), new PaperRegister(), seededRandom(seed)];
  const { database, clock, driver } = shop;
  const operations = operationsOn(shop, register, random);

  for (let step = 0; step < OPERATIONS; step++) {
    clock.now += random.between(0, HOUR / 4);
    const job = register.jobs.length > 0 ? random.pickPopular(register.jobs) : undefined;
    await (job ? random.pick(operations) : operations[0])(job);

    expect(await getDashboard(database)).toEqual(register.tiles(clock.now));
    await expectSameMoney(database, register, clock.now, clock.now - random.between(0, 2) * DAY);
    if (register.jobs.includes(job)) await expectSameJob(database, register, job);
    const [filter, text] = [random.pick(FILTERS), random.pick(['', 'kumar', 'शर्मा', 'b-001', '543221', '3512'])];
    const customers = await driver.all('SELECT phone, name FROM customers');
    expect(await listIds(database, filter, text)).toEqual(idsOf(register.search(filter, text, clock.now, customers)));
  }
  expect(register.jobs.length).toBeGreaterThan(180);
  for (const job of register.jobs) await expectSameJob(database, register, job);
  expect(await driver.all('PRAGMA foreign_key_check')).toEqual([]);
});
