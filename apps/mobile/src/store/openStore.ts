import { getDrafts, getMessageEdits, openDatabase, watchForChanges } from '@parchi/records';

import { discardOldSpool } from '../device/backup/oldSpool';
import { newId } from '../device/ids';

import { followBackups } from './backup/followBackups';
import { takeConnection } from './connection';
import { logError } from './errorLog';
import { draftActions, kindOfDraft } from './intake/drafts';
import { markDraftsStored } from './intake/draftStorage';
import { recoverPhoto, tidyFiles } from './intake/photos';
import { keepFirstLanguage, startLanguage } from './language';
import { messageEditsLoaded } from './messageEdits';
import { followPremium } from './premium/followPremium';
import { readDashboardAhead } from './readAhead';
import { recordsApi } from './recordsApi';
import { type AppStore, createStore } from './store';

/** Opens the database, and gives a store that holds the shop and any unfinished intake. */
export async function openStore(onUpgradeProgress?: (fraction: number) => void) {
  const database = await openDatabase(await takeConnection(), {
    now: () => Date.now(),
    newId,
    onUpgradeProgress(fraction) {
      startLanguage({ hasShop: true });
      onUpgradeProgress?.(fraction);
    },
  });
  const store = createStore({ database });
  const [drafts, messageEdits, shop] = await Promise.all([
    getDrafts(database),
    getMessageEdits(database),
    store.dispatch(recordsApi.endpoints.shop.initiate()).unwrap(),
    // After a failure the dashboard reads for itself, and says what is wrong.
    readDashboardAhead(database).then(store.dispatch, () => undefined),
    watchForChanges(database),
  ]);
  startLanguage({ hasShop: shop !== null });
  keepFirstLanguage();
  for (const draft of drafts) store.dispatch(draftActions.opened(draft));
  store.dispatch(messageEditsLoaded(messageEdits));
  store.dispatch(markDraftsStored());

  for (const draft of drafts) {
    // A picture that cannot be recovered leaves its slot empty, for the operator to take again.
    if (draft.atCamera) store.dispatch(recoverPhoto(kindOfDraft(draft), draft.atCamera)).catch(logError);
  }
  return store;
}

/** Starts what runs beside the screens, and gives the way to stop it. */
export function runBackgroundWork(store: AppStore) {
  void store.dispatch(tidyFiles());
  discardOldSpool().catch(logError);
  const stops = [followPremium, followBackups].map((start) => start(store));
  return () => stops.forEach((stop) => stop());
}
