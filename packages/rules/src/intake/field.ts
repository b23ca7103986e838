import { type AnyObject, type Schema, string } from 'yup';

import type { Message } from '../i18n/translate';
import type { Parser } from '../input/form';

export const INTAKE_STEPS = ['customer', 'device', 'photos', 'checklist'] as const;
export type IntakeStep = (typeof INTAKE_STEPS)[number];

/** Where a field's value may go. A secret goes nowhere, and is not even loaded with its job. */
type Exposure =
  | { secret: true; printed: false; searched: false; logged: false }
  | {
      secret: false;
      /** It may stand on the card and in messages. */
      printed: boolean;
      searched: boolean;
      /** A correction to it leaves a line in the job's log. */
      logged: boolean;
    };

/** How a field is typed: `Drafted` is what the draft holds, `Shown` what the operator sees, and `Value` what is stored. */
export interface FieldInput<Drafted, Value, Shown = Drafted> {
  /** Its default is what a new draft starts with, and what a stored draft gets that lacks the field. */
  drafted: Schema<Drafted | undefined, AnyObject, Drafted, 'd'>;
  parse: Parser<Value, Shown>;
  /** The stored value as Edit intake opens with it. */
  toDraft(value: Value): Drafted;
  /** The stored value in words. Empty where there is none. */
  show(value: Value): string;
  /** Where its column holds the value as JSON, this reads it. */
  parseStored?(json: string): Value;
}

type FieldPlace = Exposure & {
  label: Message;
  step: IntakeStep;
  /** Its name on a stored job. Null for what becomes a row of its own, as the advance does. */
  column: string | null;
  /** The column's table, where that is not `jobs`. */
  table?: 'customers';
  /** Edit intake leaves it alone. */
  newJobOnly?: true;
  /** The kind of log entry that a change to it makes, where that is not a plain correction. */
  logKind?: 'items' | 'promise';
};

export type FieldSpec<Drafted = unknown, Value = unknown> = FieldInput<Drafted, Value> & FieldPlace;

export const field = <Drafted, Value, Shown, const Place extends FieldPlace>(
  input: FieldInput<Drafted, Value, Shown>,
  place: Place,
) => ({ ...input, ...place });

/** A field that is typed as text, and that Edit intake opens with as it is shown. */
export function typedText<Value>(parse: Parser<Value>, format: (value: NonNullable<Value>) => string = String) {
  const show = (value: Value) => (value === null || value === undefined ? '' : format(value));
  return { drafted: string().default(''), parse, toDraft: show, show } satisfies FieldInput<string, Value>;
}

/** Null until the operator touches it, while it shows what is known of the customer. */
export const prefilled = <Value>(input: FieldInput<string, Value>): FieldInput<string | null, Value, string> => ({
  ...input,
  drafted: string().nullable().default(null),
});
