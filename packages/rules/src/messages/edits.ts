import { array, type InferType, number, object, string } from 'yup';

import { t } from '../i18n/translate';
import { formatMoney, parseAmount } from '../input/money';
import { type Job, MESSAGE_KINDS, type Paise } from '../model';
import { withDefaults } from '../stored';

import { mapOwnWords, mergeEdit } from './merge';
import { recipientOf } from './recipient';
import { composeFor, type Occasion, totalsOf } from './together';

const text = () => string().default('');

const editSchema = object({
  jobId: text(),
  kind: string().oneOf(MESSAGE_KINDS).default('received'),
  text: text(),
  /** The app's own text, which the operator wrote over. */
  composed: text(),
  /** The number that they were writing to. */
  recipient: text(),
  /** The amounts that were true while they wrote, and that their words may therefore quote. */
  figures: array(object({ name: text(), amount: number().default(0) })).default([]),
});

/** The operator's own wording of a message. */
export type MessageEdit = InferType<typeof editSchema>;
type Figure = MessageEdit['figures'][number];

/** An amount in running text. A number inside a job number, a time or a date is none. */
const AMOUNT =
  /(^|[^\w\d०-९.,:/₹-]|(?=₹))((?:₹ ?|Rs\.? ?)?[\d०-९](?:[\d०-९,]*[\d०-९])?(?:\.\d\d?)?)(?![\d०-९]|[:/.-]\d)/gi;
/** Below this, a bare number is more likely an hour or a count of days. */
const SMALLEST_BARE: Paise = 5000;

function amountOf(written: string) {
  const { value } = parseAmount(written);
  return value !== undefined && (value >= SMALLEST_BARE || /^[₹r]/i.test(written)) ? value : null;
}

export function parseStoredEdit(stored: unknown): MessageEdit {
  const edit = withDefaults(editSchema, stored);
  // Release 1.0 kept only the balance, as it was shown.
  const { value: balance } = parseAmount(String(Object(stored).balance));
  return balance === undefined ? edit : { ...edit, figures: [{ name: 'balance', amount: balance }] };
}

/** The balance comes first, since it is the figure that a customer is most often told. */
function figuresOf({ jobs }: Occasion<Job>): Figure[] {
  const named = (prefix: string, { balance, estimate, paid }: ReturnType<typeof totalsOf>) =>
    Object.entries({ balance, estimate, paid }).map(([name, amount]) => ({ name: prefix + name, amount }));
  return [...named('', totalsOf(jobs)), ...jobs.flatMap((job) => named(`${job.id} `, totalsOf([job])))];
}

interface StaleAmount {
  was: Figure;
  now: Paise;
}

interface MessageText {
  text: string;
  composed: string;
  isEdited: boolean;
  /** The app's lines have changed since the operator last wrote. */
  isRefreshed: boolean;
  /** The job has another number than the one that the operator wrote to. */
  isReaddressed: boolean;
  /** Amounts in the operator's own words that are no longer true. Only the operator may change those. */
  stale: StaleAmount[];
  /** The text with those amounts put right. */
  corrected: string;
}

/** A message as it stands now: the app's lines are up to date, and the operator's are as they wrote them. */
export function messageText(occasion: Occasion<Job>, edit?: MessageEdit): MessageText {
  const composed = composeFor(occasion);
  if (!edit)
    return {
      text: composed,
      composed,
      isEdited: false,
      isRefreshed: false,
      isReaddressed: false,
      stale: [],
      corrected: composed,
    };
  const text = mergeEdit(edit.composed, composed, edit.text);
  const current = figuresOf(occasion);
  const changed = edit.figures.flatMap((was) => {
    const now = current.find(({ name }) => name === was.name)?.amount ?? was.amount;
    return now === was.amount ? [] : [{ was, now }];
  });

  const stale = new Set<StaleAmount>();
  const corrected = mapOwnWords(text, composed, (words) =>
    words.replace(AMOUNT, (whole, lead: string, written: string) => {
      const change = changed.find(({ was }) => was.amount === amountOf(written));
      if (change) stale.add(change);
      return change ? lead + formatMoney(change.now) : whole;
    }),
  );
  const isEdited = text.trim() !== composed.trim();
  const isReaddressed = isEdited && edit.recipient !== recipientOf(occasion.jobs[0]);
  return {
    text,
    composed,
    isEdited,
    isRefreshed: edit.composed !== composed,
    isReaddressed,
    stale: [...stale],
    corrected,
  };
}

/** The edit after the operator has typed, or null where the text is the app's own again. */
export function editTo(text: string, occasion: Occasion<Job>, edit?: MessageEdit): MessageEdit | null {
  const before = messageText(occasion, edit);
  if (text === before.composed) return null;
  const figures = [...before.stale.map(({ was }) => was), ...figuresOf(occasion)];
  const [job] = occasion.jobs;
  return { jobId: job.id, kind: occasion.kind, text, composed: before.composed, recipient: recipientOf(job), figures };
}

export const describeStale = (stale: StaleAmount[]) =>
  stale
    .map(({ was, now }) =>
      t('You wrote {was}, which is now {now}.', { was: formatMoney(was.amount), now: formatMoney(now) }),
    )
    .join(' ');
