import { t } from '../i18n/translate';
import { CHECK_LABELS } from '../labels';
import type { ChecklistEntry, Job } from '../model';

import { CHECKLIST_NAMES, type DeviceKind } from './deviceKind';
import { type CheckItem, checkLabel, itemOf, keyed } from './items';

type Checked = Pick<Job, 'deviceKind' | 'checklist'>;

/** A mark is null where the other set has no such item. */
export type ChecklistChange =
  | ({ field: 'check'; from: ChecklistEntry | null; to: ChecklistEntry | null } & CheckItem)
  | { field: 'checklistSet'; from: DeviceKind; to: DeviceKind };

export function checklistChanges(was: Checked, now: Checked): ChecklistChange[] {
  const [before, after] = [keyed(was.checklist), keyed(now.checklist)];
  const markIn = (checks: typeof before, key: string) => {
    const check = checks.find((other) => other.key === key);
    return check ? { state: check.state, note: check.note } : null;
  };
  const claimOf = (mark: ChecklistEntry | null) => `${mark?.state ?? 'unchecked'} ${mark?.note ?? ''}`;
  const marks = [...before, ...after.filter(({ key }) => !markIn(before, key))]
    .map((item) => ({
      field: 'check' as const,
      ...itemOf(item),
      from: markIn(before, item.key),
      to: markIn(after, item.key),
    }))
    .filter(({ from, to }) => claimOf(from) !== claimOf(to));
  if (was.deviceKind === now.deviceKind) return marks;
  return [{ field: 'checklistSet', from: was.deviceKind, to: now.deviceKind }, ...marks];
}

const wordMark = (mark: ChecklistEntry | null) =>
  mark ? CHECK_LABELS[mark.state] + (mark.note && ` (${mark.note})`) : '';

/** What changed, what it was and what it is. */
export const checklistChangeInWords = (change: ChecklistChange): [string, string, string] =>
  change.field === 'check'
    ? [checkLabel(change), wordMark(change.from), wordMark(change.to)]
    : [t('Checklist'), CHECKLIST_NAMES[change.from], CHECKLIST_NAMES[change.to]];
