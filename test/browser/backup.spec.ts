import { createHash, randomBytes } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { openSqlite } from '../../packages/sample/src';

import { expect, test } from './support/fixtures';
import { Operator } from './support/Operator';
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
/** Real pictures, each with a different tail. */
const PHOTOS = [300_000, 1_500_000, 10].map((size) => Buffer.concat([ICON, randomBytes(size)]));
const ANY_ORIGIN = { 'Access-Control-Allow-Origin': '*' };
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
    // A job's lower panels are drawn after the rest.
    if (path.includes(job.id)) await page.getByRole('list', { name: 'Log' }).waitFor();
    if (path === '/') await button(page, /^Today's money: -?₹/).waitFor();
    texts.push(await page.locator('[aria-label*="₹"]:visible').evaluateAll((all) => all.map((one) => one.ariaLabel)));
    if (path.includes(job.id)) texts.push((await page.getByText(/₹/).filter({ visible: true }).allInnerTexts()).join());
  }
  const thumbnails = page.getByRole('button', { name: 'View damage photo' });
  await expect(thumbnails.locator('img[src^="blob:"]')).toHaveCount(PHOTOS.length);
  const photos = [];
  for (const thumbnail of await thumbnails.all()) {
    await thumbnail.click();
    const picture = page.getByRole('dialog').locator('img[src^="blob:"]');
    photos.push(
      await picture.evaluate(async ({ src }) => {
        const hash = await crypto.subtle.digest('SHA-256', await (await fetch(src)).arrayBuffer());
        return [...new Uint8Array(hash)].map((byte) => byte.toString(16).padStart(2, '0')).join('');
      }),
    );
    await button(page, 'Close').click();
  }
  return { texts, photos };
}

async function deleteJob(page, job) {
  await page.goto(`/jobs/${job.id}`);
  const shop = new Operator(page);
  await shop.tap('More actions', 'Delete job');
  await shop.answer('Delete job');
  await expect(button(page, 'New job')).toBeVisible();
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
  await expect(page.getByText(/^Check the passphrase/)).toBeVisible();
  await field(page, 'Passphrase').fill('nor this');
  await expect(page.getByText('Cannot decrypt')).toBeHidden();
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

test('a backup whose compressor did not load fails, and the next one works', async ({ openApp }) => {
  const { page } = (await openShop(openApp)).app;
  await page.goto('/backup');
  await button(page, 'Back up now').waitFor();
  await page.evaluate(() => {
    const real = Worker;
    globalThis.Worker = function (_url) {
      globalThis.Worker = real;
      return new real('/missing.js');
    };
  });
  await startBackup(page);
  await expect(page.getByRole('alert')).toBeVisible();
  await startBackup(page);
  await expect(page.getByText('Backup complete', { exact: true })).toBeVisible();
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
  writeFileSync(newest, readFileSync(newest).fill(0, 2000, 2016));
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
  const question = page.getByRole('dialog');
  await expect(question).toContainText(/has 20 jobs\. This phone has 0 jobs\./);
  await button(page, 'Restore it').click();
  await expect(page.getByRole('radio', { name: /Newest/ })).toBeVisible();
  await button(page, 'Go back').click();
  expect(readdirSync(join(app.backend.dataDir, 'backups'))).toHaveLength(1);
  await button(page, 'Back up now').click();
  await button(page, 'Back up this phone instead').click();
  await expect(page.getByText('Backup complete')).toBeVisible();
  for (let more = 0; more < 3; more++) await backUp(page);

  await findBackups(page, code);
  await page.getByRole('radio').last().click();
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

  await app.page.evaluate(async () => {
    const folder = await navigator.storage.getDirectory();
    // As release 1.0 left them after a kill.
    for (const name of ['backup.spool', 'backup.spool.1.crswap']) await folder.getFileHandle(name, { create: true });
  });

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

test('a restored shop works while its photos are to come, and they go on coming after a restart', async ({
  openApp,
}) => {
  const { app, job, code } = await openShop(openApp);
  await backUp(app.page);
  const page = await app.reinstall();
  await page.route('**/photos/*', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<html>Sign in', headers: ANY_ORIGIN }),
  );
  await findBackups(page, code);
  await startRestore(page);
  await confirmRestore(page);
  await expect(page.getByText(/3 photos are still to come.*sign-in page/)).toBeVisible();
  await page.goto(`/jobs/${job.id}`);
  await expect(page.getByText('Still to come', { exact: true })).toHaveCount(PHOTOS.length);
  await backUp(page);

  const restarted = await app.restart(`/jobs/${job.id}`);
  await expect(restarted.locator('img[src^="blob:"]')).toHaveCount(PHOTOS.length, { timeout: 20_000 });
  expect((await survey(restarted, job)).photos).toEqual(PHOTOS.map(digest));
});

test('the next day’s backup runs by itself, and a failure or an old backup shows on the dashboard', async ({
  openApp,
}) => {
  const { app, job, code } = await openShop(openApp);
  const count = async () => (await (await fetch(`${app.backend.url}/accounts/${code}`)).json()).backups.length;
  async function openOnDay(day) {
    await app.page.clock.setSystemTime(Date.now() + day * 864e5);
    await app.page.goto('/');
    return app.page;
  }
  await backUp(app.page);
  await deleteJob(app.page, job);
  const full = { status: 507, json: { error: 'server_full' }, headers: ANY_ORIGIN };
  await app.page.route(/\/backup\/\w+$/, (route) => route.fulfill(full));
  const failure = /^The last backup failed. The backup server has no room/;
  await expect((await openOnDay(1)).getByText(failure)).toBeVisible({ timeout: 20_000 });
  await app.restart();
  await expect((await openOnDay(1)).getByText(failure)).toBeVisible();

  const page = await openOnDay(2);
  await expect.poll(count, { timeout: 20_000 }).toBe(2);
  await expect(button(page, 'Open Backup')).toBeHidden();
  await page.goto('/backup');
  await expect(page.getByText('The last backup')).toBeHidden();
  await page.getByRole('checkbox', { name: 'Back up by itself once a day' }).click();
  await expect(page.getByRole('checkbox')).not.toBeChecked();
  await expect((await openOnDay(6)).getByText(/^No backup since/)).toBeVisible();
});

test('the passphrase changes in a step of its own, and a restore counts the jobs lost and asks before it is left', async ({
  openApp,
}) => {
  const { app, job, code } = await openShop(openApp);
  const { page } = app;
  await backUp(page);
  await button(page, 'Change passphrase').click();
  for (const label of ['Passphrase', 'Passphrase again']) await field(page, label).fill('a newer passphrase');
  await button(page, 'Change and back up').click();
  await expect.poll(() => readdirSync(join(app.backend.dataDir, 'backups'))).toHaveLength(2);
  await deleteJob(page, job);
  await backUp(page);

  await findBackups(page, code);
  await page.getByRole('radio').nth(1).click();
  await startRestore(page);
  await expect(page.getByText('Cannot decrypt', { exact: true })).toBeVisible();
  await startRestore(page, 'a newer passphrase');
  await confirmRestore(page);
  expect((await survey(page, job)).photos).toEqual(PHOTOS.map(digest));

  await page.goto('/backup');
  await findBackups(page, code);
  await button(page, 'Restore').waitFor();
  await page.context().setOffline(true);
  await startRestore(page, 'a newer passphrase');
  await expect(page.getByText('Needs internet')).toBeVisible();
  await button(page, 'Go back').click();
  await expect(page.getByRole('dialog')).toContainText('Stop the restore?');
  await button(page, 'Keep restoring').click();
  await button(page, 'Go back').click();
  await button(page, 'Keep restoring').waitFor();
  await page.context().setOffline(false);
  await expect(page.getByText('1 job on this phone is not in this backup, and will be lost.')).toBeVisible();
  await expect(page.getByText('Stop the restore?')).toHaveCount(0);
});
