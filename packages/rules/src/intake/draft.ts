import { array, boolean, type InferType, number, object, string } from 'yup';

import { checklistToCorrect, draftChecklistSchema, hasMarks } from '../checklist/draftChecklist';
import { phoneOf, secondPhoneOf } from '../input/writtenPhone';
import { type Job, PHOTO_SLOTS } from '../model';
import { withDefaults } from '../stored';

import { INTAKE_STEPS } from './field';
import {
  byField,
  CORRECTABLE,
  type DraftedFields,
  FIELD_LIST,
  type IntakeField,
  isSameValue,
  type ShownFields,
} from './fieldValues';

const text = () => string().default('');
const slot = () => string().oneOf(PHOTO_SLOTS).required();

const ownerSchema = object({ name: text(), brand: text(), model: text() });
const photoSchema = object({ id: text(), slot: slot(), filePath: text(), takenAt: number().default(0) });

/** Where the picture that the camera is taking will go, and the id of a photo that is being retaken. */
const photoTargetSchema = object({ slot: slot(), replacing: string() });
export type PhotoTarget = InferType<typeof photoTargetSchema>;

/** All that a draft holds beside its fields. */
const draftStateSchema = object({
  /** The id that the job will have, which makes a second save of the same draft harmless. */
  jobId: text(),
  editing: boolean().default(false),
  /** The fields that a correction has changed. Release 1.0 did not note them. */
  edited: array(text()).nullable().default(null),
  // Release 1.0 stored the step's label.
  step: string().lowercase().oneOf(INTAKE_STEPS).default('customer'),
  /** The people on the typed number, the latest visitor first, each with their last device. */
  known: array(ownerSchema).default([]),
  prefill: ownerSchema.nullable().default(null),
  /** What Same IMEI filled in. */
  offeredImei: text(),
  checklist: draftChecklistSchema,
  photos: array(photoSchema).default([]),
  atCamera: photoTargetSchema.optional().default(undefined),
});

const draftSchema = draftStateSchema.shape(byField(({ drafted }) => drafted));

/** An intake as typed so far. */
export type IntakeDraft = InferType<typeof draftStateSchema> & DraftedFields;

export function parseStoredDraft(stored: unknown) {
  const draft = withDefaults(draftSchema, stored) as IntakeDraft;
  // Release 1.0 knew of one person on a number.
  return draft.prefill && draft.known.length === 0 ? { ...draft, known: [draft.prefill] } : draft;
}

export const blankDraft = (jobId: string) => parseStoredDraft({ jobId });

export const draftOfJob = (job: Job): IntakeDraft => ({
  ...blankDraft(job.id),
  ...Object.fromEntries(CORRECTABLE.map(({ name, column, toDraft }) => [name, toDraft(job[column])])),
  phone: phoneOf(job),
  messagePhone: secondPhoneOf(job) ?? '',
  editing: true,
  edited: [],
  lock: job.hasLock ? 'kept' : null,
  checklist: checklistToCorrect(job),
  photos: job.photos,
});

/** Goes on with an unsaved correction. The fields that it never changed show the job as it is now. */
export function resumeCorrection(unsaved: IntakeDraft, job: Job): IntakeDraft {
  const present = draftOfJob(job);
  const untouched = FIELD_LIST.filter(({ name }) => unsaved.edited && !unsaved.edited.includes(name));
  return { ...unsaved, ...Object.fromEntries(untouched.map(({ name }) => [name, present[name]])) };
}

export type TextField = { [Name in IntakeField]: string extends ShownFields[Name] ? Name : never }[IntakeField];

/** Each field as the operator sees it. A prefilled model shows only under its own brand. */
export function draftFields(draft: IntakeDraft): ShownFields {
  const { prefill } = draft;
  const brand = draft.brand ?? prefill?.brand ?? '';
  const model = draft.model ?? (prefill?.brand === brand ? prefill.model : '');
  const name = draft.name ?? prefill?.name ?? '';
  return { ...draft, name, brand, model };
}

export function isBlankDraft(draft: IntakeDraft) {
  const shown = draftFields(draft);
  return (
    FIELD_LIST.every(({ name, drafted }) => isSameValue(shown[name] ?? '', drafted.getDefault() ?? '')) &&
    draft.photos.length === 0 &&
    !hasMarks(draft.checklist)
  );
}
