import { type Page, test } from '@playwright/test';

import { writeSampleShop } from '../../../packages/sample/src';

import { expect } from './fixtures';
import type { RunningApp } from './launchApp';
import { Operator } from './Operator';

export const PASSPHRASE = 'मेरी dukaan 2027';

export const button = (page: Page, name: string) => new Operator(page).button(name);
export const heading = (page: Page, name: string) => new Operator(page).heading(name);
export const field = (page: Page, name: string) => new Operator(page).field(name);

export async function freeShopOf(jobs: number) {
  const file = test.info().outputPath('shop.db');
  await writeSampleShop(file, { jobs, seed: 3, premium: false });
  return file;
}

/** Presses Pay by QR on the open paywall, and gives the txnId. */
export async function payByQr(page: Page, plan = 'Monthly') {
  await page.getByRole('radio', { name: plan }).click();
  const started = page.waitForResponse((response) => response.url().endsWith('/payments') && response.status() === 201);
  await button(page, 'Pay by QR').click();
  const { txnId } = await (await started).json();
  await expect(page.getByText(txnId)).toBeVisible();
  return txnId;
}

/** Buys a year, and gives the recovery code as the screen shows it. */
export async function buyPremium({ page, backend }: RunningApp) {
  await page.goto('/premium');
  await backend.settle(await payByQr(page, 'Yearly'));
  await expect(heading(page, 'Premium active')).toBeVisible();
  return page.getByText(/^(\w{4}-){6}\w{4}$/).innerText();
}

/** The passphrase is asked for only until the phone has a key. */
export async function startBackup(page: Page) {
  await button(page, 'Back up now').waitFor();
  if (await field(page, 'Passphrase again').isVisible()) {
    for (const label of ['Passphrase', 'Passphrase again']) await field(page, label).fill(PASSPHRASE);
  }
  await button(page, 'Back up now').click();
}

export async function backUp(page: Page) {
  await page.goto('/backup');
  await startBackup(page);
  await expect(page.getByText('Backup complete', { exact: true })).toBeVisible({ timeout: 120_000 });
}

export async function findBackups(page: Page, code: string) {
  await button(page, 'Restore a backup').click();
  await field(page, 'Recovery code').fill(code);
  await button(page, 'Find backups').click();
}

export async function startRestore(page: Page, passphrase = PASSPHRASE) {
  await field(page, 'Passphrase').fill(passphrase);
  await button(page, 'Restore').click();
}

export async function confirmRestore(page: Page, lastNumber = '') {
  await field(page, 'Last number given out since').fill(lastNumber);
  await button(page, 'Replace and restore').click();
  await button(page, 'OK').click({ timeout: 150_000 });
  await expect(button(page, 'New job')).toBeVisible();
}
