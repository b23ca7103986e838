import { appendFileSync, cpSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { WEB_DIR } from '../../apps/host/src/checkout';

import { expect, test } from './support/fixtures';
import { Operator } from './support/Operator';

const keptForOffline = (page) => page.evaluate(() => navigator.serviceWorker.ready.then(() => undefined));
const keptBuilds = (page) => page.evaluate(() => caches.keys());

/** Changes a copy of the build as Metro would: new content under a new name. */
function makeNewBuild(webDir) {
  const scripts = join(webDir, '_expo/static/js/web');
  const page = join(webDir, 'index.html');
  const [oldName] = /index-\w+\.js/.exec(readFileSync(page, 'utf8'));
  const newName = `index-${'0'.repeat(32)}.js`;
  renameSync(join(scripts, oldName), join(scripts, newName));
  appendFileSync(join(scripts, newName), '\n;globalThis.isNewBuild = true;');
  writeFileSync(page, readFileSync(page, 'utf8').replace(oldName, newName));
}

test('the shop opens with no network and the host stopped', async ({ app, page }) => {
  await new Operator(page).setUpShop();
  await expect(page.getByRole('button', { name: 'New job' })).toBeVisible();
  await keptForOffline(page);

  await app.host.close();
  const reopened = await app.restart();
  await expect(reopened.getByRole('button', { name: 'New job' })).toBeVisible();

  await reopened.context().setOffline(true);
  await reopened.reload();
  await reopened.getByRole('button', { name: 'New job' }).click();
  await expect(reopened.getByRole('textbox', { name: 'Phone' })).toBeVisible();
});

test('a new build shows on the next load, and replaces the one kept for offline', async ({ openApp }, testInfo) => {
  const webDir = testInfo.outputPath('web');
  cpSync(WEB_DIR, webDir, { recursive: true });
  const { page, host } = await openApp({ webDir });
  await keptForOffline(page);
  const [oldBuild] = await keptBuilds(page);

  makeNewBuild(webDir);
  await page.reload();
  expect(await page.evaluate('globalThis.isNewBuild')).toBe(true);

  await expect.poll(() => keptBuilds(page)).toEqual([expect.not.stringMatching(oldBuild)]);
  await host.close();
  await page.reload();
  expect(await page.evaluate('globalThis.isNewBuild')).toBe(true);
  await expect(page.getByRole('textbox', { name: 'Shop name' })).toBeVisible();
});

test('the app asks the browser never to evict its data', async ({ openApp }) => {
  const { page } = await openApp({
    prepare: (context) => context.addInitScript('navigator.storage.persist = async () => (globalThis.asked = true)'),
  });
  await expect.poll(() => page.evaluate('globalThis.asked')).toBe(true);
});
