import { parseNewPassphrase } from '@parchi/backend';
import { t } from '@parchi/rules';
import { Button, Sheet, Text } from '@parchi/widgets';

import { useForm } from '../../../hooks/useForm';

import { NewPassphraseFields, NO_PASSPHRASE } from './NewPassphraseFields';

export function ChangePassphrase({ close }: { close: (passphrase?: string) => void }) {
  const form = useForm(parseNewPassphrase, NO_PASSPHRASE);

  function save() {
    const values = form.submit();
    if (values) close(values.passphrase);
  }

  return (
    <Sheet
      title={t('Change passphrase')}
      holdsInput={form.changed}
      onClose={() => close()}
      footer={<Button label={t('Change and back up')} look="filled" onPress={save} />}
    >
      <Text>{t('New backups will need the new passphrase. Earlier ones still need the old one.')}</Text>
      <NewPassphraseFields form={form} onDone={save} />
    </Sheet>
  );
}
