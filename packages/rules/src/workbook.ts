// The export's two sheets. A lock is in no type here, since it is never loaded with a job.
import { type Message, msg } from './i18n/translate';
import { phoneOf, secondPhoneOf } from './input/writtenPhone';
import type { JobFields } from './intake/fieldValues';
import { problemIn } from './intake/problems';
import { amountToCollect, amountToRefund } from './job/balance';
import { signedAmount } from './job/payments';
import { warrantyEnd } from './job/warranty';
import { METHOD_LABELS, PAYMENT_KIND_LABELS, STAGE_LABELS } from './labels';
import type { Instant, Job, Paise, Payment, WrittenPhones } from './model';
import { listItems } from './register/leftItems';

export type ExportedJob = JobFields &
  WrittenPhones &
  Pick<Job, 'jobNumber' | 'status' | 'paid' | 'createdAt' | 'deliveredAt' | 'warrantyDays'>;
export type ExportedPayment = Omit<Payment, 'id'> & Pick<Job, 'jobNumber' | 'customerName'>;

export interface SheetColumn<Row> {
  title: Message;
  /** In characters. */
  width: number;
  /** A spreadsheet's number format. */
  format?: string;
  cell(row: Row): string | number | Date | null;
}

/** Spreadsheets read _x0041_ in a text as an escape for "A", and XML has no place for the last two. */
const literal = (text: string) => text.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_').replace(/[\ufffe\uffff]/g, '\ufffd');

/** A sheet's dates have no time zone, so the local time is written as if it were UTC. */
const wallClock = (at: Instant) => new Date(at - new Date(at).getTimezoneOffset() * 60_000);

const columnOf =
  <Value>(convert: (value: Value) => string | number | Date, width: number, format?: string) =>
  <Row>(title: Message, pick: (row: Row) => Value | null): SheetColumn<Row> => ({
    title,
    width,
    format,
    cell(row) {
      const value = pick(row);
      return value === null || value === '' ? null : convert(value);
    },
  });

const text = columnOf(literal, 20);
const longText = columnOf(literal, 36);
/** Formatted as text, so that a spreadsheet keeps their zeros even when the cell is edited. */
const digits = columnOf(literal, 18, '@');
const rupees = columnOf((amount: Paise) => amount / 100, 14, '#,##0.00');
const time = columnOf(wallClock, 22, 'd mmm yyyy, h:mm AM/PM');
const day = columnOf(wallClock, 15, 'd mmm yyyy');

export const JOB_COLUMNS: SheetColumn<ExportedJob>[] = [
  digits(msg('Job number'), (job) => job.jobNumber),
  time(msg('Taken in'), (job) => job.createdAt),
  text(msg('Name'), (job) => job.customerName),
  digits(msg('Phone'), phoneOf),
  digits(msg('Second number'), secondPhoneOf),
  text(msg('Brand'), (job) => job.brand),
  text(msg('Model'), (job) => job.model),
  digits(msg('IMEI'), (job) => job.imei),
  digits(msg('Second IMEI'), (job) => job.imei2),
  longText(msg('Problem'), (job) => problemIn(job.problem)),
  text(msg('Status'), (job) => STAGE_LABELS[job.status]),
  rupees(msg('Estimated cost'), (job) => job.estimatedCost),
  rupees(msg('Paid'), (job) => job.paid),
  rupees(msg('Balance'), (job) => (job.estimatedCost === null ? null : amountToCollect(job) - amountToRefund(job))),
  day(msg('Promised day'), (job) => job.promisedDay),
  time(msg('Delivered'), (job) => job.deliveredAt),
  day(msg('Warranty until'), warrantyEnd),
  digits(msg('Warranty return of'), (job) => job.warrantyOf),
  text(msg('Left with the device'), (job) => listItems(job.leftItems)),
  longText(msg('Private note'), (job) => job.privateNote),
];

/** A refund is negative, so that the column adds up to what the shop took. */
export const PAYMENT_COLUMNS: SheetColumn<ExportedPayment>[] = [
  digits(msg('Job number'), (payment) => payment.jobNumber),
  time(msg('Date'), (payment) => payment.paidAt),
  text(msg('Name'), (payment) => payment.customerName),
  text(msg('Kind'), (payment) => PAYMENT_KIND_LABELS[payment.kind]),
  text(msg('Paid by'), (payment) => METHOD_LABELS[payment.method]),
  rupees(msg('Amount'), signedAmount),
  longText(msg('Note'), (payment) => payment.note),
];
