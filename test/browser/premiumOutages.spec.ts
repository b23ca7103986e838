import { expect, test } from './support/fixtures';
import { button, buyPremium, freeShopOf, heading, payByQr } from './support/premium';

const DAY = 864e5;
const qr = (page) => page.getByRole('img', { name: 'UPI QR code' });

/** The phone stays online while its server is down. Gives the way to bring the server back. */
async function takeDown({ page, backend }) {
  await page.context().route(`${backend.url}/**`, (route) => route.abort());
  return () => page.context().unroute(`${backend.url}/**`);
}

test('the prices come by themselves when the server returns, and a hung call can be cancelled', async ({ openApp }) => {
  const app = await openApp({ seedFile: await freeShopOf(1) });
  const { page } = app;
  const bringBack = await takeDown(app);
  await page.goto('/premium');
  await expect(page.getByText('Needs internet')).toBeVisible();
  await bringBack();

  await page.context().route('**/payments', () => {});
  await button(page, 'Pay by QR').click();
  await button(page, 'Cancel').click();
  await expect(button(page, 'Pay by QR')).toBeEnabled({ timeout: 10_000 });
});

test('a pending payment says that it cannot be checked, and then counts on the dashboard', async ({ openApp }) => {
  const app = await openApp({ seedFile: await freeShopOf(45) });
  const { page } = app;
  await page.goto('/premium');
  const txnId = await payByQr(page);
  const bringBack = await takeDown(app);
  await page.reload();
  await expect(page.getByText('This payment cannot be checked just now')).toBeVisible();

  await page.goto('/');
  await expect(page.getByText('5 free job cards left.')).toBeVisible();
  await app.backend.settle(txnId);
  await bringBack();
  await expect(page.getByText('5 free job cards left.')).toBeHidden({ timeout: 40_000 });
});

test('a QR shows its amount and can be put away, and money that comes late still counts', async ({ openApp }) => {
  const { page, backend } = await openApp({ seedFile: await freeShopOf(1) });
  await page.goto('/premium');
  const txnId = await payByQr(page, 'Yearly');
  await expect(page.getByText('₹799.00', { exact: true })).toHaveCount(2);
  await button(page, 'Put away').click();
  await button(page, 'Put it away').click();
  await expect(qr(page)).toBeHidden();

  await backend.settle(txnId);
  await page.reload();
  await expect(heading(page, 'Premium active')).toBeVisible();
  await expect(page.getByText(/^Bank reference: \d{12}$/)).toBeVisible();

  await backend.settle(await payByQr(page));
  await expect(heading(page, 'Payment successful')).toHaveCount(2);
  await expect(page.getByText(/^Yearly plan, until/)).toBeVisible();
});

test('under Lifetime, an abandoned QR is no longer offered', async ({ openApp }) => {
  const { page, backend } = await openApp({ seedFile: await freeShopOf(1) });
  await page.goto('/premium');
  const lifetime = await payByQr(page, 'Lifetime');
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await button(page, 'Pay by QR').click();
  await button(page, 'Pay').click();
  await expect(heading(page, 'Payment pending')).toHaveCount(2);
  await backend.settle(lifetime);
  await expect(page.getByText('Lifetime plan.')).toBeVisible();
  await expect(qr(page).or(heading(page, 'Payment pending')).or(button(page, 'Pay by QR'))).toHaveCount(0);
});

test('a plan that does not renew warns on the dashboard in its last week', async ({ openApp }) => {
  const { page, backend } = await openApp({ seedFile: await freeShopOf(1) });
  await page.goto('/premium');
  await backend.settle(await payByQr(page), 'paid', new Date(Date.now() - 26 * DAY));
  await expect(heading(page, 'Premium active')).toBeVisible();
  await page.goto('/');
  await expect(page.getByText(/^Premium ends on .* and does not renew by itself/)).toBeVisible();
  await button(page, 'Renew').click();
  await expect(heading(page, 'Add to the time left')).toBeVisible();
});

test('a late AutoPay renewal never reads as ended, and no second mandate is sold unasked', async ({ openApp }) => {
  const { page, backend } = await openApp({ seedFile: await freeShopOf(1), serverEnv: { AUTOPAY: 'true' } });
  await page.goto('/premium');
  const txnId = await payByQr(page);
  await backend.settle(txnId, 'paid', new Date(Date.now() - 40 * DAY));
  await expect(heading(page, 'AutoPay renewal not confirmed yet')).toBeVisible();
  await expect(page.getByText('Premium ended')).toHaveCount(0);

  await button(page, 'Pay by QR').click();
  await expect(page.getByRole('dialog')).toContainText('Your AutoPay goes on as well');
  await button(page, 'Not now').click();
  await backend.settle(txnId);
  await page.reload();
  await expect(heading(page, 'Premium active')).toBeVisible();
  await expect(page.getByText('AutoPay is on.')).toBeVisible();
});

test('a clock set ahead is named, and once it is put right the shop works offline', async ({ openApp }) => {
  const app = await openApp({ seedFile: await freeShopOf(50) });
  const { page } = app;
  await buyPremium(app);
  await page.clock.setSystemTime(Date.now() + 800 * DAY);
  await page.goto('/premium');
  await expect(heading(page, 'Check this phone’s date')).toBeVisible();

  await takeDown(app);
  await page.clock.setSystemTime(Date.now());
  await page.goto('/');
  await button(page, 'New job').click();
  await expect(page.getByRole('textbox', { name: 'Phone' })).toBeVisible();
});
