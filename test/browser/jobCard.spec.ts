import { execFileSync } from 'node:child_process';

import { test as base, expect } from '@playwright/test';

import { CARD_PAGE, checkLabel, MAX_AMOUNT, MAX_PREFIX_LENGTH, newShop, TEXT_LIMITS } from '../../packages/rules/src';
import {
  checklistWith,
  RECEIVED_AT,
  sampleJob,
  samplePayment,
  sampleShop,
} from '../../packages/rules/test/support/samples';

import { launchBrowser } from './support/launchBrowser';
import { cardHtml, printToPdf } from './support/printedCard';

const test = base.extend<{ print: (job?, shop?, name?) => ReturnType<typeof printToPdf> }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  print: async ({}, use) => {
    const problems = [];
    const context = await launchBrowser('', problems);
    await use((job, shop, name) => printToPdf(context, cardHtml(sampleJob(job), sampleShop(shop)), name));
    await context.close();
    expect(problems).toEqual([]);
  },
});

const termLines = (count) => Array.from({ length: count }, (_, index) => `Term ${index + 1} of the shop.`);
const expectAll = (text, pieces) => expect(pieces.filter((piece) => !text.includes(piece))).toEqual([]);

test('an ordinary job is one A5 page with all that a job card must show', async ({ print }) => {
  const card = await print();

  expect(card).toMatchObject({ paper: 'A5', title: 'JOB-00042', codes: { QRCode: 'JOB-00042', Code128: 'JOB-00042' } });
  expect(card.pages).toHaveLength(1);
  expectAll(card.text, [
    ...['Sharma Mobile Care', 'Shop 14, Gaffar Market, Karol Bagh New Delhi 110005', '98100 12345'],
    ...['JOB-00042', '6 Jan 2027, 3:45 pm', 'Asha Verma', '91234 56780', 'Samsung Galaxy M31', 'IMEI 490154203237518'],
    ...['Broken screen', '11 OK, 1 faulty', '3. Touch Faulty', 'Touch: dead strip at the top', '12. Liquid check OK'],
    ...checklistWith().map((item, index) => `${index + 1}. ${checkLabel(item)}`),
    ...['ESTIMATE ₹2,000.00', 'ADVANCE ₹500.00', 'BALANCE ₹1,500.00', 'Customer’s signature'],
    ...newShop().terms.split('\n'),
  ]);
});

test('the card is black and white', async ({ print }) => {
  const { path } = await print();
  const picture = execFileSync('pdftoppm', ['-r', '50', path]);
  const pixels = picture.subarray(picture.indexOf('255\n') + 4);
  expect(pixels.length).toBeGreaterThan(300_000);
  expect(pixels.every((value, index) => value === pixels[index - (index % 3)])).toBe(true);
});

test('a busy job, paid in parts and delivered, is still one page', async ({ print }) => {
  const faulty = (note) => ({ state: 'faulty', note });
  const card = await print({
    status: 'delivered',
    messagePhone: '919876543210',
    problem: 'Broken screen, Not charging, Water damage. Fell into a bucket and was kept in rice for two days.',
    checklist: checklistWith({ 1: faulty('green line'), 3: faulty('corner dent'), 8: { state: 'unchecked' } }),
    paid: 250000,
    payments: [samplePayment(50000, 'advance'), samplePayment(200000, 'final')],
    log: [
      { id: 'a', at: RECEIVED_AT + 60_000, kind: 'checklist', changes: [] },
      { id: 'b', at: RECEIVED_AT + 86_400_000, kind: 'status', from: 'ready', to: 'delivered' },
    ],
  });

  expect(card.pages).toHaveLength(1);
  expectAll(card.text, [
    ...['Delivered 7 Jan 2027', 'Checklist corrected 6 Jan 2027, 3:46 pm', '98765 43210', 'SIM Not checked'],
    ...['ADVANCE ₹500.00', 'PAID LATER ₹2,000.00', 'Refund due ₹500.00'],
  ]);
});

test('a job with nothing optional claims nothing', async ({ print }) => {
  const card = await print({ brand: '', model: '', imei: null, estimatedCost: null, terms: '' }, { address: '' });

  expectAll(card.text, ['Model not recorded', 'IMEI not recorded', 'Estimate pending', 'Customer’s signature']);
  expect(card.text).not.toMatch(/Refund|terms|null|undefined|false/i);
});

test('terms and labels are those agreed at intake, not the shop’s present ones', async ({ print }) => {
  const card = await print(
    { terms: 'Thirty days of warranty.', checklist: checklistWith({ 0: { label: 'Hinge' } }) },
    { terms: 'No warranty.' },
  );

  expectAll(card.text, ['Thirty days of warranty.', '1. Hinge']);
  expect(card.text).not.toMatch(/No warranty|Power/);
});

test('terms of any length flow on, with no blank page and some terms above the signatures', async ({ print }) => {
  // Around the end of a page, each further line moves the break.
  for (const count of [12, 13, 14, 17, 18, 19, 66, 70, 71]) {
    const card = await print({ terms: termLines(count).join('\n') }, {}, `${count}-lines`);

    expect(card.text.match(/Term \d+ of the shop\./g)).toEqual(termLines(count));
    for (const page of card.pages) expect(page).toMatch(/Term \d/);
    expect(card.pages.at(-1)).toMatch(/JOB-00042[^]*Customer’s signature/);
    expect(card.paper).toBe('A5');
  }
});

test('Hindi and ₹ print in the card’s own fonts', async ({ print }) => {
  const card = await print(
    { customerName: 'राम कुमार', problem: 'स्क्रीन टूटी है, चार्ज नहीं होता', terms: 'सामान लेते समय यह पर्ची साथ लाएँ।' },
    { name: 'शर्मा मोबाइल केयर' },
  );

  expect(card.fonts).toEqual(['NotoSans-Regular', 'NotoSans-SemiBold']);
  expectAll(card.text.replace(/ /g, ''), ['रामकुमार', 'मोबाइल', 'सामान', '₹1,500.00']);
});

test('markup in any field stays text', async ({ print }) => {
  const marked = (field) => `</p><i x="'">${field}&amp;<!--`;
  const fields = (...names) => Object.fromEntries(names.map((name) => [name, marked(name)]));
  const job = fields('customerName', 'brand', 'model', 'imei', 'problem', 'terms');
  const shop = fields('name', 'address');
  const item = fields('label', 'note');
  const card = await print({ ...job, checklist: checklistWith({ 0: { state: 'faulty', ...item } }) }, shop);

  const unspaced = (text) => text.replace(/ /g, '');
  expectAll(unspaced(card.text), Object.values({ ...job, ...shop, ...item }).map(unspaced));
});

test('with every field at its limit, nothing is cut and both codes still decode', async ({ print }) => {
  // One unbroken word of the widest letter, whose count shows whether any of it was lost.
  let letters = 0;
  const longest = (kind) => {
    letters += TEXT_LIMITS[kind];
    return 'W'.repeat(TEXT_LIMITS[kind]);
  };
  const jobNumber = `${'M'.repeat(MAX_PREFIX_LENGTH)}-1234567`;
  const checklist = checklistWith().map(() => ({
    state: 'faulty',
    label: longest('checklistLabel'),
    note: longest('note'),
  }));
  const card = await print(
    {
      ...{ jobNumber, checklist, customerName: longest('name'), problem: longest('problem'), terms: longest('terms') },
      ...{ brand: longest('brand'), model: longest('model'), estimatedCost: MAX_AMOUNT, paid: 3 * MAX_AMOUNT },
      payments: [samplePayment(MAX_AMOUNT, 'advance'), samplePayment(2 * MAX_AMOUNT, 'part')],
    },
    { name: longest('shopName'), address: longest('address') },
  );

  const labelsBesideNotes = checklist.length * TEXT_LIMITS.checklistLabel;
  expect(card.text.match(/W/g)).toHaveLength(letters + labelsBesideNotes);
  expect(card.codes).toEqual({ QRCode: jobNumber, Code128: jobNumber });
  expect(card.textEdges.left).toBeGreaterThan(CARD_PAGE.margin - 1);
  expect(card.textEdges.right).toBeLessThan(CARD_PAGE.width - CARD_PAGE.margin + 1);
  expectAll(card.text, ['₹99,99,999.99', '₹1,99,99,999.98', 'Customer’s signature']);
});
