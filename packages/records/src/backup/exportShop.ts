import type { Database } from '../database/database';
import { firstRow, type Session } from '../database/session';
import { holdLooseFiles } from '../photoFiles';

import { listColumns, listShopTables, type Manifest, MANIFEST, ROWS } from './contents';
import { forEachPage } from './pages';

type Add = (name: string, bytes: Uint8Array) => Promise<void>;

/** For the progress bar: one photo takes about as long as this many rows. */
const ROWS_PER_PHOTO = 300;
/** Each read crosses a thread, and most of its time is spent waiting. */
const PHOTOS_AT_ONCE = 16;

async function exportRows(session: Session, add: Add, onWork: (done: number, total: number) => void) {
  const addText = (name: string, text: string) => add(name, new TextEncoder().encode(text));
  const manifest = await firstRow<Omit<Manifest, 'columns'>>(
    session,
    `SELECT user_version AS schemaVersion, name AS shopName, jobPrefix, nextJobSeq,
       (SELECT count(*) FROM jobs) AS jobCount, (SELECT count(*) FROM photos) AS photoCount
     FROM shop, pragma_user_version`,
  );
  if (!manifest) throw new Error('The shop is not set up');
  const tables = await listShopTables(session);
  const columns: Manifest['columns'] = {};
  for (const table of tables) columns[table] = (await listColumns(session, table)).map(({ name }) => name);
  await addText(MANIFEST, JSON.stringify({ ...manifest, columns }));

  const counts = tables.map((table) => `(SELECT count(*) FROM ${table})`).join(' + ');
  const rowCount = (await firstRow<{ total: number }>(session, `SELECT ${counts} AS total`))?.total ?? 0;
  const total = rowCount + manifest.photoCount * ROWS_PER_PHOTO;
  for (const table of tables) {
    await forEachPage(session, table, async (json, rows) => {
      await addText(ROWS + table, json);
      onWork(rows, total);
    });
  }
  const pathPages: string[] = [];
  await forEachPage(session, 'photos', async (json) => pathPages.push(json), 'filePath');
  return { pathPages, total };
}

/**
 * Adds the manifest, the rows as they stand at one moment, then a file for each photo row. The shop can work again
 * as soon as the rows are out. Gives the number of photos whose files were missing.
 */
export async function exportShop(
  database: Database,
  readFile: (filePath: string) => Promise<Uint8Array | null>,
  add: Add,
  onProgress: (fraction: number) => void,
) {
  let done = 0;
  const onWork = (amount: number, total: number) => onProgress((done += amount) / total);
  const release = holdLooseFiles(database);
  try {
    const { pathPages, total } = await database.read((session) => exportRows(session, add, onWork));
    let missing = 0;
    for (const page of pathPages) {
      const filePaths: string[] = JSON.parse(page);
      while (filePaths.length > 0) {
        const batch = filePaths.splice(0, PHOTOS_AT_ONCE).map(async (path) => ({ path, bytes: await readFile(path) }));
        for (const { path, bytes } of await Promise.all(batch)) {
          if (!bytes) missing += 1;
          await add(path, bytes ?? new Uint8Array());
          onWork(ROWS_PER_PHOTO, total);
        }
      }
    }
    return missing;
  } finally {
    release();
  }
}
