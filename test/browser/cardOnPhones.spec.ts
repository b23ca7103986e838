// What a phone's print view does differently, tried in Chromium.
import { spawnSync } from 'node:child_process';

import { checklistWith, sampleJob, sampleShop } from '../../packages/rules/test/support/samples';

import { expect, test } from './support/fixtures';
import { cardHtml, printToPdf } from './support/printedCard';

const SCRIPTS = [
  { script: 'Tamil', language: 'ta', customerName: 'கமல்' },
  { script: 'Gurmukhi', language: 'pa', customerName: 'ਅਮਨ' },
];

for (const { script, language, customerName } of SCRIPTS) {
  test(`a ${script} name is drawn in the system’s font, and not as boxes`, async ({ context }) => {
    const listed = spawnSync('fc-list', [`:lang=${language}`, '--format=%{postscriptname}\n'], { encoding: 'utf8' });
    test.skip(!listed.stdout, `This system lists no ${script} font`);

    // The PDF names a font only where it is not emboldened, as it is in the name.
    const job = sampleJob({ customerName, problem: customerName });
    const card = await printToPdf(context, cardHtml(job, sampleShop()));

    expect(listed.stdout.split('\n').filter((font) => card.fonts.includes(font))).not.toEqual([]);
    expect(card.text.replace(/ /g, '')).toContain(customerName);
    expect(card.pages).toHaveLength(1);
  });
}

// WebKit prints a CSS pixel as 0.8 pt (PrintContext's minimumShrinkFactor), and Chromium as 0.75 pt.
const IOS_SCALE = 0.8 / 0.75;

test('an ordinary card is still one page, with both codes, at the size that iOS prints it', async ({ context }) => {
  const job = sampleJob({
    checklist: checklistWith({ 1: { state: 'faulty', note: 'Cracked at the top left' } }),
    leftItems: ['sim', 'cover'],
  });
  const card = await printToPdf(context, cardHtml(job, sampleShop()), 'card', IOS_SCALE);

  expect(card.pages).toHaveLength(1);
  expect(card.codes).toEqual({ QRCode: job.jobNumber, Code128: job.jobNumber });
});
