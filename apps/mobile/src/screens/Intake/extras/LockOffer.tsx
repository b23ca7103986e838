import { lockInProblem } from '@parchi/rules';

import { LockInProblemNotice } from '../../../components/LockInProblemNotice';
import { useDraft, useIntake } from '../draftContext';

export function LockOffer() {
  const { change } = useIntake();
  const problem = useDraft(({ problem }) => (lockInProblem(problem) ? problem : ''));
  const found = lockInProblem(problem);
  return found && <LockInProblemNotice onMove={() => change({ lock: found.lock, problem: found.rest })} />;
}
