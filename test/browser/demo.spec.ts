import { writeSampleShop } from '@parchi/sample';

import { WEB_DIR } from '../../apps/host/src/checkout';
import { startHost } from '../../apps/host/src/startHost';

import { expect, test } from './support/fixtures';
import { Operator } from './support/Operator';

test('each size of the demo is its own shop, and none touches the real one', async ({ app, page }, testInfo) => {
  const port = Number(new URL(app.host.url).port);
  async function serveOnSamePort(options) {
    await app.host.close();
    app.host = await startHost({ port, webDir: WEB_DIR, serverUrl: app.backend.url, ...options });
    await page.goto('/');
  }

  await new Operator(page).setUpShop();
  await expect(page.getByText('No jobs yet')).toBeVisible();

  // More sizes than expo-sqlite has room for at once.
  for (const jobs of [7, 6, 5, 4, 3, 2]) {
    const seedFile = testInfo.outputPath(`sample-${jobs}.db`);
    await writeSampleShop(seedFile, { jobs, seed: 1, premium: false });
    await serveOnSamePort({ demo: true, seedFile });
    await expect(page.getByText(`JOB-0000${jobs}`).first()).toBeVisible();
    await expect(page.getByText(`JOB-0000${jobs + 1}`)).toHaveCount(0);
    await expect(page.getByText('Demo').first()).toBeVisible();
  }

  await serveOnSamePort({});
  await expect(page.getByText('No jobs yet')).toBeVisible();
  await expect(page.getByText('Demo')).toHaveCount(0);
});
