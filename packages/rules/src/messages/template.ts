import { object, string } from 'yup';

import { msg, t } from '../i18n/translate';
import { contained } from '../input/direction';
import { parserOf, refusing } from '../input/form';
import { requiredText } from '../input/text';
import { amountToRefund } from '../job/balance';
import { type JobAmounts, type Language, MESSAGE_KINDS, type Shop } from '../model';
import { withDefaults } from '../stored';

export const PLACEHOLDERS = [
  'customerName',
  'jobNumber',
  'device',
  'balance',
  'problem',
  'estimate',
  'paid',
  'faults',
  'leftItems',
  'finding',
  'promisedDay',
  'waited',
  'toCollect',
  'warrantyEnd',
  'warrantyOf',
  'upiId',
  'shopName',
  'shopPhone',
] as const;
type Placeholder = (typeof PLACEHOLDERS)[number];

const BRACED = /\{\{?([^{}]*)\}\}?/g;

/** Phone keyboards add capitals and spaces by themselves, so neither counts. */
function placeholderNamed(written: string) {
  const wanted = written.replace(/[\s_]/g, '').toLowerCase();
  return PLACEHOLDERS.find((name) => name.toLowerCase() === wanted);
}

/** A fact that is absent has nothing to say. */
export type Facts = Partial<Record<Placeholder, string | null>>;

/** "Balance: {balance}" is a label and a value. A sentence says something even without its value. */
const LABELLED = /^[^{}.,!?।]*:\W*\{[^{}]*\}\W*$/;

function saysNothing(line: string, facts: Facts, standIns: Facts) {
  const names = [...line.matchAll(BRACED)].flatMap(([, inside = '']) => placeholderNamed(inside) ?? []);
  if (names.length === 0 || names.some((name) => facts[name])) return false;
  return LABELLED.test(line) || !names.some((name) => standIns[name]);
}

/** Leaves out each line that has nothing to say. Fills in one pass, so that braces in a customer's name stay text. */
export const fillTemplate = (template: string, facts: Facts, standIns: Facts = {}) =>
  template
    .split('\n')
    .filter((line) => !saysNothing(line, facts, standIns))
    .join('\n')
    .replace(BRACED, (written, inside: string) => {
      const name = placeholderNamed(inside);
      return name ? contained(facts[name] || standIns[name] || '') : written;
    });

/** In the built-in wording a refund names itself: "Refund due ₹300.00", with no "Balance:" before it. */
export const fittedTo = (job: JobAmounts, template: string) =>
  amountToRefund(job) > 0 ? template.replace(/^.*: (?=\{balance\}$)/gm, '') : template;

const HINGLISH_WORDS =
  /\b(hai|hain|aap|aapk[aeio]|apk[aeio]|apna|hum|humein|hamar[aei]|k[aeio]|mein|gay[ai]|kripya|karein|baaki|baki|taiyar|liye|nahin?)\b/gi;

/** The language that a template is written in, and so is filled in. The word list is model-made. */
export function languageOfTemplate(template: string): Language | null {
  const text = template.replace(BRACED, ' ');
  const count = (pattern: RegExp) => text.match(pattern)?.length ?? 0;
  const [devanagari, latin] = [count(/[\u0900-\u0963]+/g), count(/[a-z]+/gi)];
  if (devanagari + latin === 0) return null;
  if (devanagari >= latin) return 'hindi';
  return count(HINGLISH_WORDS) * 10 >= latin ? 'hinglish' : 'english';
}

function unknownPlaceholders(typed: string) {
  const unknown = [...typed.matchAll(BRACED)].filter(([, inside = '']) => !placeholderNamed(inside));
  const names = unknown.map(([written]) => written).join(', ');
  return names && t('Unknown placeholder: {names}.', { names });
}

function strayBrace(typed: string) {
  const [stray] = /\{\w*|\w*\}/.exec(typed.replace(BRACED, ' ')) ?? [];
  return stray && t('A brace is missing at “{stray}”.', { stray });
}

export const parseTemplate = parserOf(
  requiredText('template', msg('Write the message, or reset it.'))
    .schema.test(refusing(unknownPlaceholders))
    .test(refusing(strayBrace)),
);

const templatesSchema = object(Object.fromEntries(MESSAGE_KINDS.map((kind) => [kind, string()])));

export const parseStoredTemplates = (stored: unknown): Shop['templates'] => withDefaults(templatesSchema, stored);
