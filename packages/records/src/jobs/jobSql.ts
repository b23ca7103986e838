// The parts of a job, as SQL for a query on `jobs`.
import { type ChecklistEntry, type DeviceKind, JOB_FIELDS, parseStoredItems, withMarks } from '@parchi/rules';

import { jsonObjectOf } from '../database/jsonRows';

/** Worded as in the schema, or SQLite would not use the indexes on it. */
export const IS_OPEN = `status NOT IN ('delivered', 'cancelled')`;

export const SIGNED_AMOUNT = `iif(kind = 'refund', -amount, amount)`;
export const PAID = `(SELECT coalesce(sum(${SIGNED_AMOUNT}), 0) FROM payments WHERE payments.job = jobs.key)`;
const SUMMARY_COLUMNS = [
  ...['key', 'id', 'jobNumber', 'customerName', 'brand', 'model', 'problem', 'status', 'estimatedCost'],
  ...['createdAt', 'promisedDay', 'returnedAt', 'approvalAskedAt'],
];
export const jsonBoolean = (condition: string) => `json(iif(${condition}, 'true', 'false'))`;

/** Each part of a summary, with the SQL that gives its value inside a JSON object. */
export const SUMMARY = {
  ...Object.fromEntries(SUMMARY_COLUMNS.map((column) => [column, `jobs.${column}`])),
  enteredAt: `iif(takenInOn IS NULL, jobs.createdAt, (SELECT at FROM job_events WHERE job = jobs.key ORDER BY key LIMIT 1))`,
  told: jsonBoolean('told'),
  paid: PAID,
};

export const HAS_LOCK = jsonBoolean('EXISTS (SELECT 1 FROM locks WHERE job = jobs.key)');

/** Each field's name on a job, with the SQL that gives its value inside a JSON object. */
export const FIELD_VALUES = Object.fromEntries(
  JOB_FIELDS.map(({ column, table = 'jobs' }) => [column, `${table}.${column}`]),
);

const JSON_FIELDS = JOB_FIELDS.filter(({ parseStored }) => parseStored);

/** Reads, in place, the fields of a fresh row that are stored as JSON. */
export function parseFields<Row>(row: Row) {
  const values = row as Record<string, unknown>;
  for (const { column, parseStored } of JSON_FIELDS) {
    if (column in values) values[column] = parseStored?.(String(values[column]));
  }
  return row;
}

/** A job's rows of another table, as one JSON column. */
export const partsIn = (table: string, row: string, order: string) =>
  `(SELECT json_group_array(${row} ORDER BY ${order}) FROM ${table} WHERE job = jobs.key)`;

/** What a job's checklist is made from, where `intake_forms` is joined. */
export const CHECKLIST = {
  deviceKind: 'deviceKind',
  checkItems: 'checkItems',
  marks: partsIn('checklist_entries', jsonObjectOf(['state', 'note']), 'position'),
};
export interface ChecklistRow {
  deviceKind: DeviceKind;
  checkItems: string;
  marks: ChecklistEntry[];
}

export const withChecklist = <Row extends ChecklistRow>({ checkItems, marks, ...row }: Row) => ({
  ...row,
  checklist: withMarks(parseStoredItems(row.deviceKind)(checkItems), marks),
});
