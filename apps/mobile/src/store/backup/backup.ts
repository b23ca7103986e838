import { BackendError } from '@parchi/backend';
import * as records from '@parchi/records';
import { Refusal, t } from '@parchi/rules';

import { forgetBackupKey, loadBackupKey } from '../../device/backup/backupKey';
import { failureOf } from '../failure';
import { tidyFiles } from '../intake/photos';
import { runServerTask, type ServerTask } from '../server/serverTasks';
import type { Thunk } from '../store';

import { backupsChanged } from './backupApi';
import { type BackupQuestion, type BackupRequest, questionBefore } from './backupQuestions';
import { adoptPassphrase, toolsFor, withShop } from './backupTools';

/** Asks the server first, so that a backup which would be refused costs no time and no data. */
async function send(database: records.Database, task: ServerTask, attempt: records.Attempt, request: BackupRequest) {
  const tools = toolsFor(task);
  const { code } = attempt;
  const { passphrase } = request;
  // A first key is kept at once, so that a backup which waits for the internet outlasts a restart.
  const isFirst = (await records.getBackupState(database)).last === null;
  if (passphrase && isFirst) await adoptPassphrase({ code, passphrase });

  const { premium, backups, backupLimitBytes } = await task.retrying(() => tools.store.account(code, task.signal));
  if (!premium) throw new BackendError('premium_needed');
  const [newest] = backups;
  const question = newest && (await questionBefore(database, tools, { code, newest }, request));
  if (question && passphrase) await forgetBackupKey(code);
  if (question) return question;

  if (passphrase && !isFirst) await adoptPassphrase({ code, passphrase });
  const key = await loadBackupKey(code);
  if (!key) throw new Refusal(t('Enter your passphrase to back up.'));
  await records.backUpShop(database, tools, { ...attempt, key, replaces: newest?.id, limitBytes: backupLimitBytes });
}

/** Goes on while the operator works elsewhere, and leaves its outcome on record. Gives the question that stopped it. */
export const backUp =
  (request: BackupRequest | 'unattended' = {}): Thunk<Promise<BackupQuestion | undefined>> =>
  async (dispatch, _getState, { database }) => {
    async function run(task: ServerTask) {
      const { code } = await records.getPremium(database);
      if (!code) throw new BackendError('premium_needed');
      const attempt = await records.beginBackup(database, code);
      try {
        const question = await send(database, task, attempt, request === 'unattended' ? {} : request);
        if (question && request === 'unattended') throw new BackendError('other_backup');
        if (question) await records.abandonBackup(database, attempt);
        return question;
      } catch (error) {
        const failure = task.signal.aborted ? undefined : failureOf(error);
        await records.abandonBackup(database, { ...attempt, failure: failure?.message });
        throw failure ?? error;
      } finally {
        dispatch(backupsChanged());
        void dispatch(tidyFiles());
      }
    }
    return dispatch(runServerTask('backup', (task) => withShop(() => run(task))));
  };

/** Photos have keys of their own, so only the records are sent again. */
export const changePassphrase =
  (code: string, passphrase: string): Thunk =>
  async (dispatch) => {
    await adoptPassphrase({ code, passphrase });
    dispatch(backupsChanged());
  };
