import { type ChecklistChange, checklistChangeInWords, checklistChanges } from '../checklist/changes';
import { t } from '../i18n/translate';
import type { JobEvent } from '../job/events';
import { SLOT_LABELS } from '../labels';
import type { Job, Photo, PhotoSlot, WrittenPhones } from '../model';

import {
  CORRECTABLE,
  FIELD_LIST,
  type IntakeField,
  type IntakeValues,
  isSameValue,
  JOB_FIELDS,
  type JobFields,
} from './fieldValues';
import type { Intake } from './parseIntake';

/** One thing that an edit changed. Release 1.0 logged a finished sentence instead. */
export type Correction =
  | { field: IntakeField; from: unknown; to: unknown; writtenFrom?: string; writtenTo?: string }
  | ChecklistChange
  | { field: 'photo'; from: PhotoSlot; to: null }
  | { field: 'photo'; from: null; to: PhotoSlot }
  | string;

const differs = ({ from, to }: { from: unknown; to: unknown }) => !isSameValue(from, to);

const slotsMissingFrom = (photos: Photo[], others: Photo[]) =>
  photos.filter(({ id }) => !others.some((other) => other.id === id)).map(({ slot }) => slot);

type Written = Partial<WrittenPhones>;

const WRITTEN_AS: Partial<Record<IntakeField, keyof Written>> = {
  phone: 'writtenPhone',
  messagePhone: 'writtenMessagePhone',
};

/** A number is logged in the form in which it was shown, which its digits alone cannot give back. */
function writtenForms(field: IntakeField, before: Written, after: Written) {
  const key = WRITTEN_AS[field];
  return key && { writtenFrom: before[key] ?? undefined, writtenTo: after[key] ?? undefined };
}

export function fieldCorrections(job: JobFields & Written, values: Partial<IntakeValues> & Written): JobEvent[] {
  return (['details', 'promise', 'items'] as const)
    .map((kind) => ({
      kind,
      changes: JOB_FIELDS.filter(
        ({ name, logged, logKind = 'details' }) => logged && logKind === kind && name in values,
      )
        .map(({ name, column }) => ({
          field: name,
          from: job[column],
          to: values[name],
          ...writtenForms(name, job, values),
        }))
        .filter(differs),
    }))
    .filter(({ changes }) => changes.length > 0);
}

/** Whether an edit changes anything, what is never logged included. */
export const changesJob = (job: Job, intake: Intake) =>
  correctionsTo(job, intake).length > 0 ||
  intake.lock !== (job.hasLock ? 'kept' : null) ||
  CORRECTABLE.some(({ name, column }) => !isSameValue(job[column], intake[name]));

/** What an edit changes, for the job's log, since a job is evidence. */
export function correctionsTo(job: Job, intake: Intake): JobEvent[] {
  const photos: Correction[] = [
    ...slotsMissingFrom(job.photos, intake.photos).map((from) => ({ field: 'photo' as const, from, to: null })),
    ...slotsMissingFrom(intake.photos, job.photos).map((to) => ({ field: 'photo' as const, from: null, to })),
  ];
  const parts = [
    { kind: 'checklist' as const, changes: checklistChanges(job, intake) },
    { kind: 'photos' as const, changes: photos },
  ];
  return [...fieldCorrections(job, intake), ...parts.filter(({ changes }) => changes.length > 0)];
}

const wordChange = (label: string, from: string, to: string) =>
  t('{label}: {from} to {to}', { label, from: from || t('none'), to: to || t('none') });

export function describeCorrection(correction: Correction) {
  if (typeof correction === 'string') return correction;
  if (correction.field === 'check' || correction.field === 'checklistSet') {
    return wordChange(...checklistChangeInWords(correction));
  }
  if (correction.field === 'photo') {
    return correction.to === null
      ? t('{slot} photo removed', { slot: SLOT_LABELS[correction.from] })
      : t('{slot} photo added', { slot: SLOT_LABELS[correction.to] });
  }
  const spec = FIELD_LIST.find(({ name }) => name === correction.field);
  if (!spec) return correction.field;
  const shown = (value: unknown, written?: string) => (value && written ? written : spec.show(value));
  return wordChange(
    t(spec.label),
    shown(correction.from, correction.writtenFrom),
    shown(correction.to, correction.writtenTo),
  );
}
