import { Refusal } from '@parchi/rules';

const MESSAGES = {
  unreachable: 'Needs internet',
  no_server: 'This copy of the app has no server, so payments and backups are not set up.',
  insecure_server: 'This copy of the app has a server address without HTTPS, so nothing is sent to it.',
  payments_not_set_up: 'Payments are not set up on this server yet.',
  bad_request: 'The server did not understand this request. Update the app and try again.',
  not_found: 'The server has no record of this.',
  premium_needed: 'New backups need Premium.',
  other_backup: 'The server holds a newer backup that this phone neither made nor restored.',
  too_large: 'This backup is larger than the server allows.',
  server_full: 'The backup server has no room left. Your earlier backups are safe.',
  phone_full: 'This phone is out of storage. Free some space and try again. Your data has not changed.',
  cannot_decrypt: 'Cannot decrypt',
  damaged: 'This backup is cut short or altered. Try an earlier one. Your data has not changed.',
  newer_backup: 'A newer version of the app made this backup. Update the app to restore it.',
};

export type Reason = keyof typeof MESSAGES;

/** A failure whose message is fit to show. Only `unreachable` is worth retrying. */
export class BackendError extends Refusal {
  constructor(
    readonly reason: Reason,
    message = MESSAGES[reason],
  ) {
    super(message);
  }
}

export const isReason = (text: unknown): text is Reason => Object.keys(MESSAGES).includes(String(text));
