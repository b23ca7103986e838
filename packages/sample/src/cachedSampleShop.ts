import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { MIGRATIONS } from '@parchi/records/src/database/migrations';
import { lastMidnight } from '@parchi/rules';

import { type SampleOptions, writeSampleShop } from './writeSampleShop';

/** The path of a sample shop that is written once a day. It is shared, so change only a copy. */
export async function cachedSampleShop(options: SampleOptions) {
  const { jobs, seed, premium, now = lastMidnight(Date.now()) } = options;
  const generator = readdirSync(__dirname).map((name) => readFileSync(join(__dirname, name), 'utf8'));
  const recipe = JSON.stringify([seed, premium, now, lastMidnight(now), MIGRATIONS, generator]);
  const digest = createHash('sha256').update(recipe).digest('hex').slice(0, 16);
  const file = join(__dirname, '../../../.cache/samples', `${jobs}-${digest}.db`);
  if (!existsSync(file)) await writeSampleShop(file, options);
  return file;
}
