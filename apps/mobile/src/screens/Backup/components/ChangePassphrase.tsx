import { parseNewPassphrase } from '@parchi/backend';
import { t } from '@parchi/rules';
import { Text } from '@parchi/widgets';

import { FormSheet } from '../../../components/FormSheet';
import { useForm } from '../../../hooks/useForm';

import { NewPassphraseFields, NO_PASSPHRASE } from './NewPassphraseFields';

export function ChangePassphrase({ close }: { close: (passphrase?: string) => void }) {
  const form = useForm(parseNewPassphrase, NO_PASSPHRASE);

  function save() {
    const values = form.submit();
    if (values) close(values.passphrase);
  }

  return (
    <FormSheet
      title={t('Change passphrase')}
      form={form}
      submit={{ label: t('Change and back up'), onPress: save }}
      close={close}
    >
      <Text>{t('New backups will need the new passphrase. Earlier ones still need the old one.')}</Text>
      <NewPassphraseFields form={form} onDone={save} />
    </FormSheet>
  );
}
