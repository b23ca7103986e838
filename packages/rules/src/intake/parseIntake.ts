import type { DeviceKind } from '../checklist/deviceKind';
import { deviceKindOf, draftChecks } from '../checklist/draftChecks';
import { itemOf } from '../checklist/items';
import { defineForm, type ParsedForm } from '../input/form';
import { parseOptionalAmount } from '../input/money';
import { optionalText } from '../input/text';
import { writtenPhoneIn } from '../input/writtenPhone';
import type { JobAmounts, LabelledCheck, Photo, WrittenPhones } from '../model';

import { draftFields, type IntakeDraft } from './draft';
import type { IntakeStep } from './field';
import { byField, FIELD_LIST, type IntakeField, type IntakeValues, type ShownFields } from './fieldValues';

/** A finished intake, ready to store. */
export interface Intake extends IntakeValues, Partial<WrittenPhones> {
  jobId: string;
  deviceKind: DeviceKind;
  checklist: LabelledCheck[];
  photos: Photo[];
}

export const parseFaultNote = optionalText('note');

const parseFields = defineForm(byField(({ parse }) => parse)) as (typed: ShownFields) => ParsedForm<IntakeValues>;

/** All that can hold the focus: a field, or the note on an item of the checklist. */
export type IntakeInput = IntakeField | `note${number}`;

export interface IntakeFlaw {
  step: IntakeStep;
  field?: IntakeInput;
}

/** A second IMEI on its own is the first, and the same one twice is one. */
function imeisOf({ imei, imei2 }: IntakeValues) {
  const [first = null, second = null] = new Set([imei, imei2].filter((number) => number !== null));
  return { imei: first, imei2: second };
}

/** The finished intake, or the first place that needs the operator's attention. */
export function parseIntake(
  draft: IntakeDraft,
): { intake: Intake; flaw?: never } | { intake?: never; flaw: IntakeFlaw } {
  const typed = draftFields(draft);
  const { values, errors } = parseFields(typed);
  if (errors) {
    const flawed = FIELD_LIST.find(({ name }) => errors[name]);
    return { flaw: { step: flawed?.step ?? draft.step, field: flawed?.name } };
  }

  const checklist: LabelledCheck[] = [];
  for (const check of draftChecks(draft)) {
    const { state, note } = check;
    const { value } = parseFaultNote(state === 'faulty' ? note : '');
    if (value === undefined) return { flaw: { step: 'checklist', field: `note${checklist.length}` } };
    checklist.push({ ...itemOf(check), state, note: value });
  }
  return {
    intake: {
      ...values,
      ...imeisOf(values),
      writtenPhone: writtenPhoneIn(typed.phone),
      writtenMessagePhone: writtenPhoneIn(typed.messagePhone),
      jobId: draft.jobId,
      deviceKind: deviceKindOf(draft),
      checklist,
      photos: draft.photos,
    },
  };
}

/** The amounts as typed so far, or null while one cannot be read. */
export function amountsOfDraft(typed: Pick<IntakeDraft, 'estimatedCost' | 'advance'>): JobAmounts | null {
  const estimatedCost = parseOptionalAmount(typed.estimatedCost).value;
  const advance = parseOptionalAmount(typed.advance).value;
  if (estimatedCost === undefined || advance === undefined) return null;
  return { status: 'received', estimatedCost, paid: advance ?? 0 };
}
