import {
  describeLogEntry,
  deviceKey,
  deviceName,
  formatDateTime,
  formatJobNumber,
  jobsLeft,
  lastMidnight,
  listFaults,
  parseJobNumber,
  parseSearch,
  summariseChecklist,
  untestableReason,
} from '../src';
import { parseJobPrefix } from '../src/job/jobNumber';

import { fc } from './support/checks';
import { blankChecklist, checklistWith, RECEIVED_AT } from './support/samples';

describe('the checklist', () => {
  const faulty = { state: 'faulty' };

  test('claims nothing at first', () => {
    expect(summariseChecklist(blankChecklist())).toBe('12 not checked');
  });

  test('is summed up, with its faults and their notes', () => {
    const checklist = checklistWith({ 1: { ...faulty, note: 'green line' }, 2: faulty, 8: { state: 'unchecked' } });
    expect(summariseChecklist(checklist)).toBe('9 OK, 2 faulty, 1 not checked');
    expect(listFaults(checklist)).toBe('Display (green line), Touch');
  });

  test('knows a dead device, also when Power was renamed or moved', () => {
    expect(untestableReason(checklistWith({ 1: faulty }), '')).toBeNull();
    expect(untestableReason(checklistWith({ 0: { ...faulty, label: 'पावर' } }), '')).toBe('Power is faulty');
    expect(
      untestableReason(checklistWith({ 0: { ...faulty, id: null, label: 'Hinge' }, 5: { id: 'power' } }), ''),
    ).toBeNull();
  });

  test('takes the problem "Dead" as a sign until Power is marked', () => {
    expect(untestableReason(checklistWith({ 0: { state: 'unchecked' } }), 'Wet, dead')).toBe('The device came in dead');
    expect(untestableReason(checklistWith({ 0: { state: 'ok' } }), 'Wet, dead')).toBeNull();
  });
});

describe('job numbers', () => {
  test('are padded to five digits and grow past them', () => {
    expect([formatJobNumber('JOB', 42), formatJobNumber('JOB', 100000)]).toEqual(['JOB-00042', 'JOB-100000']);
  });

  test.each(['JOB-00042', 'job 42', 'Job42', ' JOB – ४२ ', '#JOB-42'])('%s is JOB-00042', (typed) => {
    expect(parseJobNumber(typed)).toEqual({ sequence: 42, jobNumber: 'JOB-00042' });
  });

  test('need no prefix, but do need digits', () => {
    expect(parseJobNumber('#00042')).toEqual({ sequence: 42, jobNumber: null });
    expect(['JOB', '', 'https://example.com/42'].map(parseJobNumber)).toEqual([null, null, null]);
  });

  test('read back under every allowed prefix', () =>
    fc.assert(
      fc.property(fc.stringMatching(/^[a-zA-Z\d]{1,8}$/), fc.integer({ min: 1, max: 9999999 }), (typed, sequence) => {
        const jobNumber = formatJobNumber(parseJobPrefix(typed).value, sequence);
        expect(parseJobNumber(jobNumber)).toEqual({ sequence, jobNumber });
      }),
    ));

  test.each([
    ['', /Enter a prefix/],
    ['A B', /Latin letters and digits/],
    ['É', /Latin letters and digits/],
    ['ABCDEFGHI', /limit is 8/],
  ])('refuse the prefix “%s”', (typed, cause) => expect(parseJobPrefix(typed).error).toMatch(cause));
});

test.each([
  ['  SOUZA ', 'souza'],
  ['+91 98765 43210', '9876543210'],
  ['09876543210', '9876543210'],
  ['49-015420', '49015420'],
  ['IMEI: 4901542', '4901542'],
])('a search for “%s” looks for %s', (typed, piece) => {
  expect(parseSearch(typed).words.flat()).toContainEqual({ part: 'text', text: piece });
});

test('a device’s name says its brand once, and its key ignores spelling', () => {
  expect(deviceName({ brand: 'Apple', model: 'apple iPhone 12' })).toBe('apple iPhone 12');
  expect(deviceName({ brand: 'Mi', model: 'Mix 2' })).toBe('Mi Mix 2');
  expect(deviceName({ brand: '', model: '' })).toBe('');
  const keyOf = (model) => deviceKey({ brand: 'Samsung', model });
  expect(keyOf('galaxy s-22 plus')).toBe(keyOf('Galaxy S22+'));
  expect(keyOf('Galaxy S22')).not.toBe(keyOf('Galaxy S22+'));
});

test.each([
  [{ kind: 'status', from: null, to: 'received' }, { title: 'Received' }],
  [{ kind: 'status', from: 'ready', to: 'delivered' }, { title: 'Ready for pickup to Delivered' }],
  [
    { kind: 'message', about: 'ready', channel: 'whatsapp', text: 'Hello' },
    { title: '“Ready for pickup” message opened in WhatsApp', detail: 'Hello' },
  ],
  [
    { kind: 'estimate', from: null, to: 0 },
    { title: 'Estimate changed', detail: 'Pending to ₹0.00' },
  ],
  [
    { kind: 'payment_removed', amount: 70000, method: 'upi', paidAt: RECEIVED_AT },
    { title: 'Payment removed', detail: '₹700.00, UPI, dated 6 Jan 2027, 3:45 pm' },
  ],
])('the log describes %j', (entry, description) => expect(describeLogEntry(entry)).toEqual(description));

test('the day turns over at local midnight', () => {
  expect(formatDateTime(lastMidnight(RECEIVED_AT) - 1)).toBe('5 Jan 2027, 11:59 pm');
  expect(formatDateTime(lastMidnight(RECEIVED_AT) + 1)).toBe('6 Jan 2027, 12:00 am');
});

test.each([
  ['free', 'active', null, 50, 1],
  ['free', 'active', null, 51, 0],
  ['monthly', 'pending', null, 51, 0],
  ['monthly', 'active', 1001, 500, null],
  ['monthly', 'active', 1000, 500, 0],
  ['lifetime', 'active', null, 500, null],
])('%s, %s until %s, with job %d next, has %s left', (plan, state, validUntil, nextJobSeq, left) => {
  expect(jobsLeft({ plan, state, validUntil, lastTxnId: null }, nextJobSeq, 1000)).toBe(left);
});
