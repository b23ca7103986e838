import { type MessageEdit, parseStoredEdit } from '@parchi/rules';

import { reading, writing } from './database/operation';

export const getMessageEdits = reading(async (session) => {
  const rows = await session.all<{ edit: string }>('SELECT edit FROM message_edits');
  return rows.map(({ edit }) => parseStoredEdit(JSON.parse(edit)));
});

/** Makes these the only edits. One whose job is gone is left out. */
export const storeMessageEdits = writing(async (session, edits: MessageEdit[]) => {
  await session.all('DELETE FROM message_edits');
  await session.all(
    `INSERT INTO message_edits (job, kind, edit)
     SELECT jobs.key, value ->> 'kind', value FROM json_each(?) JOIN jobs ON jobs.id = value ->> 'jobId'`,
    [JSON.stringify(edits)],
  );
});
