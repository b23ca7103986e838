import type { DeviceKind } from './checklist/deviceKind';
import type { CheckItem, Checklists } from './checklist/items';
import type { JobFields, UnprintedColumn } from './intake/fieldValues';
import type { LogEntry } from './job/events';

/** Whole paise. A fraction is always a fault. */
export type Paise = number;
/** Milliseconds since 1970, UTC. */
export type Instant = number;

export const STAGES = ['received', 'in_repair', 'waiting_parts', 'ready', 'delivered'] as const;
export const STATUSES = [...STAGES, 'cancelled'] as const;
export const MESSAGE_KINDS = [...STATUSES, 'estimate', 'approval', 'collect', 'payment', 'late'] as const;
export const MESSAGE_CHANNELS = ['whatsapp', 'sms', 'shared', 'copied'] as const;
export const PHOTO_SLOTS = ['front', 'back', 'screen', 'accessories', 'damage'] as const;
export const CHECK_STATES = ['ok', 'faulty', 'unchecked'] as const;
export const PAYMENT_METHODS = ['cash', 'upi', 'card', 'other'] as const;
export const LANGUAGES = ['english', 'hindi', 'hinglish'] as const;

export type Status = (typeof STATUSES)[number];
export type MessageKind = (typeof MESSAGE_KINDS)[number];
export type PhotoSlot = (typeof PHOTO_SLOTS)[number];
export type CheckState = (typeof CHECK_STATES)[number];
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];
export type PaymentKind = 'advance' | 'part' | 'final' | 'refund';
export type Language = (typeof LANGUAGES)[number];
export type MessageChannel = (typeof MESSAGE_CHANNELS)[number];

export interface ShopDetails {
  name: string;
  /** As the shop typed it. */
  phone: string;
  /** Empty where the shop has given none. */
  upiId: string;
  address: string;
  terms: string;
  jobPrefix: string;
}

export interface Shop extends ShopDetails {
  id: string;
  nextJobSeq: number;
  /** Zero is no warranty. */
  warrantyDays: number;
  checklists: Checklists;
  language: Language;
  /** Only the templates that the shop has edited; the rest come from the language's set. */
  templates: Partial<Record<MessageKind, string>>;
}

/** How a job's numbers are shown, where their typing said more than their digits. */
export interface WrittenPhones {
  writtenPhone: string | null;
  writtenMessagePhone: string | null;
}

export interface Customer {
  id: string;
  phone: string;
  writtenPhone?: string | null;
  name: string;
  createdAt: Instant;
}

export interface Device {
  brand: string;
  model: string;
}

export interface ChecklistEntry {
  state: CheckState;
  note: string;
}

export type LabelledCheck = CheckItem & ChecklistEntry;

export interface Photo {
  id: string;
  slot: PhotoSlot;
  /** Relative to the document directory, which moves when iOS updates the app. */
  filePath: string;
  takenAt: Instant;
}

export interface NewPayment {
  id: string;
  amount: Paise;
  method: PaymentMethod;
  paidAt: Instant;
  note: string;
}

/** A payment or a refund. The amount is positive in both. */
export interface Payment extends NewPayment {
  kind: PaymentKind;
}

/** All that a balance is computed from. A null estimate is pending, which is not zero. */
export interface JobAmounts {
  status: Status;
  estimatedCost: Paise | null;
  /** Payments less refunds. */
  paid: Paise;
}

export interface JobSummary extends JobAmounts, Device {
  id: string;
  jobNumber: string;
  customerName: string;
  problem: string;
  /** When it was taken in. */
  createdAt: Instant;
  /** The same, but for a job that was moved off paper. */
  enteredAt: Instant;
  promisedDay: Instant | null;
  /** Whether the customer was contacted about the present status. */
  told: boolean;
  /** When a cancelled job's device went home. */
  returnedAt: Instant | null;
  /** Since when the customer's answer on the price is awaited. */
  approvalAskedAt: Instant | null;
}

export interface Job extends JobSummary, JobFields, WrittenPhones {
  /** The language that the customer chose for messages. Null follows the shop. */
  customerLanguage: Language | null;
  noWhatsApp: boolean;
  hasLock: boolean;
  terms: string;
  updatedAt: Instant;
  deliveredAt: Instant | null;
  /** The shop's warranty on the day of delivery. */
  warrantyDays: number;
  deviceKind: DeviceKind;
  checklist: LabelledCheck[];
  photos: Photo[];
  payments: Payment[];
  /** Oldest first. */
  log: LogEntry[];
}

/** All of a job that the card and the messages can see. */
export type PrintedJob = Omit<Job, UnprintedColumn>;

export interface Entitlement {
  plan: 'free' | 'monthly' | 'yearly' | 'lifetime';
  state: 'active' | 'pending' | 'expired';
  validUntil: Instant | null;
  lastTxnId: string | null;
}
