import { mixed } from 'yup';

import { parserOf, picked, refusing } from '../input/form';
import { tooLong } from '../input/text';
import type { FieldInput } from '../intake/field';

/** A pattern's secret is its dots in order, numbered as on a keypad. */
export interface Lock {
  kind: 'text' | 'pattern';
  secret: string;
}

/** Edit intake opens with "kept", so that a stored lock is not copied into a draft. */
export type LockEntry = Lock | 'kept' | null;

const MAX_LOCK = 100;

/** Kept exactly as typed, since a space or a capital is part of a password. */
export const lockInput: FieldInput<LockEntry, LockEntry> = {
  drafted: mixed<NonNullable<LockEntry>>().nullable().default(null),
  parse: parserOf<LockEntry, LockEntry>(
    picked<LockEntry>().schema.test(
      refusing((lock: Lock | 'kept') => lock !== 'kept' && lock.secret.length > MAX_LOCK && tooLong(MAX_LOCK)),
    ),
  ),
  toDraft: (lock) => lock,
  show: () => '',
};
