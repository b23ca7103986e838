import type { Balance, CheckState, Status } from '@parchi/rules';
import type { IconName, Tone } from '@parchi/widgets';

export const STATUS_LOOK: Record<Status, { icon: IconName; tone: Tone }> = {
  received: { icon: 'inbox-arrow-down-outline', tone: 'info' },
  in_repair: { icon: 'wrench-outline', tone: 'info' },
  waiting_parts: { icon: 'clock-outline', tone: 'warning' },
  ready: { icon: 'check-circle-outline', tone: 'good' },
  delivered: { icon: 'package-variant-closed-check', tone: 'muted' },
  cancelled: { icon: 'close-circle-outline', tone: 'danger' },
};

export const BALANCE_TONES: Record<Balance['state'], Tone> = {
  due: 'text',
  settled: 'muted',
  pending: 'warning',
  refund: 'danger',
};

export const CHECK_LOOK: Record<CheckState, { icon: IconName; tone: Tone }> = {
  ok: { icon: 'check', tone: 'good' },
  faulty: { icon: 'alert-circle-outline', tone: 'danger' },
  unchecked: { icon: 'minus', tone: 'muted' },
};
