import { checkLabel } from '../checklist/items';
import { summariseChecklist } from '../checklist/summary';
import { formatDateTime, formatDay } from '../dates';
import { t } from '../i18n/translate';
import { phoneOf, secondPhoneOf } from '../input/writtenPhone';
import { problemIn } from '../intake/problems';
import { deviceName } from '../job/device';
import { lastChangeOf } from '../job/log';
import { isOpen } from '../job/status';
import { CHECK_LABELS, STAGE_LABELS } from '../labels';
import type { LabelledCheck, PrintedJob, ShopDetails } from '../model';
import { listItems } from '../register/leftItems';
import { termsShown } from '../shop';

import { barcode, qrCode } from './codes';
import { html } from './markup';

const heading = (title: string, aside = '') =>
  html`<div class="row heading">
    <h2>${title}</h2>
    <span class="small">${aside}</span>
  </div>`;

export const letterhead = ({ jobNumber }: PrintedJob, { name, address, phone }: ShopDetails) =>
  html`<header class="row">
    <div>
      <h1>${name}</h1>
      <p class="typed">${address}</p>
      <p><b>${t('Phone {phone}', { phone })}</b></p>
    </div>
    ${qrCode(jobNumber)}
  </header>`;

export function numberBox({ jobNumber, createdAt, status, log, promisedDay }: PrintedJob) {
  const closedAt = isOpen(status) ? undefined : lastChangeOf(log, 'status');
  return html`<div class="row number">
    <div>
      <h2>${t('Job card')}</h2>
      <p><b>${jobNumber}</b></p>
      <p class="small">${STAGE_LABELS.received} ${formatDateTime(createdAt)}</p>
      ${isOpen(status) && promisedDay !== null && html`<p class="small"><b>${t('Promised for {day}', { day: formatDay(promisedDay) })}</b></p>`}
      ${closedAt !== undefined && html`<p class="small">${STAGE_LABELS[status]} ${formatDateTime(closedAt)}</p>`}
    </div>
    ${barcode(jobNumber)}
  </div>`;
}

export const customerAndDevice = (job: PrintedJob) =>
  html`<section class="row halves">
    <div>
      ${heading(t('Customer'))}
      <p class="large"><b>${job.customerName}</b></p>
      <p>${phoneOf(job)}${job.messagePhone && `, ${t('also on {phone}', { phone: secondPhoneOf(job) ?? '' })}`}</p>
    </div>
    <div>
      ${heading(t('Device'))}
      <p class="large"><b>${deviceName(job) || t('Model not recorded')}</b></p>
      <p>
        ${job.imei && /\D/.test(job.imei) ? t('Serial number') : t('IMEI')}
        ${job.imei ?? t('not recorded')}${job.imei2 && `, ${job.imei2}`}
      </p>
    </div>
  </section>`;

export const problem = (job: PrintedJob) =>
  html`<section>
    ${heading(t('Problem'), job.warrantyOf ? t('Warranty return of {jobNumber}', { jobNumber: job.warrantyOf }) : '')}
    <p class="typed">${problemIn(job.problem)}</p>
  </section>`;

/** The customer signs for these, so a later change is dated. */
export function leftItems({ leftItems: items, log }: PrintedJob) {
  const changedAt = lastChangeOf(log, 'items');
  if (items.length === 0 && changedAt === undefined) return null;
  return html`<p class="items">
    <b>${t('Left with the device')}:</b> ${listItems(items) || t('nothing')}
    ${changedAt !== undefined && html`<span class="small">(${t('changed {date}', { date: formatDateTime(changedAt) })})</span>`}
  </p>`;
}

const check = (entry: LabelledCheck, index: number) =>
  html`<div class="row check ${entry.state}">
    <span>${index + 1}. ${checkLabel(entry)}</span><span class="state">${CHECK_LABELS[entry.state]}</span>
  </div>`;

const faultNote = (entry: LabelledCheck) => html`<span><b>${checkLabel(entry)}:</b> ${entry.note}</span> `;

/** The checklist is the proof of prior condition, so a later correction is dated on the card too. */
export function condition({ checklist, log }: PrintedJob) {
  const correctedAt = lastChangeOf(log, 'checklist');
  return html`<section>
    ${heading(t('Condition at intake'), summariseChecklist(checklist))}
    <div class="checks">${checklist.map(check)}</div>
    <p class="notes">${checklist.filter(({ note }) => note).map(faultNote)}</p>
    ${correctedAt !== undefined && html`<p class="small">${t('Checklist corrected {date}', { date: formatDateTime(correctedAt) })}</p>`}
  </section>`;
}

const term = (line: string) => html`<p class="term typed small">${line}</p>`;

/** The last term stays with the signatures, which name the job, so that nobody signs a page that says nothing. */
export function termsAndSignatures({ terms, jobNumber }: PrintedJob) {
  const lines = terms === '' ? [] : termsShown(terms).split('\n').map(term);
  const consent = terms
    ? t('I accept the condition and terms recorded on job card {jobNumber}.', { jobNumber })
    : t('I accept the condition recorded on job card {jobNumber}.', { jobNumber });
  return html`<section>
    ${terms && heading(t('Terms'))} ${lines.slice(0, -1)}
    <footer class="small">
      ${lines.slice(-1)}
      <p class="consent"><b>${consent}</b></p>
      <div class="row halves">
        <p class="signature">${t('Customer’s signature')}</p>
        <p class="signature">${t('For the shop')}</p>
      </div>
    </footer>
  </section>`;
}
