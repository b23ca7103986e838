import { useState } from 'react';

import { parseNewPassphrase } from '@parchi/backend';
import { t } from '@parchi/rules';
import { Button, Card, CheckboxRow, Notice, usePresent } from '@parchi/widgets';

import { failureText } from '../../../components/backup/BackupNotice';
import { ServerTaskStatus } from '../../../components/ServerTaskStatus';
import { useAction } from '../../../hooks/useAction';
import { useForm } from '../../../hooks/useForm';
import { useMutation } from '../../../hooks/useMutation';
import { useServerTask } from '../../../hooks/useServerTask';
import { changePassphrase } from '../../../store/backup/backup';
import { backupApi, type BackupState } from '../../../store/backup/backupApi';
import { useAppDispatch, useAppSelector } from '../../../store/store';
import { useBackUp } from '../useBackUp';

import { ChangePassphrase } from './ChangePassphrase';
import { NewPassphraseFields, NO_PASSPHRASE } from './NewPassphraseFields';

export function BackupForm({ code, state }: { code: string; state: BackupState }) {
  const dispatch = useAppDispatch();
  const present = usePresent();
  const backUp = useBackUp();
  const hasStatus = useAppSelector(({ serverTasks }) => serverTasks.backup !== undefined);
  const busy = useServerTask('backup');
  const { data: hasKey, isLoading } = backupApi.useHasBackupKeyQuery(code);
  const setDaily = useMutation(backupApi.endpoints.setDailyBackup);
  const form = useForm(parseNewPassphrase, NO_PASSPHRASE);
  const [lastOnOpening] = useState(state.last?.id);
  const isComplete = !hasStatus && state.last?.id !== lastOnOpening && !state.tried;

  function start() {
    const typed = hasKey ? {} : form.submit();
    if (typed) void backUp(typed);
  }
  const change = useAction(t('The passphrase was not changed'), async () => {
    const passphrase = await present<string>((close) => <ChangePassphrase close={close} />);
    if (!passphrase) return;
    await dispatch(changePassphrase(code, passphrase));
    void backUp();
  });
  const switchDaily = useAction(t('The setting was not saved'), setDaily);

  if (isLoading) return null;
  return (
    <Card>
      {!busy && !hasKey && state.last && (
        <Notice text={t('Type your passphrase once more, so that Parchi can back up by itself.')} />
      )}
      {!busy && !hasKey && <NewPassphraseFields form={form} onDone={start} />}
      {!busy && <Button label={t('Back up now')} icon="cloud-upload-outline" look="filled" onPress={start} />}
      <ServerTaskStatus name="backup" />
      {busy && <Notice text={t('You can go on working. If Parchi is closed, the backup goes on when it opens.')} />}
      {!hasStatus && state.failed && <Notice tone="danger" text={failureText(state.failed)} />}
      {isComplete && <Notice tone="good" text={t('Backup complete')} />}
      {hasKey && <CheckboxRow label={t('Back up by itself once a day')} ticked={state.daily} onChange={switchDaily} />}
      {!busy && hasKey && <Button label={t('Change passphrase')} icon="key-outline" onPress={change} />}
    </Card>
  );
}
