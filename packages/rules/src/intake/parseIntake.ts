import { defineForm, type FormErrors } from '../input/form';
import { parseImei } from '../input/imei';
import { parseOptionalAmount } from '../input/money';
import { parsePhone } from '../input/phone';
import { optionalText, requiredText, unlessEmpty } from '../input/text';
import type { JobAmounts, ChecklistEntry, Device, Paise, PaymentMethod, Photo } from '../model';

import { draftFields, type IntakeDraft, type IntakeField, type IntakeStep } from './draft';

interface IntakeValues extends Device {
  phone: string;
  name: string;
  messagePhone: string | null;
  imei: string | null;
  problem: string;
  estimatedCost: Paise | null;
  advance: Paise | null;
}

/** A finished intake, ready to store. */
export interface Intake extends IntakeValues {
  jobId: string;
  advanceMethod: PaymentMethod;
  checklist: ChecklistEntry[];
  photos: Photo[];
}

export const INTAKE_PARSERS = {
  phone: parsePhone,
  name: requiredText('name', 'Enter the customer’s name.'),
  messagePhone: unlessEmpty(parsePhone),
  brand: optionalText('brand'),
  model: optionalText('model'),
  imei: parseImei,
  problem: requiredText('problem', 'Tap a problem or describe it.'),
  estimatedCost: parseOptionalAmount,
  advance: parseOptionalAmount,
};

export const parseFaultNote = optionalText('note');

const parseFields = defineForm<IntakeValues>(INTAKE_PARSERS);
const CUSTOMER_FIELDS: IntakeField[] = ['phone', 'name', 'messagePhone'];

export interface IntakeFlaw {
  step: IntakeStep;
  field?: IntakeField;
}

function firstFlaw(errors: FormErrors<IntakeValues>): IntakeFlaw {
  const field = (Object.keys(INTAKE_PARSERS) as IntakeField[]).find((name) => errors[name]);
  return { step: field && CUSTOMER_FIELDS.includes(field) ? 'Customer' : 'Device', field };
}

/** The finished intake, or the first place that needs the operator's attention. */
export function parseIntake(
  draft: IntakeDraft,
): { intake: Intake; flaw?: never } | { intake?: never; flaw: IntakeFlaw } {
  const { values, errors } = parseFields(draftFields(draft));
  if (errors) return { flaw: firstFlaw(errors) };

  const checklist: ChecklistEntry[] = [];
  for (const { state, note } of draft.checklist) {
    const { value } = parseFaultNote(state === 'faulty' ? note : '');
    if (value === undefined) return { flaw: { step: 'Checklist' } };
    checklist.push({ state, note: value });
  }
  const { jobId, advanceMethod, photos } = draft;
  return { intake: { ...values, jobId, advanceMethod, checklist, photos } };
}

/** The amounts as typed so far, or null while an amount cannot be read. */
export function amountsOfDraft(typed: Pick<IntakeDraft, 'estimatedCost' | 'advance'>): JobAmounts | null {
  const estimatedCost = parseOptionalAmount(typed.estimatedCost).value;
  const advance = parseOptionalAmount(typed.advance).value;
  if (estimatedCost === undefined || advance === undefined) return null;
  return { status: 'received', estimatedCost, paid: advance ?? 0 };
}
