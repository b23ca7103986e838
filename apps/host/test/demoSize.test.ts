import { demoSize } from '../src/demoSize';

test.each([
  [undefined, 40],
  [' ', 40],
  ['0', 0],
  ['100000', 100_000],
  ['1,00,000', 100_000],
])('JOBS=%s gives %d jobs', (setting, jobs) => expect(demoSize(setting)).toBe(jobs));

test.each(['many', '-5', '2.5', '200001'])('JOBS=%s is refused by name', (setting) => {
  expect(() => demoSize(setting)).toThrow(`JOBS must be a whole number up to 200000, not "${setting}"`);
});
