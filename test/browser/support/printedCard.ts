import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { type BrowserContext, type Page, test } from '@playwright/test';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

import { type Job, jobCardHtml, type ShopDetails } from '../../../packages/rules/src';

// Left alone, the decoder would fetch itself from a CDN.
prepareZXingModule({
  overrides: { wasmBinary: readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm')) },
});

const fontUrl = (weight) =>
  `data:font/ttf;base64,${readFileSync(require.resolve(`@parchi/widgets/fonts/NotoSans_${weight}.ttf`), 'base64')}`;

export const cardHtml = (job: Job, shop: ShopDetails) =>
  jobCardHtml(job, shop, { regular: fontUrl('400Regular'), semiBold: fontUrl('600SemiBold') });

const poppler = (tool, ...args) => execFileSync(tool, args, { encoding: 'utf8' });

/** Prints a page to PDF as a print dialog would, and reads the file back with Poppler. */
export async function printToPdf(context: BrowserContext, html: string, name = 'card', scale = 1) {
  const path = test.info().outputPath(name, 'card.pdf');
  const page = await context.newPage();
  // A browser's card names its fonts by address, which only a page of the app's origin may load.
  const appOrigin = /url\((http:\/\/[^/]+)/.exec(html)?.[1];
  if (appOrigin) await page.goto(`${appOrigin}/metadata.json`);
  await page.setContent(html);
  await page.evaluate(() => document.fonts.ready.then(() => undefined));
  await page.pdf({ path, preferCSSPageSize: true, scale });
  await page.close();

  const folder = dirname(path);
  poppler('pdftoppm', '-r', '150', '-png', path, join(folder, 'page'));
  const pictures = readdirSync(folder).filter((file) => file.endsWith('.png'));
  const firstPicture = join(folder, pictures.sort()[0]);
  const info = poppler('pdfinfo', path);
  const pages = poppler('pdftotext', '-raw', path, '-').split('\f').slice(0, -1);
  const boxes = poppler('pdftotext', '-bbox', path, '-').matchAll(/xMin="(.+?)".*xMax="(.+?)"/g);
  const edges = [...boxes].flatMap(([, left, right]) => [Number(left), Number(right)]);
  const codes = await readBarcodes(readFileSync(firstPicture), { formats: ['QRCode', 'Code128'] });
  return {
    path,
    firstPicture,
    title: /Title: +(.*)/.exec(info)?.[1],
    paper: /Page size:.*\((.*)\)/.exec(info)?.[1],
    pages,
    text: pages.join(' ').replace(/\s+/g, ' '),
    textEdges: { left: Math.min(...edges), right: Math.max(...edges) },
    fonts: [...new Set(poppler('pdffonts', path).match(/(?<=^\w+\+)\S+/gm))].sort(),
    codes: Object.fromEntries(codes.map(({ format, text }) => [format, text])),
    /** Where each code lies in the first picture. */
    corners: Object.fromEntries(codes.map(({ format, position }) => [format, position])),
  };
}

/** An init script. A headless browser has no print dialog, so this keeps what one would have been given. */
export function catchPrints() {
  window.print = () =>
    (top.prints ??= []).push({
      html: `<!doctype html>${document.documentElement.outerHTML}`,
      tabTitle: top.document.title,
      fonts: [...document.fonts].map(({ status }) => status),
    });
}

/** Taps a button of the job on screen, and gives what it handed to the print dialog. */
export async function printFromApp(page: Page, button = 'Print') {
  await page.getByRole('button', { name: button, exact: true }).click();
  return (await page.waitForFunction(() => window.prints?.pop())).jsonValue();
}
