import { beginEdit, changeUnder, composeMessage, type Job, type MessageKind } from '@parchi/rules';

import { useShop } from '../../hooks/useShop';
import { isAbout, messageEditDropped, messageEdited } from '../../store/messageEdits';
import { useAppDispatch, useAppSelector } from '../../store/store';

/** A stage's text: the template filled from the job as it is now, unless the operator has written over it. */
export function useMessageText(job: Job, kind: MessageKind) {
  const shop = useShop();
  const dispatch = useAppDispatch();
  const subject = { jobId: job.id, kind };
  const edit = useAppSelector(({ messageEdits }) => messageEdits.find(isAbout(subject)));

  return {
    isEdited: edit !== undefined,
    textFor: (current: Job) => edit?.text ?? composeMessage(kind, current, shop),
    changeUnder: (current: Job) => (edit ? changeUnder(edit, current, shop) : null),
    write: (text: string) => dispatch(messageEdited({ ...(edit ?? beginEdit(kind, job, shop)), text })),
    writeAnew: () => dispatch(messageEditDropped(subject)),
  };
}
