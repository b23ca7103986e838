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
  remembering,
} from '@parchi/rules';

import type { SqlWriter } from './database/driver';
import { queryRows } from './database/jsonRows';
import { reading } from './database/operation';

const MAX_MODELS = 400;
const MAX_LABELS = 40;
const MAX_ITEMS = 5;

const REPAIR_PARTS = ['brand', 'model', 'problem', 'leftItems'] as const;
type Repair = Pick<JobFields, (typeof REPAIR_PARTS)[number]>;

interface Habit {
  id: string;
  columns: string[];
}

const habit = (kind: string, label: string, folded: string, scope = '', brand = ''): Habit[] =>
  folded ? [{ id: `${kind} ${scope} ${folded}`, columns: [kind, scope, folded, brand, label] }] : [];

const deviceHabits = remembering((brand) =>
  remembering((model) => [
    ...habit('brand', brand, compactKey(brand)),
    ...habit('model', model, compactKey(model) && deviceKey({ brand, model }), compactKey(brand), brand),
  ]),
);
/** Somebody's PIN must never be offered as a chip. */
const problemHabits = remembering((problem) =>
  chipWorthyProblems(lockInProblem(problem)?.rest ?? problem).flatMap((label) =>
    habit('problem', label, problemKey(label)),
  ),
);
const itemHabits = (item: string) => (COMMON_ITEMS.includes(item) ? [] : habit('item', item, compactKey(item)));

/** Counts the jobs' brands, models, problems and items in, or out again when they are corrected or deleted. */
export async function countHabits(sql: SqlWriter, jobs: Repair[], by: 1 | -1) {
  const counts = new Map<string, { columns: string[]; uses: number }>();
  function count({ id, columns }: Habit) {
    const counted = counts.get(id);
    if (counted) counted.uses += by;
    else counts.set(id, { columns, uses: by });
  }
  for (const { brand, model, problem, leftItems } of jobs) {
    deviceHabits(brand)(model).forEach(count);
    problemHabits(problem).forEach(count);
    for (const item of leftItems) itemHabits(item).forEach(count);
  }
  await sql.all(
    `INSERT INTO habits (kind, scope, folded, brand, label, uses)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5 FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET uses = uses + excluded.uses,
       brand = iif(uses = 0, excluded.brand, brand), label = iif(uses = 0, excluded.label, label)`,
    [JSON.stringify([...counts.values()].map(({ columns, uses }) => [...columns, uses]))],
  );
}

export async function recountHabits(sql: SqlWriter, was: Repair, now: Repair | undefined) {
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
