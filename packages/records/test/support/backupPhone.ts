import { randomBytes, randomUUID } from 'node:crypto';

import { openSqlite } from '@parchi/sample';

import * as records from '../../src';
import { PHONE_TABLES } from '../../src/backup/contents';
import { DERIVED_TABLES } from '../../src/derived';

import { backUp, restore, restoreRecords, SECRETS, toolsWith } from './backups';
import { dump, intakeOf, NOON, SHOP } from './testShop';

export const PHOTO_BYTES = 120_000;

/** A shop under the test's recovery code, with its photo files in a map and a clock that the test sets. */
export async function openPhone(store, { file = ':memory:', migrations = undefined, isNew = false } = {}) {
  const driver = openSqlite(file);
  const clock = { now: NOON };
  const database = await records.openDatabase(driver, { now: () => clock.now, newId: randomUUID }, migrations);
  if (!isNew && file === ':memory:') await records.setUpShop(database, SHOP);
  const grant = { plan: 'lifetime', validUntil: null, renews: false };
  if (!isNew) await records.adoptRecoveryCode(database, { code: SECRETS.code, grant });
  const files = new Map();
  const tools = toolsWith(store, files);
  const photoIn = async (jobId) => (await records.getJob(database, jobId)).photos[0];

  return {
    driver,
    database,
    clock,
    files,
    tools,
    save: (jobId, changes?) => records.saveJob(database, intakeOf(jobId, changes)),
    async photograph(jobId, changes = {}) {
      clock.now += 1;
      const photo = await records.reservePhoto(database, 'front');
      files.set(photo.filePath, randomBytes(PHOTO_BYTES));
      await records.saveJob(database, intakeOf(jobId, { photos: [photo], ...changes }));
    },
    photoOf: async (jobId) => files.get((await photoIn(jobId)).filePath)?.toString('base64'),
    absenceOf: async (jobId) => records.getPhotoAbsence(database, (await photoIn(jobId)).id),
    sweep: () => records.sweepLooseFiles(database, async (path) => void files.delete(path)),
    backUp: (changes = {}) => backUp(database, { ...tools, ...changes }),
    restore: (backup, options?) => restore(database, tools, backup, options),
    restoreRecords: (backup) => restoreRecords(database, tools, backup),
    receivePhotos: (changes = {}) => records.receivePhotos(database, { ...tools, ...changes }, () => {}),
    state: () => records.getBackupState(database),
    /** Every row of the shop, whatever its photo's file is called. */
    async rows() {
      const text = (row) => JSON.stringify({ ...row, filePath: undefined });
      return Object.values(await dump(driver, [...PHONE_TABLES, ...DERIVED_TABLES]))
        .flatMap((rows) => rows.map(text).sort())
        .join('\n');
    },
  };
}
