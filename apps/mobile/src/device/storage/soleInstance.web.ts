import { Refusal, t } from '@parchi/rules';

const LOCK = 'parchi-database';
/** Long enough for a page that is being reloaded to let go. */
const WAIT_MS = 1500;

let claim: Promise<void> | undefined;

/** Only one tab can hold the database. This one keeps the claim until it closes. */
export const claimSoleInstance = (): Promise<void> =>
  (claim ??= new Promise((resolve, reject) => {
    const hold = () => new Promise(() => resolve());
    const wait = () => navigator.locks.request(LOCK, { signal: AbortSignal.timeout(WAIT_MS) }, hold);
    // Only the wait for a holder has a limit, since a busy browser can be slow to grant even a free lock.
    navigator.locks
      .request(LOCK, { ifAvailable: true }, (lock) => (lock ? hold() : wait()))
      .catch(() => {
        claim = undefined;
        reject(new Refusal(t('Parchi is already open in another tab. Use that one, or close it and try again.')));
      });
  }));
