import { type Direction, type Job, msg } from '@parchi/rules';

const BY_DIRECTION = {
  payment: {
    balance: msg('{amount} is still due'),
    cash: msg('Paid in cash'),
    upi: msg('Paid by UPI'),
    other: msg('Add payment'),
  },
  refund: {
    balance: msg('Refund due {amount}'),
    cash: msg('Refund in cash'),
    upi: msg('Refund by UPI'),
    other: msg('Give refund'),
  },
};

const DELIVERING = {
  title: msg('Deliver {jobNumber}'),
  settled: msg('Mark delivered'),
  anyway: msg('Deliver anyway'),
  payment: msg('Take {amount} and deliver'),
  refund: msg('Refund {amount} and deliver'),
};

const RETURNING = {
  title: msg('Return {jobNumber}'),
  settled: msg('Device returned'),
  anyway: msg('Return anyway'),
  payment: msg('Take {amount} and return the device'),
  refund: msg('Refund {amount} and return the device'),
};

export function handoverWords({ status }: Pick<Job, 'status'>, direction: Direction) {
  const leaving = status === 'cancelled' ? RETURNING : DELIVERING;
  return { ...BY_DIRECTION[direction], ...leaving, withMoney: leaving[direction] };
}
