import { array, boolean, type InferType, mixed, number, object, string } from 'yup';

import type { Correction } from '../intake/corrections';
import { type Instant, MESSAGE_CHANNELS, MESSAGE_KINDS, PAYMENT_METHODS, STATUSES } from '../model';
import { withDefaults } from '../stored';

const optionalAmount = () => number().nullable().default(null);
const corrections = object({ changes: array(mixed<Correction>().required()).default([]) });
const removedRow = object({
  amount: number().default(0),
  method: string().oneOf(PAYMENT_METHODS).default('other'),
  paidAt: number().default(0),
  note: string().default(''),
});

/** What each kind of log entry stores. A part that is added later needs a default, for the entries that lack it. */
const EVENT_DETAILS = {
  status: object({
    from: string().oneOf(STATUSES).nullable().default(null),
    to: string().oneOf(STATUSES).default('received'),
    collectedBy: string(),
    /** Of a job that was cancelled before cancelling had a charge. */
    estimate: number(),
  }),
  message: object({
    about: string().oneOf(MESSAGE_KINDS).default('received'),
    channel: string().oneOf(MESSAGE_CHANNELS).default('shared'),
    text: string().default(''),
    /** The job's price when the message went out. */
    amount: optionalAmount(),
  }),
  call: object({}),
  estimate: object({ from: optionalAmount(), to: optionalAmount(), found: string().default('') }),
  approval: object({ approved: boolean().default(false), amount: number().default(0) }),
  payment_removed: removedRow,
  refund_removed: removedRow,
  returned: object({ collectedBy: string().default('') }),
  details: corrections,
  checklist: corrections,
  photos: corrections,
  items: corrections,
  promise: corrections,
  backdated: object({ day: number().default(0) }),
};

type EventKind = keyof typeof EVENT_DETAILS;

export type JobEvent = { [Kind in EventKind]: { kind: Kind } & InferType<(typeof EVENT_DETAILS)[Kind]> }[EventKind];
export type LogEntry = { id: string; at: Instant } & JobEvent;

export interface StoredEvent {
  id: string;
  at: Instant;
  kind: EventKind;
  detail: object;
}

const defaultsByKind: Partial<Record<EventKind, object>> = {};

/** Entries only ever gain parts, so they are not validated again, which took most of the time to open a long job. */
export function parseStoredEvent({ detail, ...entry }: StoredEvent) {
  const defaults = (defaultsByKind[entry.kind] ??= withDefaults(EVENT_DETAILS[entry.kind], {}));
  return { ...entry, ...defaults, ...detail } as LogEntry;
}
