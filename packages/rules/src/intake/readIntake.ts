import { defineForm, type FormErrors } from '../input/form';
import { readImei } from '../input/imei';
import { readOptionalAmount } from '../input/money';
import { readPhone } from '../input/phone';
import { optionalText, requiredText, unlessEmpty } from '../input/text';
import type { Account, ChecklistEntry, Device, Paise, PaymentMethod, Photo } from '../model';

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

export const INTAKE_READERS = {
  phone: readPhone,
  name: requiredText('name', 'Enter the customer’s name.'),
  messagePhone: unlessEmpty(readPhone),
  brand: optionalText('brand'),
  model: optionalText('model'),
  imei: readImei,
  problem: requiredText('problem', 'Tap a problem or describe it.'),
  estimatedCost: readOptionalAmount,
  advance: readOptionalAmount,
};

export const readFaultNote = optionalText('note');

const readFields = defineForm<IntakeValues>(INTAKE_READERS);
const CUSTOMER_FIELDS: IntakeField[] = ['phone', 'name', 'messagePhone'];

export interface IntakeFlaw {
  step: IntakeStep;
  field?: IntakeField;
}

function firstFlaw(errors: FormErrors<IntakeValues>): IntakeFlaw {
  const field = (Object.keys(INTAKE_READERS) as IntakeField[]).find((name) => errors[name]);
  return { step: field && CUSTOMER_FIELDS.includes(field) ? 'Customer' : 'Device', field };
}

/** The finished intake, or the first place that needs the operator's attention. */
export function readIntake(
  draft: IntakeDraft,
): { intake: Intake; flaw?: never } | { intake?: never; flaw: IntakeFlaw } {
  const { values, errors } = readFields(draftFields(draft));
  if (errors) return { flaw: firstFlaw(errors) };

  const checklist: ChecklistEntry[] = [];
  for (const { state, note } of draft.checklist) {
    const { value } = readFaultNote(state === 'faulty' ? note : '');
    if (value === undefined) return { flaw: { step: 'Checklist' } };
    checklist.push({ state, note: value });
  }
  const { jobId, advanceMethod, photos } = draft;
  return { intake: { ...values, jobId, advanceMethod, checklist, photos } };
}

/** The account as typed so far, or null while an amount cannot be read. */
export function accountOfDraft(typed: Pick<IntakeDraft, 'estimatedCost' | 'advance'>): Account | null {
  const estimatedCost = readOptionalAmount(typed.estimatedCost).value;
  const advance = readOptionalAmount(typed.advance).value;
  if (estimatedCost === undefined || advance === undefined) return null;
  return { status: 'received', estimatedCost, paid: advance ?? 0 };
}
