import type { Instant } from '@parchi/rules';

import { createQueue } from '../queue';
import { type Notifier, storedNotifier } from '../reminders';

import type { SqlDriver } from './driver';
import { migrate } from './migrations';
import type { Session } from './session';
import { inTransaction } from './transaction';

export interface DatabaseOptions {
  now(): Instant;
  newId(): string;
  notifier?: Notifier;
}

export interface Database {
  read<Result>(work: (session: Session) => Promise<Result>): Promise<Result>;
  write<Result>(work: (session: Session) => Promise<Result>): Promise<Result>;
}

/** Reads share the writes' queue, since on one connection they would otherwise see half a transaction. */
export async function openDatabase(
  driver: SqlDriver,
  options: DatabaseOptions,
  migrations?: string[],
): Promise<Database> {
  await migrate(driver, migrations);
  await driver.exec('PRAGMA foreign_keys = ON; PRAGMA cache_size = -16000');
  const { now, newId, notifier = storedNotifier(driver) } = options;
  const inTurn = createQueue();

  const read: Database['read'] = (work) => inTurn(() => work({ ...driver, now: now(), newId, notifier }));
  return { read, write: (work) => read((session) => inTransaction(driver, () => work(session))) };
}
