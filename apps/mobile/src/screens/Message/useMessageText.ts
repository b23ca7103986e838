import { composeMessage, formatBalance, type Job, type MessageKind } from '@parchi/rules';

import { useShop } from '../../hooks/useShop';
import { messageEdited } from '../../store/messageEdits';
import { useAppDispatch, useAppSelector } from '../../store/store';

/** A stage's text: the template filled from the job as it is now, unless the operator has written over it. */
export function useMessageText(job: Job, kind: MessageKind) {
  const shop = useShop();
  const dispatch = useAppDispatch();
  const key = `${job.id} ${kind}`;
  const edit = useAppSelector(({ messageEdits }) => messageEdits[key]);

  const textFor = (current: Job) => edit?.text ?? composeMessage(kind, current, shop);
  return {
    textFor,
    isEdited: edit !== undefined,
    /** Whether the balance has changed under the operator's text. */
    isBehind: (current: Job) => edit !== undefined && edit.balance !== formatBalance(current),
    write: (text: string) =>
      dispatch(messageEdited({ key, edit: { text, balance: edit?.balance ?? formatBalance(job) } })),
    writeAnew: () => dispatch(messageEdited({ key, edit: undefined })),
  };
}
