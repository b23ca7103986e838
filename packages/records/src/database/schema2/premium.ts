export const PREMIUM = `
-- The operator chooses the code in use. Release 1.0 used the one that was paid furthest ahead.
ALTER TABLE recovery_codes ADD COLUMN inUse INTEGER NOT NULL DEFAULT 0;
UPDATE recovery_codes SET inUse = 1 WHERE key = (
  SELECT key FROM recovery_codes ORDER BY plan IS NULL, validUntil IS NOT NULL, validUntil DESC, key DESC LIMIT 1
);

-- The server has said that the plan is over. Release 1.0 stored that verdict from this phone's clock.
ALTER TABLE recovery_codes ADD COLUMN ended INTEGER NOT NULL DEFAULT 0;
UPDATE entitlement SET state = 'active' WHERE plan != 'free';

-- A purchase's code is the one that the server has it under, which a change of code can move.
ALTER TABLE purchases ADD COLUMN begunUnder TEXT NOT NULL DEFAULT '';
UPDATE purchases SET begunUnder = code;
ALTER TABLE purchases ADD COLUMN reference TEXT;
ALTER TABLE purchases ADD COLUMN putAway INTEGER NOT NULL DEFAULT 0;
`;
