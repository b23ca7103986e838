import { DAY } from './testShop';

const isClosed = ({ status }) => status === 'delivered' || status === 'cancelled';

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

  paidOn = (job) => [...job.payments.values()].reduce((sum, amount) => sum + amount, 0);

  dueOn = (job) => (job.status === 'cancelled' ? 0 : Math.max(0, (job.estimatedCost ?? 0) - this.paidOn(job)));

  duesOf = (jobs) => jobs.reduce((sum, job) => sum + this.dueOn(job), 0);

  list(filter, now) {
    const midnight = new Date(now).setHours(0, 0, 0, 0);
    const tests = {
      all: () => true,
      open: (job) => !isClosed(job),
      today: (job) => job.createdAt >= midnight,
      dues: (job) => this.dueOn(job) > 0,
      uncollected: (job) => job.status === 'ready' && now - job.movedAt >= 3 * DAY,
    };
    return this.jobs.filter(tests[filter] ?? ((job) => job.status === filter));
  }

  tiles(now) {
    const counts = ['open', 'ready', 'today', 'uncollected'].map((filter) => [filter, this.list(filter, now).length]);
    return { ...Object.fromEntries(counts), dues: this.duesOf(this.jobs) };
  }

  search(filter, text, now) {
    const holds = (job) => [job.name, job.number, job.phone].some((field) => field.toLowerCase().includes(text));
    return this.list(filter, now).filter((job) => holds(job) || job.imei?.startsWith(text));
  }
}
