import { chooseFromMenu, expectHeading, expectText, field, fill, launchOnJob, rows, tap } from '../support/phone';

const money = () => rows('SELECT kind, method, amount FROM payments ORDER BY key');

test('two taps take the balance and deliver, and the day’s money shows it', async () => {
  await launchOnJob();
  await tap('Mark delivered');
  await tap('Paid in cash');

  expect(rows('SELECT status FROM jobs')).toEqual([{ status: 'delivered' }]);
  expect(money()).toEqual([{ kind: 'final', method: 'cash', amount: 200000 }]);
  await tap('Go back');
  await tap("Today's money: ₹2,000.00");
  expectText('JOB-00001 · Final payment, Cash');
});

test('a job is cancelled with a charge, and its device returned with the rest of the advance', async () => {
  await launchOnJob({ advance: 50000 });
  await chooseFromMenu('Cancel job');
  expectHeading('Cancel JOB-00001?');
  await fill({ 'The shop charges': '200' });
  expect(field('The shop charges').props.onSubmitEditing).toBeUndefined();
  await tap('Cancel job');
  await tap('Device returned');
  await tap('Refund by UPI');

  expect(money()[1]).toEqual({ kind: 'refund', method: 'upi', amount: 30000 });
  expect(rows('SELECT returnedAt FROM jobs')).toEqual([{ returnedAt: expect.any(Number) }]);
});
