import type { Instant } from '../model';

const EARLIEST = new Date(2000, 0, 1).getTime();

export function paymentDateError(paidAt: Instant, now: Instant) {
  if (!(paidAt >= EARLIEST)) return 'Enter the whole date and time of the payment.';
  return paidAt > now ? 'A payment cannot be dated in the future.' : undefined;
}
