/** A request that is turned down. Its message is written for the operator. */
export class Refusal extends Error {
  override name = 'Refusal';
  readonly code?: 'free_limit' | 'gone' | 'newer_database';

  /** A `cause` is the unexpected error behind it, which goes to the error log. */
  constructor(message: string, options: { code?: Refusal['code']; cause?: unknown } = {}) {
    super(message, 'cause' in options ? { cause: options.cause } : undefined);
    this.code = options.code;
  }
}
