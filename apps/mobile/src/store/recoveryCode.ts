import type { Account } from '@parchi/backend';
import * as records from '@parchi/records';
import { Refusal, t } from '@parchi/rules';

import { movePaymentsTo, premiumChanged } from './premium';
import { backupStore } from './server';
import { runServerTask } from './serverTasks';
import type { Thunk } from './store';

export type FoundCode = Account & { code: string };

export const lookUpCode =
  (code: string): Thunk<Promise<FoundCode | undefined>> =>
  (dispatch, _getState, { database }) =>
    dispatch(
      runServerTask('lookup', async () => {
        const account = await backupStore.account(code);
        if (!account.grant) throw new Refusal(t('No purchase or backup is stored under this recovery code.'));
        await records.adoptRecoveryCode(database, { code, grant: account.grant });
        dispatch(premiumChanged());
        await dispatch(movePaymentsTo(code));
        return { ...account, code };
      }),
    );
