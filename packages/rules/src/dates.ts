import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { hi } from 'date-fns/locale/hi';
import { startOfDay } from 'date-fns/startOfDay';

import { getLocale, type Locale } from './i18n/translate';
import type { Instant } from './model';

const NIGHTFALL_HOUR = 20;

/** Hindi shortens no month, and says the part of the day before the time. */
const STYLES = {
  en: { locale: undefined, date: 'd MMM yyyy', time: () => 'h:mm aaa' },
  hi: {
    locale: hi,
    date: 'd MMMM yyyy',
    // In date-fns the evening lasts until midnight.
    time: (at: Instant) => (new Date(at).getHours() >= NIGHTFALL_HOUR ? "'रात' h:mm" : 'B h:mm'),
  },
};

const style = () => STYLES[getLocale()];
const written = (at: Instant, pattern: string) => format(at, pattern, { locale: style().locale });

export const dateIn = (at: Instant, locale: Locale) =>
  format(at, STYLES[locale].date, { locale: STYLES[locale].locale });
export const formatDate = (at: Instant) => dateIn(at, getLocale());
/** For a day that is near, by which people plan. */
export const formatDay = (at: Instant) => written(at, `EEE ${style().date}`);
export const lastMidnight = (now: Instant): Instant => startOfDay(now).getTime();
/** Midnight to the millisecond is a day whose time nobody noted. */
export const formatDateTime = (at: Instant) =>
  at === lastMidnight(at) ? formatDate(at) : written(at, `${style().date}, ${style().time(at)}`);
export const daysAfter = (at: Instant, days: number): Instant => addDays(at, days).getTime();

/** The start of the day that lies so many days on. */
export const midnightAfter = (at: Instant, days: number) => daysAfter(lastMidnight(at), days);

/** By the calendar, so that last night is one day ago. */
export const daysSince = (at: Instant, now: Instant) => differenceInCalendarDays(now, at);

/** An earlier date is a year that is still being typed. */
export const EARLIEST_DATE: Instant = new Date(2000, 0, 1).getTime();
