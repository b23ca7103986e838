// The parts of a job, as SQL for a query on `jobs`.
import { type CheckItem, type ChecklistEntry, JOB_FIELDS, withMarks } from '@parchi/rules';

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
  told: jsonBoolean('told'),
  paid: PAID,
};

export const HAS_LOCK = jsonBoolean('EXISTS (SELECT 1 FROM locks WHERE job = jobs.key)');

/** Each field's name on a job, with the SQL that gives its value inside a JSON object. */
export const FIELD_VALUES = Object.fromEntries(
  JOB_FIELDS.map(({ column, isJson, table = 'jobs' }) => [
    column,
    isJson ? `json(${table}.${column})` : `${table}.${column}`,
  ]),
);

/** A job's rows of another table, as one JSON column. */
export const partsIn = (table: string, row: string, order: string) =>
  `(SELECT json_group_array(${row} ORDER BY ${order}) FROM ${table} WHERE job = jobs.key)`;

/** What a job's checklist is made from, where `intake_forms` is joined. */
export const CHECKLIST = {
  checkItems: 'json(checkItems)',
  marks: partsIn('checklist_entries', jsonObjectOf(['state', 'note']), 'position'),
};
export interface ChecklistRow {
  checkItems: CheckItem[];
  marks: ChecklistEntry[];
}

export const withChecklist = <Row extends ChecklistRow>({ checkItems, marks, ...row }: Row) => ({
  ...row,
  checklist: withMarks(checkItems, marks),
});
