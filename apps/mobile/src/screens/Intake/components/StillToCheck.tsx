import { checkLabel, type DraftCheck, markItems, t } from '@parchi/rules';
import { Button, Notice } from '@parchi/widgets';

import { useDraftRule } from '../useChecklist';

/** More labels than this would leave no room for the list at large text sizes. */
const MAX_LISTED = 2;

/** Points to the items that Rest OK left because the problem names them. */
export function StillToCheck({ checks }: { checks: DraftCheck[] }) {
  const apply = useDraftRule();
  if (checks.length === 0) return null;
  if (checks.length > MAX_LISTED) {
    return <Notice tone="warning" text={t('Still to check: {count} items in the problem', { count: checks.length })} />;
  }
  const labels = checks.map((check) => checkLabel(check)).join(', ');
  const keys = checks.map(({ key }) => key);
  return (
    <Notice tone="warning" text={t('Still to check: {labels}', { labels })}>
      <Button
        label={t('Mark faulty')}
        look="plain"
        tone="danger"
        onPress={() => apply((draft) => markItems(draft, keys, { state: 'faulty' }))}
      />
    </Notice>
  );
}
