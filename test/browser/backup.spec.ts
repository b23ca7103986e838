import { createHash, randomBytes } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { openSqlite } from '../../packages/sample/src';

import { expect, test } from './support/fixtures';
import {
  backUp,
  button,
  buyPremium,
  confirmRestore,
  field,
  findBackups,
  freeShopOf,
  heading,
  payByQr,
  startBackup,
  startRestore,
} from './support/premium';

const ICON = readFileSync(join(__dirname, '../../apps/mobile/assets/favicon.png'));
/** Real pictures, each with a different tail, and large enough to cross the backup's chunks. */
const PHOTOS = [300_000, 1_500_000, 10].map((size) => Buffer.concat([ICON, randomBytes(size)]));
const digest = (bytes) => createHash('sha256').update(bytes).digest('hex');

/** A shop of 20 jobs, whose newest job with a payment has the photos. */
async function openShop(openApp) {
  const seedFile = await freeShopOf(20);
  const driver = openSqlite(seedFile);
  const [job] = await driver.all('SELECT * FROM jobs WHERE key IN (SELECT job FROM payments) ORDER BY key DESC');
  for (const nth of PHOTOS.keys()) {
    await driver.all("INSERT INTO photos VALUES (NULL, ?, ?, 'damage', ?, 0)", [
      `${nth}`,
      job.key,
      `photos/${nth}.jpg`,
    ]);
  }
  driver.close();
  const app = await openApp({ seedFile });
  await button(app.page, 'New job').waitFor();
  await app.page.evaluate(
    async (photos) => {
      const blobs = await Promise.all(
        photos.map(async (text) => (await fetch(`data:image/png;base64,${text}`)).blob()),
      );
      const request = indexedDB.open('parchi-documents');
      request.onupgradeneeded = () => request.result.createObjectStore('files');
      await new Promise((opened) => (request.onsuccess = opened));
      const transaction = request.result.transaction('files', 'readwrite');
      blobs.forEach((blob, nth) => transaction.objectStore('files').put(blob, `photos/${nth}.jpg`));
      await new Promise((stored) => (transaction.oncomplete = stored));
    },
    PHOTOS.map((photo) => photo.toString('base64')),
  );
  return { app, job, code: await buyPremium(app) };
}

/** What the dashboard, the list and one job say, and the digests of the pictures that the job shows. */
async function survey(page, job) {
  const texts = [];
  for (const [path, mark] of [
    ['/', /₹/],
    ['/jobs', 'JOB-00020'],
    [`/jobs/${job.id}`, job.problem],
  ]) {
    await page.goto(path);
    await page.getByText(mark).filter({ visible: true }).first().waitFor();
    texts.push(await page.locator('[aria-label*="₹"]:visible').evaluateAll((all) => all.map((one) => one.ariaLabel)));
    if (path.includes(job.id)) texts.push((await page.getByText(/₹/).filter({ visible: true }).allInnerTexts()).join());
  }
  await expect(page.locator('img[src^="blob:"]')).toHaveCount(PHOTOS.length);
  const photos = await page.locator('img[src^="blob:"]').evaluateAll((images) =>
    Promise.all(
      images.map(async ({ src }) => {
        const hash = await crypto.subtle.digest('SHA-256', await (await fetch(src)).arrayBuffer());
        return [...new Uint8Array(hash)].map((byte) => byte.toString(16).padStart(2, '0')).join('');
      }),
    ),
  );
  return { texts, photos };
}

test('check 12: after a reinstall, the code and passphrase bring back jobs, photos and payments', async ({
  openApp,
}) => {
  const { app, job, code } = await openShop(openApp);
  const before = await survey(app.page, job);
  expect(before.photos).toEqual(PHOTOS.map(digest));
  await backUp(app.page);

  const page = await app.reinstall();
  await findBackups(page, code.toLowerCase().replaceAll('-', ' ').replaceAll('0', 'o'));
  await expect(page.getByText('This phone does not use this code yet.')).toBeVisible();
  await startRestore(page, 'not the passphrase');
  await expect(page.getByText('Cannot decrypt', { exact: true })).toBeVisible();
  await startRestore(page);
  await expect(page.getByRole('dialog')).toContainText(/Jobs20Photos3Last job numberJOB-00020/);
  await confirmRestore(page, 'JOB-00025');
  await button(page, 'Menu').click();
  await expect(page.getByText(/^Last backup: /)).toBeVisible();

  expect(await survey(await app.restart(), job)).toEqual(before);
  await backUp(app.page);
  await findBackups(app.page, code);
  await startRestore(app.page);
  await expect(app.page.getByRole('dialog')).toContainText('JOB-00025');
});

test('an altered backup changes nothing, and the one before it can be chosen', async ({ openApp }) => {
  const { app, job, code } = await openShop(openApp);
  const { page } = app;
  const folder = join(app.backend.dataDir, 'backups');
  await backUp(page);
  const [earlier] = readdirSync(folder);
  await backUp(page);
  const newest = join(
    folder,
    readdirSync(folder).find((name) => name !== earlier),
  );
  writeFileSync(newest, readFileSync(newest).fill(0, 1_800_000, 1_800_016));
  const before = await survey(page, job);

  await page.goto('/backup');
  await findBackups(page, code);
  await startRestore(page);
  await expect(page.getByText('This backup is cut short or altered.')).toBeVisible();
  expect(await survey(page, job)).toEqual(before);

  await page.goto('/backup');
  await findBackups(page, code);
  await page.getByRole('radio').nth(1).click();
  await startRestore(page);
  await expect(page.getByText('Every job, photo and setting now on this phone will be replaced.')).toBeVisible();
  await confirmRestore(page);
  expect(await survey(page, job)).toEqual(before);
});

test('a second phone asks before it replaces a backup, and keeps its pending payment through a restore', async ({
  openApp,
}) => {
  const { app, code } = await openShop(openApp);
  await backUp(app.page);
  const page = await app.reinstall();
  await field(page, 'Shop name').fill('Second counter');
  await field(page, 'Shop phone').fill('9123456780');
  await button(page, 'Save').click();
  await button(page, 'New job').waitFor();
  await page.goto('/premium');
  const txnId = await payByQr(page);
  await page.goto('/backup');
  await findBackups(page, code);
  await button(page, 'Use this code on this phone').click();
  await page.getByRole('button', { name: /^Change to code/ }).click();
  await expect(page.getByText('Premium is active on this phone.')).toBeVisible();
  await button(page, 'Go back').click();

  await startBackup(page);
  await button(page, 'Keep it').click();
  expect(readdirSync(join(app.backend.dataDir, 'backups'))).toHaveLength(1);
  await button(page, 'Back up now').click();
  await button(page, 'Replace backup').click();
  await expect(page.getByText('Backup complete')).toBeVisible();

  await findBackups(page, code);
  await page.getByRole('radio').nth(1).click();
  await startRestore(page);
  await confirmRestore(page);
  await page.goto('/premium');
  await expect(heading(page, 'Payment pending')).toBeVisible();
  await expect(page.getByText(txnId)).toBeVisible();

  const paidUntil = async () => (await (await fetch(`${app.backend.url}/accounts/${code}`)).json()).grant.validUntil;
  const before = await paidUntil();
  await app.backend.settle(txnId);
  await expect(heading(page, 'Payment successful')).toBeVisible();
  expect((await paidUntil()) - before).toBeGreaterThanOrEqual(28 * 864e5);
  await expect(page.getByText(code)).toBeVisible();
});

test('a backup or restore with no connection says "Needs internet", and goes on by itself', async ({ openApp }) => {
  const { app, code } = await openShop(openApp);
  const { page } = app;
  await page.goto('/backup');
  await field(page, 'Passphrase').fill('long enough');
  await button(page, 'Back up now').click();
  await expect(page.getByText('The two passphrases differ.')).toBeVisible();

  await page.context().setOffline(true);
  await startBackup(page);
  await expect(page.getByText('Needs internet')).toBeVisible();
  await page.context().setOffline(false);
  await expect(page.getByText('Backup complete')).toBeVisible();

  await findBackups(page, code);
  await button(page, 'Restore').waitFor();
  await page.context().setOffline(true);
  await startRestore(page);
  await expect(page.getByText('Needs internet')).toBeVisible();
  await page.context().setOffline(false);
  await expect(button(page, 'Replace and restore')).toBeVisible();
});

test('closing the app before a restore is agreed leaves the shop, and no file behind', async ({ openApp }) => {
  const { app, job, code } = await openShop(openApp);
  await backUp(app.page);
  await findBackups(app.page, code);
  await startRestore(app.page);
  await button(app.page, 'Replace and restore').waitFor();

  const page = await app.restart();
  expect((await survey(page, job)).photos).toEqual(PHOTOS.map(digest));
  const leftovers = () =>
    page.evaluate(async () => {
      const result = (request) => new Promise((done) => (request.onsuccess = () => done(request.result)));
      const database = await result(indexedDB.open('parchi-documents'));
      const names = await result(database.transaction('files').objectStore('files').getAllKeys());
      const scratch = await Array.fromAsync((await navigator.storage.getDirectory()).keys());
      return [...names, ...scratch.filter((name) => name.includes('spool'))];
    });
  await expect.poll(leftovers).toEqual(['photos/0.jpg', 'photos/1.jpg', 'photos/2.jpg']);
});
