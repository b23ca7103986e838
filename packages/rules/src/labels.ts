import type { CheckState, Language, MessageKind, PaymentKind, PaymentMethod, PhotoSlot } from './model';

export const STAGE_LABELS: Record<MessageKind, string> = {
  received: 'Received',
  in_repair: 'Being repaired',
  waiting_parts: 'Waiting for parts',
  ready: 'Ready for pickup',
  delivered: 'Delivered',
  cancelled: 'Cancelled',
  estimate: 'New estimate',
};

export const CHECK_LABELS: Record<CheckState, string> = { ok: 'OK', faulty: 'Faulty', unchecked: 'Not checked' };

export const METHOD_LABELS: Record<PaymentMethod, string> = { cash: 'Cash', upi: 'UPI', card: 'Card', other: 'Other' };

export const PAYMENT_KIND_LABELS: Record<PaymentKind, string> = {
  advance: 'Advance',
  part: 'Part payment',
  final: 'Final payment',
};

export const SLOT_LABELS: Record<PhotoSlot, string> = {
  front: 'Front',
  back: 'Back',
  screen: 'Screen',
  accessories: 'Accessories',
  damage: 'Damage',
};

export const LANGUAGE_LABELS: Record<Language, string> = { english: 'English', hindi: 'Hindi', hinglish: 'Hinglish' };

export const countOf = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`;
