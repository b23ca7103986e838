import { t } from '../i18n/translate';
import { parserOf, refusing, typedAs } from '../input/form';
import { plainText, tooLong } from '../input/text';

/** Any longer and the barcode's bars would be too thin to scan on an A5 card. */
export const MAX_PREFIX_LENGTH = 8;

export const formatJobNumber = (prefix: string, sequence: number) => `${prefix}-${String(sequence).padStart(5, '0')}`;

const barePrefix = (typed: string) => plainText(typed).replace(/-$/, '');

export const parseJobPrefix = parserOf(
  typedAs((typed) => barePrefix(typed).toUpperCase())
    .test(refusing((typed) => barePrefix(typed) === '' && t('Enter a prefix, such as JOB.')))
    .test(
      refusing(
        (typed) =>
          /[^a-z0-9]/i.test(barePrefix(typed)) && t('Use only Latin letters and digits, as the barcode needs.'),
      ),
    )
    .test(refusing((typed) => barePrefix(typed).length > MAX_PREFIX_LENGTH && tooLong(MAX_PREFIX_LENGTH))),
);

/** Reads "JOB-00042", "job 42", "#42" and the like. The number is null where no prefix was given. */
export function parseJobNumber(typed: string) {
  const text = plainText(typed).toUpperCase();
  const [, apart, joined, digits] = /^#? ?(?:([A-Z0-9]{1,8})[ #-]+|([A-Z0-9]{0,7}[A-Z]))?(\d{1,9})$/.exec(text) ?? [];
  if (digits === undefined) return null;
  const prefix = apart ?? joined;
  const sequence = Number(digits);
  return { sequence, jobNumber: prefix ? formatJobNumber(prefix, sequence) : null };
}
