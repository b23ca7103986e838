import { lastMidnight } from '@parchi/rules';

import { useAppSelector } from '../store/store';

/** The last local midnight. A selector runs at each of the store's changes, and its clock makes one a minute. */
export const useToday = () => useAppSelector(() => lastMidnight(Date.now()));
