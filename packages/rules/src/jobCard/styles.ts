import { t } from '../i18n/translate';

import type { Markup } from './markup';

/** A5, in points. */
export const CARD_PAGE = { width: 420, height: 595, margin: 22 };

/** URLs, which on a phone are data: ones, since its print view can load no file. */
export interface CardFonts {
  regular: string;
  semiBold: string;
}

const counter = (name: string) => `' counter(${name}) '`;
const pageNumber = () => `'${t('Page {page} of {pages}', { page: counter('page'), pages: counter('pages') })}'`;

// All text is black, as greys break up on a cheap printer. Nothing has a fixed height, so nothing can be cut.
export const cardStyles = ({ regular, semiBold }: CardFonts): Markup => ({
  source: `
@font-face { font-family: Card; font-weight: 400; src: url(${regular}); }
@font-face { font-family: Card; font-weight: 600; src: url(${semiBold}); }
@page {
  size: A5;
  margin: ${CARD_PAGE.margin}pt;
  @top-center { content: ''; }
  @bottom-right { content: ${pageNumber()}; font: 6.5pt Card, sans-serif; }
}
* { box-sizing: border-box; margin: 0; padding: 0; min-width: 0; }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { font: 8.5pt/1.35 Card, sans-serif; color: #000; background: #fff; word-break: break-word; padding: 0 1px; }
b, h1, h2 { font-weight: 600; }
h1 { font-size: 17pt; line-height: 1.25; margin-bottom: 1mm; }
h2 { font-size: 7pt; text-transform: uppercase; break-after: avoid; }
svg { display: block; flex: none; }
section { margin-top: 2.6mm; }
.typed { white-space: pre-wrap; }
.large { font-size: 10.5pt; }
.small { font-size: 7.5pt; }
.row { display: flex; justify-content: space-between; break-inside: avoid; }
.row > * + * { margin-left: 5mm; }
.halves > * { flex: 1; }

header.row { align-items: center; padding: 0 1mm 3.5mm 0; }
.number { align-items: center; padding: 1.5mm 4mm 1.5mm 3mm; border: 0.45mm solid; border-radius: 1.5mm; }
.number p:not(.small) b { font-size: 14pt; line-height: 1.25; }

.heading { align-items: baseline; margin-bottom: 0.8mm; border-bottom: 0.3mm solid; break-after: avoid; }
.checks { display: grid; grid-template: repeat(6, auto) / 1fr 1fr; grid-auto-flow: column; column-gap: 5mm; }
.checks, .check { break-inside: avoid; }
.check { align-items: center; padding: 0.2mm 0; border-bottom: 0.15mm solid #bbb; }
.check > .state { flex: none; margin-left: 2mm; }
.check.faulty { font-weight: 600; }
.check.faulty > .state { padding: 0 1.5mm; border-radius: 0.8mm; color: #fff; background: #000; }
.check.unchecked > .state { font-size: 7.5pt; }
.notes, .items { margin-top: 0.8mm; }
.notes > * { margin-right: 3mm; }

.amounts { display: flex; flex-wrap: wrap; border: 0.3mm solid; border-radius: 1.5mm; break-inside: avoid; }
.amounts > * { flex: auto; padding: 1.2mm 2.5mm; word-break: normal; min-width: auto; }
.amounts > * + * { border-left: 0.15mm solid; }
.amounts > :last-child { border-left-width: 0.6mm; font-weight: 600; }

.term { min-height: 0.7em; }
footer { break-inside: avoid; }
.consent { margin-top: 2.5mm; }
.signature { margin-top: 9mm; padding-top: 0.5mm; border-top: 0.25mm solid; }
`,
});
