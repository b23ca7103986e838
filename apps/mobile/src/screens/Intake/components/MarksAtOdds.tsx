import { checkLabel, markItem, marksAtOdds, msg, t } from '@parchi/rules';
import { Button, Notice } from '@parchi/widgets';

import { useDraft } from '../draftContext';
import { checksOf, useDraftRule } from '../useChecklist';

const REMARKS = {
  ok: msg('The problem names {label}, which is recorded as OK.'),
  unchecked: msg('The problem names {label}, which is recorded as Not checked.'),
  faulty: msg('{label} is still recorded as Faulty.'),
};

function MarkAtOdds({ itemKey }: { itemKey: string }) {
  const apply = useDraftRule();
  const check = useDraft((draft) => checksOf(draft).find(({ key }) => key === itemKey));
  if (!check) return null;
  const label = checkLabel(check);
  const isFaulty = check.state === 'faulty';
  return (
    <Notice tone="warning" text={t(REMARKS[check.state], { label })}>
      <Button
        label={isFaulty ? t('Mark not checked') : t('Mark faulty')}
        look="plain"
        onPress={() => apply((draft) => markItem(draft, itemKey, { state: isFaulty ? 'unchecked' : 'faulty' }))}
      />
    </Notice>
  );
}

/** A corrected problem never changes the recorded checklist. Where the two disagree, the change is offered. */
export function MarksAtOdds() {
  const keys = useDraft((draft) => marksAtOdds(draft).map(({ key }) => key));
  return keys.map((key) => <MarkAtOdds key={key} itemKey={key} />);
}
