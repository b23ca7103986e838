import { msg, Refusal, translated } from '@parchi/rules';

const MESSAGES = translated({
  unreachable: msg('Needs internet'),
  sign_in_page: msg('Needs internet. This Wi-Fi shows a sign-in page: open a browser and sign in, or use mobile data.'),
  no_server: msg('This copy of the app has no server, so payments and backups are not set up.'),
  insecure_server: msg('This copy of the app has a server address without HTTPS, so nothing is sent to it.'),
  payments_not_set_up: msg('Payments are not set up on this server yet.'),
  bad_request: msg('The server did not understand this request. Update the app and try again.'),
  not_found: msg('The server has no record of this.'),
  too_many_orders: msg('Too many payments were started and left unpaid. Use one that is open, or try again tomorrow.'),
  payment_in_use: msg('This payment already pays for the backups of another recovery code.'),
  premium_needed: msg('New backups need Premium.'),
  other_backup: msg('The server holds a newer backup that this phone neither made nor restored.'),
  too_large: msg('This backup is larger than the server allows.'),
  server_full: msg('The backup server has no room left. Your earlier backups are safe.'),
  file_missing: msg('The server has lost this backup’s file. Try an earlier one. Your data has not changed.'),
  photos_missing: msg('The server dropped some photos while this backup was on its way. Back up again.'),
  cannot_decrypt: msg('Cannot decrypt'),
  damaged: msg('This backup is cut short or altered. Try an earlier one. Your data has not changed.'),
  newer_backup: msg('A newer version of the app made this backup. Update the app to restore it.'),
});

export type Reason = keyof typeof MESSAGES;

/** A failure whose message is fit to show. */
export class BackendError extends Refusal {
  constructor(
    readonly reason: Reason,
    message = MESSAGES[reason],
    cause?: unknown,
  ) {
    super(message, { cause });
  }
}

export const causedBy = (cause: unknown, reason: Reason) => new BackendError(reason, MESSAGES[reason], cause);

/** The server was not reached, so the same call is worth making again. */
export const isOutage = (error: unknown): error is BackendError =>
  error instanceof BackendError && (error.reason === 'unreachable' || error.reason === 'sign_in_page');

export const isReason = (text: unknown): text is Reason => Object.keys(MESSAGES).includes(String(text));
