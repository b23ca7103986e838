import { updateShop } from '../../packages/records/src';
import { checklistWith } from '../../packages/rules/test/support/samples';

import { expect, test } from './support/fixtures';
import { catchPrints, printFromApp, printToPdf } from './support/printedCard';
import { seedShop } from './support/seedShop';

async function openJob(openApp) {
  const seedFile = await seedShop(test.info().outputPath('seed.db'), {
    jobs: [{ name: 'राम <b>Kumar</b>', checklist: checklistWith({ 2: { state: 'faulty' } }) }],
    more: (database) => updateShop(database, { address: 'Karol Bagh', terms: 'Terms written after the intake.' }),
  });
  const app = await openApp({ seedFile, prepare: (context) => context.addInitScript(catchPrints) });
  await app.page.getByText('JOB-00001').click();
  return app;
}

test('check 6: Print hands the print dialog an A5 card with all its parts', async ({ openApp }) => {
  const { page } = await openJob(openApp);
  const { html, tabTitle, fonts } = await printFromApp(page);
  const card = await printToPdf(page.context(), html);

  expect({ tabTitle, fonts }).toEqual({ tabTitle: 'JOB-00001', fonts: ['loaded', 'loaded'] });
  expect(card).toMatchObject({ paper: 'A5', codes: { QRCode: 'JOB-00001', Code128: 'JOB-00001' } });
  expect(card.pages).toHaveLength(1);
  for (const part of [
    ...['Sharma Mobile Care', 'Karol Bagh', '98123 45678', 'राम <b>Kumar</b>', 'Apple iPhone 12', '3. Touch Faulty'],
    ...['₹2,000.00', '₹500.00', '₹1,500.00', 'Bring this card to collect your device.', 'Customer’s signature'],
  ]) {
    expect(card.text).toContain(part);
  }
});

test('Share PDF gives the same card, and a reprint has the new balance', async ({ openApp }) => {
  const { page } = await openJob(openApp);
  const printed = await printFromApp(page);
  expect(await printFromApp(page, 'Share PDF')).toEqual(printed);

  await page.getByRole('button', { name: 'Add payment' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('700');
  await page.getByRole('button', { name: 'Save payment' }).click();
  await expect(page.getByRole('group', { name: 'Balance ₹800.00', exact: true })).toBeVisible();

  const card = await printToPdf(page.context(), (await printFromApp(page)).html);
  expect(card.text).toContain('PAID LATER ₹700.00 BALANCE ₹800.00');
  await expect(page.locator('iframe')).toHaveCount(1);
});

test('the first card ever prints with no network and the host stopped', async ({ openApp }) => {
  const app = await openJob(openApp);
  await app.page.evaluate(() => navigator.serviceWorker.ready.then(() => undefined));
  await app.host.close();
  const page = await app.restart('/jobs/job1');
  await page.context().setOffline(true);

  expect((await printFromApp(page)).fonts).toEqual(['loaded', 'loaded']);
});

test('the card has its fonts with no network and the host stopped', async ({ openShop }) => {
  const { app } = await openShop({ jobs: [{}] }, { prepare: (context) => context.addInitScript(catchPrints) });
  await app.page.evaluate(() => navigator.serviceWorker.ready.then(() => undefined));
  await app.host.close();
  const page = await app.restart('/jobs/job1');
  await page.context().setOffline(true);
  expect((await printFromApp(page)).fonts).toEqual(['loaded', 'loaded']);
});
