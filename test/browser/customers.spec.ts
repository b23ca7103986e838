import { expect, test } from './support/fixtures';

const SHOP = { jobs: [{}, { name: 'Asha Verma', phone: '9123456780' }, { problem: 'Dead' }] };

test('a customer is found by sound, and their page has jobs, dues and New job', async ({ openShop }) => {
  const shop = await openShop(SHOP);
  await shop.tap('Menu', 'Customers');
  await shop.field('Search').fill('रवि');
  await expect(shop.button(/^Asha/)).toHaveCount(0);
  await shop.tap(/^Ravi Kumar 98765/);
  await expect(shop.jobRow()).toHaveText([/JOB-00003/, /JOB-00001/]);
  await expect(shop.text('₹3,000.00').last()).toBeVisible();

  await shop.tap('New job', 'Camera');
  await shop.saveJob();
  await shop.tap('Go back');
  await expect(shop.jobRow('JOB-00004')).toContainText(/Ravi Kumar.*JOB-00004 · Apple iPhone 12/);
});

test('a name is corrected, and a number that is another’s is merged only when agreed', async ({ openShop }) => {
  const shop = await openShop(SHOP);
  await shop.tap('Menu', 'Customers', /^Ravi Kumar 98765/, 'Edit customer');
  await shop.field('Name').fill('Ravindra Kumar');
  await shop.field('Phone').fill('98765');
  await shop.tap('Save customer');
  await expect(shop.text('Too few digits')).toBeVisible();
  await shop.field('Phone').fill('9876543210');
  await shop.tap('Save customer');
  await expect(shop.heading('Ravindra Kumar')).toBeVisible();
  await expect(shop.jobRow()).toHaveText([/Ravi Kumar/, /Ravi Kumar/]);

  await shop.tap('Edit customer');
  await shop.field('Phone').fill('+91 91234 56780');
  await shop.tap('Save customer', 'Keep them apart');
  await expect(shop.field('Phone')).toHaveValue('+91 91234 56780');
  await shop.tap('Save customer', 'Merge customers');
  await expect(shop.heading('Asha Verma')).toBeVisible();
  await expect(shop.jobRow()).toHaveCount(3);
  await shop.tap('Go back');
  await expect(shop.button(/ · \d jobs?$/)).toHaveText([/Asha Verma.*3 jobs/]);
});
