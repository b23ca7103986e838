import { array, type InferType, object, string } from 'yup';

import { PROBLEM_IDS } from '../intake/builtInProblems';
import { CHECK_STATES, type Job } from '../model';

import { DEVICE_KINDS } from './deviceKind';
import { BUILT_IN_CHECKLISTS, checklistsSchema, itemOf, keyed } from './items';

const markSchema = object({
  /** The key of the item as it was labelled when the mark was made. */
  key: string().required(),
  state: string().oneOf(CHECK_STATES).required(),
  note: string().default(''),
  /** On the item itself, by Rest OK, or on the saved job that is being corrected. */
  by: string()
    .oneOf(['operator', 'rest', 'record'] as const)
    .required(),
});
export type Mark = InferType<typeof markSchema>;

/** What the operator did. What the rows show is worked out from this and the problem, by `draftChecks`. */
export const draftChecklistSchema = object({
  /** Null while the model chooses the set. */
  kind: string().oneOf(DEVICE_KINDS).nullable().default(null),
  sets: checklistsSchema,
  marks: array(markSchema).default([]),
  /** The chips that were tapped. The same words, when typed, claim nothing. */
  tapped: array(string().oneOf(PROBLEM_IDS).required()).default([]),
  /** In a correction, the problem as the job has it. */
  recordedProblem: string().default(''),
});
export type DraftChecklist = InferType<typeof draftChecklistSchema>;

/** A saved job's checklist, to correct. Every row counts as marked, so that nothing changes one but the operator. */
export const checklistToCorrect = (job: Pick<Job, 'deviceKind' | 'checklist' | 'problem'>): DraftChecklist => ({
  kind: job.deviceKind,
  sets: { ...BUILT_IN_CHECKLISTS, [job.deviceKind]: job.checklist.map(itemOf) },
  marks: keyed(job.checklist).map(({ key, state, note }) => ({ key, state, note, by: 'record' })),
  tapped: [],
  recordedProblem: job.problem,
});

export const hasMarks = ({ marks }: DraftChecklist) => marks.some(({ state }) => state !== 'unchecked');
