export const BACKUP = `
-- "revision" counts the changes to the shop, so a backup knows whether it is out of date.
CREATE TABLE backup_state (
  key INTEGER PRIMARY KEY CHECK (key = 1),
  phoneId TEXT,
  daily INTEGER NOT NULL DEFAULT 1,
  revision INTEGER NOT NULL DEFAULT 0,
  seenRoom TEXT
) STRICT;
INSERT INTO backup_state (key) VALUES (1);

ALTER TABLE backup_records ADD COLUMN code TEXT;
ALTER TABLE backup_records ADD COLUMN revision INTEGER;
-- By the server's clock, where "createdAt" is by the phone's.
ALTER TABLE backup_records ADD COLUMN storedAt INTEGER;
ALTER TABLE backup_records ADD COLUMN failure TEXT;
ALTER TABLE backup_records ADD COLUMN cancelled INTEGER NOT NULL DEFAULT 0;
ALTER TABLE backup_records ADD COLUMN limitBytes INTEGER;
ALTER TABLE backup_records ADD COLUMN leftOut INTEGER NOT NULL DEFAULT 0;
ALTER TABLE backup_records ADD COLUMN missing INTEGER NOT NULL DEFAULT 0;

-- Each photo's name on the server, and the key of its file there.
CREATE TABLE photo_copies (id TEXT PRIMARY KEY, name TEXT NOT NULL, secret TEXT NOT NULL) STRICT, WITHOUT ROWID;

-- Restored photos whose files are not here: to come from the account of "code" or, with no code, not in the backup.
CREATE TABLE absent_photos (id TEXT PRIMARY KEY, code TEXT, sizeBytes INTEGER) STRICT, WITHOUT ROWID;
`;
