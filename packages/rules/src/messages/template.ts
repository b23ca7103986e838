import { object, string } from 'yup';

import { msg, t } from '../i18n/translate';
import { parserOf, refusing } from '../input/form';
import { requiredText } from '../input/text';
import { MESSAGE_KINDS, type Shop } from '../model';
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
