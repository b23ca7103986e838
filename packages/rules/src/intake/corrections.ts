import { formatPhone } from '../input/phone';
import { deviceName } from '../job/device';
import { CHECK_LABELS, SLOT_LABELS } from '../labels';
import type { ChecklistEntry, Job, JobEvent, Photo } from '../model';

import type { Intake } from './parseIntake';

const change = (what: string, from: string | null, to: string | null) =>
  from === to ? [] : [`${what}: ${from || 'none'} to ${to || 'none'}`];

const checkText = ({ state, note }: ChecklistEntry) => CHECK_LABELS[state] + (note ? ` (${note})` : '');
const phoneText = (phone: string | null) => phone && formatPhone(phone);

const photosMissingFrom = (photos: Photo[], others: Photo[]) =>
  photos.filter(({ id }) => !others.some((other) => other.id === id));

/** What an edit changes, as lines for the job's log, since a job is evidence. */
export function correctionsTo(job: Job, intake: Intake): JobEvent[] {
  const details = [
    change('Name', job.customerName, intake.name),
    change('Phone', phoneText(job.phone), phoneText(intake.phone)),
    change('Second number', phoneText(job.messagePhone), phoneText(intake.messagePhone)),
    change('Device', deviceName(job), deviceName(intake)),
    change('IMEI', job.imei, intake.imei),
    change('Problem', job.problem, intake.problem),
  ].flat();
  const checklist = job.checklist.flatMap((was, index) =>
    change(was.label, checkText(was), checkText(intake.checklist[index] ?? was)),
  );
  const photos = [
    ...photosMissingFrom(job.photos, intake.photos).map(({ slot }) => `${SLOT_LABELS[slot]} photo removed`),
    ...photosMissingFrom(intake.photos, job.photos).map(({ slot }) => `${SLOT_LABELS[slot]} photo added`),
  ];
  return [
    { kind: 'details' as const, changes: details },
    { kind: 'checklist' as const, changes: checklist },
    { kind: 'photos' as const, changes: photos },
  ].filter(({ changes }) => changes.length > 0);
}
