import type { Instant } from '@parchi/rules';

import { createTurns } from '../queue';
import { type Notifier, storedNotifier } from '../reminders';

import { USUAL_CACHE } from './cache';
import type { SqlDriver } from './driver';
import { migrate, type Migration, type OnProgress } from './migrations';
import type { Session } from './session';
import { inTransaction } from './transaction';

export interface DatabaseOptions {
  now(): Instant;
  newId(): string;
  notifier?: Notifier;
  /** Called only while the records of an earlier release are brought up to date. */
  onUpgradeProgress?: OnProgress;
}

type Turn = <Result>(work: (session: Session) => Promise<Result>) => Promise<Result>;

export interface Database {
  read: Turn;
  /** Happens whole or not at all. */
  write: Turn;
  /** For work that must set the connection up before it begins a transaction of its own, as a restore does. */
  withConnection: Turn;
}

/** Reads run beside each other but never beside a write, since on one connection they would see half a transaction. */
export async function openDatabase(
  driver: SqlDriver,
  options: DatabaseOptions,
  migrations?: Migration[],
): Promise<Database> {
  await migrate(driver, migrations, options.onUpgradeProgress);
  // A lock that was erased, or that stood in a draft, must not stay behind in the file.
  await driver.exec(`PRAGMA secure_delete = ON; PRAGMA foreign_keys = ON; ${USUAL_CACHE}`);
  const { now, newId, notifier = storedNotifier(driver) } = options;
  const { alone, together } = createTurns();
  const startSession = (): Session => ({ ...driver, now: now(), newId, notifier });

  const read: Turn = (work) => together(() => work(startSession()));
  const withConnection: Turn = (work) => alone(() => work(startSession()));
  const write: Turn = (work) => withConnection((session) => inTransaction(driver, () => work(session)));
  return { read, write, withConnection };
}
