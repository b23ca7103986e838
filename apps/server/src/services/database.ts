import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';

export type Database = Sqlite.Database;

// `account` is always the SHA-256 of a recovery code, never the code.
const MIGRATIONS = [
  `CREATE TABLE orders (
     txn_id TEXT PRIMARY KEY, account TEXT NOT NULL, plan TEXT NOT NULL, amount INTEGER NOT NULL,
     auto_pay INTEGER NOT NULL, created_at INTEGER NOT NULL,
     failed INTEGER NOT NULL DEFAULT 0, revoked INTEGER NOT NULL DEFAULT 0
   ) STRICT;
   CREATE INDEX orders_by_account ON orders (account);
   CREATE TABLE receipts (
     bank_reference TEXT PRIMARY KEY, txn_id TEXT NOT NULL REFERENCES orders, paid_at INTEGER NOT NULL,
     by_owner INTEGER NOT NULL
   ) STRICT;
   CREATE INDEX receipts_by_order ON receipts (txn_id);
   CREATE TABLE backups (
     seq INTEGER PRIMARY KEY, account TEXT NOT NULL, id TEXT NOT NULL, file TEXT NOT NULL,
     size_bytes INTEGER NOT NULL, opening TEXT NOT NULL, created_at INTEGER NOT NULL, UNIQUE (account, id)
   ) STRICT;`,
];

export const databasePath = (dataDir: string) => join(dataDir, 'server.db');

export function openDatabase(dataDir: string): Database {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const db = new Sqlite(databasePath(dataDir));
  db.pragma('journal_mode = WAL');
  // A payment that the bank was told we have must survive a power cut.
  db.pragma('synchronous = FULL');
  db.transaction(() => {
    const version = Number(db.pragma('user_version', { simple: true }));
    if (version > MIGRATIONS.length) throw new Error(`A newer release of the server wrote ${db.name}`);
    MIGRATIONS.slice(version).forEach((sql) => db.exec(sql));
    db.pragma(`user_version = ${MIGRATIONS.length}`);
  }).immediate();
  return db;
}
