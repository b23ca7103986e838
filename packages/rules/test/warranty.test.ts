import { describeWarranty, parseWarranty, warrantyEnd } from '../src';

const job = { deliveredAt: new Date(2027, 0, 6, 19, 30).getTime(), warrantyDays: 30 };

test('a warranty covers the whole of its last day', () => {
  expect(describeWarranty(job, new Date(2027, 1, 5, 23, 59).getTime())).toBe('Under warranty until 5 Feb 2027.');
  expect(describeWarranty(job, new Date(2027, 1, 6).getTime())).toBe('Warranty ended on 5 Feb 2027.');
});

test.each([{ warrantyDays: 0 }, { deliveredAt: null }])('there is none with %j', (changes) =>
  expect(warrantyEnd({ ...job, ...changes })).toBeNull(),
);

test.each([
  ['', 0],
  [' 30 ', 30],
  ['९० दिन', 90],
  ['7 days', 7],
])('%j is %d days', (typed, warrantyDays) =>
  expect(parseWarranty({ warrantyDays: typed })).toEqual({ values: { warrantyDays } }),
);

test.each([
  ['3 months', /whole number of days/],
  ['-5', /whole number of days/],
  ['1.5', /whole number of days/],
  ['9999', /At most 3,?650/],
])('%j is refused', (typed, cause) =>
  expect(parseWarranty({ warrantyDays: typed }).errors.warrantyDays).toMatch(cause),
);
