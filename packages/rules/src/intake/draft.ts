import { formatPhone } from '../input/phone';
import { blankChecklist, inState } from '../job/checklist';
import type { ChecklistEntry, Device, Job, PaymentMethod, Photo } from '../model';

export const INTAKE_STEPS = ['Customer', 'Device', 'Photos', 'Checklist'] as const;
export type IntakeStep = (typeof INTAKE_STEPS)[number];

export interface Prefill extends Device {
  name: string;
}

/** Where the picture that the camera is taking will go. */
export interface PhotoTarget {
  slot: Photo['slot'];
  /** The id of a photo that is being retaken. */
  replacing?: string;
}

/** An intake as typed so far. Name, brand and model stay null until touched, and show the prefill meanwhile. */
export interface IntakeDraft {
  /** The id that the job will have, which makes a second save of the same draft harmless. */
  jobId: string;
  editing: boolean;
  step: IntakeStep;
  phone: string;
  messagePhone: string;
  name: string | null;
  brand: string | null;
  model: string | null;
  prefill: Prefill | null;
  imei: string;
  problem: string;
  estimatedCost: string;
  advance: string;
  advanceMethod: PaymentMethod;
  checklist: ChecklistEntry[];
  photos: Photo[];
  atCamera?: PhotoTarget;
}

export const blankDraft = (jobId: string): IntakeDraft => ({
  jobId,
  editing: false,
  step: 'Customer',
  phone: '',
  messagePhone: '',
  name: null,
  brand: null,
  model: null,
  prefill: null,
  imei: '',
  problem: '',
  estimatedCost: '',
  advance: '',
  advanceMethod: 'cash',
  checklist: blankChecklist(),
  photos: [],
});

export const draftOfJob = (job: Job): IntakeDraft => ({
  ...blankDraft(job.id),
  editing: true,
  phone: formatPhone(job.phone),
  messagePhone: job.messagePhone ? formatPhone(job.messagePhone) : '',
  name: job.customerName,
  brand: job.brand,
  model: job.model,
  imei: job.imei ?? '',
  problem: job.problem,
  checklist: job.checklist.map(({ state, note }) => ({ state, note })),
  photos: job.photos,
});

/** The text of each field as the operator sees it. A prefilled model shows only under its own brand. */
export function draftFields(draft: IntakeDraft) {
  const { phone, messagePhone, imei, problem, estimatedCost, advance, prefill } = draft;
  const brand = draft.brand ?? prefill?.brand ?? '';
  const model = draft.model ?? (prefill?.brand === brand ? prefill.model : '');
  const name = draft.name ?? prefill?.name ?? '';
  return { phone, name, messagePhone, brand, model, imei, problem, estimatedCost, advance };
}

export type IntakeField = keyof ReturnType<typeof draftFields>;

export const isBlankDraft = (draft: IntakeDraft) =>
  Object.values(draftFields(draft)).every((text) => text === '') &&
  draft.photos.length === 0 &&
  inState(draft.checklist, 'unchecked').length === draft.checklist.length;
