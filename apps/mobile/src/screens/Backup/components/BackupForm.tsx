import { useState } from 'react';

import { parseNewPassphrase } from '@parchi/backend';
import { formatDateTime, t } from '@parchi/rules';
import { Button, Card, Notice, useAsk } from '@parchi/widgets';

import { ServerTaskStatus } from '../../../components/ServerTaskStatus';
import { useForm } from '../../../hooks/useForm';
import { backUp } from '../../../store/backup';
import { dropServerTask, isUnderWay } from '../../../store/serverTasks';
import { useAppDispatch, useAppSelector } from '../../../store/store';

import { PassphraseField } from './PassphraseField';

export function BackupForm() {
  const dispatch = useAppDispatch();
  const ask = useAsk();
  const busy = useAppSelector(({ serverTasks }) => isUnderWay(serverTasks.backup));
  const form = useForm(parseNewPassphrase, { passphrase: '', repeated: '' });
  const [missingPhotos, setMissingPhotos] = useState<number>();

  async function start(replacing?: string) {
    const values = form.submit();
    if (!values) return;
    setMissingPhotos(undefined);
    const outcome = await dispatch(backUp(values.passphrase, replacing));
    if (!outcome.otherPhoneBackup) return setMissingPhotos(outcome.missingPhotos);
    const agreed = await ask({
      title: t('Replace the backup on the server?'),
      text: t(
        'This phone neither made nor restored the backup of {date}. It may hold jobs that are not here. It is deleted after three more backups.',
        { date: formatDateTime(outcome.otherPhoneBackup.createdAt) },
      ),
      choices: { replace: t('Replace backup') },
      destructive: true,
      dismiss: t('Keep it'),
    });
    dispatch(dropServerTask('backup'));
    if (agreed) await start(outcome.otherPhoneBackup.id);
  }

  return (
    <Card>
      {!busy && (
        <>
          <PassphraseField
            label={t('Passphrase')}
            hint={t('At least 8 characters. If you forget it, nobody can open this backup.')}
            onSubmitEditing={() => form.focus('repeated')}
            {...form.field('passphrase')}
          />
          <PassphraseField
            label={t('Passphrase again')}
            onSubmitEditing={() => start()}
            returnKeyType="done"
            {...form.field('repeated')}
          />
          <Button label={t('Back up now')} icon="cloud-upload-outline" look="filled" onPress={() => start()} />
        </>
      )}
      <ServerTaskStatus name="backup" />
      {busy && (
        <Notice text={t('Keep Parchi open until the backup ends. Other screens may wait while it reads your jobs.')} />
      )}
      {missingPhotos === 0 && <Notice tone="good" text={t('Backup complete')} />}
      {!!missingPhotos && (
        <Notice
          tone="warning"
          text={t('Backup complete. Photos missing from this phone, and so left out: {missingPhotos}.', {
            missingPhotos,
          })}
        />
      )}
    </Card>
  );
}
