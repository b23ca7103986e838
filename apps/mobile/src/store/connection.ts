import { hostSettings } from '../device/hostSettings';
import { seedDatabase } from '../device/storage/seedDatabase';
import { claimSoleInstance } from '../device/storage/soleInstance';
import { openSqlite } from '../device/storage/sqlite';

import { startLanguage } from './language';

const databaseName = hostSettings.demo ? `demo${hostSettings.seedUrl?.replace(/\W/g, '-')}.db` : 'parchi.db';

async function connect() {
  // A refusal is worded as it is thrown, which may be before anything is drawn.
  startLanguage({ hasShop: false });
  await claimSoleInstance();
  await seedDatabase(databaseName);
  return openSqlite(databaseName);
}

let early: ReturnType<typeof connect> | undefined;

/** Lets SQLite start on its own thread while the app loads. Whoever takes the connection meets any failure. */
export function connectEarly() {
  (early = connect()).catch(() => undefined);
}

export function takeConnection() {
  const connection = early ?? connect();
  early = undefined;
  return connection;
}
