import { number } from 'yup';

import { EARLIEST_DATE, formatDate, lastMidnight } from '../dates';
import { t } from '../i18n/translate';
import { parserOf, picked, refusing } from '../input/form';
import type { FieldInput } from '../intake/field';
import { isOpen } from '../job/status';
import type { Instant, JobSummary } from '../model';

const LATEST_DATE = new Date(2100, 0, 1).getTime();

/** A date field gives NaN while it is incomplete. */
export const dayParser = (latest = LATEST_DATE) =>
  parserOf<Instant | null, Instant | null>(
    picked<Instant | null>()
      .schema.test(
        refusing((day: Instant) => !(day >= EARLIEST_DATE && day <= LATEST_DATE) && t('Enter the whole date.')),
      )
      .test(refusing((day: Instant) => day > latest && t('Choose {date} or earlier.', { date: formatDate(latest) }))),
  );

/** An optional day, held as its local midnight. */
export const dayInput: FieldInput<Instant | null, Instant | null> = {
  drafted: number().nullable().default(null),
  parse: dayParser(),
  toDraft: (day) => day,
  show: (day) => (day === null ? '' : formatDate(day)),
};

/** A device that is ready has kept its promise, however long it then waits. */
export const isUnfinished = (status: JobSummary['status']) => isOpen(status) && status !== 'ready';

export const isLate = ({ status, promisedDay }: Pick<JobSummary, 'status' | 'promisedDay'>, now: Instant) =>
  promisedDay !== null && promisedDay < lastMidnight(now) && isUnfinished(status);
