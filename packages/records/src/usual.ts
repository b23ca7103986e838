import type { Database } from './database/database';
import { getFrequentBrands, getFrequentItems, getFrequentProblems } from './habits';
import { getUsualAdvances } from './prices';

/** What this shop writes down most often, which every intake offers as chips. */
export async function getUsual(database: Database, _nothing: void) {
  const [brands, items, problems, advances] = await Promise.all([
    getFrequentBrands(database),
    getFrequentItems(database),
    getFrequentProblems(database),
    getUsualAdvances(database),
  ]);
  return { brands, items, problems, advances };
}

export type Usual = Awaited<ReturnType<typeof getUsual>>;
