import type { Grant } from '@parchi/backend';

import { reading, writing } from '../database/operation';
import type { Session } from '../database/session';

/** What the server says of a code. */
export interface Standing {
  code: string;
  grant: Grant | null;
  /** False once the plan is over by the server's clock. */
  premium?: boolean;
}

type CodeRow = Record<'renews' | 'ended', number> & {
  code: string;
  plan: Grant['plan'] | null;
  validUntil: number | null;
};

/** The code in use comes first. The others were in use before it, and can be gone back to. */
export async function selectCodes(session: Session) {
  const rows = await session.all<CodeRow>(
    'SELECT code, plan, validUntil, renews, ended FROM recovery_codes ORDER BY inUse DESC, key DESC',
  );
  return rows.map(({ code, plan, validUntil, renews, ended }) => ({
    code,
    grant: plan && { plan, validUntil, renews: renews === 1 },
    ended: ended === 1,
  }));
}

/**
 * Brings the entitlement, which the free limit reads, into line with the code in use. Nothing stored here comes from
 * this phone's clock, so a wrong one does no harm once it is put right.
 */
export async function updateEntitlement(session: Session) {
  const [inUse] = await selectCodes(session);
  const grant = inUse?.grant;
  if (grant) await session.all('UPDATE entitlement SET plan = ?, validUntil = ?', [grant.plan, grant.validUntil]);
  await session.all(
    `UPDATE entitlement SET
       lastTxnId = (SELECT txnId FROM purchases ORDER BY key DESC LIMIT 1),
       state = CASE WHEN plan != 'free' AND NOT ? THEN 'active'
                    WHEN EXISTS (SELECT 1 FROM purchases WHERE status = 'pending' AND NOT putAway) THEN 'pending'
                    WHEN plan = 'free' THEN 'active' ELSE 'expired' END`,
    [Number(inUse?.ended ?? false)],
  );
}

/** A server that knows no purchase takes nothing away. */
export async function storeStanding(session: Session, { code, grant, premium = true }: Standing) {
  if (grant) {
    await session.all('UPDATE recovery_codes SET plan = ?, validUntil = ?, renews = ?, ended = ? WHERE code = ?', [
      grant.plan,
      grant.validUntil,
      Number(grant.renews),
      Number(!premium),
      code,
    ]);
  }
  await updateEntitlement(session);
}

/** Gives the code in use. The spare becomes that code if the phone has none. */
export const ensureRecoveryCode = writing(async (session, spare: string) => {
  const [inUse] = await selectCodes(session);
  if (!inUse) await session.all('INSERT INTO recovery_codes (code, inUse) VALUES (?, 1)', [spare]);
  return inUse?.code ?? spare;
});

/** Makes a code this phone's: one from another phone, or an earlier one of its own. */
export const adoptRecoveryCode = writing(async (session, standing: Standing) => {
  await session.all('INSERT OR IGNORE INTO recovery_codes (code) VALUES (?)', [standing.code]);
  await session.all('UPDATE recovery_codes SET inUse = code = ?', [standing.code]);
  await session.all("UPDATE entitlement SET plan = 'free', validUntil = NULL");
  await storeStanding(session, standing);
});

/** Drops an earlier code and its payments from this phone. The server keeps all that the code has. */
export const forgetRecoveryCode = writing(async (session, code: string) => {
  const dropped = await session.all('DELETE FROM recovery_codes WHERE code = ? AND NOT inUse RETURNING key', [code]);
  if (dropped.length > 0) await session.all('DELETE FROM purchases WHERE code = ?', [code]);
  await updateEntitlement(session);
});

/** The codes that the server may have news of. */
export const getRecoveryCodes = reading(async (session) => (await selectCodes(session)).map(({ code }) => code));
