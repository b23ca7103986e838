import type { Page } from '@playwright/test';
import axe from 'axe-core';

import hindi from '../../packages/rules/src/i18n/hindi.json';

import { expect, test } from './support/fixtures';
import { tour, TOUR_SHOP } from './support/tour';

/** Doubles every font size but the icons', as a phone's text size setting does. */
function doubleText() {
  const doubled = new WeakSet();
  const double = (style: CSSStyleDeclaration) => {
    const sizes = ['fontSize', 'lineHeight'].filter((size) => style[size].endsWith('px'));
    if (doubled.has(style)) return;
    doubled.add(style);
    for (const size of sizes) style[size] = `${2 * parseFloat(style[size])}px`;
  };
  new MutationObserver(() => {
    for (const sheet of document.styleSheets)
      for (const rule of sheet.cssRules) if ('style' in rule) double(rule.style);
    for (const element of document.querySelectorAll<HTMLElement>('[style*="font-size"]:not([aria-hidden])')) {
      double(element.style);
    }
  }).observe(document, { subtree: true, childList: true });
}

async function seriousViolations(page: Page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run());
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

/** Controls that are too small for a thumb, and controls and text that run off the side of the screen. */
const misfits = (page: Page) =>
  page.evaluate(() => {
    const scrollsSideways = (element: Element | null): boolean =>
      element !== null && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
    return [...document.querySelectorAll<HTMLElement>('[role=button], [role=radio], [role=tab], [dir=auto]')]
      .filter((element) => element.checkVisibility({ opacityProperty: true }) && !element.closest('[aria-hidden=true]'))
      .filter((element) => {
        const { left, right, width, height } = element.getBoundingClientRect();
        const runsOff = (left < -1 || right > innerWidth + 1) && !scrollsSideways(element);
        return runsOff || (['button', 'radio', 'tab'].includes(element.role) && Math.min(width, height) < 47.5);
      })
      .map((element) => element.ariaLabel ?? element.textContent);
  });

/** Texts and names that are still a message's English, or hold an English date. A template is the customer's. */
async function englishLeft(page: Page) {
  const texts = await page.evaluate(() =>
    [...document.querySelectorAll<HTMLElement>('[dir=auto]:not(textarea), [aria-label]')].map(
      (element) => element.ariaLabel ?? element.textContent,
    ),
  );
  const isDate = (text) => /\d (Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec) \d|\d [ap]m\b|[०-९]/.test(text);
  return texts.filter((text) => text !== 'English' && ((hindi[text] ?? text) !== text || isDate(text)));
}

const LAYOUTS = {
  'a 360 × 740 phone': { viewport: { width: 360, height: 740 }, audited: true },
  'a phone 320 wide': { viewport: { width: 320, height: 640 } },
  '200% text': { viewport: { width: 360, height: 740 }, largeText: true },
  'a laptop': { viewport: { width: 1280, height: 720 } },
  'Hindi at 320 wide': { viewport: { width: 320, height: 640 }, inHindi: true },
  'Hindi at 200% text': { viewport: { width: 360, height: 740 }, largeText: true, inHindi: true },
};

for (const [layout, { viewport, audited, largeText, inHindi }] of Object.entries(LAYOUTS)) {
  test(`every screen fits ${layout}${audited ? ', and axe finds nothing serious' : ''}`, async ({
    openShop,
    openApp,
  }, info) => {
    test.slow();
    const options = {
      browser: { viewport },
      prepare: async (context) => largeText && context.addInitScript(doubleText),
    };
    const inspect = async (page: Page, name: string) => {
      await expect
        .configure({ soft: true, timeout: 3000 })
        .poll(() => misfits(page), name)
        .toEqual([]);
      await page.screenshot({ path: info.outputPath(`${name}.png`) });
      if (inHindi) expect.soft(await englishLeft(page), name).toEqual([]);
      if (audited) expect.soft(await seriousViolations(page), name).toEqual([]);
    };

    const { page: setup } = await openApp(options);
    await setup.getByRole('button', { name: inHindi ? 'हिन्दी' : 'English' }).click();
    await inspect(setup, 'setup');
    const shop = await openShop(TOUR_SHOP, options);
    if (inHindi) await shop.changeLanguage('hi');
    await tour(shop, (name) => inspect(shop.page, name));
  });
}
