import type { Grant } from '@parchi/backend';

import { reading, writing } from '../database/operation';
import { firstRow, type Session } from '../database/session';

type CodeRow = { code: string; plan: Grant['plan'] | null; validUntil: number | null; renews: number };

/** A phone that has restored with another code keeps its own too, and uses the one that is paid furthest ahead. */
export async function selectCodeInUse(session: Session): Promise<{ code: string | null; grant: Grant | null }> {
  const row = await firstRow<CodeRow>(
    session,
    `SELECT code, plan, validUntil, max(renews) OVER () AS renews FROM recovery_codes
     ORDER BY plan IS NULL, validUntil IS NOT NULL, validUntil DESC, key DESC`,
  );
  const grant = row?.plan ? { plan: row.plan, validUntil: row.validUntil, renews: row.renews === 1 } : null;
  return { code: row?.code ?? null, grant };
}

/** Brings the entitlement, which the free limit reads, into line with the codes and purchases. */
export async function updateEntitlement(session: Session) {
  const { grant } = await selectCodeInUse(session);
  if (grant) await session.all('UPDATE entitlement SET plan = ?, validUntil = ?', [grant.plan, grant.validUntil]);
  await session.all(
    `UPDATE entitlement SET
       lastTxnId = (SELECT txnId FROM purchases ORDER BY key DESC LIMIT 1),
       state = CASE WHEN plan != 'free' AND coalesce(validUntil > ?, true) THEN 'active'
                    WHEN EXISTS (SELECT 1 FROM purchases WHERE status = 'pending') THEN 'pending'
                    WHEN plan = 'free' THEN 'active' ELSE 'expired' END`,
    [session.now],
  );
}

export async function storeGrant(session: Session, code: string, { plan, validUntil, renews }: Grant) {
  await session.all('UPDATE recovery_codes SET plan = ?, validUntil = ?, renews = ? WHERE code = ?', [
    plan,
    validUntil,
    Number(renews),
    code,
  ]);
}

/** Gives the code in use. The spare becomes that code if the phone has none. */
export const ensureRecoveryCode = writing(async (session, spare: string) => {
  const { code } = await selectCodeInUse(session);
  if (!code) await session.all('INSERT INTO recovery_codes (code) VALUES (?)', [spare]);
  return code ?? spare;
});

/** Takes in a code from another phone, with what the server says it has paid for. */
export const adoptRecoveryCode = writing(async (session, { code, grant }: { code: string; grant: Grant }) => {
  await session.all('INSERT OR REPLACE INTO recovery_codes (code) VALUES (?)', [code]);
  await storeGrant(session, code, grant);
  await updateEntitlement(session);
});

/** The codes that the server may have news of. */
export const getRecoveryCodes = reading(async (session) =>
  (await session.all<{ code: string }>('SELECT code FROM recovery_codes')).map(({ code }) => code),
);
