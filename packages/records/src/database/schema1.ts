export const SCHEMA_1 = `
CREATE TABLE shop (
  key INTEGER PRIMARY KEY CHECK (key = 1),
  id TEXT NOT NULL,
  name TEXT NOT NULL,
  phone TEXT NOT NULL,
  address TEXT NOT NULL,
  terms TEXT NOT NULL,
  jobPrefix TEXT NOT NULL,
  nextJobSeq INTEGER NOT NULL,
  checklistLabels TEXT NOT NULL,
  language TEXT NOT NULL,
  templates TEXT NOT NULL
) STRICT;

CREATE TABLE customers (
  key INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  phone TEXT NOT NULL UNIQUE,
  name TEXT NOT NULL,
  createdAt INTEGER NOT NULL,
  latestJob INTEGER NOT NULL DEFAULT 0,
  jobCount INTEGER NOT NULL DEFAULT 0
) STRICT;
CREATE INDEX customers_by_start ON customers (phone, latestJob);
CREATE INDEX customers_by_ending ON customers (substr(phone, -4), latestJob);

-- The terms and checklist labels in force at an intake. Rows are shared between jobs and never change.
CREATE TABLE intake_forms (
  key INTEGER PRIMARY KEY,
  terms TEXT NOT NULL,
  checklistLabels TEXT NOT NULL
) STRICT;

-- A job's key is its sequence number. "owing" marks the jobs worth summing; no balance is stored.
CREATE TABLE jobs (
  key INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  jobNumber TEXT NOT NULL UNIQUE,
  customer INTEGER NOT NULL REFERENCES customers,
  form INTEGER NOT NULL REFERENCES intake_forms,
  customerName TEXT NOT NULL,
  messagePhone TEXT,
  brand TEXT NOT NULL,
  model TEXT NOT NULL,
  imei TEXT,
  problem TEXT NOT NULL,
  repairKey TEXT,
  estimatedCost INTEGER CHECK (estimatedCost >= 0),
  status TEXT NOT NULL CHECK (status IN ('received', 'in_repair', 'waiting_parts', 'ready', 'delivered', 'cancelled')),
  told INTEGER NOT NULL DEFAULT 0,
  owing INTEGER NOT NULL DEFAULT 0,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  deliveredAt INTEGER
) STRICT;
CREATE INDEX jobs_by_customer ON jobs (customer);
CREATE INDEX jobs_by_status ON jobs (status);
CREATE INDEX jobs_by_time ON jobs (createdAt);
CREATE INDEX jobs_owing ON jobs (key, estimatedCost) WHERE owing;
CREATE INDEX jobs_unsettled ON jobs (customer) WHERE owing OR status NOT IN ('delivered', 'cancelled');
CREATE INDEX jobs_by_imei ON jobs (imei, status NOT IN ('delivered', 'cancelled')) WHERE imei IS NOT NULL;
CREATE INDEX jobs_by_type_code ON jobs (substr(imei, 1, 8)) WHERE imei IS NOT NULL AND model != '';
CREATE INDEX jobs_by_repair ON jobs (repairKey) WHERE estimatedCost > 0 AND status != 'cancelled';

CREATE TABLE checklist_entries (
  job INTEGER NOT NULL REFERENCES jobs ON DELETE CASCADE,
  position INTEGER NOT NULL CHECK (position BETWEEN 0 AND 11),
  state TEXT NOT NULL CHECK (state IN ('ok', 'faulty', 'unchecked')),
  note TEXT NOT NULL,
  PRIMARY KEY (job, position)
) STRICT, WITHOUT ROWID;

CREATE TABLE photos (
  key INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  job INTEGER NOT NULL REFERENCES jobs ON DELETE CASCADE,
  slot TEXT NOT NULL CHECK (slot IN ('front', 'back', 'screen', 'accessories', 'damage')),
  filePath TEXT NOT NULL UNIQUE,
  takenAt INTEGER NOT NULL
) STRICT;
CREATE INDEX photos_by_job ON photos (job);

CREATE TABLE payments (
  key INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  job INTEGER NOT NULL REFERENCES jobs ON DELETE CASCADE,
  amount INTEGER NOT NULL CHECK (amount > 0),
  method TEXT NOT NULL CHECK (method IN ('cash', 'upi', 'card', 'other')),
  kind TEXT NOT NULL CHECK (kind IN ('advance', 'part', 'final')),
  paidAt INTEGER NOT NULL,
  note TEXT NOT NULL
) STRICT;
CREATE INDEX payments_by_job ON payments (job, amount);

-- Status events, messages and corrections in one order. "detail" is JSON whose fields depend on the kind.
CREATE TABLE job_events (
  key INTEGER PRIMARY KEY,
  id TEXT NOT NULL,
  job INTEGER NOT NULL REFERENCES jobs ON DELETE CASCADE,
  at INTEGER NOT NULL,
  kind TEXT NOT NULL,
  detail TEXT NOT NULL
) STRICT;
CREATE INDEX job_events_by_job ON job_events (job);

-- A job's name, number and phones, in the form that search/searchText.ts gives them.
CREATE TABLE job_search (
  job INTEGER PRIMARY KEY REFERENCES jobs ON DELETE CASCADE,
  text TEXT NOT NULL
) STRICT;

-- The same text again, for many jobs in a row.
CREATE TABLE search_blocks (
  block INTEGER PRIMARY KEY,
  blockText TEXT NOT NULL
) STRICT;

-- How often the shop has seen each brand, problem and model of a brand.
CREATE TABLE habits (
  kind TEXT NOT NULL,
  scope TEXT NOT NULL,
  folded TEXT NOT NULL,
  brand TEXT NOT NULL,
  label TEXT NOT NULL,
  uses INTEGER NOT NULL,
  PRIMARY KEY (kind, scope, folded)
) STRICT, WITHOUT ROWID;
CREATE INDEX habits_by_use ON habits (kind, uses);

CREATE TABLE drafts (
  jobId TEXT PRIMARY KEY,
  draft TEXT NOT NULL
) STRICT;

CREATE TABLE message_edits (
  job INTEGER NOT NULL REFERENCES jobs ON DELETE CASCADE,
  kind TEXT NOT NULL,
  edit TEXT NOT NULL,
  PRIMARY KEY (job, kind)
) STRICT, WITHOUT ROWID;

-- Files that may be on disk although no job owns them. Listed before they are written, so none is ever forgotten.
CREATE TABLE loose_files (filePath TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;

CREATE TABLE reminders (
  id TEXT PRIMARY KEY,
  at INTEGER NOT NULL,
  text TEXT NOT NULL
) STRICT;

CREATE TABLE entitlement (
  key INTEGER PRIMARY KEY CHECK (key = 1),
  plan TEXT NOT NULL,
  state TEXT NOT NULL,
  validUntil INTEGER,
  lastTxnId TEXT
) STRICT;
INSERT INTO entitlement (key, plan, state) VALUES (1, 'free', 'active');

-- Each code made or typed on this phone, with what the server last said it has paid for.
CREATE TABLE recovery_codes (
  key INTEGER PRIMARY KEY,
  code TEXT NOT NULL UNIQUE,
  plan TEXT,
  validUntil INTEGER,
  renews INTEGER NOT NULL DEFAULT 0
) STRICT;

CREATE TABLE purchases (
  key INTEGER PRIMARY KEY,
  txnId TEXT NOT NULL UNIQUE,
  code TEXT NOT NULL,
  plan TEXT NOT NULL,
  link TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('pending', 'success', 'failed')),
  startedAt INTEGER NOT NULL
) STRICT;

CREATE TABLE backup_records (
  id TEXT PRIMARY KEY,
  createdAt INTEGER NOT NULL,
  sizeBytes INTEGER NOT NULL,
  remoteKey TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('ok', 'failed'))
) STRICT;
`;
