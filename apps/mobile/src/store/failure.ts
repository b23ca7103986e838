import type { Refusal } from '@parchi/rules';

/** An error as plain data, in words for the operator. */
export interface Failure {
  name: 'Failure';
  message: string;
  code?: Refusal['code'];
}

const DISK_FULL = /disk is full|SQLITE_FULL|ENOSPC|no space|enough (free )?space|out of space|quota/i;

export function failureOf(thrown: unknown): Failure {
  const { name = '', message = String(thrown), code } = Object(thrown) as Partial<Refusal>;
  if (name === 'Refusal' || name === 'Failure') return { name: 'Failure', message, code };
  return {
    name: 'Failure',
    message: DISK_FULL.test(`${name} ${message}`)
      ? 'Storage is full. Free some space on this phone and try again.'
      : `Something went wrong (${message}). Try again.`,
  };
}
