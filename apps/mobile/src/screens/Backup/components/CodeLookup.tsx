import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';

import { parseRecoveryCode } from '@parchi/backend';
import { defineForm, t } from '@parchi/rules';
import { Button, Card, Field, Notice } from '@parchi/widgets';

import { ServerTaskStatus } from '../../../components/ServerTaskStatus';
import { useForm } from '../../../hooks/useForm';
import { useServerTask } from '../../../hooks/useServerTask';
import { type FoundCode, lookUpCode } from '../../../store/premium/recoveryCode';
import { isUnderWay } from '../../../store/server/serverTasks';
import { useAppDispatch, useAppSelector } from '../../../store/store';

import { CodeStanding } from './CodeStanding';

const parseCodeForm = defineForm({ code: parseRecoveryCode });

interface Props {
  /** A code to look up at once. */
  known?: string | null;
  /** Draws the code's backups, where it has any. */
  children: (found: FoundCode) => ReactNode;
}

/** Asks for a recovery code and says what it holds. */
export function CodeLookup({ known, children }: Props) {
  const dispatch = useAppDispatch();
  const form = useForm(parseCodeForm, { code: known ?? '' });
  const looking = useServerTask('lookup');
  const navigation = useNavigation();
  const restoring = useAppSelector(({ serverTasks }) => isUnderWay(serverTasks.restore));
  const [found, setFound] = useState<FoundCode>();
  useEffect(() => {
    if (known) void dispatch(lookUpCode(known)).then(setFound);
  }, [dispatch, known]);

  // The first route is the dashboard or, on a new phone, the shop's setup.
  const leave = () => navigation.dispatch(StackActions.popToTop());

  async function lookUp() {
    const code = form.submit()?.code;
    if (code) setFound(await dispatch(lookUpCode(code)));
  }

  return found ? (
    <>
      <CodeStanding found={found} />
      {found.backups.length > 0 ? (
        children(found)
      ) : (
        <Notice text={t('No backup has been made with this recovery code.')}>
          <Button label={t('Done')} look="plain" onPress={leave} />
        </Notice>
      )}
      <Button label={t('Enter another code')} look="plain" disabled={restoring} onPress={() => setFound(undefined)} />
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
  );
}
