import { doubtAboutRecipient, newShop, parsePhone, parseShopDetails, phoneOf, writtenPhoneIn } from '../src';

import { fc } from './support/checks';
import { sampleJob } from './support/samples';

const saved = (typed) => ({ phone: parsePhone(typed).value, writtenPhone: writtenPhoneIn(typed) });
const shopWith = (details) => parseShopDetails({ ...newShop(), name: 'Shop', phone: '98100 12345', ...details });

test.each([
  ['080 2345 6789', '080 2345 6789'],
  ['080-23456789', '080-23456789'],
  ['(080) 2345 6789', '080 2345 6789'],
  ['+91 80 2345 6789', '080 2345 6789'],
  ['+91 (0) 79 2658 1234', '079 2658 1234'],
  ['80 2345 6789', '080 2345 6789'],
  ['Ph: 0712-2345678', '0712-2345678'],
  ['०८० २३४५ ६७८९', '080 2345 6789'],
  ['1123456789', '01123456789'],
  ['8023456789', '80234 56789'],
  ['080234 56789', '80234 56789'],
  ['802 345 6789', '80234 56789'],
  ['+91 802 345 6789', '80234 56789'],
  ['098 7654 3210', '98765 43210'],
  ['+974 3312 3456', '+97433123456'],
  ['98765432100', '98765432100'],
])('%s is shown as %s', (typed, shown) => expect(phoneOf(saved(typed))).toBe(shown));

test('the shown form reads back as the same number, in the same form and with the same doubt', () =>
  fc.assert(
    fc.property(fc.stringMatching(/^(\+91 |\+|0|\(0)?[1-9]\d{1,4}[ )-]?\d{4} ?\d{2,5}$/), (typed) => {
      fc.pre(!parsePhone(typed).error);
      const shown = phoneOf(saved(typed));
      const [again, first] = [parsePhone(shown), parsePhone(typed)];
      expect([again.value, !again.warning]).toEqual([first.value, !first.warning]);
      expect(phoneOf(saved(shown))).toBe(shown);
    }),
    { numRuns: 2000 },
  ));

test.each([
  [saved('98765432100'), /98765432100 is not an Indian number/],
  [saved('987654321000'), /not an Indian number/],
  [{ phone: '98765432100' }, /not an Indian number/],
  [{ messagePhone: '98765432100' }, /not an Indian number/],
  [saved('080 2345 6789'), /landline/],
  [saved('+974 3312 3456'), /^$/],
  [{ phone: '971501234567' }, /^$/],
  [{}, /^$/],
])('sending to %j warns %s', (job, doubt) => expect(doubtAboutRecipient(sampleJob(job)) ?? '').toMatch(doubt));

test.each(['080-2345 6789', '1800 123 4567', '1800 1234', '+91 98100 12345'])(
  'the shop’s %s is kept as typed',
  (phone) => {
    expect(shopWith({ phone: ` \u202a${phone}` }).values.phone).toBe(phone);
  },
);

test('the shop’s phone is still checked', () => {
  expect(shopWith({ phone: '98100' }).errors.phone).toMatch(/Too few/);
});

test.each(['Sharma.M@OkAxis ', 'UPI ID: sharma.m @ okaxis', 'upi://pay?pa=sharma.m%40okaxis&pn=Sharma'])(
  '“%s” is a UPI ID',
  (upiId) => expect(shopWith({ upiId }).values.upiId).toBe('sharma.m@okaxis'),
);

test.each([
  ['sharma@gmail.com', /email/],
  ['9810012345', /then @/],
  ['sharma m@okaxis', /no spaces/],
])('“%s” is no UPI ID', (upiId, cause) => expect(shopWith({ upiId }).errors.upiId).toMatch(cause));
