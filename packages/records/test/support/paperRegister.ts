import { DAY } from './testShop';

const isClosed = ({ status }) => status === 'delivered' || status === 'cancelled';
const sumOf = (rows) => rows.reduce((sum, { amount }) => sum + amount, 0);

/** The shop's rules over a plain list, written without any of the app's code. */
export class PaperRegister {
  jobs = [];
  numbersGiven = 0;

  takeIn({ jobId, phone, name, imei, estimatedCost }, now) {
    const number = `JOB-${`${++this.numbersGiven}`.padStart(5, '0')}`;
    const job = {
      id: jobId,
      number,
      phone,
      name,
      imei,
      estimatedCost,
      status: 'received',
      payments: new Map(),
      createdAt: now,
    };
    this.jobs.unshift(job);
    return job;
  }

  /** Says whether the move is allowed. */
  move(job, to, now) {
    if (job.status === to) return true;
    if (job.status === 'cancelled' || (job.status === 'delivered' && to === 'cancelled')) return false;
    Object.assign(job, { status: to, movedAt: now });
    return true;
  }

  /** A refund is written as a negative amount. */
  write(job, { id, amount, method, paidAt }, early = false) {
    job.payments.set(id, { id, amount, method, paidAt, early });
  }

  paidOn = (job) => sumOf([...job.payments.values()]);

  /** The kind of each row, by its id. */
  kindsOn(job) {
    const rows = [...job.payments.values()];
    const owesAfter = (count) => sumOf(rows.slice(0, count)) < (job.estimatedCost ?? Infinity);
    const final = owesAfter(rows.length) ? undefined : rows.findLast((_row, index) => owesAfter(index));
    const advance = rows.find(({ early }) => early);
    const kindOf = (row) =>
      row.amount < 0 ? 'refund' : row === advance ? 'advance' : row === final ? 'final' : 'part';
    return Object.fromEntries(rows.map((row) => [row.id, kindOf(row)]));
  }

  moneyOn(day) {
    const midnight = new Date(day).setHours(0, 0, 0, 0);
    const all = this.jobs.flatMap((job) => [...job.payments.values()]);
    const rows = all.filter(({ paidAt }) => paidAt >= midnight && paidAt < new Date(day).setHours(24, 0, 0, 0));
    const by = (method) => sumOf(rows.filter((row) => row.method === method));
    const byMethod = { cash: by('cash'), upi: by('upi'), card: by('card'), other: by('other') };
    const refunded = Math.abs(sumOf(rows.filter(({ amount }) => amount < 0)));
    return { ids: rows.map(({ id }) => id).sort(), byMethod, refunded, total: sumOf(rows) };
  }

  dueOn = (job) => (job.status === 'cancelled' ? 0 : Math.max(0, (job.estimatedCost ?? 0) - this.paidOn(job)));

  duesOf = (jobs) => jobs.reduce((sum, job) => sum + this.dueOn(job), 0);

  list(filter, now) {
    const midnight = new Date(now).setHours(0, 0, 0, 0);
    const tests = {
      all: () => true,
      open: (job) => !isClosed(job),
      today: (job) => job.createdAt >= midnight,
      dues: (job) => this.dueOn(job) > 0,
      not_returned: (job) => job.status === 'cancelled' && !job.returned,
      uncollected: (job) => job.status === 'ready' && job.movedAt < midnight - 2 * DAY,
    };
    return this.jobs.filter(tests[filter] ?? ((job) => job.status === filter));
  }

  tiles(now) {
    const counts = ['open', 'ready', 'today'].map((filter) => [filter, this.list(filter, now).length]);
    return { ...Object.fromEntries(counts), dues: this.duesOf(this.jobs) };
  }

  /** A job's own text counts first, then its customer's present name, then the prefix. Dues begin with delivered jobs. */
  search(filter, text, now, customers) {
    const holds = (...fields) => fields.some((field) => field.toLowerCase().includes(text));
    const rankOf = ({ name, phone, number, imei }) =>
      [
        holds(name, phone.slice(2), number.slice(4)) || imei?.startsWith(text) || imei?.endsWith(text),
        holds(customers.find((customer) => customer.phone === phone).name),
        holds(number, phone),
      ].indexOf(true);
    const placeOf = (job) => rankOf(job) + (filter === 'dues' && job.status !== 'delivered' ? 3 : 0);
    return this.list(filter, now)
      .filter((job) => rankOf(job) >= 0)
      .sort((one, other) => placeOf(one) - placeOf(other));
  }
}
