import { defineForm, type ParsedForm } from './input/form';
import { writtenPhoneIn } from './input/writtenPhone';
import { INTAKE_FIELDS } from './intake/fields';

export interface CustomerDetails {
  name: string;
  phone: string;
  writtenPhone: string | null;
}

const parseFields = defineForm({ name: INTAKE_FIELDS.name.parse, phone: INTAKE_FIELDS.phone.parse });

/** By the rules of the intake's own fields. */
export function parseCustomer(typed: { name: string; phone: string }): ParsedForm<CustomerDetails> {
  const { values, errors } = parseFields(typed);
  return values ? { values: { ...values, writtenPhone: writtenPhoneIn(typed.phone) } } : { errors };
}
