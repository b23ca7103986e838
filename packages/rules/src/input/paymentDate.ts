import { startOfMinute } from 'date-fns/startOfMinute';

import { EARLIEST_DATE, formatDateTime } from '../dates';
import { t } from '../i18n/translate';
import type { Instant } from '../model';

import { parserOf, picked, refusing } from './form';

/** A date field gives NaN while it is incomplete. */
export const paymentDateParser = (now: Instant) =>
  parserOf<Instant, Instant>(
    picked<Instant>()
      .schema.test(
        refusing((at: Instant) => !(at >= EARLIEST_DATE) && t('Enter the whole date and time of the payment.')),
      )
      .test(refusing((at: Instant) => at > now && t('A payment cannot be dated in the future.'))),
  );

/** A date field counts in minutes, so the minute of the intake is not before it. */
export const paymentDateWarning = (paidAt: Instant, takenInAt: Instant) =>
  paidAt < startOfMinute(takenInAt).getTime()
    ? t('This is before the job was taken in, on {date}.', { date: formatDateTime(takenInAt) })
    : undefined;
