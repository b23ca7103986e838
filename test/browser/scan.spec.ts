import { readFileSync } from 'node:fs';

import { saveJob, updateShop } from '../../packages/records/src';
import { intakeOf } from '../../packages/records/test/support/testShop';
import { barcode, qrCode } from '../../packages/rules/src/jobCard/codes';

import { cameraIsOn, fakeCamera, watchCamera } from './support/fakeCamera';
import { expect, test } from './support/fixtures';
import { catchPrints, printFromApp, printToPdf } from './support/printedCard';
import { seedShop } from './support/seedShop';

const NO_SUCH_JOB = 'No job with this number on this phone.';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const enlarged = (code, zoom) => `<div style="zoom: ${zoom}; margin: 6px 30px">${code.source}</div>`;

/** Two jobs under the prefix JOB, and a third after it has changed. */
async function openShop(openApp, browser) {
  const seedFile = await seedShop(test.info().outputPath('seed.db'), {
    jobs: [{}, {}],
    async more(database) {
      await updateShop(database, { jobPrefix: 'MOBICARE' });
      await saveJob(database, intakeOf('job3'));
    },
  });
  const prepare = (context) => Promise.all([context.addInitScript(catchPrints), context.addInitScript(watchCamera)]);
  return openApp({ seedFile, browser, prepare });
}

async function openShopShowing(openApp, html) {
  const camera = fakeCamera();
  const app = await openShop(openApp, camera.browser);
  await camera.show(app.page.context(), html);
  return app;
}

/** One code of the printed page with a little around it, a touch askew and blurred, as in a hand. */
function closeUp(card, format) {
  const { topLeft, bottomRight } = card.corners[format];
  const size = `width: ${bottomRight.x - topLeft.x + 50}px; height: ${bottomRight.y - topLeft.y + 50}px`;
  const picture = `url(data:image/png;base64,${readFileSync(card.firstPicture, 'base64')})`;
  return `<div style="${size}; margin: 120px auto; background: ${picture} ${25 - topLeft.x}px ${25 - topLeft.y}px;
    transform: rotate(3deg) scale(1.4); filter: blur(0.4px)"></div>`;
}

for (const format of ['QRCode', 'Code128']) {
  for (const jobNumber of ['JOB-00002', 'MOBICARE-00003']) {
    test(`check 7: the ${format} printed on ${jobNumber} opens that job, once`, async ({ openApp }) => {
      const camera = fakeCamera();
      const { page } = await openShop(openApp, camera.browser);
      await page.getByText(jobNumber).click();
      const card = await printToPdf(page.context(), (await printFromApp(page)).html);
      await camera.show(page.context(), closeUp(card, format));
      await button(page, 'Go back').click();

      await button(page, 'Scan').click();
      await expect(heading(page, jobNumber)).toBeVisible();
      await expect.poll(() => cameraIsOn(page)).toBe(false);
      await button(page, 'Go back').click();
      await expect(button(page, 'New job')).toBeVisible();
      await expect(heading(page, jobNumber)).toHaveCount(0);
    });
  }
}

test('with both codes in view and no network, the job opens once', async ({ openApp }) => {
  const app = await openShopShowing(openApp, enlarged(qrCode('JOB-00001'), 2) + enlarged(barcode('JOB-00001'), 2));
  await app.page.evaluate(() => navigator.serviceWorker.ready.then(() => undefined));
  await app.host.close();
  const page = await app.restart();
  await page.context().setOffline(true);

  await button(page, 'Scan').click();
  await expect(heading(page, 'JOB-00001')).toBeVisible();
  await button(page, 'Go back').click();
  await expect(button(page, 'New job')).toBeVisible();
});

for (const code of ['JOB-00009', 'MOBICARE-00001', '2', 'upi://pay?pa=shop@bank']) {
  test(`the code ${code} opens nothing, and says so`, async ({ openApp }) => {
    const { page } = await openShopShowing(openApp, enlarged(qrCode(code), 3));
    await button(page, 'Scan').click();

    await expect(page.getByText(NO_SUCH_JOB)).toBeVisible();
    await button(page, 'Torch').click();
    await expect(button(page, 'Torch off')).toBeVisible();
    await button(page, 'Close').click();
    await expect.poll(() => cameraIsOn(page)).toBe(false);
  });
}

test('a refused camera is explained, and the number can be typed', async ({ openApp }) => {
  const { page } = await openShop(openApp, {
    args: ['--use-fake-device-for-media-stream', '--deny-permission-prompts'],
  });
  await button(page, 'Scan').click();
  await expect(page.getByText(/camera is not available.*Allow the camera/)).toBeVisible();

  const field = page.getByRole('textbox', { name: 'Job number' });
  await button(page, 'Open job').click();
  await expect(page.getByText('Type the number on the card, such as 42.')).toBeVisible();
  await field.fill('9');
  await field.press('Enter');
  await expect(page.getByText(NO_SUCH_JOB)).toBeVisible();
  await field.fill('job 2');
  await expect(page.getByText(NO_SUCH_JOB)).toBeHidden();
  await button(page, 'Open job').click();
  await expect(heading(page, 'JOB-00002')).toBeVisible();
});

test('a camera allowed in the settings starts on coming back', async ({ openApp }) => {
  const camera = fakeCamera();
  const { page } = await openShop(openApp, { args: [...camera.browser.args, '--deny-permission-prompts'] });
  await camera.show(page.context(), enlarged(qrCode('JOB-00001'), 3));
  await button(page, 'Scan').click();
  await expect(page.getByText(/camera is not available/)).toBeVisible();

  await page.context().grantPermissions(['camera']);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(heading(page, 'JOB-00001')).toBeVisible();
});

test.describe('Scan IMEI', () => {
  const [IMEI_1, IMEI_2, PRODUCT, SERIAL] = ['490154203237518', '356938035643809', '8806090123456', 'R58N12ABCDE'];
  const boxLabel = (rows) =>
    Object.entries(rows)
      .map(([name, code]) => `<div style="margin: 14px 60px 0">${name}: ${code}</div>${enlarged(barcode(code), 1.6)}`)
      .join('');

  async function scanIntoIntake(openApp, label) {
    const { page } = await openShopShowing(openApp, boxLabel(label));
    await button(page, 'New job').click();
    await page.getByRole('tab', { name: 'Device' }).click();
    await button(page, 'Scan IMEI').click();
    return page;
  }

  for (const label of [
    { EAN: PRODUCT, 'S/N': SERIAL, IMEI1: IMEI_1, IMEI2: IMEI_2 },
    { IMEI1: IMEI_1, IMEI2: IMEI_2, 'S/N': SERIAL, EAN: PRODUCT },
  ]) {
    test(`takes both IMEIs from a box labelled ${Object.keys(label).join(', ')}`, async ({ openApp }) => {
      const page = await scanIntoIntake(openApp, label);

      await expect(page.getByRole('textbox', { name: 'IMEI', exact: true })).toHaveValue(IMEI_1);
      await expect(page.getByRole('textbox', { name: 'Second IMEI' })).toHaveValue(IMEI_2);
      await expect(page.getByText('Valid IMEI')).toBeVisible();
      await expect.poll(() => cameraIsOn(page)).toBe(false);
    });
  }

  test('takes nothing from serial and product codes, and lets it be typed', async ({ openApp }) => {
    const page = await scanIntoIntake(openApp, { EAN: PRODUCT, 'S/N': SERIAL });

    await expect(page.getByText(/not the IMEI/)).toBeVisible();
    await button(page, 'Type it instead').click();
    await expect(page.getByRole('textbox', { name: 'IMEI', exact: true })).toBeFocused();
    await expect(page.getByRole('textbox', { name: 'IMEI', exact: true })).toHaveValue('');
  });
});
