import { JOB_COLUMNS, JOB_FIELDS, jobCardHtml, lastMidnight, MESSAGE_KINDS } from '../src';
import { composeMessage } from '../src/messages/compose';

import { RECEIVED_AT, sampleJob, sampleShop } from './support/samples';

const day = lastMidnight(RECEIVED_AT);
const job = sampleJob({
  messagePhone: '919876543210',
  imei2: '868932036356090',
  warrantyOf: 'JOB-00007',
  promisedDay: day + 3 * 86_400_000,
  takenInOn: day - 9 * 86_400_000,
  leftItems: ['sim', 'Stylus'],
  privateNote: 'Tray 9',
});
const card = jobCardHtml(job, sampleShop(), { regular: '', semiBold: '' });
const messages = MESSAGE_KINDS.map((kind) => composeMessage(kind, job, sampleShop(), RECEIVED_AT)).join();

test.each(JOB_FIELDS.map((field) => [field.name, field]))(
  '%s goes out exactly if it is declared printed',
  (_, field) => {
    const shown = field.show(job[field.column]);
    if (field.printed) expect(card.replaceAll(/(?<=\d),(?=\d)/g, '')).toContain(shown);
    else if (shown) expect(card + messages).not.toContain(shown);
  },
);

test.each(JOB_FIELDS.map((field) => [field.name, field]))('%s is in the export', (_, { column, show }) => {
  const cellsOf = (row) => JOB_COLUMNS.map(({ cell }) => cell({ ...row, createdAt: row.takenInOn ?? row.createdAt }));
  const value = job[column];
  expect(show(value)).not.toBe('');
  const other = typeof value === 'number' ? value + 86_400_000 : value.concat('7');
  expect(cellsOf({ ...job, [column]: other })).not.toEqual(cellsOf(job));
});
