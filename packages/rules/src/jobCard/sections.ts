import { formatDateTime } from '../dates';
import { formatMoney } from '../input/money';
import { formatPhone } from '../input/phone';
import { formatBalance, formatEstimate, totalOf } from '../job/balance';
import { summariseChecklist } from '../job/checklist';
import { deviceName } from '../job/device';
import { lastChangeOf } from '../job/log';
import { isOpen } from '../job/status';
import { CHECK_LABELS, STAGE_LABELS } from '../labels';
import type { Job, LabelledCheck, ShopDetails } from '../model';

import { barcode, qrCode } from './codes';
import { html } from './markup';

const heading = (title: string, aside = '') =>
  html`<div class="row heading">
    <h2>${title}</h2>
    <span class="small">${aside}</span>
  </div>`;

export const letterhead = ({ jobNumber }: Job, { name, address, phone }: ShopDetails) =>
  html`<header class="row">
    <div>
      <h1>${name}</h1>
      <p class="typed">${address}</p>
      <p><b>Phone ${formatPhone(phone)}</b></p>
    </div>
    ${qrCode(jobNumber)}
  </header>`;

export function numberBox({ jobNumber, createdAt, status, log }: Job) {
  const closedAt = isOpen(status) ? undefined : lastChangeOf(log, 'status');
  return html`<div class="row number">
    <div>
      <h2>Job card</h2>
      <p><b>${jobNumber}</b></p>
      <p class="small">Received ${formatDateTime(createdAt)}</p>
      ${closedAt !== undefined && html`<p class="small">${STAGE_LABELS[status]} ${formatDateTime(closedAt)}</p>`}
    </div>
    ${barcode(jobNumber)}
  </div>`;
}

export const customerAndDevice = (job: Job) =>
  html`<section class="row halves">
    <div>
      ${heading('Customer')}
      <p class="large"><b>${job.customerName}</b></p>
      <p>${formatPhone(job.phone)}${job.messagePhone && `, also on ${formatPhone(job.messagePhone)}`}</p>
    </div>
    <div>
      ${heading('Device')}
      <p class="large"><b>${deviceName(job) || 'Model not recorded'}</b></p>
      <p>${job.imei && /\D/.test(job.imei) ? 'Serial number' : 'IMEI'} ${job.imei ?? 'not recorded'}</p>
    </div>
  </section>`;

export const problem = (job: Job) =>
  html`<section>
    ${heading('Problem')}
    <p class="typed">${job.problem}</p>
  </section>`;

const check = ({ label, state }: LabelledCheck, index: number) =>
  html`<div class="row check ${state}">
    <span>${index + 1}. ${label}</span><span class="state">${CHECK_LABELS[state]}</span>
  </div>`;

const faultNote = ({ label, note }: LabelledCheck) => html`<span><b>${label}:</b> ${note}</span> `;

/** The checklist is the proof of prior condition, so a later correction is dated on the card too. */
export function condition({ checklist, log }: Job) {
  const correctedAt = lastChangeOf(log, 'checklist');
  return html`<section>
    ${heading('Condition at intake', summariseChecklist(checklist))}
    <div class="checks">${checklist.map(check)}</div>
    <p class="notes">${checklist.filter(({ note }) => note).map(faultNote)}</p>
    ${correctedAt !== undefined && html`<p class="small">Checklist corrected ${formatDateTime(correctedAt)}</p>`}
  </section>`;
}

const amount = (label: string, value: string) =>
  html`<div>
    <h2>${label}</h2>
    <p class="large">${value}</p>
  </div>`;

export function amounts(job: Job) {
  const advance = totalOf(job.payments.filter(({ kind }) => kind === 'advance'));
  return html`<section class="amounts">
    ${amount('Estimate', formatEstimate(job.estimatedCost))} ${amount('Advance', formatMoney(advance))}
    ${job.paid > advance && amount('Paid later', formatMoney(job.paid - advance))}
    ${amount('Balance', formatBalance(job))}
  </section>`;
}

const term = (line: string) => html`<p class="term typed small">${line}</p>`;

/** The last term stays with the signatures, which name the job, so that nobody signs a page that says nothing. */
export function termsAndSignatures({ terms, jobNumber }: Job) {
  const lines = terms === '' ? [] : terms.split('\n').map(term);
  return html`<section>
    ${terms && heading('Terms')} ${lines.slice(0, -1)}
    <footer class="small">
      ${lines.slice(-1)}
      <p class="consent"><b>I accept the condition${terms && ' and terms'} recorded on job card ${jobNumber}.</b></p>
      <div class="row halves">
        <p class="signature">Customer’s signature</p>
        <p class="signature">For the shop</p>
      </div>
    </footer>
  </section>`;
}
