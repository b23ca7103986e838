import { t } from '@parchi/rules';
import { SecretField } from '@parchi/widgets';

import type { Form } from '../../../hooks/useForm';

export const NO_PASSPHRASE = { passphrase: '', repeated: '' };

export function NewPassphraseFields({ form, onDone }: { form: Form<typeof NO_PASSPHRASE>; onDone: () => void }) {
  return (
    <>
      <SecretField
        label={t('Passphrase')}
        hint={t('At least 8 characters. If you forget it, nobody can open your backups.')}
        onSubmitEditing={() => form.focus('repeated')}
        {...form.field('passphrase')}
      />
      <SecretField
        label={t('Passphrase again')}
        onSubmitEditing={onDone}
        returnKeyType="done"
        {...form.field('repeated')}
      />
    </>
  );
}
