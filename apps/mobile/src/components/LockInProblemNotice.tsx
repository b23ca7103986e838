import { t } from '@parchi/rules';
import { Button, Notice } from '@parchi/widgets';

interface Props {
  /** A device that has left keeps no lock, so then the words are only erased. */
  erases?: boolean;
  /** A job holds one lock. */
  replaces: boolean;
  onMove: () => void;
}

export function LockInProblemNotice({ erases, replaces, onMove }: Props) {
  const move = replaces ? t('Replace the lock') : t('Move to Lock');
  return (
    <Notice
      tone="warning"
      icon="lock-alert-outline"
      text={t('This reads like a lock, and the problem is printed and sent.')}
    >
      <Button look="plain" label={erases ? t('Erase it') : move} onPress={onMove} />
    </Notice>
  );
}
