export const BACKUPS = `
ALTER TABLE backups ADD COLUMN phone TEXT NOT NULL DEFAULT '';
ALTER TABLE backups ADD COLUMN summary TEXT;
ALTER TABLE backups ADD COLUMN photo_bytes INTEGER NOT NULL DEFAULT 0;
-- When the account's next backup came.
ALTER TABLE backups ADD COLUMN followed_at INTEGER;
-- A JSON array. It stands last, so that a listing never reads it.
ALTER TABLE backups ADD COLUMN photo_names TEXT NOT NULL DEFAULT '[]';

CREATE TABLE photos (
  account TEXT NOT NULL, name TEXT NOT NULL, file TEXT NOT NULL, start INTEGER NOT NULL, size_bytes INTEGER NOT NULL,
  PRIMARY KEY (account, name)
) STRICT, WITHOUT ROWID;

CREATE TABLE photo_files (
  account TEXT NOT NULL, file TEXT NOT NULL, size_bytes INTEGER NOT NULL, PRIMARY KEY (account, file)
) STRICT, WITHOUT ROWID;

-- What each account's photos take on disk, where even the smallest file fills a block.
CREATE TABLE photo_totals (account TEXT PRIMARY KEY, size_bytes INTEGER NOT NULL) STRICT, WITHOUT ROWID;
CREATE TRIGGER photo_file_added AFTER INSERT ON photo_files BEGIN
  INSERT INTO photo_totals VALUES (new.account, max(new.size_bytes, 4096))
  ON CONFLICT DO UPDATE SET size_bytes = size_bytes + excluded.size_bytes;
END;
CREATE TRIGGER photo_file_dropped AFTER DELETE ON photo_files BEGIN
  UPDATE photo_totals SET size_bytes = size_bytes - max(old.size_bytes, 4096) WHERE account = old.account;
END;
`;
