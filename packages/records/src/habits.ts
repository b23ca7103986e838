import {
  chipWorthyProblems,
  COMMON_ITEMS,
  compactKey,
  type Device,
  deviceKey,
  isSameValue,
  type JobFields,
  lockInProblem,
  problemKey,
} from '@parchi/rules';

import type { SqlDriver } from './database/driver';
import { queryRows } from './database/jsonRows';
import { reading } from './database/operation';

const MAX_MODELS = 400;
const MAX_LABELS = 40;
const MAX_ITEMS = 5;

const REPAIR_PARTS = ['brand', 'model', 'problem', 'leftItems'] as const;
type Repair = Pick<JobFields, (typeof REPAIR_PARTS)[number]>;

const habitsIn = ({ brand, model, problem, leftItems }: Repair) =>
  [
    ['brand', '', compactKey(brand), '', brand],
    ['model', compactKey(brand), compactKey(model) && deviceKey({ brand, model }), brand, model],
    // Somebody's PIN must never be offered as a chip.
    ...chipWorthyProblems(lockInProblem(problem)?.rest ?? problem).map((label) => [
      'problem',
      '',
      problemKey(label),
      '',
      label,
    ]),
    ...leftItems.filter((item) => !COMMON_ITEMS.includes(item)).map((item) => ['item', '', compactKey(item), '', item]),
  ].filter(([, , folded]) => folded);

/** Counts the jobs' brands, models, problems and items in, or out again when they are corrected or deleted. */
export async function countHabits(sql: SqlDriver, jobs: Repair[], by: 1 | -1) {
  const counts = new Map<string, { habit: string[]; uses: number }>();
  for (const habit of jobs.flatMap(habitsIn)) {
    const key = habit.slice(0, 3).join('\n');
    const count = counts.get(key) ?? { habit, uses: 0 };
    counts.set(key, { ...count, uses: count.uses + by });
  }
  await sql.all(
    `INSERT INTO habits (kind, scope, folded, brand, label, uses)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5 FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET uses = uses + excluded.uses,
       brand = iif(uses = 0, excluded.brand, brand), label = iif(uses = 0, excluded.label, label)`,
    [JSON.stringify([...counts.values()].map(({ habit, uses }) => [...habit, uses]))],
  );
}

export async function recountHabits(sql: SqlDriver, was: Repair, now: Repair | undefined) {
  if (now && REPAIR_PARTS.every((part) => isSameValue(was[part], now[part]))) return;
  await countHabits(sql, [was], -1);
  if (now) await countHabits(sql, [now], 1);
}

const frequentLabels = (kind: 'brand' | 'problem' | 'item', minUses: number, most = MAX_LABELS) =>
  reading(async (session) => {
    const rows = await queryRows<{ label: string }>(
      session,
      ['label'],
      `SELECT label FROM habits WHERE kind = ? AND uses >= ? ORDER BY uses DESC LIMIT ${most}`,
      [kind, minUses],
    );
    return rows.map(({ label }) => label);
  });

export const getFrequentBrands = frequentLabels('brand', 1);
export const getFrequentItems = frequentLabels('item', 1, MAX_ITEMS);
/** Free text that was typed only once is no habit. */
export const getFrequentProblems = frequentLabels('problem', 2);

/** The shop's models of one brand, or of every brand when it is empty. */
export const getFrequentModels = reading((session, brand: string) => {
  const scope = compactKey(brand);
  return queryRows<Device>(
    session,
    ['brand', 'model'],
    `SELECT brand, label AS model FROM habits WHERE kind = 'model' AND uses > 0 ${scope ? 'AND scope = ?' : ''}
     ORDER BY uses DESC LIMIT ${MAX_MODELS}`,
    scope ? [scope] : [],
  );
});
