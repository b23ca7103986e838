import typedInput from '../../packages/rules/test/typedInput.json';

import { expect, test } from './support/fixtures';

const DAY = 86_400_000;
const numbered = (...sequences: number[]) => sequences.map((sequence) => new RegExp(`JOB-0*${sequence} `));

test('each tile opens exactly the jobs that it counts', async ({ openShop }) => {
  const at = Date.now() - 4 * DAY;
  const shop = await openShop({
    jobs: [
      { at, status: 'delivered' },
      { at, status: 'ready', advance: '2000' },
      { status: 'cancelled' },
      { status: 'in_repair' },
    ],
  });
  const tiles = {
    'Open jobs: 2': [4, 2],
    'Ready for pickup: 1': [2],
    "Today's intake: 2": [4, 3],
    'Pending dues: ₹3,000.00': [1, 4],
  };
  await expect(shop.button(/^To tell: [1-9]/)).toBeVisible();
  for (const [tile, jobs] of Object.entries(tiles)) {
    await shop.tap(tile);
    await expect(shop.jobRow()).toHaveText(numbered(...jobs));
    await shop.tap('Cancelled');
    await expect(shop.jobRow()).toHaveText(numbered(3));
    await shop.field('Search').fill('nobody');
    await shop.tap('Menu', 'Dashboard');
  }
});

test('today’s intake turns over at local midnight with the app left open', async ({ openShop }) => {
  const evening = Date.parse('2027-01-06T23:50:00+05:30');
  const shop = await openShop(
    { jobs: [{ at: evening }] },
    { prepare: (context) => context.clock.install({ time: evening }) },
  );
  await shop.expectTile("Today's intake", 1);
  await shop.page.clock.fastForward('10:00');
  await shop.expectTile("Today's intake", 0);
});

test('one box finds a job by name, phone, IMEI or number', async ({ openShop }) => {
  const { job, finds, doesNotFind } = typedInput.search;
  const others = Array(41).fill({ name: 'Other', phone: '7000000001' });
  const shop = await openShop({ jobs: [...others, { name: job.name, phone: job.phone, imei: job.imei }] });
  for (const query of [...finds, ...doesNotFind]) {
    await shop.field('Search').fill('JOB-00007');
    await expect(shop.jobRow()).toHaveText(numbered(7));
    await shop.field('Search').fill(query);
    await expect(shop.jobRow()).toHaveText(finds.includes(query) ? numbered(42) : []);
  }
});

test('a long list loads as it scrolls, to the first job', async ({ openShop }) => {
  const shop = await openShop({ sampleJobs: 200 });
  await shop.tap('Menu', 'Jobs');
  await shop.jobRow('JOB-00200').hover();
  await expect(async () => {
    await shop.page.mouse.wheel(0, 3000);
    await expect(shop.jobRow('JOB-00001')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
  expect(await shop.jobRow().count()).toBeLessThan(60);

  // Nor does it draw them all while another screen covers it.
  const drawn = shop.page.locator('button', { hasText: 'JOB-' });
  await shop.openJob('JOB-00001');
  await shop.tap('Go back');
  await expect(shop.jobRow('JOB-00001')).toBeInViewport();
  await shop.tap('Menu', 'Settings');
  await expect(shop.jobRow()).toHaveCount(0);
  expect(await drawn.count()).toBeLessThan(90);
});
