import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { lastMidnight } from '@parchi/rules';

import { type SampleOptions, writeSampleShop } from './writeSampleShop';

const sourcesOf = (packageName: string) =>
  readdirSync(join(__dirname, '../..', packageName, 'src'), { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => readFileSync(join(parentPath, name), 'utf8'));

/** The path of a sample shop that is written once a day. It is shared, so change only a copy. */
export async function cachedSampleShop(options: SampleOptions) {
  const { jobs, seed, premium, now = lastMidnight(Date.now()) } = options;
  const recipe = JSON.stringify([seed, premium, now, lastMidnight(now), ['sample', 'records', 'rules'].map(sourcesOf)]);
  const digest = createHash('sha256').update(recipe).digest('hex').slice(0, 16);
  const file = join(__dirname, '../../../.cache/samples', `${jobs}-${digest}.db`);
  if (!existsSync(file)) await writeSampleShop(file, options);
  return file;
}
