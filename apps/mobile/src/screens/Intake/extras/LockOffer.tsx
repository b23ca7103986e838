import { deviceHasLeft, lockInProblem } from '@parchi/rules';

import { LockInProblemNotice } from '../../../components/LockInProblemNotice';
import { useDraft, useIntake } from '../draftContext';
import { useCorrectedJob } from '../FromRecords';

export function LockOffer() {
  const { change } = useIntake();
  const problem = useDraft(({ problem }) => (lockInProblem(problem) ? problem : ''));
  const hasLock = useDraft(({ lock }) => lock !== null);
  const job = useCorrectedJob();
  const found = lockInProblem(problem);
  return (
    found && (
      <LockInProblemNotice
        erases={job && deviceHasLeft(job)}
        replaces={hasLock}
        onMove={() => change({ lock: found.lock, problem: found.rest })}
      />
    )
  );
}
