import type { MessageKind } from '@parchi/rules';
import { usePresent } from '@parchi/widgets';

import { MessageSheet } from './MessageSheet';

/** Opens a job's message sheet over any screen, on the message that fits unless told, and resolves when it closes. */
export function useMessageSheet() {
  const present = usePresent();
  return async (jobId: string, kind?: MessageKind): Promise<void> =>
    void (await present((close) => <MessageSheet jobId={jobId} opensOn={kind} onClose={close} />));
}
