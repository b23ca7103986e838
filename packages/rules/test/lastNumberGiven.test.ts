import { lastNumberParser } from '../src';

test.each([
  ['', { value: 42 }],
  ['JOB-00057', { value: 57 }],
  [' job ५७ ', { value: 57 }],
  ['42', { value: 42 }],
  ['5', { error: expect.stringMatching(/already goes past/) }],
  ['987654321', { error: expect.stringMatching(/too far/) }],
  ['last week', { error: expect.stringMatching(/Not a job number/) }],
])('the last number given out since a backup that ends at 42, typed as "%s"', (typed, reading) => {
  expect(lastNumberParser(42)(typed)).toEqual(reading);
});
