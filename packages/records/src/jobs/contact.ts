import { type JobEvent, tellsStatus } from '@parchi/rules';

import { writing } from '../database/operation';
import { updateRow } from '../database/session';

import { changeJob, logEvents } from './changeJob';
import { awaitApproval } from './estimate';

type MessageEntry = Extract<JobEvent, { kind: 'message' }>;
export type Contact = Omit<MessageEntry, 'amount'> | Extract<JobEvent, { kind: 'call' }>;

/** Logs a message or call on each job that it was about, with the price that the job had then. */
export const logContact = writing(async (session, { jobIds, contact }: { jobIds: string[]; contact: Contact }) => {
  for (const jobId of jobIds) {
    await changeJob(session, jobId, async (job) => {
      await logEvents(session, job.key, [
        contact.kind === 'call' ? contact : { ...contact, amount: job.estimatedCost },
      ]);
      if (contact.kind === 'message' && contact.about === 'approval') await awaitApproval(session, job);
      if (contact.kind === 'call' || tellsStatus(contact.about, job.status)) {
        await updateRow(session, 'jobs', job.key, { told: 1 });
      }
    });
  }
});
