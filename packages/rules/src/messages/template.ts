import type { Parser } from '../input/form';
import { requiredText } from '../input/text';

export const PLACEHOLDERS = [
  'customerName',
  'jobNumber',
  'device',
  'balance',
  'problem',
  'estimate',
  'paid',
  'faults',
  'shopName',
  'shopPhone',
] as const;
export type Placeholder = (typeof PLACEHOLDERS)[number];

const BRACED = /\{\{?([^{}]*)\}\}?/g;

/** Phone keyboards add capitals and spaces by themselves, so neither counts. */
function placeholderNamed(written: string) {
  const wanted = written.replace(/[\s_]/g, '').toLowerCase();
  return PLACEHOLDERS.find((name) => name.toLowerCase() === wanted);
}

/** Fills in one pass, so that braces in a customer's name stay text. */
export const fillTemplate = (template: string, values: Record<Placeholder, string>) =>
  template.replace(BRACED, (written, inside: string) => {
    const name = placeholderNamed(inside);
    return name ? values[name] : written;
  });

export const parseTemplate: Parser<string> = (typed) => {
  const reading = requiredText('template', 'Write the message, or reset it.')(typed);
  if (reading.error !== undefined) return reading;
  const unknown = [...reading.value.matchAll(BRACED)].filter(([, inside = '']) => !placeholderNamed(inside));
  if (unknown.length > 0) return { error: `Unknown placeholder: ${unknown.map(([written]) => written).join(', ')}.` };
  const stray = /\{\w*|\w*\}/.exec(reading.value.replace(BRACED, ' '));
  return stray ? { error: `A brace is missing at “${stray[0]}”.` } : reading;
};
