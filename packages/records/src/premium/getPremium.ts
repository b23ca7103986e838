import type { Grant } from '@parchi/backend';
import { endsSoon, hasPremium } from '@parchi/rules';

import { reading } from '../database/operation';

import { selectEntitlement } from './entitlement';
import { selectPurchases, type StoredPurchase } from './purchases';
import { selectCodes } from './recoveryCodes';

export interface Purchase extends StoredPurchase {
  /** Its QR may be shown. Only the newest payment's is, and only while paying it would add to this phone's plan. */
  payable: boolean;
}

export interface HeldCode {
  code: string;
  grant: Grant | null;
  active: boolean;
}

export interface Premium {
  code: string | null;
  grant: Grant | null;
  active: boolean;
  endsSoon: boolean;
  /** What the Premium screen lists, newest first. */
  purchases: Purchase[];
  /** A payment whose money may yet arrive would go along with a change of code. */
  hasLoosePayment: boolean;
  /** Codes that were in use before, and hold something to go back to. */
  earlierCodes: HeldCode[];
}

const PAID_SHOWN = 2;

export const getPremium = reading(async (session): Promise<Premium> => {
  const [inUse, ...earlier] = await selectCodes(session);
  const { code = null, grant = null } = inUse ?? {};
  const all = await selectPurchases(session);
  const active = grant !== null && hasPremium(await selectEntitlement(session), session.now);
  const canBuy = grant?.plan !== 'lifetime';

  const paid = all.filter(({ status, meantFor }) => status === 'success' && meantFor === code).slice(0, PAID_SHOWN);
  const unsettled = all.filter(({ status }) => status !== 'success');
  const open = unsettled.filter((one) => !one.putAway && (one.status === 'pending' || one === all[0]));
  const begunUnder = (origin: string | null) => unsettled.some((purchase) => purchase.begunUnder === origin);

  return {
    code,
    grant,
    active,
    endsSoon: grant !== null && active && endsSoon(grant, session.now),
    purchases: all
      .filter((one) => paid.includes(one) || (canBuy && open.includes(one)))
      .map((one) => ({ ...one, payable: one === all[0] && one.status === 'pending' && one.meantFor === code })),
    hasLoosePayment: grant === null && begunUnder(code),
    earlierCodes: earlier
      .filter((held) => held.grant !== null || begunUnder(held.code))
      .map(({ ended, ...held }) => ({
        ...held,
        active: held.grant !== null && !ended && (held.grant.validUntil ?? Infinity) > session.now,
      })),
  };
});
