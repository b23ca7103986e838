import { type Job, type Lock, t } from '@parchi/rules';
import { Button, Sheet, Text, usePresent } from '@parchi/widgets';

import { JobLockNotice } from '../../../components/JobLockNotice';
import { useAction } from '../../../hooks/useAction';
import { PatternPicture } from '../../../sheets/register/PatternPad';
import { loadLock } from '../../../store/locks';
import { useAppDispatch } from '../../../store/store';

import { RegisterRow } from './RegisterRow';

function ShownLock({ lock: { kind, secret }, close }: { lock: Lock; close: () => void }) {
  return (
    <Sheet title={t('Lock')} onClose={() => close()}>
      {kind === 'pattern' ? <PatternPicture pattern={secret} /> : <Text kind="figure">{secret}</Text>}
      {/^\s|\s$|\s\s/.test(secret) && (
        <Text tone="secondary">{t('With its spaces: {spelt}', { spelt: secret.replace(/\s/g, '·') })}</Text>
      )}
    </Sheet>
  );
}

export function LockOnJob({ job }: { job: Job }) {
  const dispatch = useAppDispatch();
  const present = usePresent();
  const show = useAction(t('The lock could not be opened'), async () => {
    const lock = await dispatch(loadLock(job.id));
    if (lock) await present((close) => <ShownLock lock={lock} close={close} />);
  });

  return (
    <>
      <JobLockNotice job={job} />
      {job.hasLock && (
        <RegisterRow
          icon="lock-outline"
          label={t('Lock')}
          action={<Button look="plain" label={t('Show lock')} onPress={show} />}
        >
          <Text>{t('Hidden')}</Text>
        </RegisterRow>
      )}
    </>
  );
}
