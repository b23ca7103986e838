import { type Database, getCustomerHistory } from '@parchi/records';
import { daysAfter, type Instant, isUnderWarranty, jobsOnDevice } from '@parchi/rules';

import type { Visit } from './visits';

export const WARRANTY_DAYS = 30;
/** Of the devices that come back in time, one in so many is covered. */
const ONE_IN = 4;

/** Makes some of the last month's visits warranty returns. Older ones stay as drawn, which keeps a large shop quick. */
export async function withWarrantyReturn(database: Database, visit: Visit, now: Instant): Promise<Visit> {
  const { at, intake } = visit;
  if (at % ONE_IN !== 0 || daysAfter(at, WARRANTY_DAYS) < now) return visit;
  const jobs = (await getCustomerHistory(database, intake.phone))?.people[0]?.jobs ?? [];
  const earlier = jobsOnDevice(jobs, intake).find((job) => isUnderWarranty(job, at));
  if (!earlier) return visit;
  return { ...visit, price: 0, intake: { ...intake, warrantyOf: earlier.jobNumber, estimatedCost: 0, advance: null } };
}
