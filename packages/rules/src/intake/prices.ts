import { partsNamedIn } from '../checklist/namedParts';
import { formatMoney } from '../input/money';
import type { Paise } from '../model';

import { builtInProblem, problemKeys } from './problems';

export interface EarlierPrice {
  problem: string;
  amount: Paise;
  /** The job was delivered or paid in full. Otherwise its price was only quoted. */
  charged: boolean;
}

/**
 * The price to offer from earlier jobs whose problem holds this one, given the latest first. A charge goes before a
 * quote, and a job with a second common problem says nothing. One whose extra words name another part comes last, and
 * with its problem, since its price may cover more.
 */
export function lastPriceOf(problem: string, earlier: EarlierPrice[]) {
  const [keys, parts] = [problemKeys(problem), partsNamedIn(problem)];
  const prices = earlier
    .filter((job) => problemKeys(job.problem).every((key) => keys.includes(key) || !builtInProblem(key)))
    .map(({ amount, charged, problem: theirs }) => {
      const isWider = problemKeys(theirs).join() !== keys.join();
      const coversMore = isWider && partsNamedIn(theirs).some((part) => !parts.includes(part));
      return { amount, charged, covering: coversMore ? theirs : null };
    });
  const rank = ({ covering, charged }: (typeof prices)[number]) => (covering ? 2 : 0) + (charged ? 0 : 1);
  return [0, 1, 2, 3].flatMap((wanted) => prices.find((price) => rank(price) === wanted) ?? [])[0] ?? null;
}

const FIRST_ADVANCES: Paise[] = [50_000, 20_000, 100_000];

/** Three amounts in rising order: the shop's most frequent, and common ones until it has so many. */
export const advanceOffers = (mostFrequent: Paise[]) =>
  [...new Set([...mostFrequent, ...FIRST_ADVANCES])].slice(0, FIRST_ADVANCES.length).sort((one, other) => one - other);

/** Without the paise where there are none, for a chip. */
export const formatRupees = (amount: Paise) => formatMoney(amount).replace(/\.00$/, '');
