const STATUS = {
  bad_request: 400,
  bad_signature: 401,
  premium_needed: 402,
  not_found: 404,
  other_backup: 409,
  photos_missing: 409,
  reference_used: 409,
  payment_in_use: 409,
  file_missing: 410,
  length_needed: 411,
  too_large: 413,
  damaged: 416,
  wrong_amount: 422,
  too_many_requests: 429,
  too_many_orders: 429,
  payments_not_set_up: 503,
  server_full: 507,
};

/** An answer of "no". Its message goes to the caller, so it never holds a recovery code or a secret. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly reason: keyof typeof STATUS,
    message: string,
  ) {
    super(message);
    this.status = STATUS[reason];
  }
}
