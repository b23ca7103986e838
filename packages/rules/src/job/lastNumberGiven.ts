import type { Parser } from '../input/form';
import { plainText } from '../input/text';

import { parseJobNumber } from './jobNumber';

/** A slip here could never be undone, since job numbers only rise. */
const MOST_SKIPPED = 20_000;

/** Reads the highest job number given out since a backup that ends at `lastInBackup`. Empty means none. */
export const lastNumberParser =
  (lastInBackup: number): Parser<number> =>
  (typed) => {
    if (plainText(typed) === '') return { value: lastInBackup };
    const sequence = parseJobNumber(typed)?.sequence;
    if (sequence === undefined) return { error: 'Not a job number. Type it as on the card, or only its digits.' };
    if (sequence < lastInBackup) return { error: 'The backup already goes past this number.' };
    if (sequence > lastInBackup + MOST_SKIPPED) return { error: 'This is too far past the backup. Check the number.' };
    return { value: sequence };
  };
