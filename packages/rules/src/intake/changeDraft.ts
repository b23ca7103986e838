// What the operator chose stays, whatever happens to the number. What was only prefilled follows the number.
import { imeisInCode, twoImeisIn } from '../input/imei';
import { parsePhone } from '../input/phone';

import { blankDraft, draftFields, type IntakeDraft, isBlankDraft } from './draft';
import { FIELD_LIST } from './fieldValues';
import { personNamed } from './people';
import { isOfAnotherBrand } from './suggestions';

export type DraftChanges = Partial<IntakeDraft>;

/** The latest name on the number, and the last device of whoever the intake is for. */
function prefillOf({ known, name, model }: IntakeDraft): IntakeDraft['prefill'] {
  const [latest] = known;
  if (!latest) return null;
  const device = personNamed(known, name ?? latest.name);
  if (!device || isOfAnotherBrand({ brand: device.brand, model: model ?? '' })) {
    return { name: latest.name, brand: '', model: '' };
  }
  return { ...device, name: latest.name };
}

/** What was known of the number before goes, and an emptied name may prefill again. */
function afterPhone(draft: IntakeDraft, phone: string): DraftChanges {
  if (parsePhone(phone).value === parsePhone(draft.phone).value) return {};
  return { known: [], name: draft.name?.trim() ? draft.name : null };
}

function goesBeyondCustomer(draft: IntakeDraft) {
  const blank = blankDraft(draft.jobId);
  const emptied = FIELD_LIST.filter(({ step }) => step === 'customer').map(({ name }) => [name, blank[name]]);
  return !isBlankDraft({ ...draft, ...Object.fromEntries(emptied), prefill: null });
}

/** Working on a prefilled device, or going on from it, chooses it. Only a glance and Back does not. */
function afterStep(draft: IntakeDraft, step: IntakeDraft['step']): DraftChanges {
  if (step === draft.step || draft.step === 'customer') return {};
  const { brand, model } = draftFields(draft);
  const goesOn = step !== 'customer' && brand + model !== '';
  return goesOn || goesBeyondCustomer(draft) ? { brand, model } : {};
}

/** A scanner that acts as a keyboard sends Return after the first IMEI, so the second arrives as the problem. */
function afterProblem({ imei, imei2 }: IntakeDraft, problem: string): DraftChanges {
  const both = imei2 === '' && imeisInCode(problem)[0] === problem && twoImeisIn(`${imei} ${problem}`);
  return both ? { ...both, problem: '' } : {};
}

function editedBy(changed: IntakeDraft, draft: IntakeDraft) {
  const names = FIELD_LIST.map(({ name }) => name).filter((name) => changed[name] !== draft[name]);
  return draft.edited && [...new Set([...draft.edited, ...names])];
}

/** The one way in which a draft's fields and step change. */
export function changeDraft(draft: IntakeDraft, changes: DraftChanges): IntakeDraft {
  const { phone, step, imei, imei2, problem } = changes;
  const changed = {
    ...draft,
    ...(phone !== undefined && afterPhone(draft, phone)),
    ...(step !== undefined && afterStep(draft, step)),
    ...changes,
    ...twoImeisIn(imei ?? imei2 ?? ''),
    ...(problem !== undefined && afterProblem(draft, problem)),
  };
  const movesPrefill = (['known', 'name', 'model'] as const).some((part) => changed[part] !== draft[part]);
  return { ...changed, edited: editedBy(changed, draft), prefill: movesPrefill ? prefillOf(changed) : changed.prefill };
}
