import { reworded, t } from '@parchi/rules';
import { SecretField, Text } from '@parchi/widgets';

import { ServerTaskStatus } from '../../../components/ServerTaskStatus';
import type { Form } from '../../../hooks/useForm';
import { dropServerTask } from '../../../store/server/serverTasks';
import { useAppDispatch, useAppSelector } from '../../../store/store';

/** The passphrase, and how the restore is going. A wrong one is the field's error, where no keyboard hides it. */
export function RestorePassphrase({ form, onDone }: { form: Form<{ passphrase: string }>; onDone: () => void }) {
  const dispatch = useAppDispatch();
  const refusal = useAppSelector(({ serverTasks: { restore } }) =>
    restore?.phase === 'failed' && restore.reason === 'cannot_decrypt' ? restore.message : undefined,
  );
  const field = form.field('passphrase');

  function retype(text: string) {
    if (refusal) dispatch(dropServerTask('restore'));
    field.onChangeText(text);
  }

  return (
    <>
      <SecretField
        label={t('Passphrase')}
        hint={t('Nothing is replaced until the backup is checked and you agree.')}
        returnKeyType="done"
        onSubmitEditing={onDone}
        {...field}
        error={refusal ? reworded(refusal) : field.error}
        onChangeText={retype}
      />
      {refusal ? (
        <Text kind="caption">
          {t(
            'Check the passphrase, with its capitals and spaces. A backup needs the one that you had when it was made.',
          )}
        </Text>
      ) : (
        <ServerTaskStatus name="restore" />
      )}
    </>
  );
}
