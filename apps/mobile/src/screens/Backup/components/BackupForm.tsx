import { useState } from 'react';

import { readNewPassphrase } from '@parchi/backend';
import { formatDateTime } from '@parchi/rules';
import { Action, Notice, Panel, useAsk } from '@parchi/widgets';

import { ErrandStatus } from '../../../components/ErrandStatus';
import { useTypedForm } from '../../../hooks/useTypedForm';
import { backUp } from '../../../store/backup';
import { dropErrand, isUnderWay } from '../../../store/errands';
import { useAppDispatch, useAppSelector } from '../../../store/store';

import { PassphraseField } from './PassphraseField';

export function BackupForm() {
  const dispatch = useAppDispatch();
  const ask = useAsk();
  const busy = useAppSelector(({ errands }) => isUnderWay(errands.backup));
  const form = useTypedForm(readNewPassphrase, { passphrase: '', repeated: '' });
  const [missingPhotos, setMissingPhotos] = useState<number>();

  async function start(replacing?: string) {
    const values = form.submit();
    if (!values) return;
    setMissingPhotos(undefined);
    const outcome = await dispatch(backUp(values.passphrase, replacing));
    if (!outcome.stranger) return setMissingPhotos(outcome.missingPhotos);
    const agreed = await ask({
      title: 'Replace the backup on the server?',
      text: `This phone neither made nor restored the backup of ${formatDateTime(outcome.stranger.createdAt)}. It may hold jobs that are not here. It is deleted after three more backups.`,
      choices: ['Replace backup'],
      destructive: true,
      dismiss: 'Keep it',
    });
    dispatch(dropErrand('backup'));
    if (agreed) await start(outcome.stranger.id);
  }

  return (
    <Panel>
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
          <Action label="Back up now" icon="cloud-upload-outline" look="filled" onPress={() => start()} />
        </>
      )}
      <ErrandStatus name="backup" />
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
    </Panel>
  );
}
