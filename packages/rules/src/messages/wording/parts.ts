import type { Locale } from '../../i18n/translate';
import type { MessageKind } from '../../model';

/** All that one language says to a customer. */
export interface Wording {
  /** The language of its dates, and of built-in problems, checks and items. */
  locale: Locale;
  templates: Record<MessageKind, string>;
  /** A message about several jobs: its opening, then a line for each job, then the total. */
  together: {
    openings: Record<MessageKind, string>;
    details: Record<Detail, string>;
    totalDue: string;
    totalPrice: string;
    upi: string;
    collect: string;
    reply: string;
  };
  /** For a sentence of the shop's own that needs a word where a fact is missing. */
  standIns: { balance: string; faults: string };
  words: {
    refund: string;
    device: string;
    noEstimate: string;
    noFaults: string;
    days(count: number): string;
  };
}

export type Detail =
  | 'problem'
  | 'faults'
  | 'leftItems'
  | 'finding'
  | 'estimate'
  | 'promisedDay'
  | 'waited'
  | 'warrantyEnd'
  | 'warrantyOf'
  | 'balance';

export const SIGN_OFF = '{shopName}, {shopPhone}';

export const signed = (...lines: string[]) => [...lines, SIGN_OFF].join('\n');
