import { errorLogWith, isStorageFull, Refusal } from '../src';

import { fc } from './support/checks';

const named = (name, message) => Object.assign(new Error(message), { name });

test.each([
  new Error('database or disk is full'),
  Object.assign(new Error('write failed'), { code: 'ENOSPC' }),
  new Error('You can’t save the file because there isn’t enough space.'),
  new Error('The volume “User” is out of space.'),
  named('QuotaExceededError', ''),
  new Refusal('The card could not be made.', { cause: new Error('No space left on device') }),
])('a full store is known by %s', (error) => expect(isStorageFull(error)).toBe(true));

test.each([
  new Error('database disk image is malformed'),
  new Error('The API quota is used'),
  new Refusal('No space left has 2 jobs, and so cannot be deleted.'),
  undefined,
])('%s does not blame storage', (error) => expect(isStorageFull(error)).toBe(false));

describe('the error log', () => {
  test('keeps the kind of an error, its causes and where they were thrown', () => {
    const cause = new TypeError('Cannot read properties of undefined');
    const log = errorLogWith('', new Error('UNIQUE constraint failed', { cause }), 0);
    expect(log).toMatch(/^1970-01-01T00:00:00.000Z Error: UNIQUE constraint failed\n {2}at .*:\d+:\d+\n/);
    expect(log).toContain('\ncaused by TypeError: Cannot read properties of undefined');
  });

  test('keeps nothing of a customer, wherever the message quotes it', () =>
    fc.assert(
      fc.property(
        fc.constantFrom('Asha Verma', 'सीता', '9876543210', 'Rahul@123', '\n at Asha (x:1:2)'),
        fc.nat(2),
        (data, form) => {
          const message = [`Unexpected token in JSON "${data}"`, `${data} failed`, `no such column: ${data}`][form];
          const log = errorLogWith('', new Refusal(`${data} was not saved`, { cause: new Error(message) }), 0);
          expect(log).not.toMatch(/Asha|Verma|सीता|98765|Rahul/);
        },
      ),
    ));

  test('drops its oldest entries, and so stays small', () => {
    let log = '';
    for (let at = 0; at < 500; at++) log = errorLogWith(log, new Error('the '.repeat(5000)), at * 1000);
    expect(log.split('\n\n')).toHaveLength(40);
    expect(log).toContain('00:08:19');
    expect(log.length).toBeLessThan(40_000);
  });
});
