export const REGISTER = `
ALTER TABLE jobs ADD COLUMN leftItems TEXT NOT NULL DEFAULT '[]';
ALTER TABLE jobs ADD COLUMN promisedDay INTEGER;
ALTER TABLE jobs ADD COLUMN privateNote TEXT NOT NULL DEFAULT '';
ALTER TABLE jobs ADD COLUMN takenInOn INTEGER;
CREATE INDEX jobs_promised ON jobs (promisedDay)
  WHERE promisedDay IS NOT NULL AND status IN ('received', 'in_repair', 'waiting_parts');

-- Only devices that are in the shop. With no foreign key, SQLite can empty the table whole, which wipes its pages.
CREATE TABLE locks (job INTEGER PRIMARY KEY, lock TEXT NOT NULL) STRICT;
`;
