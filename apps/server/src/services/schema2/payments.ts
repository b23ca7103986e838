export const PAYMENTS = `
  -- The payment has been used for storage, so it stays with its account.
  ALTER TABLE orders ADD COLUMN anchored INTEGER NOT NULL DEFAULT 0;
  UPDATE orders SET anchored = 1
    WHERE txn_id IN (SELECT txn_id FROM receipts) AND account IN (SELECT account FROM backups);

  -- A hash of the address that made the order, kept until it is paid.
  ALTER TABLE orders ADD COLUMN caller TEXT;
  CREATE INDEX unpaid_orders_by_caller ON orders (caller, created_at) WHERE caller IS NOT NULL;

  -- The account before any move, so that moving orders about makes no room for more.
  ALTER TABLE orders ADD COLUMN made_for TEXT;
  UPDATE orders SET made_for = account;
  CREATE INDEX unpaid_orders_by_account ON orders (made_for, created_at) WHERE caller IS NOT NULL;`;
