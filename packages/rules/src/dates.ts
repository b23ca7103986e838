import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { startOfDay } from 'date-fns/startOfDay';

import type { Instant } from './model';

export const formatDate = (at: Instant) => format(at, 'd MMM yyyy');
/** For a day that is near, by which people plan. */
export const formatDay = (at: Instant) => format(at, 'EEE d MMM yyyy');
export const lastMidnight = (now: Instant): Instant => startOfDay(now).getTime();
/** Midnight to the millisecond is a day whose time nobody noted. */
export const formatDateTime = (at: Instant) =>
  at === lastMidnight(at) ? formatDate(at) : format(at, 'd MMM yyyy, h:mm aaa');
export const daysAfter = (at: Instant, days: number): Instant => addDays(at, days).getTime();
