import { type Job, STAGE_LABELS, type Status, t } from '@parchi/rules';
import { useAsk, usePresent } from '@parchi/widgets';

import { useMutation } from '../../hooks/useMutation';
import { currentJob } from '../../store/jobs';
import { recordsApi } from '../../store/recordsApi';
import { useAppDispatch } from '../../store/store';

import { CancelSheet } from './CancelSheet';
import { HandoverSheet } from './HandoverSheet';

/** Changes a job's status after the sheet or question that it calls for. Gives false if the operator backs out. */
export function useStatusChange() {
  const ask = useAsk();
  const present = usePresent();
  const dispatch = useAppDispatch();
  const changeStatus = useMutation(recordsApi.endpoints.changeStatus);

  async function settle(jobId: string, ClosingSheet: typeof HandoverSheet) {
    const job = await dispatch(currentJob(jobId));
    return (await present<true>((close) => <ClosingSheet job={job} close={close} />)) ?? false;
  }

  const mayTakeBack = (to: Status) =>
    ask({
      title: t('This job is already delivered'),
      text: t('Take it back to {to}?', { to: STAGE_LABELS[to] }),
      choices: { takeBack: t('Take it back') },
      dismiss: t('Keep delivered'),
    });

  /** 'returned' sends a cancelled job's device home. */
  return async (job: Pick<Job, 'id' | 'status'>, to: Status | 'returned') => {
    if (to === 'delivered' || to === 'returned') return settle(job.id, HandoverSheet);
    if (to === 'cancelled') return settle(job.id, CancelSheet);
    if (job.status === 'delivered' && !(await mayTakeBack(to))) return false;
    await changeStatus({ jobId: job.id, to });
    return true;
  };
}
