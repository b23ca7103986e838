// What a tap on an offer changes in a draft.
import { phoneOf, secondPhoneOf } from '../input/writtenPhone';
import { deviceKey } from '../job/device';
import type { Device, Job } from '../model';

import type { DraftChanges } from './changeDraft';
import { blankDraft, draftFields, type IntakeDraft } from './draft';
import type { PastJob } from './people';
import { isListedModel } from './suggestions';

export const chooseCustomer = (customer: {
  phone: string;
  writtenPhone?: string | null;
  name: string;
}): DraftChanges => ({
  phone: phoneOf(customer),
  name: customer.name,
});

/** The price goes back to pending, unless the operator has set one since. */
export const dropWarranty = (draft: IntakeDraft): DraftChanges => ({
  warrantyOf: '',
  estimatedCost: draft.estimatedCost === '0' ? '' : draft.estimatedCost,
});

export const chooseWarranty = (draft: IntakeDraft, earlier: PastJob): DraftChanges => ({
  ...(!draftFields(draft).model && { brand: earlier.brand, model: earlier.model }),
  warrantyOf: earlier.jobNumber,
  problem: draft.problem.trim() ? draft.problem : earlier.problem,
  estimatedCost: '0',
});

export const chooseSameImei = ({ imei, imei2 }: Pick<Job, 'imei' | 'imei2'>): DraftChanges => ({
  imei: imei ?? '',
  imei2: imei2 ?? '',
  offeredImei: imei ?? '',
});

/** An IMEI or a warranty that was taken from one device's earlier job does not follow to another device. */
export function chooseDevice(draft: IntakeDraft, { brand, model }: Device): DraftChanges {
  if (deviceKey({ brand, model }) === deviceKey(draftFields(draft))) return { brand, model };
  const holdsOffered = draft.offeredImei !== '' && draft.imei === draft.offeredImei;
  return {
    brand,
    model,
    ...(holdsOffered && chooseSameImei({ imei: null, imei2: null })),
    ...(draft.warrantyOf && !draft.editing && dropWarranty(draft)),
  };
}

/** One brand's model does not follow to another. Free text stays. */
export function chooseBrand(draft: IntakeDraft, brand: string): DraftChanges {
  const shown = draftFields(draft);
  const isStranded = shown.brand !== '' && shown.brand !== brand && (draft.model === null || isListedModel(shown));
  return chooseDevice(draft, { brand, model: isStranded ? '' : shown.model });
}

/** The next handset of the same customer. */
export const anotherDeviceOf = (job: Job): DraftChanges => ({
  ...chooseCustomer({ ...job, name: job.customerName }),
  messagePhone: secondPhoneOf(job) ?? '',
  brand: '',
  model: '',
});

/** A new job that opens on the Device step, for a customer who is chosen already. */
export const draftFor = (jobId: string, customer: DraftChanges): IntakeDraft => ({
  ...blankDraft(jobId),
  ...customer,
  step: 'device',
});
