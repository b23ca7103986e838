import { useState } from 'react';

import { type Account, readRecoveryCode } from '@parchi/backend';
import { defineForm } from '@parchi/rules';
import { Action, Field, Notice, Panel } from '@parchi/widgets';

import { ErrandStatus } from '../../components/ErrandStatus';
import { Screen } from '../../components/Screen';
import { useErrand } from '../../hooks/useErrand';
import { useTypedForm } from '../../hooks/useTypedForm';
import { lookUpCode } from '../../store/restore';
import { useAppDispatch } from '../../store/store';

import { RestoreForm } from './components/RestoreForm';

const readCodeForm = defineForm({ code: readRecoveryCode });

export function RestoreScreen() {
  const dispatch = useAppDispatch();
  const form = useTypedForm(readCodeForm, { code: '' });
  const looking = useErrand('lookup');
  const [found, setFound] = useState<Account & { code: string }>();

  async function lookUp() {
    const code = form.submit()?.code;
    const account = code && (await dispatch(lookUpCode(code)));
    if (account) setFound({ ...account, code });
  }

  return (
    <Screen title="Restore a backup">
      {found ? (
        <>
          {found.premium && <Notice tone="good" text="Premium is active on this phone." />}
          {found.backups.length > 0 ? (
            <RestoreForm code={found.code} backups={found.backups} />
          ) : (
            <Notice text="No backup has been made with this recovery code." />
          )}
        </>
      ) : (
        <Panel>
          <Field
            label="Recovery code"
            hint="The 28 letters and digits that were shown when you bought Premium."
            autoCapitalize="characters"
            autoCorrect={false}
            multiline
            returnKeyType="search"
            onSubmitEditing={lookUp}
            {...form.field('code')}
          />
          <Action label="Find backups" look="filled" disabled={looking} onPress={lookUp} />
          <ErrandStatus name="lookup" />
        </Panel>
      )}
    </Screen>
  );
}
