// Model-made.
import { signed, type Wording } from './parts';

const ESTIMATE = 'Estimate: {estimate}';
const PAID = 'Ab tak jama: {paid}';
const BALANCE = 'Balance: {balance}';
const UPI = 'UPI se payment ke liye: {upiId}';
const PROMISE = 'Ummeed hai ki yeh {promisedDay} tak ready ho jayega.';
const COLLECT = 'Kripya apna {toCollect} le jayein.';
const REPLY = 'Kripya reply karein: repair karwani ho to HAAN, warna NAHIN.';

const hello = (news: string) => `Namaste {customerName} ji, ${news}`;

export const HINGLISH: Wording = {
  locale: 'en',
  templates: {
    received: signed(
      hello('aapka {device} humein mil gaya hai. Aapka job number {jobNumber} hai.'),
      'Yeh {warrantyOf} ki warranty mein wapas aaya hai.',
      'Problem: {problem}',
      'Jama karte samay mile faults: {faults}',
      'Saath mein jama samaan: {leftItems}',
      ESTIMATE,
      PAID,
      BALANCE,
      PROMISE,
    ),
    in_repair: signed(
      hello('aapke {device} ({jobNumber}) ki repair chal rahi hai. Ready hote hi hum aapko batayenge.'),
      PROMISE,
      BALANCE,
    ),
    waiting_parts: signed(
      hello('aapke {device} ({jobNumber}) ke parts ka intezaar hai. Aapke sahyog ke liye dhanyavaad.'),
      PROMISE,
      BALANCE,
    ),
    ready: signed(
      hello('aapka {device} ({jobNumber}) ready hai. Lene aate samay kripya job card saath layein.'),
      BALANCE,
      UPI,
    ),
    delivered: signed(
      hello('aapka {device} ({jobNumber}) aapko de diya gaya hai. Seva ka mauka dene ke liye dhanyavaad.'),
      'Is repair par {warrantyEnd} tak warranty hai.',
      BALANCE,
      UPI,
    ),
    cancelled: signed(
      hello('aapke {device} ({jobNumber}) ki repair cancel kar di gayi hai.'),
      COLLECT,
      'Hamara charge: {estimate}',
      PAID,
      BALANCE,
      UPI,
    ),
    estimate: signed(
      hello('aapke {device} ({jobNumber}) ka naya estimate neeche diya hai.'),
      'Checking mein mila: {finding}',
      ESTIMATE,
      PAID,
      BALANCE,
    ),
    approval: signed(
      hello('aapke {device} ({jobNumber}) ki repair ke liye aapki manzoori chahiye.'),
      'Checking mein mila: {finding}',
      'Repair ka kharcha {estimate} aayega.',
      PAID,
      BALANCE,
      REPLY,
    ),
    collect: signed(
      hello('kripya apna {device} ({jobNumber}) hamari dukaan se le jayein. Job card saath layein.'),
      'Yeh {waited} se aapke liye rakha hai.',
      BALANCE,
      UPI,
    ),
    payment: signed(
      hello('aapko yaad dilana tha ki aapke {device} ({jobNumber}) ki repair ke {balance} abhi baaki hain.'),
      UPI,
      'Agar aap payment kar chuke hain, to kripya humein bata dein.',
    ),
    late: signed(
      hello('maaf kijiye, aapke {device} ({jobNumber}) mein bataye gaye samay se zyada time lag raha hai.'),
      'Ab ummeed hai ki yeh {promisedDay} tak ready ho jayega.',
      BALANCE,
    ),
  },
  together: {
    openings: {
      received: hello('aapke ye device humein mil gaye hain.'),
      in_repair: hello('aapke in devices ki repair chal rahi hai. Ready hote hi hum aapko batayenge.'),
      waiting_parts: hello('aapke in devices ke parts ka intezaar hai. Aapke sahyog ke liye dhanyavaad.'),
      ready: hello('aapke ye device ready hain. Lene aate samay kripya job card saath layein.'),
      delivered: hello('aapke ye device aapko de diye gaye hain. Seva ka mauka dene ke liye dhanyavaad.'),
      cancelled: hello('in devices ki repair cancel kar di gayi hai.'),
      estimate: hello('aapke in devices ke naye estimate neeche diye hain.'),
      approval: hello('in devices ki repair ke liye aapki manzoori chahiye.'),
      collect: hello('kripya apne ye device hamari dukaan se le jayein. Job card saath layein.'),
      payment: hello('aapko yaad dilana tha ki in devices ki repair ka payment abhi baaki hai.'),
      late: hello('maaf kijiye, aapke in devices mein bataye gaye samay se zyada time lag raha hai.'),
    },
    details: {
      problem: '{problem}',
      faults: 'faults: {faults}',
      leftItems: 'saath mein: {leftItems}',
      finding: '{finding}',
      estimate: 'estimate: {estimate}',
      promisedDay: '{promisedDay} tak ready hone ki ummeed',
      waited: '{waited} se rakha hai',
      warrantyOf: '{warrantyOf} ki warranty mein',
      warrantyEnd: '{warrantyEnd} tak warranty',
      balance: 'balance: {balance}',
    },
    totalDue: 'Kul balance: {balance}',
    totalPrice: 'Kul kharcha: {estimate}',
    upi: UPI,
    collect: COLLECT,
    reply: REPLY,
  },
  standIns: { balance: 'abhi tay nahin', faults: 'koi darj nahin' },
  words: {
    refund: 'Aapka refund',
    device: 'device',
    noEstimate: 'Check karke batayenge',
    noFaults: 'Koi nahin',
    days: (count) => `${count} din`,
  },
};
