import { parseShopDetails, t } from '@parchi/rules';
import { Field } from '@parchi/widgets';

import { ShopFields } from '../../components/ShopFields';
import { useForm } from '../../hooks/useForm';
import { useShop } from '../../hooks/useShop';
import { recordsApi } from '../../store/recordsApi';

import { SettingsForm } from './SettingsForm';

export function ShopDetailsScreen() {
  const { name, phone, upiId, address, terms, jobPrefix } = useShop();
  const form = useForm(parseShopDetails, { name, phone, upiId, address, terms, jobPrefix });
  const [updateShop] = recordsApi.useUpdateShopMutation();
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
