import { randomUUID } from 'node:crypto';
import { copyFile } from 'node:fs/promises';

import { changeStatus, type Database, openDatabase, saveJob, setUpShop } from '@parchi/records';
import { blankDraft, type IntakeDraft, type LabelledCheck, newShop, parseIntake, type Status } from '@parchi/rules';
import { cachedSampleShop, openSqlite } from '@parchi/sample';

export interface Seed {
  /** So many sample jobs come first, in a Premium shop. */
  sampleJobs?: number;
  /** Each is Ravi Kumar's iPhone 12 with a broken screen, 2000 estimated and 500 paid, unless it says otherwise. */
  jobs?: (Partial<Omit<IntakeDraft, 'checklist'>> & { checklist?: LabelledCheck[]; status?: Status; at?: number })[];
  more?: (database: Database) => Promise<unknown>;
}

const RAVI = { phone: '9876543210', name: 'Ravi Kumar', brand: 'Apple', model: 'iPhone 12' };
const REPAIR = { problem: 'Broken screen', estimatedCost: '2000', advance: '500' };

/** Writes a shop for the app to start from. The given jobs have the ids job1, job2 and so on. */
export async function seedShop(file: string, { sampleJobs, jobs = [], more }: Seed) {
  if (sampleJobs) await copyFile(await cachedSampleShop({ jobs: sampleJobs, seed: 1, premium: true }), file);
  const driver = openSqlite(file);
  let clock: number | undefined;
  const database = await openDatabase(driver, { now: () => clock ?? Date.now(), newId: randomUUID });
  await setUpShop(database, { ...newShop(), name: 'Sharma Mobile Care', phone: '98123 45678' });

  for (const [index, { status, at, checklist, ...typed }] of jobs.entries()) {
    clock = at;
    const { intake, flaw } = parseIntake({ ...blankDraft(`job${index + 1}`), ...RAVI, ...REPAIR, ...typed });
    if (!intake) throw new Error(`The seed's ${flaw.field} cannot be read`);
    await saveJob(database, { ...intake, checklist: checklist ?? intake.checklist });
    if (status) await changeStatus(database, { jobId: intake.jobId, to: status });
  }
  await more?.(database);
  driver.close();
  return file;
}
