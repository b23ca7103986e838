import { useState } from 'react';

import { parseNewPassphrase } from '@parchi/backend';
import { formatDateTime } from '@parchi/rules';
import { Button, Notice, Card, useAsk } from '@parchi/widgets';

import { ServerTaskStatus } from '../../../components/ServerTaskStatus';
import { useTypedForm } from '../../../hooks/useTypedForm';
import { backUp } from '../../../store/backup';
import { dropServerTask, isUnderWay } from '../../../store/serverTasks';
import { useAppDispatch, useAppSelector } from '../../../store/store';

import { PassphraseField } from './PassphraseField';

export function BackupForm() {
  const dispatch = useAppDispatch();
  const ask = useAsk();
  const busy = useAppSelector(({ serverTasks }) => isUnderWay(serverTasks.backup));
  const form = useTypedForm(parseNewPassphrase, { passphrase: '', repeated: '' });
  const [missingPhotos, setMissingPhotos] = useState<number>();

  async function start(replacing?: string) {
    const values = form.submit();
    if (!values) return;
    setMissingPhotos(undefined);
    const outcome = await dispatch(backUp(values.passphrase, replacing));
    if (!outcome.otherPhoneBackup) return setMissingPhotos(outcome.missingPhotos);
    const agreed = await ask({
      title: 'Replace the backup on the server?',
      text: `This phone neither made nor restored the backup of ${formatDateTime(outcome.otherPhoneBackup.createdAt)}. It may hold jobs that are not here. It is deleted after three more backups.`,
      choices: ['Replace backup'],
      destructive: true,
      dismiss: 'Keep it',
    });
    dispatch(dropServerTask('backup'));
    if (agreed) await start(outcome.otherPhoneBackup.id);
  }

  return (
    <Card>
      {!busy && (
        <>
          <PassphraseField
            label="Passphrase"
            hint="At least 8 characters. If you forget it, nobody can open this backup."
            onSubmitEditing={() => form.focus('repeated')}
            {...form.field('passphrase')}
          />
          <PassphraseField
            label="Passphrase again"
            onSubmitEditing={() => start()}
            returnKeyType="done"
            {...form.field('repeated')}
          />
          <Button label="Back up now" icon="cloud-upload-outline" look="filled" onPress={() => start()} />
        </>
      )}
      <ServerTaskStatus name="backup" />
      {busy && (
        <Notice text="Keep Parchi open until the backup ends. Other screens may wait while it reads your jobs." />
      )}
      {missingPhotos === 0 && <Notice tone="good" text="Backup complete" />}
      {Boolean(missingPhotos) && (
        <Notice
          tone="warning"
          text={`Backup complete. Photos missing from this phone, and so left out: ${missingPhotos}.`}
        />
      )}
    </Card>
  );
}
