import { SEARCHED_COLUMNS } from '@parchi/rules';

import type { SqlDriver } from './database/driver';
import type { OnProgress } from './database/migrations';
import { inStretches } from './database/pipelined';
import { execEach, selectLastKey } from './database/session';
import { DERIVED_TABLES } from './derived';
import { countHabits } from './habits';
import { scheduleOf } from './jobs/jobReminders';
import { IN_RANGE, selectingFacts, selectStates } from './jobs/jobState';
import { storeReminders } from './reminders';
import { SEGMENT } from './search/bits';
import { indexAllNames } from './search/nameIndex';
import { indexSegment } from './search/searchIndex';

/** A job that is settled and gone has no reminders. */
const UNSETTLED = `(owing OR (status != 'delivered' AND returnedAt IS NULL))`;

const selectTexts = selectingFacts(['key', 'jobNumber', 'leftItems', ...SEARCHED_COLUMNS]);

/** Fills the derived tables after every migration and restore, so that a better rule never leaves old rows behind. */
export async function rebuildDerived(sql: SqlDriver, onProgress?: OnProgress) {
  await execEach(sql, DERIVED_TABLES, (table) => `DELETE FROM ${table}`);
  const lastKey = await selectLastKey(sql, 'jobs');
  await indexAllNames(sql);
  await inStretches(sql, {
    lastKey,
    length: SEGMENT,
    read: (first) => selectTexts(sql, IN_RANGE, first, first + SEGMENT),
    async write(ahead, jobs, first) {
      await indexSegment(ahead, first / SEGMENT, jobs, lastKey);
      await countHabits(ahead, jobs, 1);
    },
    onProgress,
  });
  for (let first = 0; first <= lastKey; first += SEGMENT) {
    const unsettled = await selectStates(sql, `${IN_RANGE} AND ${UNSETTLED}`, first, first + SEGMENT);
    if (unsettled.length > 0) await storeReminders(sql, unsettled.flatMap(scheduleOf));
  }
}
