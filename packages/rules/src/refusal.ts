/** A request that the rules turn down. Its message is written for the operator. */
export class Refusal extends Error {
  override name = 'Refusal';

  constructor(
    message: string,
    readonly code?: 'free_limit' | 'newer_database',
  ) {
    super(message);
  }
}
