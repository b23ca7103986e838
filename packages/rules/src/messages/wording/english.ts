import { signed, type Wording } from './parts';

const ESTIMATE = 'Estimate: {estimate}';
const PAID = 'Paid so far: {paid}';
const BALANCE = 'Balance: {balance}';
const UPI = 'You can pay by UPI to {upiId}';
const PROMISE = 'We expect it to be ready by {promisedDay}.';
const COLLECT = 'Please collect your {toCollect}.';
const REPLY = 'Please reply YES to go ahead, or NO if you do not want the repair.';

const hello = (news: string) => `Hello {customerName}, ${news}`;

export const ENGLISH: Wording = {
  locale: 'en',
  templates: {
    received: signed(
      hello('we have received your {device}. Your job number is {jobNumber}.'),
      'It has come back under the warranty of {warrantyOf}.',
      'Problem: {problem}',
      'Faults noted at intake: {faults}',
      'Left with the device: {leftItems}',
      ESTIMATE,
      PAID,
      BALANCE,
      PROMISE,
    ),
    in_repair: signed(
      hello('we are now repairing your {device} ({jobNumber}). We will tell you when it is ready.'),
      PROMISE,
      BALANCE,
    ),
    waiting_parts: signed(
      hello('we are waiting for parts for your {device} ({jobNumber}). Thank you for your patience.'),
      PROMISE,
      BALANCE,
    ),
    ready: signed(hello('your {device} ({jobNumber}) is ready for pickup. Please bring your job card.'), BALANCE, UPI),
    delivered: signed(
      hello('your {device} ({jobNumber}) has been delivered. Thank you for choosing us.'),
      'The repair is under warranty until {warrantyEnd}.',
      BALANCE,
      UPI,
    ),
    cancelled: signed(
      hello('the repair of your {device} ({jobNumber}) is cancelled.'),
      COLLECT,
      'Our charge: {estimate}',
      PAID,
      BALANCE,
      UPI,
    ),
    estimate: signed(
      hello('we have updated the estimate for your {device} ({jobNumber}).'),
      'What we found: {finding}',
      ESTIMATE,
      PAID,
      BALANCE,
    ),
    approval: signed(
      hello('we need your approval to repair your {device} ({jobNumber}).'),
      'What we found: {finding}',
      'The repair will cost {estimate}.',
      PAID,
      BALANCE,
      REPLY,
    ),
    collect: signed(
      hello('please collect your {device} ({jobNumber}) from our shop, and bring your job card.'),
      'It has been waiting for you for {waited}.',
      BALANCE,
      UPI,
    ),
    payment: signed(
      hello('this is a reminder that {balance} is still due for the repair of your {device} ({jobNumber}).'),
      UPI,
      'If you have already paid, please let us know.',
    ),
    late: signed(
      hello('we are sorry that your {device} ({jobNumber}) is taking longer than we promised.'),
      'We now expect it to be ready by {promisedDay}.',
      BALANCE,
    ),
  },
  together: {
    openings: {
      received: hello('we have received these devices.'),
      in_repair: hello('we are now repairing these devices. We will tell you when they are ready.'),
      waiting_parts: hello('we are waiting for parts for these devices. Thank you for your patience.'),
      ready: hello('these devices are ready for pickup. Please bring your job cards.'),
      delivered: hello('these devices have been delivered. Thank you for choosing us.'),
      cancelled: hello('these repairs are cancelled.'),
      estimate: hello('we have updated the estimates for these devices.'),
      approval: hello('we need your approval to repair these devices.'),
      collect: hello('please collect these devices from our shop, and bring your job cards.'),
      payment: hello('this is a reminder that payment is still due for these repairs.'),
      late: hello('we are sorry that these devices are taking longer than we promised.'),
    },
    details: {
      problem: '{problem}',
      faults: 'faults at intake: {faults}',
      leftItems: 'left with it: {leftItems}',
      finding: '{finding}',
      estimate: 'estimate: {estimate}',
      promisedDay: 'expected by {promisedDay}',
      waited: 'waiting for {waited}',
      warrantyOf: 'warranty return of {warrantyOf}',
      warrantyEnd: 'warranty until {warrantyEnd}',
      balance: 'balance: {balance}',
    },
    totalDue: 'Total due: {balance}',
    totalPrice: 'Total cost: {estimate}',
    upi: UPI,
    collect: COLLECT,
    reply: REPLY,
  },
  standIns: { balance: 'to be confirmed', faults: 'none noted' },
  words: {
    refund: 'Refund due',
    device: 'device',
    noEstimate: 'To be confirmed after inspection',
    noFaults: 'None',
    days: (count) => (count === 1 ? '1 day' : `${count} days`),
  },
};
