import { parseShopDetails, t, termsShown } from '@parchi/rules';
import { Field } from '@parchi/widgets';

import { ShopFields } from '../../components/ShopFields';
import { useKeptForm } from '../../hooks/useKeptForm';
import { useMutation } from '../../hooks/useMutation';
import { useShop } from '../../hooks/useShop';
import { recordsApi } from '../../store/recordsApi';

import { SettingsForm } from './SettingsForm';

export function ShopDetailsScreen() {
  const { name, phone, upiId, address, terms, jobPrefix } = useShop();
  const form = useKeptForm(parseShopDetails, { name, phone, upiId, address, terms: termsShown(terms), jobPrefix });
  const updateShop = useMutation(recordsApi.endpoints.updateShop);
  return (
    <SettingsForm title={t('Shop details')} form={form} store={updateShop}>
      <ShopFields form={form} />
      <Field
        {...form.field('upiId')}
        label={t('UPI ID')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        hint={t('Optional. Messages that ask for money include it.')}
      />
    </SettingsForm>
  );
}
