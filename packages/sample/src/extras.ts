import { type Instant, type Intake, type Lock, midnightAfter } from '@parchi/rules';

import type { Random } from './random';

const ITEMS = {
  phone: [['sim'], ['cover'], ['sim', 'cover'], ['sim', 'memoryCard'], ['Box']],
  laptop: [['charger'], ['charger', 'bag'], ['charger', 'Mouse']],
};
const PATTERNS = ['14789', '1235789', '74123', '2589'];

/** What a counter writes beside a job, now and then. */
export function drawExtras({ deviceKind }: Pick<Intake, 'deviceKind'>, at: Instant, random: Random) {
  const { between, chance, digits, pick } = random;
  const drawLock = (): Lock =>
    deviceKind === 'phone' && chance(0.4)
      ? { kind: 'pattern', secret: pick(PATTERNS) }
      : { kind: 'text', secret: digits(4) };
  return {
    lock: chance(0.3) ? drawLock() : null,
    leftItems: chance(deviceKind === 'laptop' ? 0.8 : 0.25) ? pick(ITEMS[deviceKind]) : [],
    promisedDay: chance(0.5) ? midnightAfter(at, pick([0, 1, 1, 3])) : null,
    privateNote: chance(0.15) ? `Tray ${between(1, 24)}` : '',
    takenInOn: null,
  };
}
