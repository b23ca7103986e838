/** As release 1.0 wrote it. `account` is always the SHA-256 of a recovery code, never the code. */
export const SCHEMA_1 = `
  CREATE TABLE orders (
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
  ) STRICT;`;
