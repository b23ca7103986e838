import {
  balanceOf,
  formatMoney,
  type Job,
  type Paise,
  parseAmount,
  parseKeptAmount,
  STAGE_LABELS,
  type Status,
} from '@parchi/rules';
import { useAsk, usePresent } from '@parchi/widgets';

import { currentJob } from '../../store/jobs';
import { recordsApi } from '../../store/recordsApi';
import { useAppDispatch } from '../../store/store';

import { AmountSheet, useEstimateSheet } from './components/AmountSheet';
import { useTakePayment } from './components/PaymentSheet';

/** Changes a job's status after the questions that the change calls for. Gives false if the operator backs out. */
export function useStatusChange() {
  const ask = useAsk();
  const present = usePresent();
  const dispatch = useAppDispatch();
  const takePayment = useTakePayment();
  const askEstimate = useEstimateSheet();

  async function store(job: Job, to: Status, estimatedCost?: Paise) {
    await dispatch(
      recordsApi.endpoints.changeStatus.initiate({ jobId: job.id, to, estimatedCost }, { track: false }),
    ).unwrap();
    return true;
  }

  async function deliver(jobId: string): Promise<boolean> {
    const job = await dispatch(currentJob(jobId));
    if (job.estimatedCost === null) {
      const wording = { title: 'No estimate yet', label: 'Final amount', button: 'Save amount' };
      return (await askEstimate(job, { ...wording, read: parseAmount })) ? deliver(jobId) : false;
    }
    const { state, amount } = balanceOf(job);
    if (state === 'refund') {
      const question = {
        title: `Refund due ${formatMoney(amount)}`,
        text: 'The customer has paid more than the estimate.',
      };
      if (!(await ask({ ...question, choices: ['Mark delivered'], dismiss: 'Not now' }))) return false;
    }
    if (state !== 'due') return store(job, 'delivered');
    const answer = await ask({
      title: `${formatMoney(amount)} is still due`,
      text: 'Collect it before handing over the device?',
      choices: ['Add payment', 'Deliver anyway'],
      dismiss: 'Not now',
    });
    if (answer === 'Deliver anyway') return store(job, 'delivered');
    return answer && (await takePayment(job)) ? deliver(jobId) : false;
  }

  async function cancel(job: Job) {
    const question = { title: `Cancel ${job.jobNumber}?`, text: 'A cancelled job cannot be opened again.' };
    if (job.paid === 0) {
      const sure = await ask({ ...question, choices: ['Cancel job'], destructive: true, dismiss: 'Keep job' });
      return sure ? store(job, 'cancelled') : false;
    }
    const done = await present<true>((close) => (
      <AmountSheet
        title={question.title}
        text={`${question.text} The customer has paid ${formatMoney(job.paid)}. What the shop keeps becomes the estimate.`}
        label="Amount the shop keeps"
        button="Cancel job"
        initial={0}
        amounts={{ ...job, status: 'cancelled' }}
        read={parseKeptAmount(job)}
        save={(kept) => store(job, 'cancelled', kept)}
        close={close}
      />
    ));
    return done ?? false;
  }

  return async (job: Job, to: Status) => {
    if (to === 'delivered') return deliver(job.id);
    if (to === 'cancelled') return cancel(job);
    if (job.status !== 'delivered') return store(job, to);
    const sure = await ask({
      title: 'This job is already delivered',
      text: `Take it back to ${STAGE_LABELS[to]}?`,
      choices: ['Take it back'],
      dismiss: 'Keep delivered',
    });
    return sure ? store(job, to) : false;
  };
}
