import { mixed, object, string } from 'yup';

import { defineForm, parserOf, picked, refusing, typedAs } from '../input/form';
import { tooLong, wellFormed } from '../input/text';
import type { FieldInput } from '../intake/field';
import { withDefaults } from '../stored';

/** A pattern's secret is its dots in order, numbered as on a keypad. */
export interface Lock {
  kind: 'text' | 'pattern';
  secret: string;
}

const lockSchema = object({
  kind: string()
    .oneOf(['text', 'pattern'] as const)
    .default('text'),
  secret: string().default(''),
});

export const parseStoredLock = (stored: unknown): Lock => withDefaults(lockSchema, stored);

/** Edit intake opens with "kept", so that a stored lock is not copied into a draft. */
export type LockEntry = Lock | 'kept' | null;

export const lockInput: FieldInput<LockEntry, LockEntry> = {
  drafted: mixed<NonNullable<LockEntry>>().nullable().default(null),
  parse: picked<LockEntry>(),
  toDraft: (lock) => lock,
  show: () => '',
};

const MAX_PASSWORD = 100;

export const lockForm = defineForm({
  kind: picked<Lock['kind']>(),
  // Not trimmed, since a space is part of a password.
  text: parserOf(typedAs(wellFormed).test(refusing((typed) => typed.length > MAX_PASSWORD && tooLong(MAX_PASSWORD)))),
  pattern: picked<string>(),
});

export const typedLock = (lock: Lock | null) => ({
  kind: lock?.kind ?? 'text',
  text: lock?.kind === 'text' ? lock.secret : '',
  pattern: lock?.kind === 'pattern' ? lock.secret : '',
});

/** A look at the other kind, with nothing entered there, does not lose what was entered. */
export function lockFromForm(typed: ReturnType<typeof typedLock>): Lock | null {
  const kind = ([typed.kind, 'text', 'pattern'] as const).find((entered) => typed[entered] !== '');
  return kind ? { kind, secret: typed[kind] } : null;
}

/** A tap adds its dot, and a second tap on the last dot takes it back. */
export function withDot(pattern: string, dot: number) {
  if (pattern.endsWith(String(dot))) return pattern.slice(0, -1);
  return pattern.includes(String(dot)) ? pattern : pattern + dot;
}

/** A stroke also takes a dot that it passes straight over, as it does on the device. */
export function drawnTo(pattern: string, dot: number | undefined) {
  if (dot === undefined) return pattern;
  const last = Number(pattern.at(-1) ?? dot);
  const columnOf = (place: number) => (place - 1) % 3;
  const hasMiddle = (last + dot) % 2 === 0 && (columnOf(last) + columnOf(dot)) % 2 === 0;
  if (pattern.includes(String(dot))) return pattern;
  return [...new Set([...pattern, ...(hasMiddle ? [String((last + dot) / 2)] : []), String(dot)])].join('');
}
