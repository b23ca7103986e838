import { addPayment, changeStatus, type Database, logContact, setEstimate, setReach } from '@parchi/records';
import { deviceTitle, type Paise, type Status } from '@parchi/rules';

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
  const tell = (about: Status, news: string) => {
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

  if (intake.estimatedCost !== null && chance(0.45)) {
    // Repaired while the customer waits.
    pay(2, due);
    move(0.05, 'delivered');
    return steps;
  }
  if (chance(0.25)) tell('received', 'we have received');
  if (chance(0.07)) {
    move(72, 'cancelled', intake.advance ?? undefined);
    return steps;
  }
  if (intake.estimatedCost === null) within(24, (database) => setEstimate(database, { jobId, estimatedCost: price }));
  if (chance(0.3)) move(8, 'in_repair');
  const needsParts = chance(0.2);
  if (needsParts) move(8, 'waiting_parts');
  if (chance(0.08)) pay(24, Math.min(due, roundedRupees(due / 200)));
  move(needsParts ? 200 : 48, 'ready');
  if (chance(0.6)) tell('ready', 'please come and collect');
  if (chance(0.005)) return steps;

  const leavesOwing = chance(0.035);
  pay(chance(0.15) ? 300 : 48, leavesOwing ? due - roundedRupees(due / 300) : due);
  move(0.05, 'delivered');
  return steps;
}
