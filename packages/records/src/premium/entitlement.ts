import { type Entitlement, jobsLeft } from '@parchi/rules';

import { reading } from '../database/operation';
import { firstRow, type Session } from '../database/session';
import { requireShop } from '../shop';

export async function selectEntitlement(session: Session) {
  const entitlement = await firstRow<Entitlement>(
    session,
    'SELECT plan, state, validUntil, lastTxnId FROM entitlement',
  );
  if (!entitlement) throw new Error('The entitlement record is missing');
  return entitlement;
}

export const getJobsLeft = reading(async (session) =>
  jobsLeft(await selectEntitlement(session), (await requireShop(session)).nextJobSeq, session.now),
);
