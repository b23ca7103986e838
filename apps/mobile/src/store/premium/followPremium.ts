import * as records from '@parchi/records';

import { onChanceToRetry } from '../../device/connection';
import { failureOf } from '../failure';
import { backOff } from '../server/backOff';
import type { AppStore, Thunk } from '../store';

import { checked } from './premiumCheck';
import { syncPremium, type SyncScope } from './premiumSync';

const MINUTE = 60_000;
/** While a payment is this new, somebody is standing by for it. */
const AWAITED_MS = 15 * MINUTE;
const AWAITED_POLL_MS = 3_000;

interface NextCheck {
  scope: SyncScope;
  inMs: number;
}

/** Checks once, and says when to check again. A phone with no code never calls the server. */
const checkOnce =
  (scope: SyncScope, tries: number): Thunk<Promise<NextCheck | undefined>> =>
  async (dispatch, _getState, { database }) => {
    const soon = { scope: 'everything', inMs: backOff(tries) } as const;
    try {
      if (!(await dispatch(syncPremium(scope)))) return soon;
      const { code, active, purchases } = await records.getPremium(database);
      const pending = purchases.find(({ status }) => status === 'pending');
      if (!pending) return code ? { scope: 'everything', inMs: active ? 15 * MINUTE : MINUTE } : undefined;
      return Math.abs(Date.now() - pending.startedAt) < AWAITED_MS
        ? { scope: 'payments', inMs: AWAITED_POLL_MS }
        : soon;
    } catch (error) {
      dispatch(checked({ failure: failureOf(error).message }));
      return { scope: 'everything', inMs: 15 * MINUTE };
    }
  };

const followers = new Set<() => void>();

/** Asks the server now. Nothing waits for the answer, which takes effect on whatever screen is open. */
export const checkPremiumNow = () => followers.forEach((check) => check());

/** Catches up on launch, on return to the app and on reconnection, and by the clock in between. */
export function followPremium({ dispatch }: AppStore) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let latest = 0;

  async function check(scope: SyncScope, tries: number) {
    clearTimeout(timer);
    const turn = ++latest;
    const next = await dispatch(checkOnce(scope, tries));
    if (!next || turn !== latest) return;
    timer = setTimeout(() => void check(next.scope, next.scope === 'payments' ? 0 : tries + 1), next.inMs);
  }
  const checkNow = () => void check('everything', 0);
  checkNow();
  followers.add(checkNow);
  const stopListening = onChanceToRetry(checkNow);
  return () => {
    latest++;
    clearTimeout(timer);
    followers.delete(checkNow);
    stopListening();
  };
}
