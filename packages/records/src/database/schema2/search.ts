/** All of it is derived, and is filled after the upgrade. */
export const SEARCH = `
DROP TABLE search_blocks;
DROP TABLE job_search;

-- A job's SearchEntry. It is "sieved" once the sieve has its present text.
CREATE TABLE job_search (
  job INTEGER PRIMARY KEY REFERENCES jobs ON DELETE CASCADE,
  sieved INTEGER NOT NULL DEFAULT 0,
  text TEXT NOT NULL,
  sounds TEXT NOT NULL,
  imeis TEXT NOT NULL,
  common TEXT NOT NULL
) STRICT;
CREATE INDEX job_search_unsieved ON job_search (job) WHERE NOT sieved;

-- Which jobs of a segment may hold a few characters in a row. See search/sieve.ts.
CREATE TABLE search_sieve (place INTEGER PRIMARY KEY, bits TEXT NOT NULL) STRICT;

-- A customer's own name, and every other that their jobs were taken in under, with the key of its latest job.
CREATE TABLE customer_names (
  customer INTEGER NOT NULL REFERENCES customers ON DELETE CASCADE,
  name TEXT NOT NULL,
  lastUsed INTEGER NOT NULL,
  text TEXT NOT NULL,
  sounds TEXT NOT NULL,
  PRIMARY KEY (customer, name)
) STRICT, WITHOUT ROWID;
CREATE INDEX customer_names_by_use ON customer_names (lastUsed);
CREATE INDEX jobs_by_name ON jobs (customer, customerName);

-- The own name again, of only those customers who have a job under another.
CREATE TABLE present_names (
  customer INTEGER PRIMARY KEY REFERENCES customers ON DELETE CASCADE,
  text TEXT NOT NULL,
  sounds TEXT NOT NULL
) STRICT;
`;
