import { BUILT_IN_CHECKLISTS, type ChecklistEntry, itemsLabelled, keyed } from '@parchi/rules';

import type { SqlDriver } from '../driver';
import type { Migration } from '../migrations';

/** Release 1.0 had one set, in English, stored as twelve labels. */
const itemsOf = (labels: string) => itemsLabelled(JSON.parse(labels), 'phone', 'en');

async function giveIds(sql: SqlDriver) {
  for (const { labels } of await sql.all<{ labels: string }>('SELECT checklists AS labels FROM shop')) {
    await sql.all('UPDATE shop SET checklists = ?', [JSON.stringify({ phone: itemsOf(labels) })]);
  }
  const forms = await sql.all<{ labels: string }>('SELECT DISTINCT checkItems AS labels FROM intake_forms');
  for (const { labels } of forms) {
    await sql.all('UPDATE intake_forms SET checkItems = ? WHERE checkItems = ?', [
      JSON.stringify(itemsOf(labels)),
      labels,
    ]);
  }
}

/** A draft held only its marks, which stood under the labels of its job or else of the shop. */
async function labelDrafts(sql: SqlDriver) {
  const rows = await sql.all<{ jobId: string; draft: string; labels: string; problem: string }>(
    `SELECT jobId, draft, coalesce(checkItems, checklists) AS labels, coalesce(problem, '') AS problem
     FROM shop, drafts LEFT JOIN jobs ON jobs.id = jobId LEFT JOIN intake_forms ON intake_forms.key = form
     WHERE json_array_length(draft, '$.checklist') > 0`,
  );
  for (const row of rows) {
    const draft: { editing?: boolean; checklist: ChecklistEntry[] } = JSON.parse(row.draft);
    const items = itemsOf(row.labels);
    const marks = keyed(items)
      .map(({ key }, position) => ({ key, ...draft.checklist[position], by: draft.editing ? 'record' : 'operator' }))
      .filter(({ state }) => draft.editing || state !== 'unchecked');
    const checklist = {
      kind: marks.length > 0 ? 'phone' : null,
      sets: { ...BUILT_IN_CHECKLISTS, phone: items },
      marks,
      recordedProblem: row.problem,
    };
    await sql.all('UPDATE drafts SET draft = ? WHERE jobId = ?', [JSON.stringify({ ...draft, checklist }), row.jobId]);
  }
}

/** Items with ids in place of labels, and a second set for laptops. */
export const CHECKLIST: Migration = [
  `-- By kind of device, the sets that the shop has saved.
  ALTER TABLE shop RENAME COLUMN checklistLabels TO checklists;
  ALTER TABLE intake_forms RENAME COLUMN checklistLabels TO checkItems;
  ALTER TABLE intake_forms ADD COLUMN deviceKind TEXT NOT NULL DEFAULT 'phone';`,
  labelDrafts,
  giveIds,
];
