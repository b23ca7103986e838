/** The second IMEI, warranty, and what the intake looks up. */
export const INTAKE = `
ALTER TABLE shop ADD COLUMN warrantyDays INTEGER NOT NULL DEFAULT 0;
-- The names that the operator has corrected, as a JSON array.
ALTER TABLE customers ADD COLUMN formerNames TEXT NOT NULL DEFAULT '[]';

DROP INDEX jobs_by_imei;
ALTER TABLE jobs ADD COLUMN imei2 TEXT;
ALTER TABLE jobs ADD COLUMN warrantyDays INTEGER NOT NULL DEFAULT 0;
-- The number of the job under whose warranty this one came back. Numbers are never reused.
ALTER TABLE jobs ADD COLUMN warrantyOf TEXT;

CREATE INDEX jobs_by_handset ON jobs (substr(imei, 1, 14), status NOT IN ('delivered', 'cancelled'))
  WHERE imei IS NOT NULL;
CREATE INDEX jobs_by_second_handset ON jobs (substr(imei2, 1, 14), status NOT IN ('delivered', 'cancelled'))
  WHERE imei2 IS NOT NULL;
CREATE INDEX jobs_by_charge ON jobs (repairKey)
  WHERE estimatedCost > 0 AND status != 'cancelled' AND (status = 'delivered' OR NOT owing);
CREATE INDEX jobs_by_priced_model ON jobs (substr(repairKey, 1, instr(repairKey, ',')))
  WHERE estimatedCost > 0 AND status != 'cancelled';
`;
