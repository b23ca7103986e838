const PAID = '(SELECT coalesce(sum(amount), 0) FROM payments WHERE job = jobs.key)';
const KEPT = `min(coalesce(estimatedCost, 0), ${PAID})`;

/** A refund is a row of payments, with a positive amount. SQLite can widen a CHECK only by making the table anew. */
const REFUNDS = `
CREATE TABLE new_payments (
  key INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  job INTEGER NOT NULL REFERENCES jobs ON DELETE CASCADE,
  amount INTEGER NOT NULL CHECK (amount > 0),
  method TEXT NOT NULL CHECK (method IN ('cash', 'upi', 'card', 'other')),
  kind TEXT NOT NULL CHECK (kind IN ('advance', 'part', 'final', 'refund')),
  paidAt INTEGER NOT NULL,
  note TEXT NOT NULL,
  whileReceived INTEGER NOT NULL DEFAULT 0
) STRICT;

-- A final payment on a job that has moved on was most likely taken at its handover.
INSERT INTO new_payments
SELECT *, CASE kind
    WHEN 'advance' THEN 1
    WHEN 'final' THEN (SELECT status = 'received' FROM jobs WHERE jobs.key = job)
    ELSE NOT EXISTS (
      SELECT 1 FROM job_events
      WHERE job = payments.job AND kind = 'status' AND detail ->> 'from' = 'received' AND at <= paidAt
    )
  END
FROM payments;
DROP TABLE payments;
ALTER TABLE new_payments RENAME TO payments;
CREATE INDEX payments_by_job ON payments (job, kind, amount);
CREATE INDEX payments_by_time ON payments (paidAt);`;

/** Release 1.0 never asked for a charge, nor whether the device went home. The log keeps the estimate of that time. */
const CANCELLED_JOBS = `
ALTER TABLE jobs ADD COLUMN returnedAt INTEGER;
UPDATE job_events SET detail = json_set(detail, '$.estimate', estimatedCost)
FROM jobs
WHERE status = 'cancelled' AND estimatedCost > ${PAID}
  AND job = jobs.key AND kind = 'status' AND detail ->> 'to' = 'cancelled';
UPDATE jobs SET
  estimatedCost = ${KEPT},
  returnedAt = coalesce((SELECT max(at) FROM job_events WHERE job = jobs.key AND kind = 'status'), updatedAt)
WHERE status = 'cancelled';
CREATE INDEX jobs_not_returned ON jobs (key) WHERE status = 'cancelled' AND returnedAt IS NULL;`;

const APPROVAL = 'ALTER TABLE jobs ADD COLUMN approvalAskedAt INTEGER';

export const MONEY = [CANCELLED_JOBS, REFUNDS, APPROVAL];
