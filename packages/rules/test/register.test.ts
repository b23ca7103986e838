import { daysAfter, drawnTo, isLate, itemNamed, lastMidnight, lockFromForm, lockInProblem, withDot } from '../src';

import { fc } from './support/checks';
import { RECEIVED_AT } from './support/samples';

describe('a problem that reads like a lock', () => {
  test.each([
    ['Broken screen, pin 1234', 'text', '1234', 'Broken screen'],
    ['PIN: 0007, Not charging', 'text', '0007', 'Not charging'],
    ['Dead, lock code is 12 34 56, No sound', 'text', '123456', 'Dead, No sound'],
    ['no sound (passcode-998877)', 'text', '998877', 'no sound'],
    ['Camera. password Rahul@123', 'text', 'Rahul@123', 'Camera.'],
    ['password: sunflower', 'text', 'sunflower', ''],
    ['Software, pattern 1-4-7-8-9', 'pattern', '14789', 'Software'],
    ['pattern lock 2589', 'pattern', '2589', ''],
    ['touch slow, pattern L shape', 'text', 'pattern L shape', 'touch slow'],
    ['चार्ज नहीं होता, पिन १२३४', 'text', '1234', 'चार्ज नहीं होता'],
  ])('%s', (problem, kind, secret, rest) =>
    expect(lockInProblem(problem)).toMatchObject({ lock: { kind, secret }, rest }),
  );

  test.each([
    'Charging pin broken',
    'pin 2 is bent',
    'Password forgotten',
    'pattern lock bhool gaye',
    'iTunes error code 4013',
    'Spin 3000 does not boot',
    'Clock 1200 resets',
    'pattern lines on the display',
  ])('“%s” is none', (problem) => expect(lockInProblem(problem)).toBeNull());

  test('what is left of the problem no longer holds the PIN', () =>
    fc.assert(
      fc.property(
        fc.stringMatching(/^\d{4,8}$/),
        fc.constantFrom('', 'Dead, '),
        fc.constantFrom('', '\nNo sound'),
        (pin, before, after) => {
          const { lock, rest } = lockInProblem(`${before}pin ${pin}${after}`);
          expect([lock.secret, rest.includes(pin)]).toEqual([pin, false]);
        },
      ),
    ));
});

describe('a pattern', () => {
  test('is tapped dot by dot, and a second tap takes the last dot back', () =>
    expect([1, 3, 9, 1, 9].reduce(withDot, '')).toBe('13'));

  test.each([
    [[1, 3, 9], '12369'],
    [[1, 9], '159'],
    [[1, 6, 7], '167'],
    [[2, undefined, 1, 3], '213'],
    [[2, 4, 2, 8], '248'],
  ])('drawn through %j is %s', (dots, pattern) => expect(dots.reduce(drawnTo, '')).toBe(pattern));
});

test.each([
  [
    { kind: 'pattern', text: '1234', pattern: '159' },
    { kind: 'pattern', secret: '159' },
  ],
  [
    { kind: 'pattern', text: '1234', pattern: '' },
    { kind: 'text', secret: '1234' },
  ],
  [{ kind: 'text', text: '', pattern: '' }, null],
])('the lock sheet with %j gives %j', (typed, lock) => expect(lockFromForm(typed)).toEqual(lock));

test('only an unfinished job is late, and only once its day is over', () => {
  const promisedDay = lastMidnight(RECEIVED_AT);
  const nextDay = daysAfter(promisedDay, 1);
  const lateAt = (now) =>
    ['received', 'in_repair', 'waiting_parts', 'ready', 'delivered', 'cancelled'].filter((status) =>
      isLate({ status, promisedDay }, now),
    );
  expect(lateAt(nextDay - 1)).toEqual([]);
  expect(lateAt(nextDay)).toEqual(['received', 'in_repair', 'waiting_parts']);
  expect(isLate({ status: 'received', promisedDay: null }, nextDay)).toBe(false);
});

test('a typed item that names a chip is that chip', () =>
  expect(['memory  CARD', 'stylus', 'Mouse'].map((typed) => itemNamed(typed, ['memoryCard', 'Stylus']))).toEqual([
    'memoryCard',
    'Stylus',
    'Mouse',
  ]));
