import { type Instant, type Intake, kindOfDevice, lastMidnight, type Paise, type PaymentMethod } from '@parchi/rules';

import { deviceSource, type OwnedDevice } from './devices';
import { drawExtras } from './extras';
import { drawName, drawPhone } from './people';
import type { Random } from './random';
import { drawRepair } from './repairs';

export interface Visit {
  at: Instant;
  intake: Intake;
  /** What the repair comes to, also where the intake leaves the estimate pending. */
  price: Paise;
}

export const HOUR = 3_600_000;
const DAY = 24 * HOUR;
const MIN_JOBS_A_DAY = 8;
const MAX_DAYS = 5 * 365;

export const drawMethod = ({ pick }: Random) => pick<PaymentMethod>(['cash', 'cash', 'upi', 'upi', 'upi', 'card']);

/** A round sum where the repair costs more than that, and else all of it. */
const drawAdvance = (price: Paise, { pick }: Random) =>
  Math.min(price, pick([20_000, 20_000, 50_000, 50_000, 50_000, 50_000, 100_000, 100_000]));

/** Earlier days fill the hours from ten to eight. Today has half a day's jobs, all before now. */
function arrivalTimes(jobs: number, now: Instant, { fraction }: Random) {
  const perDay = Math.max(MIN_JOBS_A_DAY, Math.ceil(jobs / MAX_DAYS));
  const midnight = lastMidnight(now);
  const opening = now > midnight + 11 * HOUR ? midnight + 10 * HOUR : midnight;
  const times = Array.from({ length: jobs }, (_, index) => {
    const daysAgo = Math.round(index / perDay);
    if (daysAgo === 0) return opening + fraction() * (now - opening);
    return midnight - daysAgo * DAY + (10 + 10 * fraction()) * HOUR;
  });
  return times.map(Math.floor).sort((one, other) => one - other);
}

/** The shop's intakes, oldest first. About a third are by customers who came before. */
export function* drawVisits(jobs: number, now: Instant, random: Random): Generator<Visit> {
  const { chance, pick } = random;
  const drawDevice = deviceSource(random);
  const customers: { phone: string; name: string; device: OwnedDevice }[] = [];

  for (const at of arrivalTimes(jobs, now, random)) {
    const returning = customers.length > 0 && chance(0.3);
    const customer = returning
      ? pick(customers)
      : { phone: drawPhone(random), name: drawName(random), device: drawDevice() };
    if (!returning) customers.push(customer);
    else if (chance(0.5)) customer.device = drawDevice();

    const { price, ...repair } = drawRepair(random, kindOfDevice(customer.device));
    const intake: Intake = {
      jobId: random.id(),
      phone: customer.phone,
      // Now and then a relative comes in on the same number.
      name: returning && customers.length % 12 === 0 ? (customers.at(-1) ?? customer).name : customer.name,
      messagePhone: chance(0.08) ? drawPhone(random) : null,
      ...customer.device,
      warrantyOf: null,
      ...repair,
      estimatedCost: chance(0.1) ? null : price,
      advance: chance(0.55) ? drawAdvance(price, random) : null,
      advanceMethod: drawMethod(random),
      photos: [],
      ...drawExtras(repair, at, random),
    };
    yield { at, intake, price };
  }
}
