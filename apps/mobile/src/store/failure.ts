import { isStorageFull, type Refusal, t } from '@parchi/rules';

import { logError } from './errorLog';

/** An error as plain data, in words for the operator. */
export interface Failure {
  name: 'Failure';
  message: string;
  code?: Refusal['code'];
}

/** Words an error for the screen. One that nobody expected, or that caused a refusal, also goes to the error log. */
export function failureOf(thrown: unknown): Failure {
  const { name, message = String(thrown), code, cause } = Object(thrown) as Partial<Refusal>;
  const isWorded = name === 'Refusal' || name === 'Failure';
  if (!isWorded || cause !== undefined) logError(thrown);
  if (isStorageFull(thrown)) {
    return { name: 'Failure', message: t('Storage is full. Free some space on this phone and try again.') };
  }
  if (isWorded) return { name: 'Failure', message, code };
  return { name: 'Failure', message: t('Something went wrong ({message}). Try again.', { message }) };
}
