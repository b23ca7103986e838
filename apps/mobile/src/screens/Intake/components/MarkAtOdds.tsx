import { checkLabel, type CheckState, markItems, marksAtOdds, msg, t } from '@parchi/rules';
import { Button, HStack, Notice } from '@parchi/widgets';

import { useDraft } from '../draftContext';
import { useDraftRule } from '../useChecklist';

const REMARKS = {
  ok: msg('{label} is recorded as OK.'),
  unchecked: msg('{label} is recorded as Not checked.'),
  faulty: msg('{label} is still recorded as Faulty.'),
};

/** A corrected problem never changes the recorded checklist. Where the two now disagree, the change is offered. */
export function MarkAtOdds() {
  const apply = useDraftRule();
  const check = useDraft((draft) => marksAtOdds(draft)[0]);
  if (!check) return null;
  const mark = (state: CheckState) => apply((draft) => markItems(draft, [check.key], { state }));
  return (
    <Notice tone="warning" text={t(REMARKS[check.state], { label: checkLabel(check) })}>
      <HStack>
        <Button label={t('Keep it')} look="plain" onPress={() => mark(check.state)} />
        {check.state === 'faulty' ? (
          <Button label={t('Mark not checked')} look="plain" onPress={() => mark('unchecked')} />
        ) : (
          <Button label={t('Mark faulty')} look="plain" tone="danger" onPress={() => mark('faulty')} />
        )}
      </HStack>
    </Notice>
  );
}
