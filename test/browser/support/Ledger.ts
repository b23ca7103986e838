import { expect } from '@playwright/test';

import type { Operator } from './Operator';

export const rupees = (amount: number) => amount.toLocaleString('en-IN', { style: 'currency', currency: 'INR' });

const sum = (amounts: number[]) => amounts.reduce((total, amount) => total + amount, 0);

/** A paper register in whole rupees. It shares no code with the app, so that the two can be compared. */
export class Ledger {
  readonly jobs: { price: number; status: string; day: string }[] = [];
  readonly money: { job: number; amount: number; method: string; day: string }[] = [];
  today = '';

  takeIn(price: number, advance = 0, day = this.today) {
    const job = this.jobs.push({ price, status: 'Received', day });
    if (advance) this.pay(job, advance, 'Cash', day);
  }

  /** A refund is negative. */
  pay = (job: number, amount: number, method = 'Cash', day = this.today) =>
    this.money.push({ job, amount, method, day });
  note = (job: number, changes: object) => Object.assign(this.jobs[job - 1], changes);
  paid = (job: number) => sum(this.money.filter((row) => row.job === job).map(({ amount }) => amount));
  balance = (job: number) => this.jobs[job - 1].price - this.paid(job);

  /** From the dashboard: the four tiles, and the day's money by method. */
  async expectEvening(shop: Operator) {
    const count = (counts) => this.jobs.filter(counts).length;
    const taken = (method = '') =>
      sum(this.money.filter((row) => row.day === this.today && row.method.includes(method)).map((row) => row.amount));
    const dues = this.jobs.map(({ status }, index) => (status === 'Cancelled' ? 0 : this.balance(index + 1)));
    const tiles = {
      'Open jobs': count(({ status }) => status !== 'Delivered' && status !== 'Cancelled'),
      'Ready for pickup': count(({ status }) => status === 'Ready for pickup'),
      "Today's intake": count(({ day }) => day === this.today),
      'Pending dues': rupees(sum(dues)),
      "Today's money": rupees(taken()),
    };
    for (const [label, figure] of Object.entries(tiles)) await shop.expectTile(label, figure);
    await shop.tap(/^Today's money/);
    await expect(shop.group('Totals')).toContainText(`Cash${rupees(taken('Cash'))}UPI${rupees(taken('UPI'))}`);
    await shop.tap('Go back');
  }
}
