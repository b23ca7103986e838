import type { ExportedJob, ExportedPayment } from '@parchi/rules';

import { jsonObjectOf, jsonRows } from './database/jsonRows';
import { reading } from './database/operation';
import { selectNumber } from './database/session';
import { FIELD_VALUES, PAID, parseFields } from './jobs/jobSql';

const PAGE_SIZE = 250;

export const countExportedRows = reading((session) =>
  selectNumber(session, 'SELECT (SELECT count(*) FROM jobs) + (SELECT count(*) FROM payments)'),
);

/** Reads the page that follows a key, in the order of entry. Each page is a turn of its own in the queue. */
const pagesOf = <Row>(table: string, row: string, joined: string, parse = (read: Row & { key: number }) => read) =>
  reading((session, after: number) =>
    jsonRows<Row & { key: number }>(
      session,
      `${row} ORDER BY ${table}.key`,
      `${table} CROSS JOIN ${joined}
       WHERE ${table}.key IN (SELECT key FROM ${table} WHERE key > ? ORDER BY key LIMIT ${PAGE_SIZE})`,
      [after],
    ).then((rows) => rows.map(parse)),
  );

export const getExportedJobs = pagesOf<ExportedJob>(
  'jobs',
  jsonObjectOf(['jobNumber', 'status', 'deliveredAt', 'warrantyDays', 'writtenPhone', 'writtenMessagePhone'], {
    ...FIELD_VALUES,
    key: 'jobs.key',
    createdAt: 'jobs.createdAt',
    paid: PAID,
  }),
  'customers ON customers.key = customer',
  parseFields,
);

export const getExportedPayments = pagesOf<ExportedPayment>(
  'payments',
  jsonObjectOf(['jobNumber', 'customerName', 'amount', 'method', 'kind', 'paidAt', 'note'], { key: 'payments.key' }),
  'jobs ON jobs.key = job',
);
