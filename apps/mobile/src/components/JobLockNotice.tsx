import { deviceHasLeft, type Job, lockInProblem, t } from '@parchi/rules';

import { useAction } from '../hooks/useAction';
import { moveLock } from '../store/locks';
import { useAppDispatch } from '../store/store';

import { LockInProblemNotice } from './LockInProblemNotice';

/** For a job that was saved with a lock in its problem. */
export function JobLockNotice({ job }: { job: Job }) {
  const dispatch = useAppDispatch();
  const move = useAction(t('The lock was not moved'), () => dispatch(moveLock(job.id)));
  return (
    lockInProblem(job.problem) && (
      <LockInProblemNotice erases={deviceHasLeft(job)} replaces={job.hasLock} onMove={move} />
    )
  );
}
