import { join } from 'node:path';

import { expect, test } from './support/fixtures';
import { Operator } from './support/Operator';

const RELEASED = join(__dirname, '../../packages/records/test/fixtures/release-1.0.db');
const START = Date.UTC(2027, 0, 8);

test('a shop from release 1.0 saves its draft, and is promised no daily backup until it has a key', async ({
  openApp,
}) => {
  const { page } = await openApp({ seedFile: RELEASED, prepare: (context) => context.clock.setFixedTime(START) });
  const shop = new Operator(page);
  await shop.saveJob();
  await expect(shop.heading('AM-00006')).toBeVisible();

  await page.context().setOffline(true);
  await shop.tap('Go back');
  await expect(shop.text('Daily backups are not running.')).toBeVisible();
  await shop.tap('Open Backup');
  await expect(shop.text('Type your passphrase once more')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(0);
});
