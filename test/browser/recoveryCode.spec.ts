import { createRecoveryCode, formatRecoveryCode } from '@parchi/backend';

import { expect, test } from './support/fixtures';
import { button, buyPremium, findBackups, freeShopOf, heading, payByQr } from './support/premium';

const newCode = () => formatRecoveryCode(createRecoveryCode((bytes) => crypto.getRandomValues(bytes)));
const accountOf = async ({ url }, code) => (await fetch(`${url}/accounts/${code}`)).json();
const codeOnScreen = (page) => page.getByText(/^(\w{4}-){6}\w{4}$/);
const changeTo = (page, code) => button(page, `Change to code …${code.slice(-4)}`).click();

/** A code from another phone, whose month was paid at `paidAt` or is still pending. */
async function otherCode(backend, paidAt = null) {
  const recoveryCode = newCode();
  const body = JSON.stringify({ plan: 'monthly', recoveryCode });
  const headers = { 'Content-Type': 'application/json' };
  const { txnId } = await (await fetch(`${backend.url}/payments`, { method: 'POST', headers, body })).json();
  if (paidAt) await backend.settle(txnId, 'paid', paidAt);
  return recoveryCode;
}

async function lookUp(page, code) {
  await page.goto('/backup');
  await findBackups(page, code);
}

test('looking changes nothing, and a change of code is asked first and can be undone offline', async ({ openApp }) => {
  const app = await openApp({ seedFile: await freeShopOf(1) });
  const { page, backend } = app;
  const [own, other] = [await buyPremium(app), await otherCode(backend, new Date())];
  await lookUp(page, other);
  await button(page, 'Use this code on this phone').click();
  await expect(page.getByRole('dialog')).toContainText(`Keep …${own.slice(-4)} unless you are sure`);
  await button(page, `Keep code …${own.slice(-4)}`).click();
  await page.goto('/premium');
  await expect(codeOnScreen(page)).toHaveText(own);

  await lookUp(page, other);
  await button(page, 'Use this code on this phone').click();
  await changeTo(page, other);
  await expect(page.getByText('Premium is active on this phone.')).toBeVisible();
  await page.context().route(`${backend.url}/**`, (route) => route.abort());
  await page.goto('/premium');
  await expect(codeOnScreen(page)).toHaveText(other);
  await button(page, 'Change back').click();
  await changeTo(page, own);
  await expect(codeOnScreen(page)).toHaveText(own);
  await expect(page.getByText(/^Yearly plan, until/)).toBeVisible();

  await button(page, 'Forget').click();
  await button(page, 'Forget it').click();
  await expect(button(page, 'Change back')).toBeHidden();
});

test('a pending payment moves only with a change of code, and back with its undoing', async ({ openApp }) => {
  const { page, backend } = await openApp({ seedFile: await freeShopOf(1) });
  await page.goto('/premium');
  await payByQr(page);
  const [own, other] = [await codeOnScreen(page).innerText(), await otherCode(backend, new Date())];
  const pending = () => Promise.all([own, other].map(async (code) => (await accountOf(backend, code)).pending));
  await lookUp(page, other);
  await button(page, 'Use this code on this phone').click();
  await expect(page.getByRole('dialog')).toContainText('The payment that you began on this phone moves');
  expect(await pending()).toEqual([true, false]);
  await changeTo(page, other);
  await expect.poll(pending).toEqual([false, true]);

  await page.goto('/premium');
  await button(page, 'Change back').click();
  await changeTo(page, own);
  await expect.poll(pending).toEqual([true, false]);
  await expect(heading(page, 'Free plan')).toBeVisible();
});

test('a lookup tells of an unknown code, a pending payment and an ended plan, each with a way on', async ({
  openApp,
}) => {
  const { page, backend } = await openApp({ seedFile: await freeShopOf(1) });
  await lookUp(page, newCode());
  await expect(page.getByText('If you have written down another, try that one.')).toBeVisible();

  await lookUp(page, await otherCode(backend));
  await expect(page.getByText('A payment is pending.')).toBeVisible();
  await button(page, 'Use this code on this phone').click();
  await button(page, 'See plans').click();
  await expect(page.getByText('A payment that was begun on another phone is pending.')).toBeVisible();
  await button(page, 'Go back').click();
  await button(page, 'Enter another code').click();
  await page.getByRole('textbox').fill(await otherCode(backend, new Date('2024-01-10T12:00')));
  await button(page, 'Find backups').click();
  await expect(page.getByText('The plan ended on 10 Feb 2024.')).toBeVisible();
  await button(page, 'Use this code on this phone').click();
  await button(page, 'See plans').click();
  await expect(heading(page, 'Premium ended on 10 Feb 2024')).toBeVisible();
});
