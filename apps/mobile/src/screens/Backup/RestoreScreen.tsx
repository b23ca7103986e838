import { useState } from 'react';

import { type Account, parseRecoveryCode } from '@parchi/backend';
import { defineForm, t } from '@parchi/rules';
import { Button, Card, Field, Notice } from '@parchi/widgets';

import { Screen } from '../../components/Screen';
import { ServerTaskStatus } from '../../components/ServerTaskStatus';
import { useForm } from '../../hooks/useForm';
import { useServerTask } from '../../hooks/useServerTask';
import { lookUpCode } from '../../store/restore';
import { useAppDispatch } from '../../store/store';

import { RestoreForm } from './components/RestoreForm';

const parseCodeForm = defineForm({ code: parseRecoveryCode });

export function RestoreScreen() {
  const dispatch = useAppDispatch();
  const form = useForm(parseCodeForm, { code: '' });
  const looking = useServerTask('lookup');
  const [found, setFound] = useState<Account & { code: string }>();

  async function lookUp() {
    const code = form.submit()?.code;
    const account = code && (await dispatch(lookUpCode(code)));
    if (account) setFound({ ...account, code });
  }

  return (
    <Screen title={t('Restore a backup')}>
      {found ? (
        <>
          {found.premium && <Notice tone="good" text={t('Premium is active on this phone.')} />}
          {found.backups.length > 0 ? (
            <RestoreForm code={found.code} backups={found.backups} />
          ) : (
            <Notice text={t('No backup has been made with this recovery code.')} />
          )}
        </>
      ) : (
        <Card>
          <Field
            label={t('Recovery code')}
            hint={t('The 28 letters and digits that were shown when you bought Premium.')}
            autoCapitalize="characters"
            autoCorrect={false}
            multiline
            returnKeyType="search"
            onSubmitEditing={lookUp}
            {...form.field('code')}
          />
          <Button label={t('Find backups')} look="filled" disabled={looking} onPress={lookUp} />
          <ServerTaskStatus name="lookup" />
        </Card>
      )}
    </Screen>
  );
}
