import { parseWarranty, t } from '@parchi/rules';
import { Field, Text } from '@parchi/widgets';

import { useKeptForm } from '../../hooks/useKeptForm';
import { useMutation } from '../../hooks/useMutation';
import { useShop } from '../../hooks/useShop';
import { recordsApi } from '../../store/recordsApi';

import { SettingsForm } from './SettingsForm';

export function WarrantyScreen() {
  const { warrantyDays } = useShop();
  const form = useKeptForm(parseWarranty, { warrantyDays: warrantyDays > 0 ? String(warrantyDays) : '' });
  const updateShop = useMutation(recordsApi.endpoints.updateShop);
  return (
    <SettingsForm title={t('Warranty')} form={form} store={updateShop}>
      <Field
        {...form.field('warrantyDays')}
        label={t('Warranty days')}
        inputMode="numeric"
        hint={t('Leave it empty for no warranty.')}
      />
      <Text tone="secondary">
        {t(
          'The days count from delivery. A job keeps the warranty that it was delivered with, whatever you set later.',
        )}
      </Text>
    </SettingsForm>
  );
}
