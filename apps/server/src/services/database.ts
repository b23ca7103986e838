import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';

import { SCHEMA_1 } from './schema1';
import { SCHEMA_2 } from './schema2';

export type Database = Sqlite.Database;

export type Migration = string | ((db: Database) => void);

/** The parts of each version of the schema. */
const VERSIONS: Migration[][] = [[SCHEMA_1], SCHEMA_2];

export const databasePath = (dataDir: string) => join(dataDir, 'server.db');

export function openDatabase(dataDir: string): Database {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const db = new Sqlite(databasePath(dataDir));
  db.pragma('journal_mode = WAL');
  // A payment that the bank was told we have must survive a power cut.
  db.pragma('synchronous = FULL');
  db.transaction(() => {
    const version = Number(db.pragma('user_version', { simple: true }));
    if (version > VERSIONS.length) throw new Error(`A newer release of the server wrote ${db.name}`);
    for (const part of VERSIONS.slice(version).flat()) {
      if (typeof part === 'string') db.exec(part);
      else part(db);
    }
    db.pragma(`user_version = ${VERSIONS.length}`);
  }).immediate();
  return db;
}
