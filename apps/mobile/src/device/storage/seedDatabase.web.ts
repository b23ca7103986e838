import { deleteDatabaseAsync, importDatabaseFromAssetAsync } from 'expo-sqlite';

import { hostSettings } from '../hostSettings';

const LAST_DEMO_KEY = 'parchi.lastDemoDatabase';

/** Each size of the demo is a database of its own, and expo-sqlite has room for only six files in a browser. */
async function dropEarlierDemo(databaseName: string) {
  const earlier = localStorage.getItem(LAST_DEMO_KEY);
  if (earlier && earlier !== databaseName) await deleteDatabaseAsync(earlier);
  localStorage.setItem(LAST_DEMO_KEY, databaseName);
}

/** Imports the host's seed file, unless the database exists already. */
export async function seedDatabase(databaseName: string): Promise<void> {
  if (!hostSettings.seedUrl) return;
  if (hostSettings.demo) await dropEarlierDemo(databaseName);
  // @ts-expect-error The id goes to Asset.fromModule, which also takes a URL.
  await importDatabaseFromAssetAsync(databaseName, { assetId: hostSettings.seedUrl });
}
