import { type MessageKind, t } from '@parchi/rules';
import { usePresent } from '@parchi/widgets';

import { useAction } from '../../hooks/useAction';
import { loadJob } from '../../store/recordsApi';
import { useAppDispatch } from '../../store/store';

import { MessageSheet } from './MessageSheet';

/** Opens a job's message sheet over any screen, on the message that fits unless told, and resolves when it closes. */
export function useMessageSheet() {
  const present = usePresent();
  const dispatch = useAppDispatch();
  return useAction(t('Something went wrong'), async (jobId: string, kind?: MessageKind) => {
    // A change of status may still be on its way, and decides which message fits.
    await dispatch(loadJob(jobId));
    await present((close) => <MessageSheet jobId={jobId} opensOn={kind} onClose={close} />);
  });
}
