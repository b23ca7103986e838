import { DIRECTION_CONTROLS } from '@parchi/rules';

import type { Migration } from '../migrations';

const COLUMNS = `
ALTER TABLE shop ADD COLUMN upiId TEXT NOT NULL DEFAULT '';
-- Null follows the shop's language.
ALTER TABLE customers ADD COLUMN customerLanguage TEXT;
ALTER TABLE customers ADD COLUMN noWhatsApp INTEGER NOT NULL DEFAULT 0;
-- How a number is shown, where its typing said more than its digits.
ALTER TABLE customers ADD COLUMN writtenPhone TEXT;
ALTER TABLE jobs ADD COLUMN writtenMessagePhone TEXT;
`;

/** Release 1.0 kept only the digits. Where they may be a landline or a mobile, they get the form that dials both. */
const SHOP_PHONE = `
UPDATE shop SET phone = CASE
  WHEN phone GLOB '9118[06]0??????' THEN substr(phone, 3, 4) || ' ' || substr(phone, 7)
  WHEN phone GLOB '18[06]0*' THEN substr(phone, 1, 4) || ' ' || substr(phone, 5, 3) || ' ' || substr(phone, 8)
  WHEN phone GLOB '919?????????' THEN substr(phone, 3, 5) || ' ' || substr(phone, 8)
  WHEN phone GLOB '91[1-8]?????????' THEN '0' || substr(phone, 3)
  WHEN phone GLOB '[6-9]??????????' THEN phone
  ELSE '+' || phone END;
`;

const TYPED_TEXT = {
  shop: ['name', 'address', 'terms', 'checklistLabels', 'templates'],
  customers: ['name'],
  intake_forms: ['terms', 'checklistLabels'],
  jobs: ['customerName', 'brand', 'model', 'problem'],
  checklist_entries: ['note'],
  payments: ['note'],
  job_events: ['detail'],
  message_edits: ['edit'],
  reminders: ['text'],
};

function withoutDirectionControls([table, columns]: [string, string[]]) {
  const cleaned = (column: string) =>
    [...DIRECTION_CONTROLS].reduce((text, control) => `replace(${text}, '${control}', '')`, column);
  const text = columns.join(' || ');
  // Most text is ASCII, which the lengths tell ten times sooner than GLOB.
  return `UPDATE ${table} SET ${columns.map((column) => `${column} = ${cleaned(column)}`).join(', ')}
    WHERE length(${text}) != octet_length(${text}) AND ${text} GLOB '*[${DIRECTION_CONTROLS}]*'`;
}

export const MESSAGES: Migration = [COLUMNS, SHOP_PHONE, Object.entries(TYPED_TEXT).map(withoutDirectionControls)];
