import { useState } from 'react';

import {
  editTo,
  fittingMessage,
  isStepBack,
  type Job,
  languageOf,
  type MessageKind,
  messageKindsFor,
  messageText,
  type Occasion,
  parseMessage,
  STAGES,
  statusRoute,
} from '@parchi/rules';

import { useNow } from '../../hooks/useNow';
import { useShop } from '../../hooks/useShop';
import { isAbout, messageEditDropped, messageEdited } from '../../store/messageEdits';
import { recordsApi } from '../../store/recordsApi';
import { useAppDispatch, useAppSelector } from '../../store/store';

export type MessageState = ReturnType<typeof useMessage>;

/** What the operator has chosen on the sheet, and the text that follows from it and from the job as it is now. */
export function useMessage(job: Job, opensOn?: MessageKind) {
  const shop = useShop();
  const dispatch = useAppDispatch();
  const now = useNow();
  const [choice, setChoice] = useState({ kind: opensOn ?? fittingMessage(job, now), setsStatus: false, joins: false });
  const { kind, setsStatus, joins } = choice;
  const subject = { jobId: job.id, kind };
  const edit = useAppSelector(({ messageEdits }) => messageEdits.find(isAbout(subject)));
  const { currentData: companions = [] } = recordsApi.useCompanionsQuery(subject);

  const stage = STAGES.find((known) => known === kind);
  const route = stage ? statusRoute(job.status, stage) : [];
  const newStatus = setsStatus ? route.at(-1) : undefined;
  // The preview shows the warranty that the delivery is about to begin.
  const delivery = newStatus === 'delivered' && { deliveredAt: now, warrantyDays: shop.warrantyDays };
  const occasionOf = (current: Job): Occasion<Job> => ({
    kind,
    jobs: [current, ...(joins ? companions : [])],
    shop,
    now,
  });
  const occasion = occasionOf({ ...job, ...delivery });
  const shown = messageText(occasion, edit);
  const writeAnew = () => dispatch(messageEditDropped(subject));

  return {
    ...choice,
    ...shown,
    job,
    now,
    companions,
    route,
    jobIds: occasion.jobs.map(({ id }) => id),
    kinds: [...new Set([...messageKindsFor(job, now), kind])],
    language: languageOf(occasion),
    error: parseMessage(shown.text).error,
    newStatus,
    textFor: (current: Job) => messageText(occasionOf(current), edit),
    writeAnew,
    write(text: string, current = occasion.jobs[0]) {
      const next = editTo(text, occasionOf(current), edit);
      return next ? dispatch(messageEdited(next)) : writeAnew();
    },
    // Sending an earlier stage's message again is no reason to move the job back.
    choose: (chosen: MessageKind) =>
      setChoice({
        kind: chosen,
        setsStatus: STAGES.some((to) => to === chosen && !isStepBack(job.status, to)),
        joins: false,
      }),
    tick: (ticks: Partial<Omit<typeof choice, 'kind'>>) => setChoice({ ...choice, ...ticks }),
  };
}
