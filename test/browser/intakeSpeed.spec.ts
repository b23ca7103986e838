import type { Locator } from '@playwright/test';

import { expect, test } from './support/fixtures';
import type { Operator } from './support/Operator';

/** What an open keyboard leaves of a small phone. */
const KEYBOARD_UP = { browser: { viewport: { width: 360, height: 440 } } };
const IMEI = '490154203237518';

/** Playwright would scroll to a control, which the operator must never have to do. */
async function tapInView(...controls: Locator[]) {
  for (const control of controls) {
    await expect(control).toBeInViewport({ ratio: 0.99 });
    await control.click();
  }
}

async function typeInView(shop: Operator, label: string, keys: string) {
  await expect(shop.field(label)).toBeFocused();
  await expect(shop.field(label)).toBeInViewport({ ratio: 0.99 });
  await shop.page.keyboard.type(keys);
}

async function findRavi(shop: Operator) {
  await tapInView(shop.button('New job'));
  await typeInView(shop, 'Phone', '3210');
  await tapInView(shop.button(/^Ravi Kumar/));
  await expect(shop.text(/^Last repair/)).toBeInViewport();
}

async function finishIntake(
  shop: Operator,
  device: string,
  estimate = () => typeInView(shop, 'Estimated cost', '2000'),
) {
  await tapInView(shop.button('Broken screen'));
  await estimate();
  await tapInView(shop.button('Advance ₹500'));
  await expect(shop.button('UPI')).toBeInViewport({ ratio: 0.99 });
  await expect(shop.button(new RegExp(`^Change device: ${device}`))).toBeInViewport();
  await tapInView(
    shop.step('Checklist'),
    shop.check('Touch', 'Faulty'),
    shop.button('Rest OK'),
    shop.button('Save job'),
  );
  await shop.expectBalance('₹1,500.00');
  await expect(shop.heading(device)).toBeVisible();
  await expect(shop.entries('Payments')).toContainText(['Advance, Cash₹500.00']);
  for (const text of ['10 OK, 2 faulty', 'Display: Faulty', 'Touch: Faulty'])
    await expect(shop.text(text)).toBeVisible();
}

const ravisShop = (problem: string) => ({
  sampleJobs: 199,
  jobs: [{ problem, imei: IMEI, status: 'delivered' as const }],
});

test('a returning customer takes 16 touches', async ({ openShop }) => {
  const shop = await openShop(ravisShop('Battery drain'), KEYBOARD_UP);
  const touches = await shop.countTouches();
  await findRavi(shop);
  await finishIntake(shop, 'Apple iPhone 12');
  await expect(shop.heading('JOB-00201')).toBeVisible();
  await expect(shop.text(IMEI)).toBeHidden();
  expect(await touches()).toBe(16);
});

test('with the IMEI it takes 17', async ({ openShop }) => {
  const shop = await openShop(ravisShop('Battery drain'), KEYBOARD_UP);
  const touches = await shop.countTouches();
  await findRavi(shop);
  await tapInView(shop.button(/^Same IMEI/));
  await shop.text(/This device was here/).waitFor();
  await finishIntake(shop, 'Apple iPhone 12');
  await expect(shop.text(IMEI)).toBeVisible();
  expect(await touches()).toBe(17);
});

test('a repair that the shop has priced before takes 13', async ({ openShop }) => {
  const shop = await openShop(ravisShop('Broken screen'), KEYBOARD_UP);
  const touches = await shop.countTouches();
  await findRavi(shop);
  await finishIntake(shop, 'Apple iPhone 12', () => tapInView(shop.button('Last charged ₹2,000.00')));
  expect(await touches()).toBe(13);
});

test('a new customer takes 37 touches', async ({ openShop }) => {
  const shop = await openShop({ sampleJobs: 200 }, KEYBOARD_UP);
  const touches = await shop.countTouches();
  await tapInView(shop.button('New job'));
  await typeInView(shop, 'Phone', '9123456780\n');
  await typeInView(shop, 'Name', 'Asha Verma\n');
  await typeInView(shop, 'Model', 'm31');
  await tapInView(shop.button('Samsung Galaxy M31'));
  await expect(shop.field('IMEI')).toBeInViewport();
  await finishIntake(shop, 'Samsung Galaxy M31');
  await expect(shop.text('91234 56780')).toBeVisible();
  expect(await touches()).toBe(37);
});

test('in a short window a second problem can be tapped from the estimate, and the device unfolds', async ({
  openShop,
}) => {
  const shop = await openShop(ravisShop('Battery drain'), KEYBOARD_UP);
  await findRavi(shop);
  await expect(shop.field('Model')).toBeHidden();
  await tapInView(shop.button('Dead'), shop.button('Broken screen'), shop.button('No sound'));
  await expect(shop.field('Estimated cost')).toBeFocused();
  await expect(shop.field('Problem')).toHaveValue('Dead, Broken screen, No sound');

  await tapInView(shop.button('Change device: Apple iPhone 12 Ravi Kumar ₹1,500.00 due'));
  await expect(shop.field('Model')).toBeFocused();
  await expect(shop.button('Samsung')).toBeInViewport({ ratio: 0.99 });
  await shop.field('Model').fill('a54');
  await tapInView(shop.group('Suggestions').getByRole('button').first());
  await expect(shop.field('Problem')).toBeFocused();
  await expect(shop.button(/^Change device: .* A54/)).toBeInViewport();
});

test('a hardware keyboard does the whole intake', async ({ openShop }) => {
  const shop = await openShop();
  const { keyboard } = shop.page;
  await shop.tabTo(shop.button('New job'));
  await keyboard.press('Enter');
  await expect(shop.field('Phone')).toBeFocused();
  await keyboard.type('9123456780\nAsha Verma\n');
  await expect(shop.field('Model')).toBeFocused();
  await keyboard.type('m31');
  await shop.tabTo(shop.button('Samsung Galaxy M31'));
  await keyboard.press('Enter');
  await keyboard.type('No display\n2000\n500\n');
  await expect(shop.button('Next')).toBeFocused();
  await keyboard.press('Enter');
  await shop.tabTo(shop.check('Liquid check', 'Faulty'), 'Shift+Tab');
  await keyboard.press('Space');
  for (const button of ['Rest OK', 'Save job']) {
    await shop.tabTo(shop.button(button));
    await keyboard.press('Enter');
  }
  await shop.expectBalance('₹1,500.00');
  await expect(shop.text('Liquid check: Faulty')).toBeVisible();
  await expect(shop.text('No display')).toBeVisible();
});

test('each field brings up its own keyboard', async ({ openShop }) => {
  const shop = await openShop();
  await shop.startJob();
  await expect(shop.field('IMEI')).toHaveAttribute('inputmode', 'numeric');
  await shop.tap('Type a serial number');
  await expect(shop.field('IMEI')).toHaveAttribute('inputmode', 'text');
  await expect(shop.field('Advance')).toHaveAttribute('inputmode', 'decimal');
  await shop.tap('Back');
  await expect(shop.field('Phone')).toHaveAttribute('inputmode', 'tel');
});
