import { formatMoney } from '../input/money';
import { amountToCollect, sumOf } from '../job/balance';
import type { Instant, JobAmounts, MessageKind } from '../model';

import { composeMessage, templateOf } from './compose';
import { factsOf, type MessageSubject, type Sender } from './facts';
import { fillTemplate, fittedTo } from './template';
import { WORDING } from './wording';
import { type Detail, SIGN_OFF } from './wording/parts';

/** One message: the job that it was opened for comes first, then any others of that customer that go with it. */
export interface Occasion<Subject = MessageSubject> {
  kind: MessageKind;
  jobs: [Subject, ...Subject[]];
  shop: Sender;
  now: Instant;
}

const DETAILS: Record<MessageKind, Detail[]> = {
  received: ['warrantyOf', 'problem', 'faults', 'leftItems', 'promisedDay', 'balance'],
  in_repair: ['promisedDay', 'balance'],
  waiting_parts: ['promisedDay', 'balance'],
  ready: ['balance'],
  delivered: ['warrantyEnd', 'balance'],
  cancelled: ['balance'],
  estimate: ['finding', 'estimate', 'balance'],
  approval: ['finding', 'estimate'],
  collect: ['waited', 'balance'],
  payment: ['balance'],
  late: ['promisedDay', 'balance'],
};

const ASKS_FOR_MONEY: MessageKind[] = ['ready', 'delivered', 'cancelled', 'collect', 'payment'];

export const totalsOf = (jobs: JobAmounts[]) => ({
  estimate: sumOf(jobs.map(({ estimatedCost }) => estimatedCost ?? 0)),
  paid: sumOf(jobs.map(({ paid }) => paid)),
  balance: sumOf(jobs.map(amountToCollect)),
});

export const languageOf = ({ kind, jobs: [job], shop }: Occasion) =>
  templateOf(shop, kind, job.customerLanguage).language;

function composeTogether(occasion: Occasion) {
  const { kind, jobs, shop, now } = occasion;
  const wording = WORDING[languageOf(occasion)];
  const { openings, details, totalDue, totalPrice, upi, collect, reply } = wording.together;
  const lineOf = (job: MessageSubject) =>
    ['{jobNumber}, {device}', ...DETAILS[kind].map((name) => details[name])]
      .map((part) => fillTemplate(fittedTo(job, part), factsOf(job, shop, wording, now)).replace(/\s*\n\s*/g, ', '))
      .filter(Boolean)
      .join(' – ');

  const { estimate, balance } = totalsOf(jobs);
  const waiting = jobs.flatMap((job) => factsOf(job, shop, wording, now).toCollect ?? []);
  const facts = {
    ...factsOf(jobs[0], shop, wording, now),
    estimate: formatMoney(estimate),
    // A total would read as the whole bill while a job has no price.
    balance: jobs.some(({ estimatedCost }) => estimatedCost === null) ? null : formatMoney(balance),
    toCollect: kind === 'cancelled' ? waiting.join(', ') : null,
    upiId: balance > 0 && ASKS_FOR_MONEY.includes(kind) ? shop.upiId : null,
  };
  const closing = kind === 'approval' ? [totalPrice, reply] : [totalDue, upi, collect];
  return [
    fillTemplate(openings[kind], facts),
    ...[...jobs].sort((one, other) => one.jobNumber.localeCompare(other.jobNumber)).map(lineOf),
    fillTemplate([...closing, SIGN_OFF].join('\n'), facts),
  ].join('\n');
}

/** The text as the app writes it, before any edit. */
export const composeFor = (occasion: Occasion) =>
  occasion.jobs.length > 1
    ? composeTogether(occasion)
    : composeMessage(occasion.kind, occasion.jobs[0], occasion.shop, occasion.now);
