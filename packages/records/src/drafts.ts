import { type IntakeDraft, parseStoredDraft } from '@parchi/rules';

import { reading, writing } from './database/operation';
import type { Session } from './database/session';

export async function selectDrafts(session: Session) {
  const rows = await session.all<{ draft: string }>('SELECT draft FROM drafts');
  return rows.map(({ draft }) => parseStoredDraft(JSON.parse(draft)));
}

export async function dropDraft(session: Session, jobId: string) {
  await session.all('DELETE FROM drafts WHERE jobId = ?', [jobId]);
}

export const getDrafts = reading(selectDrafts);

/** Makes these the only drafts. One whose job was saved a moment ago is not brought back. */
export const storeDrafts = writing(async (session, drafts: IntakeDraft[]) => {
  await session.all('DELETE FROM drafts');
  for (const draft of drafts) {
    await session.all(
      'INSERT INTO drafts (jobId, draft) SELECT ?, ? WHERE EXISTS (SELECT 1 FROM jobs WHERE id = ?) = ?',
      [draft.jobId, JSON.stringify(draft), draft.jobId, Number(draft.editing)],
    );
  }
});
