import { getLocale } from '../i18n/translate';
import type { PrintedJob, ShopDetails } from '../model';

import { amounts } from './amounts';
import { html } from './markup';
import {
  condition,
  customerAndDevice,
  leftItems,
  letterhead,
  numberBox,
  problem,
  termsAndSignatures,
} from './sections';
import { type CardFonts, cardStyles } from './styles';

export { CARD_PAGE } from './styles';

/** A page that loads nothing. Terms and checklist labels are the job's own, as they stood at intake. */
export const jobCardHtml = (job: PrintedJob, shop: ShopDetails, fonts: CardFonts) =>
  html`<!doctype html>
    <html lang="${getLocale()}">
      <head>
        <meta charset="utf-8" />
        <title>${job.jobNumber}</title>
        <style>
          ${cardStyles(fonts)}
        </style>
      </head>
      <body>
        ${letterhead(job, shop)} ${numberBox(job)} ${customerAndDevice(job)} ${problem(job)} ${leftItems(job)}
        ${condition(job)} ${amounts(job)} ${termsAndSignatures(job)}
      </body>
    </html>`.source;
