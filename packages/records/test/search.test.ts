import fc from 'fast-check';

import { foldText } from '@parchi/rules';

import { changeStatus, deleteJob, listJobs } from '../src';

import { listIds, openTestShop } from './support/testShop';

describe('what people type', () => {
  let database;
  beforeAll(async () => {
    const shop = await openTestShop();
    database = shop.database;
    await shop.driver.exec('UPDATE shop SET nextJobSeq = 42');
    await shop.save('a', { name: "Émile D'Souza राम", imei: '490154203237518' });
    await shop.save('b', {
      name: 'A*B? [x] 5',
      phone: '6581116777',
      messagePhone: '917000055555',
      imei: 'C02XK1ZJJGH5',
    });
  });
  /** Long and short lists are searched in different ways. */
  async function expectFound(typed, ids) {
    for (const filter of ['all', 'open']) expect(await listIds(database, filter, typed)).toEqual(ids);
  }

  test.each([
    ...['job-00042', '00042', '42', 'JOB 42', 'émile', "d'souza", 'd’souza', '  SOUZA ', 'रा', '98765-43210'],
    ...['+91 98765 43210', '09876543210', '9198765432', '19876543210', '43210', '4901542', '49-015420'],
    ...['#42', 'job42', 'EMILE', 'e\u0301mile', "le  d'so", 'राम', '९८७६५', '9876543210', '00919876543210', '098765'],
    ...['\u202a+91\u00a098765\u00a043210\u202c', '490154203237518', 'IMEI1: 490154203237518', '490154203237518 / 01'],
  ])('%j finds the job', (typed) => expectFound(typed, ['a']));

  test.each(['*', '?', '[', 'b? [x]', '+65 8111 6777', '70000 55555', 'c02xk', 'C02XK1ZJJGH5'])(
    '%j finds a name with signs, a foreign or second number, or a serial number',
    (typed) => expectFound(typed, ['b']),
  );

  test.each([
    ...['%', '_', 'रीमा'],
    ...[
      'é*',
      'a?b',
      '[a-z]',
      '\\',
      "' OR 1 --",
      '\ud83d',
      'INV-00042',
      'राम inv',
      '0154203',
      '4291',
      'x'.repeat(100_000),
    ],
  ])('text %# finds nothing', (typed) => expectFound(typed, []));

  test.each(['', '   ', '\u200b'])('%j is no search', (typed) => expectFound(typed, ['b', 'a']));
});

test('a name is found first by the texts that it holds', async () => {
  const { database, save } = await openTestShop();
  const text = (maxLength) => fc.string({ unit: fc.constantFrom(...'xX2678*?[]^रामü😀'), minLength: 1, maxLength });
  const names = fc.sample(text(12), { seed: 1, numRuns: 70 }).map((name) => `x${name}`);
  for (const [index, name] of names.entries())
    await save(`${index}`, {
      name,
      problem: '-',
      phone: `915${index.toString(2).padStart(9, '0').replaceAll('1', '5')}`,
    });
  await fc.assert(
    fc.asyncProperty(
      text(4).filter((typed) => !/^[xü]*\d+$/i.test(typed) || typed.length > 2),
      async (typed) => {
        const holding = names.flatMap((name, index) => (foldText(name).includes(foldText(typed)) ? `${index}` : []));
        const found = await listIds(database, 'all', typed);
        // Only letters have a sound, by which more names may follow.
        expect(/[^xü\p{Script=Devanagari}]/iu.test(typed) ? found : found.slice(0, holding.length)).toEqual(
          holding.reverse(),
        );
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});

describe('pages', () => {
  const ids = Array.from({ length: 120 }, (_, index) => `${120 - index}`);
  let database;
  beforeAll(async () => {
    const shop = await openTestShop();
    database = shop.database;
    for (const id of ids.toReversed())
      await shop.save(id, id % 2 ? { name: 'Odd' } : { name: 'Even', phone: '919876543211' });
    for (const jobId of ids.filter((id) => id % 3)) await changeStatus(database, { jobId, to: 'delivered' });
  });

  test.each([
    ['all', '', () => true],
    ['all', 'odd', (id) => id % 2],
    ['delivered', 'even', (id) => id % 3 && id % 2 === 0],
    ['open', '98765', (id) => id % 3 === 0],
    ['today', 'odd', (id) => id % 2],
    ['cancelled', 'odd', () => false],
  ])('of %s jobs and %j hold each match once, newest first', async (filter, search, isMatch) => {
    expect(await listIds(database, filter, search)).toEqual(ids.filter(isMatch));
  });

  test.each(['', 'even'])('of dues and %j give delivered jobs before work in progress', async (search) => {
    const owing = ids.filter((id) => !search || id % 2 === 0);
    expect(await listIds(database, 'dues', search)).toEqual([
      ...owing.filter((id) => id % 3),
      ...owing.filter((id) => id % 3 === 0),
    ]);
  });

  test.each(['5', '98'])('the exact job number %s comes first, and not again', async (number) => {
    expect(await listIds(database, 'all', number)).toEqual([number, ...ids.filter((id) => id !== number)]);
  });

  test('an exact job number keeps to the filter', async () => {
    expect(await listIds(database, 'open', '5')).toEqual(ids.filter((id) => id % 3 === 0));
  });

  test('a deletion between two pages skips nothing', async () => {
    const query = { filter: 'all', search: '98765' };
    const { jobs, next } = await listJobs(database, { ...query, before: null });
    await deleteJob(database, { jobId: jobs.at(-1).id });
    const second = await listJobs(database, { ...query, before: next });
    expect([...jobs, ...second.jobs].map(({ id }) => id)).toEqual(ids.slice(0, 60));
  });
});
