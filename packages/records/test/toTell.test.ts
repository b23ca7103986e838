import { describeReminder, lastMidnight, offeredMessage } from '@parchi/rules';

import * as records from '../src';
import { rebuildDerived } from '../src/rebuild';

import { DAY, HOUR, NOON, openTestShop } from './support/testShop';

async function openRound(options?) {
  const shop = await openTestShop(options);
  const { database, clock } = shop;
  return {
    ...shop,
    move: (jobId, to) => records.changeStatus(database, { jobId, to }),
    send: (jobId, about) =>
      records.logContact(database, {
        jobIds: [jobId],
        contact: { kind: 'message', about, channel: 'whatsapp', text: '' },
      }),
    async round() {
      const { reminders } = await records.listToTell(database, null);
      expect(await records.countToTell(database)).toBe(reminders.length);
      return reminders.map((reminder) => `${reminder.job.id}: ${describeReminder(reminder, clock.now)}`);
    },
  };
}

test('each reason joins the round on its day, and the longest wait comes first', async () => {
  const { clock, database, driver, save, move, send, round } = await openRound();
  for (const id of ['owing', 'waiting', 'asked', 'ready', 'working']) await save(id);
  await save('late', { promisedDay: lastMidnight(NOON + DAY) });
  await save('paid', { advance: 200000 });
  for (const step of [
    () => move('paid', 'delivered'),
    () => move('owing', 'delivered'),
    () => move('waiting', 'ready'),
    () => send('waiting', 'ready'),
    () => send('asked', 'approval'),
    () => move('ready', 'ready'),
  ]) {
    await step();
    clock.now += 1;
  }
  expect(await round()).toEqual(['ready: Ready today, not told']);
  clock.now += DAY;
  expect(await round()).toEqual(['asked: No answer on the price for 1 day', 'ready: Ready for 1 day, not told']);
  clock.now += 5 * DAY;
  expect(await round()).toHaveLength(4);
  clock.now += DAY;
  const week = [
    'owing: Owing for 7 days',
    'waiting: Not collected for 7 days',
    'asked: No answer on the price for 7 days',
    'ready: Ready for 7 days, not told',
    'late: Late by 6 days',
  ];
  expect(await round()).toEqual(week);

  for (const { job, kind } of (await records.listToTell(database, null)).reminders) {
    expect(offeredMessage(await records.getJob(database, job.id), clock.now)).toBe(kind);
  }
  await driver.exec('DELETE FROM reminders');
  await rebuildDerived(driver);
  expect(await round()).toEqual(week);
});

test('a reminder rests the job for three days, and for that reason alone', async () => {
  const { clock, save, send, round } = await openRound();
  await save('a', { promisedDay: lastMidnight(NOON) });
  await send('a', 'approval');
  clock.now += 2 * DAY;
  await send('a', 'late');
  expect(await round()).toEqual(['a: No answer on the price for 2 days']);
  await send('a', 'approval');
  clock.now += 2 * DAY + 11 * HOUR;
  expect(await round()).toEqual([]);
  clock.now += HOUR;
  expect(await round()).toEqual(['a: Late by 5 days', 'a: No answer on the price for 5 days']);
});

test('a job leaves the round once its reason has gone', async () => {
  const { clock, database, save, move, send, round } = await openRound();
  for (const id of ['paid', 'answered', 'deleted', 'returned']) await save(id);
  await move('paid', 'delivered');
  await send('answered', 'approval');
  await move('deleted', 'ready');
  await move('returned', 'cancelled');
  clock.now += 7 * DAY;
  expect(await round()).toHaveLength(4);

  await records.addPayment(database, {
    jobId: 'paid',
    id: 'p',
    amount: 200000,
    method: 'cash',
    paidAt: clock.now,
    note: '',
  });
  await records.answerApproval(database, { jobId: 'answered', approved: true, amount: 200000 });
  await records.deleteJob(database, { jobId: 'deleted' });
  await records.handOver(database, { jobId: 'returned', collectedBy: '' });
  expect(await round()).toEqual([]);
});

test('the Notifier hears of each reminder once, and again when it no longer holds', async () => {
  const calls = [];
  const notifier = {
    schedule: async (...args) => void calls.push(['schedule', ...args]),
    cancel: async (...args) => void calls.push(['cancel', ...args]),
  };
  const { database, save, move, send } = await openRound({ notifier });
  await save('a', { advance: 200000 });
  for (const status of ['in_repair', 'ready', 'ready']) await move('a', status);
  await send('a', 'ready');
  await records.amendJob(database, { jobId: 'a', changes: { privateNote: 'Tray 2' } });
  await move('a', 'delivered');

  const [untold, uncollected] = calls.filter(([call]) => call === 'schedule').map(([, id]) => id);
  expect(calls).toEqual([
    ['schedule', untold, 0, 'JOB-00001'],
    ['cancel', untold],
    ['schedule', uncollected, lastMidnight(NOON + 3 * DAY), 'JOB-00001'],
    ['cancel', uncollected],
  ]);
});

test('a long round comes in pages, with each job once', async () => {
  const { database, save, move } = await openRound();
  for (let index = 0; index < 65; index++) await save(`job${index}`).then(({ id }) => move(id, 'ready'));
  const ids = new Set();
  for (let page = { next: null, reminders: [] }, first = true; first || page.next; first = false) {
    page = await records.listToTell(database, page.next);
    page.reminders.forEach(({ job }) => ids.add(job.id));
  }
  expect(ids.size).toBe(65);
});

test('a corrected number puts a ready job back on the round, and its delivery leaves no reminder', async () => {
  const { clock, database, save, move, send, round } = await openRound();
  await save('a');
  await move('a', 'ready');
  await send('a', 'ready');
  const [{ id, name }] = (await records.listCustomers(database, null)).customers;
  await records.correctCustomer(database, { id, name, phone: '919000011111', writtenPhone: null });
  expect(await round()).toEqual(['a: Ready today, not told']);
  await move('a', 'delivered');
  clock.now += 4 * DAY;
  expect(await round()).toEqual([]);
});
