import { msg, translated } from './i18n/translate';
import type { IntakeStep } from './intake/field';
import type { CheckState, Language, MessageKind, PaymentKind, PaymentMethod, PhotoSlot } from './model';

export const STAGE_LABELS = translated<MessageKind>({
  received: msg('Received'),
  in_repair: msg('Being repaired'),
  waiting_parts: msg('Waiting for parts'),
  ready: msg('Ready for pickup'),
  delivered: msg('Delivered'),
  cancelled: msg('Cancelled'),
  estimate: msg('New estimate'),
  approval: msg('Ask for approval'),
  collect: msg('Please collect'),
  payment: msg('Payment reminder'),
  late: msg('Running late'),
});

export const CHECK_LABELS = translated<CheckState>({
  ok: msg('OK', 'check'),
  faulty: msg('Faulty'),
  unchecked: msg('Not checked'),
});

export const METHOD_LABELS = translated<PaymentMethod>({
  cash: msg('Cash'),
  upi: msg('UPI'),
  card: msg('Card'),
  other: msg('Other'),
});

export const PAYMENT_KIND_LABELS = translated<PaymentKind>({
  advance: msg('Advance'),
  part: msg('Part payment'),
  final: msg('Final payment'),
  refund: msg('Refund'),
});

export const SLOT_LABELS = translated<PhotoSlot>({
  front: msg('Front'),
  back: msg('Back', 'photo'),
  screen: msg('Screen'),
  accessories: msg('Accessories'),
  damage: msg('Damage'),
});

export const LANGUAGE_LABELS = translated<Language>({
  english: msg('English'),
  hindi: msg('Hindi'),
  hinglish: msg('Hinglish'),
});

export const STEP_LABELS = translated<IntakeStep>({
  customer: msg('Customer'),
  device: msg('Device'),
  photos: msg('Photos'),
  checklist: msg('Checklist'),
});
