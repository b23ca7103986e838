import type { Parser } from '../input/form';
import { plainText } from '../input/text';

/** Any longer and the barcode's bars would be too thin to scan on an A5 card. */
export const MAX_PREFIX_LENGTH = 8;

export const formatJobNumber = (prefix: string, sequence: number) => `${prefix}-${String(sequence).padStart(5, '0')}`;

export const parseJobPrefix: Parser<string> = (typed) => {
  const prefix = plainText(typed).replace(/-$/, '');
  if (prefix === '') return { error: 'Enter a prefix, such as JOB.' };
  if (/[^a-z0-9]/i.test(prefix)) return { error: 'Use only Latin letters and digits, as the barcode needs.' };
  if (prefix.length > MAX_PREFIX_LENGTH) return { error: `Too long: the limit is ${MAX_PREFIX_LENGTH} characters.` };
  return { value: prefix.toUpperCase() };
};

/** Reads "JOB-00042", "job 42", "#42" and the like. The number is null where no prefix was given. */
export function parseJobNumber(typed: string) {
  const text = plainText(typed).toUpperCase();
  const [, apart, joined, digits] = /^#? ?(?:([A-Z0-9]{1,8})[ #-]+|([A-Z0-9]{0,7}[A-Z]))?(\d{1,9})$/.exec(text) ?? [];
  if (digits === undefined) return null;
  const prefix = apart ?? joined;
  const sequence = Number(digits);
  return { sequence, jobNumber: prefix ? formatJobNumber(prefix, sequence) : null };
}
