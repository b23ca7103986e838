import { listFaults } from '../checklist/summary';
import { formatDate } from '../dates';
import { t } from '../i18n/translate';
import { isOpen } from '../job/status';
import { STAGE_LABELS } from '../labels';
import type { Job } from '../model';

import type { PastJob } from './people';
import { problemIn } from './problems';

const BRIEF_LENGTH = 40;

/** The start of a problem, on one line. */
export function briefProblem(problem: string) {
  const letters = [...problemIn(problem).replace(/\s+/g, ' ')];
  return letters.slice(0, BRIEF_LENGTH).join('') + (letters.length > BRIEF_LENGTH ? '…' : '');
}

function linesAbout(job: PastJob & Partial<Pick<Job, 'checklist'>>, isCertain: boolean) {
  const words = {
    jobNumber: job.jobNumber,
    status: STAGE_LABELS[job.status],
    date: formatDate(job.deliveredAt ?? job.createdAt),
    problem: briefProblem(job.problem),
  };
  if (!isCertain) {
    return isOpen(job.status)
      ? [t('This model is still open as {jobNumber}: {problem}', words)]
      : [t('Last repair, {date}: {problem}', words)];
  }
  const faults = listFaults(job.checklist ?? []);
  return [
    isOpen(job.status)
      ? t('This device is still open as {jobNumber} ({status}).', words)
      : t('This device was here as {jobNumber}.', words),
    `${words.date}: ${words.problem}`,
    faults && t('Faults then: {faults}', { faults }),
  ];
}

/** What was done and when. Only an IMEI makes it certain that the handset is the same. */
export const describeEarlierJob = (job: PastJob, isCertain: boolean) =>
  linesAbout(job, isCertain).filter(Boolean).join('\n');
