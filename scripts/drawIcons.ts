// Draws the app's icons into apps/mobile/assets: npx tsx scripts/drawIcons.ts
import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { findBrowser } from './lib/findPrograms.cjs';

const PRIMARY = '#18435A';

/** A job slip with a torn foot, a tick and two lines of writing cut out of it, on a 100 × 100 canvas. */
const slip = `
  <mask id="slip">
    <path fill="white" d="M26 20a4 4 0 0 1 4-4h40a4 4 0 0 1 4 4v64l-6-5-6 5-6-5-6 5-6-5-6 5-6-5-6 5z" />
    <g fill="none" stroke="black" stroke-linecap="round" stroke-linejoin="round">
      <path stroke-width="6" d="M39 36l8 8 15-16" />
      <path stroke-width="4" d="M36 57h28M36 67h17" />
    </g>
  </mask>
  <rect width="100" height="100" fill="white" mask="url(#slip)" />`;

const icons = [
  { name: 'icon', size: 1024, scale: 1, ground: `<rect width="100" height="100" fill="${PRIMARY}" />` },
  // Android may crop an adaptive icon to a circle of 61% of its width.
  { name: 'adaptive-icon', size: 1024, scale: 0.66, ground: '' },
  { name: 'favicon', size: 96, scale: 1.15, ground: `<rect width="100" height="100" rx="20" fill="${PRIMARY}" />` },
];

async function drawIcons() {
  const browser = await chromium.launch({ executablePath: findBrowser() });
  for (const { name, size, scale, ground } of icons) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<svg viewBox="0 0 100 100" style="position: fixed; inset: 0">
      ${ground}<g transform-origin="50 50" transform="scale(${scale})">${slip}</g></svg>`);
    await page.screenshot({ path: join(__dirname, `../apps/mobile/assets/${name}.png`), omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
