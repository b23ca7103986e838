import { t } from '../i18n/translate';
import { parserOf, refusing, typedAs } from '../input/form';
import { plainText } from '../input/text';

import { parseJobNumber } from './jobNumber';

/** A slip here could never be undone, since job numbers only rise. */
const MOST_SKIPPED = 20_000;

/** Reads the highest job number given out since a backup that ends at `lastInBackup`. Empty means none. */
export function lastNumberParser(lastInBackup: number) {
  const sequenceOf = (typed: string) =>
    plainText(typed) === '' ? lastInBackup : (parseJobNumber(typed)?.sequence ?? NaN);
  const refusingNumber = (objection: (sequence: number) => string | false) =>
    refusing((typed) => objection(sequenceOf(typed)));

  return parserOf(
    typedAs(sequenceOf)
      .test(
        refusingNumber(
          (last) => Number.isNaN(last) && t('Not a job number. Type it as on the card, or only its digits.'),
        ),
      )
      .test(refusingNumber((last) => last < lastInBackup && t('The backup already goes past this number.')))
      .test(
        refusingNumber(
          (last) => last > lastInBackup + MOST_SKIPPED && t('This is too far past the backup. Check the number.'),
        ),
      ),
  );
}
