import { getDrafts, getMessageEdits, openDatabase } from '@parchi/records';

import { hostSettings } from '../device/hostSettings';
import { newId } from '../device/ids';
import { seedDatabase } from '../device/seedDatabase';
import { claimSoleInstance } from '../device/soleInstance';
import { discardSpool } from '../device/spool';
import { openSqlite } from '../device/sqlite';

import { followClock } from './clock';
import { draftActions, kindOfDraft } from './drafts';
import { keepDraftsStored, keepMessageEditsStored } from './draftStorage';
import { messageEditsLoaded } from './messageEdits';
import { recoverPhoto, tidyFiles } from './photos';
import { followPremium } from './premium';
import { recordsApi } from './recordsApi';
import { type AppStore, createStore } from './store';

const databaseName = hostSettings.demo ? `demo${hostSettings.seedUrl?.replace(/\W/g, '-')}.db` : 'parchi.db';

/** Opens the database, and gives a store that holds the shop and any unfinished intake. */
export async function openStore() {
  await claimSoleInstance();
  await seedDatabase(databaseName);
  const database = await openDatabase(await openSqlite(databaseName), { now: () => Date.now(), newId });
  const store = createStore({ database });
  await store.dispatch(recordsApi.endpoints.shop.initiate()).unwrap();

  for (const draft of await getDrafts(database)) {
    store.dispatch(draftActions.opened(draft));
    // A picture that cannot be recovered leaves its slot empty, for the operator to take again.
    if (draft.atCamera) store.dispatch(recoverPhoto(kindOfDraft(draft), draft.atCamera)).catch(() => undefined);
  }
  store.dispatch(messageEditsLoaded(await getMessageEdits(database)));
  void store.dispatch(tidyFiles());
  discardSpool().catch(() => undefined);
  return store;
}

/** Starts what runs beside the screens, and gives the way to stop it. */
export function runBackgroundWork(store: AppStore) {
  const stops = [keepDraftsStored, keepMessageEditsStored, followClock, followPremium].map((start) => start(store));
  return () => stops.forEach((stop) => stop());
}
