import { type Entitlement, jobsLeft } from '@parchi/rules';

import { reading } from '../database/operation';
import { onlyRow, type Session } from '../database/session';

export const ENTITLEMENT = 'plan, state, validUntil, lastTxnId';

export const selectEntitlement = (session: Session) =>
  onlyRow<Entitlement>(session, `SELECT ${ENTITLEMENT} FROM entitlement`);

export const getJobsLeft = reading(async (session) => {
  const row = await onlyRow<Entitlement & { nextJobSeq: number }>(
    session,
    `SELECT ${ENTITLEMENT}, nextJobSeq FROM entitlement, shop`,
  );
  return jobsLeft(row, row.nextJobSeq, session.now);
});
