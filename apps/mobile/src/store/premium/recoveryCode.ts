import type { AccountStatus } from '@parchi/backend';
import * as records from '@parchi/records';
import { Refusal, t } from '@parchi/rules';

import { backupStore } from '../server/server';
import { runServerTask } from '../server/serverTasks';
import type { Thunk } from '../store';

import { checkPremiumNow } from './followPremium';
import { premiumChanged } from './paymentGateway';

export type FoundCode = AccountStatus & { code: string };

/** Changes nothing, on this phone or on the server. */
export const lookUpCode = (code: string): Thunk<Promise<FoundCode | undefined>> =>
  runServerTask('lookup', async ({ signal }) => {
    const account = await backupStore.account(code, signal);
    if (account.grant || account.pending || account.backups.length > 0) return { ...account, code };
    throw new Refusal(
      t('No purchase or backup is stored under this recovery code. If you have written down another, try that one.'),
    );
  });

/** Needs no connection: a payment that goes along with the change is moved at the next check. */
export const switchToCode =
  ({ code, grant, premium }: records.Standing): Thunk =>
  async (dispatch, _getState, { database }) => {
    await records.adoptRecoveryCode(database, { code, grant, premium });
    dispatch(premiumChanged());
    checkPremiumNow();
  };

export const forgetCode =
  (code: string): Thunk =>
  async (dispatch, _getState, { database }) => {
    await records.forgetRecoveryCode(database, code);
    dispatch(premiumChanged());
  };
