import { type ByteSource, compress, compressedSource, PAGE_LENGTH, type Spool } from '@parchi/backend';

import type { Database } from '../database/database';
import type { SqlDriver, SqlValue } from '../database/driver';
import { firstRow } from '../database/session';

import { installWatch, takeChanges, UNWATCHED_TABLES } from './changes';
import { describeBackedUpTables, type Manifest, type Table } from './contents';
import { type KeyRange, selectNextPage, selectPage } from './pages';

const FIRST_PAGE_ROWS = 16;
const MOST_GROWTH = 32;

export interface SnapshotPage extends KeyRange {
  table: Table;
  bytes: ByteSource;
}

/** Reads a table one page to a turn, so that other work goes on in between, and each while the last is compressed. */
async function selectPages(database: Database, spool: Spool, table: Table, onPage: () => void) {
  const pages: SnapshotPage[] = [];
  const read = (from: SqlValue, rows: number) => database.read((session) => selectNextPage(session, table, from, rows));
  async function keep(range: KeyRange, json: string) {
    pages.push({ table, ...range, bytes: await spool.add(await compress(json)) });
    onPage();
  }
  let range: KeyRange = { from: null, to: null };
  let rows = FIRST_PAGE_ROWS;
  let page = await read(null, rows);
  while (page.to !== null) {
    range = { from: range.to, to: page.to };
    // Rows differ in size a thousandfold between tables, so each page is sized by the one before.
    rows = Math.ceil(rows * Math.min(MOST_GROWTH, PAGE_LENGTH / page.json.length));
    [page] = await Promise.all([read(page.to, rows), keep(range, page.json)]);
  }
  await keep({ from: range.to, to: null }, page.json);
  return pages;
}

async function findStale(sql: SqlDriver, pagesOf: Map<string, SnapshotPage[]>) {
  const stale = new Set(UNWATCHED_TABLES.flatMap((name) => pagesOf.get(name) ?? []));
  for (const { tableName, rowKey } of await takeChanges(sql)) {
    const page = pagesOf.get(tableName)?.findLast(({ from }) => from === null || (rowKey !== null && from <= rowKey));
    if (page) stale.add(page);
  }
  return stale;
}

/** The page stays in memory, since the spool writes to the database and so cannot be used within a turn. */
async function selectAgain(sql: SqlDriver, page: SnapshotPage) {
  page.bytes = await compressedSource((await selectPage(sql, page.table, page)).json);
}

async function selectTotals(sql: SqlDriver) {
  const totals = await firstRow<Omit<Manifest, 'columns'> & { revision: number }>(
    sql,
    `SELECT user_version AS schemaVersion, name AS shopName, jobPrefix, nextJobSeq, revision,
       (SELECT count(*) FROM jobs) AS jobCount, (SELECT count(*) FROM photos) AS photoCount
     FROM shop, backup_state, pragma_user_version`,
  );
  if (!totals) throw new Error('The shop is not set up');
  return totals;
}

/**
 * The shop's rows as they stand at one moment, compressed. The shop works on meanwhile: pages that
 * it changes are read again, and only the last few of those in one turn. One snapshot at a time.
 */
export async function takeSnapshot(database: Database, spool: Spool, onProgress: (fraction: number) => void) {
  const tables = await database.read(describeBackedUpTables);
  await database.write((session) => installWatch(session).then(() => takeChanges(session)));
  const pagesOf = new Map<string, SnapshotPage[]>();
  for (const table of tables) {
    pagesOf.set(table.name, await selectPages(database, spool, table, () => onProgress(pagesOf.size / tables.length)));
  }
  for (const page of await database.read((session) => findStale(session, pagesOf))) {
    await database.read((session) => selectAgain(session, page));
  }
  const { revision, ...totals } = await database.read(async (session) => {
    for (const page of await findStale(session, pagesOf)) await selectAgain(session, page);
    return selectTotals(session);
  });
  // The scan has filled SQLite's cache with pages that nobody will ask for again.
  await database.withConnection((session) => session.exec('PRAGMA shrink_memory'));
  const manifest: Manifest = { ...totals, columns: Object.fromEntries(tables.map((one) => [one.name, one.columns])) };
  return { manifest, revision, pages: [...pagesOf.values()].flat() };
}
