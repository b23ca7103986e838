import { t } from '@parchi/rules';
import { Button, Notice } from '@parchi/widgets';

/** A device that has left keeps no lock, so then the words are only erased. */
export function LockInProblemNotice({ erases, onMove }: { erases?: boolean; onMove: () => void }) {
  return (
    <Notice
      tone="warning"
      icon="lock-alert-outline"
      text={t('This reads like a lock, and the problem is printed and sent.')}
    >
      <Button look="plain" label={erases ? t('Erase it') : t('Move to Lock')} onPress={onMove} />
    </Notice>
  );
}
