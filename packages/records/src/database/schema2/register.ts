export const REGISTER = `
ALTER TABLE jobs ADD COLUMN leftItems TEXT NOT NULL DEFAULT '[]';
ALTER TABLE jobs ADD COLUMN promisedDay INTEGER;
ALTER TABLE jobs ADD COLUMN privateNote TEXT NOT NULL DEFAULT '';
ALTER TABLE jobs ADD COLUMN takenInOn INTEGER;

-- Only devices that are in the shop. With no foreign key, SQLite can empty the table whole, which wipes its pages.
CREATE TABLE locks (job INTEGER PRIMARY KEY, lock TEXT NOT NULL) STRICT;
`;
