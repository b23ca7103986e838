import { formatDate, lastMidnight, midnightAfter } from '../dates';
import { t } from '../i18n/translate';
import { defineForm, parserOf, refusing, typedAs } from '../input/form';
import { plainText } from '../input/text';
import type { Instant, Job } from '../model';

const MAX_WARRANTY_DAYS = 3650;

type Covered = Pick<Job, 'deliveredAt' | 'warrantyDays'>;

/** The start of the last day that a delivered job is covered on, or null where it has no warranty. */
export const warrantyEnd = ({ deliveredAt, warrantyDays }: Covered): Instant | null =>
  deliveredAt !== null && warrantyDays > 0 ? midnightAfter(deliveredAt, warrantyDays) : null;

export function isUnderWarranty(job: Covered, now: Instant) {
  const end = warrantyEnd(job);
  return end !== null && lastMidnight(now) <= end;
}

export function describeWarranty(job: Covered, now: Instant) {
  const end = warrantyEnd(job);
  if (end === null) return '';
  const date = formatDate(end);
  return isUnderWarranty(job, now)
    ? t('Under warranty until {date}.', { date })
    : t('Warranty ended on {date}.', { date });
}

const daysIn = (typed: string) => Number(/^(\d*) ?(?:days?|din|दिन)?$/i.exec(plainText(typed))?.[1]);

/** Empty is no warranty. */
export const parseWarranty = defineForm({
  warrantyDays: parserOf(
    typedAs(daysIn)
      .test(refusing((typed) => Number.isNaN(daysIn(typed)) && t('Enter a whole number of days, such as 30.')))
      .test(
        refusing(
          (typed) => daysIn(typed) > MAX_WARRANTY_DAYS && t('At most {most} days.', { most: MAX_WARRANTY_DAYS }),
        ),
      ),
  ),
});
