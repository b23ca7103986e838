import readWorkbook from 'read-excel-file/node';

import { expect, test } from './support/fixtures';

const scriptsOf = (page) =>
  page.evaluate(() => performance.getEntriesByType('resource').filter(({ name }) => name.endsWith('.js')).length);
const answering = (kept: boolean) => ({
  prepare: (context) => context.addInitScript((answer) => (navigator.storage.persist = async () => answer), kept),
});

test('a free shop downloads its jobs and payments, by a writer that loads only then', async ({ openShop }) => {
  const shop = await openShop({ jobs: [{ name: '=1+1', imei: '012345678901237', advance: '500' }] });
  await shop.tap('Menu', 'Settings', /^Export/);
  const scripts = await scriptsOf(shop.page);
  const downloading = shop.page.waitForEvent('download');
  await shop.tap('Export jobs');
  const download = await downloading;
  await expect(shop.text('The workbook is made.')).toBeVisible();

  expect(await scriptsOf(shop.page)).toBeGreaterThan(scripts);
  expect(download.suggestedFilename()).toMatch(/^parchi-\d{4}-\d\d-\d\d\.xlsx$/);
  const [jobs, payments] = await readWorkbook(await download.path());
  expect(jobs?.data[1]).toEqual(expect.arrayContaining(['JOB-00001', '=1+1', '012345678901237', 2000, 500, 1500]));
  expect(payments?.data[1]).toEqual(['JOB-00001', expect.any(Date), '=1+1', 'Advance', 'Cash', 500, null]);
});

test('a browser that refuses to keep the data is named, with what to do', async ({ openShop }) => {
  const shop = await openShop({}, answering(false));
  await expect(shop.text('This browser may erase your records.')).toBeVisible();
  await shop.tap('What to do');
  await expect(shop.text('Bookmark this page')).toBeVisible();

  await shop.page.evaluate(() => (navigator.storage.persist = async () => true));
  await shop.tap('Go back');
  await shop.expectTile('Open jobs', 0);
  await expect(shop.text('may erase your records')).toHaveCount(0);
});
