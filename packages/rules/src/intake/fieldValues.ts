// What follows from the table of fields: their types, and the ways between a draft, an intake and a stored job.
import type { FieldSpec } from './field';
import { INTAKE_FIELDS } from './fields';

type Fields = typeof INTAKE_FIELDS;
export type IntakeField = keyof Fields;

export type DraftedFields = { [Name in IntakeField]: ReturnType<Fields[Name]['toDraft']> };
export type ShownFields = { [Name in IntakeField]: Parameters<Fields[Name]['parse']>[0] };
export type IntakeValues = { [Name in IntakeField]: Parameters<Fields[Name]['show']>[0] };

type ColumnsWhere<Condition> = {
  [Name in IntakeField as Fields[Name] extends Condition ? Fields[Name]['column'] & string : never]: IntakeValues[Name];
};

/** The fields as a stored job has them. */
export type JobFields = ColumnsWhere<{ secret: false }>;
export type SearchedFields = ColumnsWhere<{ searched: true }>;
export type UnprintedColumn = keyof ColumnsWhere<{ printed: false }>;

type NamedField = FieldSpec & { name: IntakeField };

export const FIELD_LIST = Object.entries(INTAKE_FIELDS).map(([name, spec]) => ({ ...spec, name }) as NamedField);

const hasColumn = (spec: NamedField): spec is NamedField & { column: string } => spec.column !== null;

export const COLUMN_FIELDS = FIELD_LIST.filter(hasColumn);
/** Those that are loaded with a job. */
export const JOB_FIELDS = COLUMN_FIELDS.filter(({ secret }) => !secret) as (NamedField & { column: keyof JobFields })[];
export const CORRECTABLE = JOB_FIELDS.filter(({ newJobOnly }) => !newJobOnly);

export const byField = <Item>(make: (spec: NamedField) => Item) =>
  Object.fromEntries(FIELD_LIST.map((spec) => [spec.name, make(spec)])) as Record<IntakeField, Item>;

export const jobFieldsOf = (intake: IntakeValues) =>
  Object.fromEntries(JOB_FIELDS.map(({ name, column }) => [column, intake[name]])) as JobFields;

export const isSameValue = (one: unknown, other: unknown) =>
  one === other || JSON.stringify(one) === JSON.stringify(other);
