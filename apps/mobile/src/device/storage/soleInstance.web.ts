import { Refusal, t } from '@parchi/rules';

/** Long enough for a page that is being reloaded to let go. */
const WAIT_MS = 1500;

let claim: Promise<void> | undefined;

/** Only one tab can hold the database. This one keeps the claim until it closes. */
export const claimSoleInstance = (): Promise<void> =>
  (claim ??= new Promise((resolve, reject) => {
    navigator.locks
      .request('parchi-database', { signal: AbortSignal.timeout(WAIT_MS) }, () => new Promise(() => resolve()))
      .catch(() => {
        claim = undefined;
        reject(new Refusal(t('Parchi is already open in another tab. Use that one, or close it and try again.')));
      });
  }));
