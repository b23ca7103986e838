import fc from 'fast-check';

import { seededRandom } from '@parchi/sample';

import { correctIntake, deleteJob, findCustomers, listJobs, saveJob } from '../src';
import { rebuildDerived } from '../src/rebuild';
import { SEGMENT } from '../src/search/bits';

import { intakeOf, openTestShop } from './support/testShop';

const NAMES = ['Asha', 'Seetha', 'सीता', 'Rohit', 'Rohith', "D'Souza", 'Kumar', 'Joshi', 'Émile', 'Varma', 'Zoya'];
const WORDS = [...NAMES, 'water', 'screen', 'm31', 'nokia', 'job-0', '+91', 'zq'];

/** Every job is open, and that list is searched job by job, so it is the yardstick for the list that is sieved. */
async function expectSameAsUnsieved(database, seed) {
  const piece = fc
    .tuple(fc.constantFrom(...WORDS), fc.nat(2), fc.integer({ min: 1, max: 8 }))
    .map(([word, from, length]) => word.slice(from, from + length));
  const digits = fc.string({ unit: fc.constantFrom(...'0123459'), minLength: 1, maxLength: 5 });
  const query = fc.array(fc.oneof(fc.constantFrom(...WORDS), piece, digits), { minLength: 1, maxLength: 3 });
  await fc.assert(
    fc.asyncProperty(query, async (words) => {
      let before = null;
      for (let page = 0; page < 3 && (page === 0 || before !== null); page++) {
        const list = (filter) => listJobs(database, { filter, search: words.join(' '), before });
        const sieved = await list('all');
        expect(sieved).toEqual(await list('open'));
        before = sieved.next;
      }
    }),
    { seed, numRuns: 80 },
  );
}

test('the sieve hides no match, through saves, corrections, deletions and a rebuild', async () => {
  const { database, driver } = await openTestShop();
  const { pick, digits, between, chance } = seededRandom(5);
  const details = () => ({
    name: `${pick(NAMES)} ${pick(NAMES)}`,
    phone: `919${chance(0.05) ? '000000001' : digits(9)}`,
    model: pick(['M31', 'Nokia 105', 'A54']),
    problem: pick(['Water damage', 'Broken screen', 'Dead']),
    imei: chance(0.5) ? `35${digits(13)}` : null,
  });
  await saveJob(database, intakeOf('first', { name: 'Tenzin Bora' }));
  const count = 1.5 * SEGMENT + 40;
  for (let number = 0; number < count; number++) await saveJob(database, intakeOf(`${number}`, details()));
  for (let number = 0; number < 40; number++)
    await correctIntake(database, intakeOf(`${between(40, count - 1)}`, details()));
  for (let number = 0; number < 40; number++) await deleteJob(database, { jobId: `${number}` });

  const [{ waiting }] = await driver.all('SELECT count(*) AS waiting FROM job_search WHERE NOT sieved');
  expect(waiting).toBeLessThan(100);
  await expectSameAsUnsieved(database, 1);
  const numbers = await driver.all(`SELECT jobs.id, phone, imei FROM jobs JOIN customers ON customers.key = customer
     WHERE imei NOT NULL AND jobCount = 1 AND jobs.key % 97 = 0`);
  expect(numbers.length).toBeGreaterThan(5);
  for (const { id, phone, imei } of numbers)
    for (const search of [phone.slice(2), phone.slice(1), imei, imei.slice(0, 10), imei.slice(-10)]) {
      const { jobs } = await listJobs(database, { filter: 'all', search, before: null });
      expect(jobs).toMatchObject([{ id }]);
    }
  expect((await findCustomers(database, 'तेनज़िन')).customers).toMatchObject([{ name: 'Tenzin Bora' }]);
  expect((await findCustomers(database, 'kumar')).more).toBe(true);

  const kept = () =>
    Promise.all(['customer_names', 'present_names'].map((table) => driver.all(`SELECT * FROM ${table}`)));
  const followed = await kept();
  await database.write(rebuildDerived);
  expect(await kept()).toEqual(followed);
  await expectSameAsUnsieved(database, 2);
});
