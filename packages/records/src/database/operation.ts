import type { Database } from './database';
import type { Session } from './session';

export type Operation<Input, Result> = (database: Database, input: Input) => Promise<Result>;
type Work<Input, Result> = (session: Session, input: Input) => Promise<Result>;

export const reading =
  <Result, Input = void>(work: Work<Input, Result>): Operation<Input, Result> =>
  (database, input) =>
    database.read((session) => work(session, input));

/** An operation that happens whole or not at all. */
export const writing =
  <Result, Input = void>(work: Work<Input, Result>): Operation<Input, Result> =>
  (database, input) =>
    database.write((session) => work(session, input));
