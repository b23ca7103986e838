import JsBarcode from 'jsbarcode';
import { create } from 'qrcode';

import { html } from './markup';

const QR_SIZE_MM = 24;
/** Two dots at 150 dpi. Bars of 0.2 mm no longer decode. */
const BAR_WIDTH_MM = 0.34;
const BAR_HEIGHT_MM = 11;

/** Draws rows of ones and zeros as one path, since separate shapes print with hairlines between them. */
function drawModules(rows: string[], widthMm: number, heightMm: number) {
  const path = rows.flatMap((row, y) =>
    [...row.matchAll(/1+/g)].map(({ 0: run, index }) => `M${index} ${y}h${run.length}v1h-${run.length}z`),
  );
  return html`<svg
    width="${widthMm.toFixed(2)}mm"
    height="${heightMm}mm"
    viewBox="0 0 ${rows[0]?.length ?? 0} ${rows.length}"
    preserveAspectRatio="none"
  >
    <path d="${path.join('')}" />
  </svg>`;
}

/** At the highest error correction, as a card is folded and carried in a pocket. */
export function qrCode(text: string) {
  const { size, data } = create(text, { errorCorrectionLevel: 'H' }).modules;
  const rows = Array.from({ length: size }, (_, y) => data.slice(y * size, (y + 1) * size).join(''));
  return drawModules(rows, QR_SIZE_MM, QR_SIZE_MM);
}

/** A longer number makes the barcode wider, never its bars thinner. */
export function barcode(text: string) {
  // Given a plain object, JsBarcode needs no DOM and hands back the bars.
  const drawn = { encodings: [] as { data: string }[] };
  JsBarcode(drawn, text, { format: 'CODE128' });
  const bars = drawn.encodings.map(({ data }) => data).join('');
  return drawModules([bars], bars.length * BAR_WIDTH_MM, BAR_HEIGHT_MM);
}
