import { balanceOf, formatMoney, type Job, type Paise, parseAmount, STAGE_LABELS, type Status, t } from '@parchi/rules';
import { useAsk, usePresent } from '@parchi/widgets';

import { currentJob } from '../../store/jobs';
import { recordsApi } from '../../store/recordsApi';
import { useAppDispatch } from '../../store/store';

import { AmountSheet, useEstimateSheet } from './AmountSheet';
import { usePaymentSheet } from './PaymentSheet';

/** Changes a job's status after the questions that the change calls for. Gives false if the operator backs out. */
export function useStatusChange() {
  const ask = useAsk();
  const present = usePresent();
  const dispatch = useAppDispatch();
  const takePayment = usePaymentSheet();
  const askEstimate = useEstimateSheet();

  async function store(job: Job, to: Status, charge?: Paise) {
    await dispatch(
      recordsApi.endpoints.changeStatus.initiate({ jobId: job.id, to, charge }, { track: false }),
    ).unwrap();
    return true;
  }

  async function deliver(jobId: string): Promise<boolean> {
    const job = await dispatch(currentJob(jobId));
    if (job.estimatedCost === null) {
      const wording = { title: t('No estimate yet'), label: t('Final amount'), button: t('Save amount') };
      return (await askEstimate(job, { ...wording, parse: parseAmount })) ? deliver(jobId) : false;
    }
    const { state, amount } = balanceOf(job);
    if (state === 'refund') {
      const question = {
        title: t('Refund due {amount}', { amount: formatMoney(amount) }),
        text: t('The customer has paid more than the estimate.'),
      };
      if (!(await ask({ ...question, choices: { deliver: t('Mark delivered') }, dismiss: t('Not now') }))) return false;
    }
    if (state !== 'due') return store(job, 'delivered');
    const answer = await ask({
      title: t('{amount} is still due', { amount: formatMoney(amount) }),
      text: t('Collect it before handing over the device?'),
      choices: { pay: t('Add payment'), deliver: t('Deliver anyway') },
      dismiss: t('Not now'),
    });
    if (answer === 'deliver') return store(job, 'delivered');
    return answer && (await takePayment(job)) ? deliver(jobId) : false;
  }

  async function cancel(job: Job) {
    const question = {
      title: t('Cancel {jobNumber}?', { jobNumber: job.jobNumber }),
      text: t('A cancelled job cannot be opened again.'),
    };
    if (job.paid === 0) {
      const sure = await ask({
        ...question,
        choices: { cancel: t('Cancel job') },
        destructive: true,
        dismiss: t('Keep job'),
      });
      return sure ? store(job, 'cancelled') : false;
    }
    const done = await present<true>((close) => (
      <AmountSheet
        title={question.title}
        text={t('{text} The customer has paid {amount}. What the shop keeps becomes the estimate.', {
          text: question.text,
          amount: formatMoney(job.paid),
        })}
        label={t('Amount the shop keeps')}
        button={t('Cancel job')}
        initial={0}
        amounts={{ ...job, status: 'cancelled' }}
        parse={parseAmount}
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
      title: t('This job is already delivered'),
      text: t('Take it back to {to}?', { to: STAGE_LABELS[to] }),
      choices: { takeBack: t('Take it back') },
      dismiss: t('Keep delivered'),
    });
    return sure ? store(job, to) : false;
  };
}
