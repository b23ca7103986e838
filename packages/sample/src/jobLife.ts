import {
  addPayment,
  answerApproval,
  changeStatus,
  type Database,
  handOver,
  logContact,
  setEstimate,
  setReach,
} from '@parchi/records';
import { deviceTitle, type Direction, type MessageKind, type Paise, type Status } from '@parchi/rules';

import type { Random } from './random';
import { roundedRupees } from './repairs';
import { drawMethod, HOUR, type Visit } from './visits';

/** Something that happens to a job, so many milliseconds after the step before it. */
interface Step {
  after: number;
  run(database: Database, at: number): Promise<void>;
}

/** All that will happen to a job after its intake. A recent job has lived only the first of these steps. */
export function drawLife({ intake, price }: Visit, random: Random): Step[] {
  const { between, chance } = random;
  const { jobId } = intake;
  const steps: Step[] = [];
  const within = (hours: number, run: Step['run']) => steps.push({ after: between(0, hours * HOUR), run });
  const move = (hours: number, to: Status, charge?: Paise) =>
    within(hours, (database) => changeStatus(database, { jobId, to, charge }));
  const tell = (about: MessageKind, news: string) => {
    const text = `Hello ${intake.name}, ${news} your ${deviceTitle(intake)}.`;
    const contact = { kind: 'message', about, channel: 'whatsapp', text } as const;
    within(0.1, async (database) => {
      if (intake.phone.endsWith('77')) await setReach(database, { jobId, customerLanguage: 'hindi' });
      await logContact(database, { jobIds: [jobId], contact });
    });
  };
  let due = price - (intake.advance ?? 0);
  const pay = (hours: number, amount: Paise) => {
    const payment = { jobId, id: random.id(), amount, method: drawMethod(random), note: '' };
    if (amount > 0) within(hours, (database, paidAt) => addPayment(database, { ...payment, paidAt }));
    due -= amount;
  };
  const leave = (hours: number, amount: Paise, direction: Direction = 'payment') => {
    const money = amount > 0 ? { id: random.id(), amount, method: drawMethod(random), direction } : undefined;
    within(hours, (database) => handOver(database, { jobId, money, collectedBy: '' }));
  };

  if (intake.estimatedCost !== null && chance(0.45)) {
    // Repaired while the customer waits.
    leave(2, due);
    return steps;
  }
  if (chance(0.25)) tell('received', 'we have received');
  if (chance(0.07)) {
    const advance = intake.advance ?? 0;
    const charge = chance(0.5) ? 0 : advance;
    move(72, 'cancelled', charge);
    if (chance(0.98)) leave(72, advance - charge, 'refund');
    return steps;
  }
  if (intake.estimatedCost === null) {
    within(24, (database) => setEstimate(database, { jobId, estimatedCost: price, found: 'A part must be replaced' }));
    tell('approval', 'please approve the price for');
    within(30, (database) => answerApproval(database, { jobId, approved: true, amount: price }));
  }
  if (chance(0.7)) move(8, 'in_repair');
  const needsParts = chance(0.2);
  if (needsParts) move(8, 'waiting_parts');
  if (chance(0.08)) pay(24, Math.min(due, roundedRupees(due / 200)));
  move(needsParts ? 200 : 48, 'ready');
  if (chance(0.6)) tell('ready', 'please come and collect');
  if (chance(0.005)) return steps;

  const leavesOwing = chance(0.035);
  leave(chance(0.15) ? 300 : 48, leavesOwing ? due - roundedRupees(due / 300) : due);
  return steps;
}
